import { callAs, SERVER_HANDLERS } from '../../../dev/testing/calls';
import { loadFunctionParameters } from '../../../dev/testing/functionParameters';
import { ACTORS } from '../../../firestore/__tests__/actors';
import { getAdminAuth } from '../core/firebase';
import { createCallableFixture } from './callableFixture';
import { CALLABLE_TABLE } from './callableTable';
import { readAllDocuments, restoreDocuments, runInOwnProject } from './fixtureProjects';

// The emulator takes seconds to resolve a lock conflict, so rows overlap in separate projects.
jest.mock('firebase-admin/app', () => ({
  ...jest.requireActual('firebase-admin/app'),
  getApps: () => [require('./fixtureProjects').appStorage.getStore()],
}));

const REFUSAL_CODES = ['unauthenticated', 'permission-denied'];

let fixture;
let fixtureDocuments;

const getCallable = title =>
  SERVER_HANDLERS.find(({ callable }) => callable.name === title.split(' ')[0]).callable;

/** Every token claims the academy and the player, as one issued before a removal does. */
function callAsActor(actor, title, input) {
  const account = fixture.actors[actor];
  const claims = {
    role: account?.role,
    academyId: fixture.academyId,
    childIds: [fixture.playerId],
  };
  const ownInput = JSON.parse(JSON.stringify(input ?? null).replace('CALLER', account?.id));
  return callAs(account, getCallable(title), ownInput, claims);
}

/** Lists `[fault, path, value]` for `value` with one part missing, mistyped or oversized. */
function listInvalidVariants(value, path = []) {
  const variants = [['mistyped', path, typeof value === 'boolean' ? 'true' : true]];
  if (typeof path.at(-1) !== 'number') {
    variants.push(['missing', path, undefined]);
  }
  if (typeof value === 'string') {
    variants.push(['oversized', path, value.padEnd(100_000, value.at(-1))]);
  } else if (typeof value === 'number') {
    variants.push(['oversized', path, 1e300]);
  } else if (Array.isArray(value)) {
    variants.push(
      ['oversized', path, Array(1000).fill(value[0])],
      ...listInvalidVariants(value[0], [...path, 0]).map(([fault, itemPath, item]) => [
        fault,
        itemPath,
        [item],
      ]),
    );
  } else {
    for (const [key, field] of Object.entries(value ?? {})) {
      for (const [fault, fieldPath, variant] of listInvalidVariants(field, [...path, key])) {
        variants.push([fault, fieldPath, { ...value, [key]: variant }]);
      }
    }
  }
  return variants;
}

/** Omits the rate limits, which a refused call also changes. */
async function readRecordEntries() {
  return Object.entries(await readAllDocuments()).filter(
    ([path]) => !path.startsWith('rateLimits/'),
  );
}

const listStoredCollectionNames = async () =>
  (await readRecordEntries()).map(([path]) => path.split('/')[0]);

async function restoreFixture() {
  const accounts = Object.values(fixture.actors).filter(Boolean);
  await Promise.all([
    restoreDocuments(fixtureDocuments),
    getAdminAuth().importUsers(accounts.map(({ id, email }) => ({ uid: id, email }))),
  ]);
}

async function listAcceptedFaults(actor, title, input, optionalPath) {
  const faults = await Promise.all(
    listInvalidVariants(input)
      .filter(([fault, path]) => fault !== 'missing' || !optionalPath?.test(path.join('.')))
      .map(async ([fault, path, variant]) => {
        const error = await callAsActor(actor, title, variant).then(
          () => null,
          reason => reason,
        );
        const isRefused = error?.code === 'invalid-argument' && error.details.userMessage;
        return isRefused ? [] : `${fault} ${path.join('.')}: ${error?.message ?? 'accepted'}`;
      }),
  );
  return faults.flat();
}

async function checkRow([title, expectedActors, buildInput, options = {}]) {
  const { isGranted = () => true, isReadOnly, optionalPath, repeatRefusal } = options;
  const [firstActor] = expectedActors;
  const prepareInput = () => restoreFixture().then(() => buildInput(fixture));
  const listAllowedActors = async (actors, input) => {
    const results = await Promise.all(
      actors.map(actor =>
        callAsActor(actor, title, input).then(
          response => isGranted(getCallable(title).response.parse(response)),
          error => (REFUSAL_CODES.includes(error.code) ? false : Promise.reject(error)),
        ),
      ),
    );
    return actors.filter((_, index) => results[index]);
  };

  const input = await prepareInput();
  const initialEntries = await readRecordEntries();
  const otherActors = ACTORS.filter(actor => !expectedActors.includes(actor));
  expect(await listAllowedActors(otherActors, input)).toEqual([]);
  expect(await listAcceptedFaults(firstActor, title, input, optionalPath)).toEqual([]);
  if (isReadOnly) {
    const callers = [firstActor, ...expectedActors];
    expect(await listAllowedActors(callers, input)).toEqual(callers);
  }
  expect(await readRecordEntries()).toEqual(initialEntries);
  if (isReadOnly) {
    return;
  }

  expect(await listAllowedActors([firstActor], input)).toEqual([firstActor]);
  const expectedCollectionNames = await listStoredCollectionNames();
  for (const actor of expectedActors.slice(1)) {
    expect(await listAllowedActors([actor], await prepareInput())).toEqual([actor]);
  }

  const repeatedInput = await prepareInput();
  const results = await Promise.allSettled(
    [1, 2].map(() => callAsActor(firstActor, title, repeatedInput)),
  );
  expect([[], [repeatRefusal]]).toContainEqual(
    results.flatMap(({ reason: error }) => error?.details.reason ?? []),
  );
  expect(await listStoredCollectionNames()).toEqual(expectedCollectionNames);
}

async function createFixture() {
  loadFunctionParameters();
  fixture = await createCallableFixture();
  fixtureDocuments = await readAllDocuments();
}

// Concurrent tests do not wait for `beforeAll`.
const fixtureCreation = runInOwnProject(createFixture);

test('CALLABLE_TABLE has a row for every callable, and the fixture every actor', async () => {
  await fixtureCreation;
  expect([...new Set(CALLABLE_TABLE.map(([title]) => getCallable(title).name))].sort()).toEqual(
    SERVER_HANDLERS.map(({ callable }) => callable.name).sort(),
  );
  expect(Object.keys(fixture.actors)).toEqual(ACTORS);
});

describe('refuses other actors and invalid input, and survives two concurrent calls', () => {
  for (const row of CALLABLE_TABLE) {
    test.concurrent(row[0], async () => {
      await fixtureCreation;
      await runInOwnProject(() => checkRow(row));
    });
  }
});
