import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '../config';

function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.resolve(directory, name)))
    .find(existsSync);
}

export function checkEmulatorPrograms(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. Install a JDK, version 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it: npm install -g firebase-tools@14',
    );
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable(
      // The headless shell opens no browser window per test device, which makes it the quickest.
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    );
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to Chrome or Chromium.',
    );
  }
  return executablePath;
}

export async function checkPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(
        `Port ${port} is in use. Free it, or set RALLYFORM_PORT to another base port.`,
      );
    }
    await once(server.close(), 'close');
  }
}
