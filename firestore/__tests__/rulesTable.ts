import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { LOOPBACK_HOST } from '../../dev/config';
import { getStackDirectory, getStackPorts } from '../../dev/stack/environment';
import { buildNewUser } from '../../src/domain/account/user';
import { buildInitialSummary } from '../../src/domain/players/summary';

/** Each actor's uid is its name. Every token claims the access that its holder has or once had. */
const ACTOR_ROLES = {
  player: 'player',
  teammate: 'player',
  parent: 'parent',
  pendingParent: 'parent',
  formerParent: 'parent',
  coach: 'coach',
  otherCoach: 'coach',
  unapprovedCoach: 'coach',
  removedCoach: 'coach',
  director: 'director',
  otherDirector: 'director',
};
const ACADEMY_IDS = { unapprovedCoach: null, removedCoach: null, otherDirector: 'otherAcademy' };

export const ACTORS = ['signedOut', ...Object.keys(ACTOR_ROLES)];
export const STAFF = ['coach', 'director'];
export const VIEWERS = ['player', 'parent', ...STAFF];

export function buildActorUser(actor, fields = {}) {
  const academyId = actor in ACADEMY_IDS ? ACADEMY_IDS[actor] : 'academy';
  return buildNewUser(
    { role: ACTOR_ROLES[actor], displayName: actor, timeZone: 'UTC', academyId, ...fields },
    1,
  );
}

function buildActorSummary(actor, groupId, viewerIds, staffIds) {
  return {
    ...buildInitialSummary(actor, buildActorUser(actor)),
    academyId: 'academy',
    groupIds: [groupId],
    viewerIds,
    staffIds,
  };
}

const BASE_DOCUMENTS = {
  ...Object.fromEntries(
    Object.keys(ACTOR_ROLES).map(actor => [`users/${actor}`, buildActorUser(actor)]),
  ),
  'groups/group': {
    academyId: 'academy',
    name: 'Group',
    coachIds: ['coach'],
    playerIds: ['player', 'teammate'],
    staffIds: STAFF,
  },
  'playerSummaries/player': buildActorSummary('player', 'group', VIEWERS, STAFF),
  'playerSummaries/teammate': buildActorSummary('teammate', 'group', ['teammate', ...STAFF], STAFF),
};

export const buildGet = path => database => getDocFromServer(doc(database, path));
export const buildSet = (path, fields) => database => setDoc(doc(database, path), fields);
export const buildUpdate = (path, fields) => database => updateDoc(doc(database, path), fields);
export const buildDelete = path => database => deleteDoc(doc(database, path));
export const buildList =
  (collectionName, ...filters) =>
  database =>
    getDocsFromServer(
      query(collection(database, collectionName), ...filters.map(filter => where(...filter))),
    );

/**
 * Runs each row `[title, operation, expectedActors, documents?]` as every actor and expects exactly
 * `expectedActors` to be allowed. `operation(database, actor)` starts from the same documents for
 * each actor; a null document is absent.
 */
export function describeRules(tableTitle, tableDocuments, rows) {
  describe(`rules: ${tableTitle}`, () => {
    let environment;
    let databases;

    const storeDocuments = documents =>
      environment.withSecurityRulesDisabled(async context => {
        const database = context.firestore();
        const batch = writeBatch(database);
        for (const [path, fields] of Object.entries(documents)) {
          fields ? batch.set(doc(database, path), fields) : batch.delete(doc(database, path));
        }
        await batch.commit();
      });

    beforeAll(async () => {
      setLogLevel('silent');
      environment = await initializeTestEnvironment({
        projectId: 'demo-rules',
        firestore: {
          host: LOOPBACK_HOST,
          port: getStackPorts().firestore,
          rules: readFileSync(`${getStackDirectory()}/firestore.rules`, 'utf8'),
        },
      });
      await environment.clearFirestore();
      databases = Object.fromEntries(
        ACTORS.map(actor => {
          const claims = {
            role: ACTOR_ROLES[actor],
            academyId: ACADEMY_IDS[actor] ?? 'academy',
            childIds: ACTOR_ROLES[actor] === 'parent' ? ['player'] : [],
          };
          const context =
            actor === 'signedOut'
              ? environment.unauthenticatedContext()
              : environment.authenticatedContext(actor, claims);
          return [actor, context.firestore()];
        }),
      );
    });
    afterAll(() => environment.cleanup());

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
