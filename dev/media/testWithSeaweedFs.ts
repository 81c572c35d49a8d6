// Runs the MediaStore contract test against a real object server: the `weed` program on PATH.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { assertSuccessStatus } from '../../src/services/httpMediaStore';
import { LOOPBACK_HOST, TEST_BASE_PORT } from '../config';
import { getStackPorts, ROOT_DIRECTORY } from '../stack/environment';
import { checkPortsAvailable } from '../stack/prerequisites';
import { waitUntil } from '../testing/waitUntil';
import { getDevBucket } from './devBucket';

/** The ports follow those of the emulators, so that both can run at once. */
const PORT_OFFSET = 30;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(name => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);

process.env.RALLYFORM_PORT ??= String(TEST_BASE_PORT);
const s3Port = getStackPorts().preview + PORT_OFFSET;
const { bucketUrl, ...credentials } = getDevBucket(s3Port);

function listServerArguments(dataDirectory: string): string[] {
  const configPath = path.join(dataDirectory, 's3.json');
  const identity = {
    name: 'app',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(configPath, JSON.stringify({ identities: [identity] }));
  return [
    'server',
    '-s3',
    `-s3.config=${configPath}`,
    `-dir=${dataDirectory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    '-s3.port.iceberg=0',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-volume.preStopSeconds=0',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${s3Port + index}`),
  ];
}

async function createBucket(): Promise<void> {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  assertSuccessStatus((await client.fetch(bucketUrl, { method: 'PUT' })).status);
}

async function runContractTest(dataDirectory: string): Promise<number> {
  await checkPortsAvailable(PORT_FLAGS.map((_, index) => s3Port + index));
  const logPath = path.join(dataDirectory, 'server.log');
  const server = spawn('weed', listServerArguments(dataDirectory), {
    cwd: dataDirectory,
    stdio: ['ignore', 'ignore', openSync(logPath, 'w')],
  });
  await once(server, 'spawn').catch(() => {
    throw new Error('The program weed is not on PATH. Install SeaweedFS (conda-forge: seaweedfs).');
  });
  const serverExit = once(server, 'exit');
  try {
    await waitUntil(createBucket).catch(() => {
      throw new Error(`SeaweedFS did not start:\n${readFileSync(logPath, 'utf8').slice(-2000)}`);
    });
    const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), 'mediaStore.backend'], {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, OBJECT_SERVER_PORT: String(s3Port) },
    });
    return (await once(jest, 'exit'))[0] ?? 1;
  } finally {
    // The data is discarded, so the server needs no orderly shutdown.
    server.kill('SIGKILL');
    await serverExit;
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rallyform-seaweedfs-'));
void runContractTest(temporaryDirectory)
  .catch(error => {
    console.error(error.message);
    return 1;
  })
  .then(exitCode => {
    rmSync(temporaryDirectory, { recursive: true });
    process.exit(exitCode);
  });
