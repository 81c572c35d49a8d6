import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../config';
import { ROOT_DIRECTORY } from './environment';

interface EmulatorProcess {
  readiness: Promise<void>;
  stopEmulators(): Promise<void>;
}

export function startEmulators(projectDirectory: string): EmulatorProcess {
  const logPath = path.join(projectDirectory, 'emulators.log');
  // The hub locator file in TMPDIR is named after the project id, which all stacks share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rf-'));
  const child = spawn(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'],
    {
      cwd: projectDirectory,
      // In its own process group the CLI gets one SIGINT. A second one makes it leave Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: path.join(projectDirectory, 'config'),
        // The JVM's optimizing compiler costs more processor time than it saves in a short run.
        JAVA_TOOL_OPTIONS:
          process.env.JAVA_TOOL_OPTIONS ?? '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const logStream = createWriteStream(logPath);
  child.stdout.pipe(logStream);
  child.stderr.pipe(logStream, { end: false });
  const exit = once(child, 'exit');

  const readiness = new Promise<void>((resolve, reject) => {
    const rejectStart = (): void =>
      reject(
        new Error(`The emulators did not start. See ${path.relative(ROOT_DIRECTORY, logPath)}`),
      );
    exit.then(rejectStart, rejectStart);
    // The CLI keeps running after a load failure, and waits forever for a missing parameter.
    child.stdout.on(
      'data',
      chunk =>
        /Failed to load function definition|Enter an? \w+ value for/.test(chunk) && rejectStart(),
    );
    createInterface(child.stdout).on(
      'line',
      line => line.includes('All emulators ready') && resolve(),
    );
  });

  return {
    readiness,
    async stopEmulators() {
      child.kill('SIGINT');
      await exit;
      rmSync(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
