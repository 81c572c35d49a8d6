import { AsyncLocalStorage } from 'node:async_hooks';
import { isDeepStrictEqual } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getLoopbackUrl } from '../../../dev/config';
import { getStackPorts } from '../../../dev/stack/environment';
import { generateTestId } from '../../../dev/testing/accounts';

/** The firebase-admin app of the running task. The test file makes `getApps` return it. */
export const appStorage = new AsyncLocalStorage();
const idleApps = [];

/** Gives `runTask` an emulator project without triggers that no other task is using. */
export async function runInOwnProject(runTask) {
  const projectId = generateTestId('demo-');
  const app = idleApps.pop() ?? initializeApp({ projectId }, projectId);
  const result = await appStorage.run(app, runTask);
  idleApps.push(app);
  return result;
}

/** Uses the emulator's REST API, which unlike the SDK reads every collection in one query. */
async function postToFirestore(method, body) {
  const { projectId } = appStorage.getStore().options;
  const response = await fetch(
    `${getLoopbackUrl(getStackPorts().firestore)}/v1/projects/${projectId}/databases/(default)/documents:${method}`,
    { method: 'POST', headers: { authorization: 'Bearer owner' }, body: JSON.stringify(body) },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Firestore ${method} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text);
}

/** Returns the fields of every document by path. */
export async function readAllDocuments() {
  const results = await postToFirestore('runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Object.fromEntries(
    results.flatMap(({ document }) =>
      document ? [[document.name.split('/documents/')[1], document.fields]] : [],
    ),
  );
}

/** Makes the project hold exactly `documents`, a result of `readAllDocuments`. */
export async function restoreDocuments(documents) {
  const { projectId } = appStorage.getStore().options;
  const currentDocuments = await readAllDocuments();
  const writes = Object.keys({ ...documents, ...currentDocuments })
    .filter(path => !isDeepStrictEqual(documents[path], currentDocuments[path]))
    .map(path => {
      const name = `projects/${projectId}/databases/(default)/documents/${path}`;
      return documents[path] ? { update: { name, fields: documents[path] } } : { delete: name };
    });
  if (writes.length > 0) {
    await postToFirestore('commit', { writes });
  }
}
