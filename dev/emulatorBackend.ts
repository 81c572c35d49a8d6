import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { type Backend, createBackend } from '../src/db/backend';
import { type Ports, PROJECT_ID } from './config';

export function createEmulatorBackend(
  host: string,
  ports: Ports,
  persistence: Persistence,
  appName?: string,
): Backend {
  const backend = createBackend(
    { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    persistence,
    appName,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
