/** The `demo-` prefix stops the Firebase tools from contacting any real project. */
export const PROJECT_ID = 'demo-rallyform';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEMO_PASSWORD = 'rally-demo-2468';

export const DEV_BASE_PORT = 4300;
export const TEST_BASE_PORT = 4400;

const PORT_NAMES = [
  'preview',
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'inbox',
  'media',
  'model',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

export function getPorts(basePort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
