import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Services } from '../../src/context/ServicesContext';
import { DEMO_PASSWORD, LOOPBACK_HOST } from '../config';
import { createEmulatorBackend } from '../emulatorBackend';
import { createBrowserAccountServices } from './account';
import { createBrowserCoreServices } from './core';
import { interceptRequests } from './core/fakeNetwork';
import { createBrowserHealthServices } from './health';
import { PORTS } from './ports';
import { createBrowserVideoServices } from './video';

interceptRequests();
const backend = createEmulatorBackend(LOOPBACK_HOST, PORTS, browserLocalPersistence);

const services: Services = {
  backend,
  ...createBrowserCoreServices(),
  ...createBrowserAccountServices(),
  ...createBrowserHealthServices(),
  ...createBrowserVideoServices(),
};

/** Signs in the demo account that the `account` URL parameter names. A reload does not repeat it. */
async function signInRequestedAccount(): Promise<void> {
  const email = new URLSearchParams(location.search).get('account');
  if (email) {
    history.replaceState(null, '', location.pathname);
    await signInWithEmailAndPassword(backend.auth, email, DEMO_PASSWORD);
  }
}

signInRequestedAccount()
  .catch(error => console.warn('Demo sign-in failed', error))
  .finally(() => createRoot(document.getElementById('root')!).render(<App services={services} />));
