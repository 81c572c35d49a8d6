import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { LOOPBACK_HOST } from '../../dev/config';
import { getStackPorts } from '../../dev/stack/environment';
import { ACTORS, BASE_DOCUMENTS, buildActorUser, buildToken, VIEWERS } from './actors';

export { ACTORS, buildActorUser, STAFF, VIEWERS } from './actors';

const projectId = `demo-rules-${process.env.JEST_WORKER_ID}`;
const port = getStackPorts().firestore;

/** The lite client sends single requests. The full one reopens its stream after each refusal. */
function createDatabase(appName, mockUserToken) {
  const database = getFirestore(initializeApp({ projectId }, appName));
  connectFirestoreEmulator(database, LOOPBACK_HOST, port, { mockUserToken });
  return database;
}

const databases = Object.fromEntries(
  ACTORS.map(actor => [actor, createDatabase(actor, buildToken(actor))]),
);
// The emulator applies no rules to the token "owner".
const adminDatabase = createDatabase('admin', 'owner');

function storeDocuments(documents) {
  const batch = writeBatch(adminDatabase);
  for (const [path, fields] of Object.entries(documents)) {
    fields ? batch.set(doc(adminDatabase, path), fields) : batch.delete(doc(adminDatabase, path));
  }
  return batch.commit();
}

let environment;
beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port, rules },
  });
});
afterAll(() => environment.cleanup());

export const buildGet = path => database => getDoc(doc(database, path));
export const buildSet = (path, fields) => database => setDoc(doc(database, path), fields);
export const buildUpdate = (path, fields) => database => updateDoc(doc(database, path), fields);
export const buildDelete = path => database => deleteDoc(doc(database, path));
export const buildList =
  (collectionName, ...filters) =>
  database =>
    getDocs(
      query(collection(database, collectionName), ...filters.map(filter => where(...filter))),
    );

/**
 * Runs each row `[title, operation, expectedActors, documents?]` as every actor and expects exactly
 * `expectedActors` to be allowed. `operation(database, actor)` starts from the same documents for
 * each actor; a null document is absent.
 */
export function describeRules(tableTitle, tableDocuments, rows) {
  describe(`rules: ${tableTitle}`, () => {
    beforeAll(() => environment.clearFirestore());

    for (const [title, runOperation, expectedActors, rowDocuments] of rows) {
      test(title, async () => {
        const documents = { ...BASE_DOCUMENTS, ...tableDocuments, ...rowDocuments };
        const isAllowed = actor =>
          runOperation(databases[actor], actor).then(
            () => true,
            error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
          );
        await storeDocuments(documents);
        // A denied operation changes nothing, so the actors that are expected to fail run together.
        const otherActors = ACTORS.filter(actor => !expectedActors.includes(actor));
        const results = await Promise.all(otherActors.map(isAllowed));
        const allowedActors = otherActors.filter((_, index) => results[index]);
        for (const [index, actor] of expectedActors.entries()) {
          if (index > 0) {
            await storeDocuments({ ...tableDocuments, ...rowDocuments });
          }
          if (await isAllowed(actor)) {
            allowedActors.push(actor);
          }
        }
        expect(allowedActors).toEqual(expectedActors);
      });
    }
  });
}

/** Describes a collection that the player writes and their viewers read. `id` starts with "player". */
export function describePlayerRecordRules({
  collectionName,
  id,
  fields,
  invalidChanges,
  isDeletable = true,
  extraRows = [],
}) {
  const path = `${collectionName}/${id}`;
  const absent = { [path]: null };
  describeRules(collectionName, { [path]: fields }, [
    ['get', buildGet(path), VIEWERS],
    ['get a missing document', buildGet(path), VIEWERS, absent],
    ['list by playerId', buildList(collectionName, ['playerId', '==', 'player']), VIEWERS],
    ['list without a filter', buildList(collectionName), []],
    ['create', buildSet(path, fields), ['player'], absent],
    ['update', buildUpdate(path, { updatedAt: fields.updatedAt + 1 }), ['player']],
    ['update with an older edit', buildUpdate(path, { updatedAt: fields.updatedAt - 1 }), []],
    ['delete', buildDelete(path), isDeletable ? ['player'] : []],
    [
      'create with a forged playerId',
      buildSet(path, { ...fields, playerId: 'teammate' }),
      [],
      absent,
    ],
    ['change playerId', buildUpdate(path, { playerId: 'teammate' }), []],
    ['create with an extra field', buildSet(path, { ...fields, isAdmin: true }), [], absent],
    ['create before onboarding', buildSet(path, fields), [], { ...absent, 'users/player': null }],
    [
      'create during account deletion',
      buildSet(path, fields),
      [],
      { ...absent, 'users/player': buildActorUser('player', { isDeleting: true }) },
    ],
    ...invalidChanges.map(changes => [
      `create with ${JSON.stringify(changes).slice(0, 60)}`,
      buildSet(path, { ...fields, ...changes }),
      [],
      absent,
    ]),
    ...extraRows,
  ]);
}
