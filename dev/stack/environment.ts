import path from 'node:path';
import { DEV_BASE_PORT, getPorts, LOOPBACK_HOST, type Ports, PROJECT_ID } from '../config';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function getStackPorts(): Ports {
  const basePort = Number(process.env.RALLYFORM_PORT ?? DEV_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new Error(
      `RALLYFORM_PORT must be an integer from 1024 to 65000, received ${process.env.RALLYFORM_PORT}`,
    );
  }
  return getPorts(basePort);
}

/** Holds the generated configuration, logs and media files of one running stack. */
export function getStackDirectory(): string {
  return path.join(ROOT_DIRECTORY, '.stack', String(getStackPorts().preview));
}

/** Points firebase-admin, in this process and its children, at the emulators. */
export function applyEmulatorEnvironment(): void {
  const ports = getStackPorts();
  Object.assign(process.env, {
    RALLYFORM_PORT: ports.preview,
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
}
