import {
  copyFileSync,
  mkdirSync,
  readFileSync,
  symlinkSync,
  unwatchFile,
  watchFile,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import { LOOPBACK_HOST, type Ports } from '../config';
import type { DevServer } from '../servers/loopback';
import { ROOT_DIRECTORY } from './environment';

const RULES_PATH = path.join(ROOT_DIRECTORY, 'firestore.rules');
const EMULATOR_NAMES = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

function formatEnvironmentFile(valueSets: Record<string, string>[]): string {
  return valueSets
    .flatMap(Object.entries)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/**
 * Writes a Firebase project for one stack, so that stacks on different ports share no file.
 * Rules and functions are kept current until the returned function is called.
 */
export async function prepareEmulatorProject(
  projectDirectory: string,
  ports: Ports,
  servers: DevServer[],
): Promise<() => Promise<void>> {
  const writeProjectFile = (relativePath: string, content: string): void => {
    const filePath = path.join(projectDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  };
  const emulators = {
    ...Object.fromEntries(
      EMULATOR_NAMES.map(name => [name, { host: LOOPBACK_HOST, port: ports[name] }]),
    ),
    firestore: {
      host: LOOPBACK_HOST,
      port: ports.firestore,
      websocketPort: ports.firestoreWebSocket,
    },
    ui: { enabled: false },
    // The rules tests use a second project id, which has no triggers.
    singleProjectMode: false,
  };
  writeProjectFile(
    'firebase.json',
    JSON.stringify({
      firestore: { rules: 'firestore.rules' },
      functions: { source: 'functions', runtime: 'nodejs22' },
      emulators,
    }),
  );
  writeProjectFile(
    'functions/.env.local',
    formatEnvironmentFile(servers.map(server => server.parameters)),
  );
  writeProjectFile(
    'functions/.secret.local',
    formatEnvironmentFile(servers.map(server => server.secrets)),
  );
  // A fresh timestamp suppresses the CLI's message-of-the-day request, which has no flag.
  writeProjectFile(
    'config/configstore/firebase-tools.json',
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(projectDirectory, 'functions/package.json'),
  );
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'functions/node_modules'),
    'junction',
  );

  const copyRules = (): void =>
    writeProjectFile('firestore.rules', readFileSync(RULES_PATH, 'utf8'));
  copyRules();
  watchFile(RULES_PATH, { interval: 1000 }, copyRules);
  const build = await context({
    entryPoints: [path.join(ROOT_DIRECTORY, 'functions/src/index.ts')],
    outfile: path.join(projectDirectory, 'functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await build.rebuild();
  await build.watch();
  return async () => {
    unwatchFile(RULES_PATH);
    await build.dispose();
  };
}
