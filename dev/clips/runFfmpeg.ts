import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

/** `options` is split at whitespace, and its paths are relative to the directory of `outputPath`. */
export function runFfmpeg(options: string, outputPath: string, input?: Uint8Array): void {
  mkdirSync(dirname(outputPath), { recursive: true });
  execFileSync(
    'ffmpeg',
    ['-y', '-v', 'error', ...options.trim().split(/\s+/), '-fflags', '+bitexact', outputPath],
    { cwd: dirname(outputPath), input },
  );
}
