import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import type { Backend } from '../../src/db/backend';
import { DEMO_PASSWORD, LOOPBACK_HOST, type Ports } from '../config';
import { createEmulatorBackend } from '../emulatorBackend';
import { getStackPorts } from '../stack/environment';
import { generateTestId, type TestAccount } from './accounts';

/** Creates the app's Firebase clients, signed in as `account` or signed out. */
export async function createTestClient(
  account: TestAccount | null,
  portOverrides: Partial<Ports> = {},
): Promise<Backend> {
  setLogLevel('silent');
  const backend = createEmulatorBackend(
    LOOPBACK_HOST,
    { ...getStackPorts(), ...portOverrides },
    inMemoryPersistence,
    generateTestId('app'),
  );
  if (account) {
    await signInWithEmailAndPassword(backend.auth, account.email, DEMO_PASSWORD);
  }
  return backend;
}

/** Pass this to `afterAll`. An open client keeps the process alive. */
export async function closeTestClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
