import { join } from 'node:path';

export function getTestClipPath(fileName: string): string {
  return join(__dirname, 'test', fileName);
}

export function getDemoClipPath(fileName: string): string {
  return join(__dirname, 'demo', fileName);
}
