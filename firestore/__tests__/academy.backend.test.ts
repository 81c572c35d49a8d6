import {
  ACTORS,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
  STAFF,
} from './rulesTable';

const IN_ACADEMY = ['academyId', '==', 'academy'];
const ACADEMY_STAFF = ['coach', 'otherCoach', 'director'];
const NON_MEMBERS = ['signedOut', 'unapprovedCoach', 'removedCoach', 'otherDirector'];

/** Describes a collection that no client writes. `buildPromotion` returns fields that favour the actor. */
function describeServerRules(collectionName, id, fields, buildPromotion, readRows) {
  const path = `${collectionName}/${id}`;
  describeRules(collectionName, { [path]: fields }, [
    ...readRows,
    ['list without a filter', buildList(collectionName), []],
    [
      'create for oneself',
      (database, actor) =>
        buildSet(`${collectionName}/${actor}`, { ...fields, ...buildPromotion(actor) })(database),
      [],
    ],
    [
      'promote oneself',
      (database, actor) => buildUpdate(path, buildPromotion(actor))(database),
      [],
    ],
    ['delete', buildDelete(path), []],
  ]);
}

describeServerRules(
  'academies',
  'academy',
  { name: 'Academy', directorId: 'director', successorId: null },
  actor => ({ directorId: actor }),
  [['get', buildGet('academies/academy'), ACTORS.filter(actor => !NON_MEMBERS.includes(actor))]],
);

describeServerRules(
  'inviteCodes',
  'ACD347',
  { academyId: 'academy' },
  () => ({ academyId: 'otherAcademy' }),
  [
    ['list by academyId', buildList('inviteCodes', IN_ACADEMY), ACADEMY_STAFF],
    ['guess a code that exists', buildGet('inviteCodes/ACD347'), []],
    ['guess a code that does not exist', buildGet('inviteCodes/XXXXXX'), []],
  ],
);

describeServerRules(
  'members',
  'player',
  { academyId: 'academy', displayName: 'Ana', category: 'groupedPlayer' },
  () => ({ category: 'staff' }),
  [
    ['get', buildGet('members/player'), []],
    ['list by academyId', buildList('members', IN_ACADEMY), ['director']],
    ...Object.entries({
      staff: ACADEMY_STAFF,
      ungroupedPlayer: ACADEMY_STAFF,
      groupedPlayer: ['director'],
      parent: ['director'],
    }).map(([category, expectedActors]) => [
      `list the category ${category}`,
      buildList('members', IN_ACADEMY, ['category', '==', category]),
      expectedActors,
    ]),
  ],
);

describeServerRules(
  'coachRequests',
  'unapprovedCoach',
  {
    academyId: 'academy',
    academyName: 'Academy',
    displayName: 'Sam',
    email: 'a@b.test',
    createdAt: 1,
  },
  () => ({ isApproved: true }),
  [
    ['get', buildGet('coachRequests/unapprovedCoach'), ['unapprovedCoach']],
    ['get a missing document', buildGet('coachRequests/coach'), ['coach']],
    ['list by academyId', buildList('coachRequests', IN_ACADEMY), ['director']],
  ],
);

describeServerRules(
  'groups',
  'group',
  {
    academyId: 'academy',
    name: 'Group',
    coachIds: ['coach'],
    playerIds: ['player'],
    staffIds: STAFF,
  },
  actor => ({ coachIds: [actor], staffIds: [actor] }),
  [
    ['get', buildGet('groups/group'), STAFF],
    [
      "list the coach's groups",
      buildList('groups', ['staffIds', 'array-contains', 'coach']),
      ['coach'],
    ],
    [
      "list the player's groups",
      buildList('groups', ['playerIds', 'array-contains', 'player']),
      [],
    ],
    ['list by academyId', buildList('groups', IN_ACADEMY), []],
  ],
);

describeServerRules(
  'parentLinks',
  'player_pendingParent',
  {
    playerId: 'player',
    parentId: 'pendingParent',
    playerName: 'Ana',
    parentName: 'Sam',
    status: 'pending',
  },
  actor => ({ parentId: actor, status: 'active' }),
  [
    ['get', buildGet('parentLinks/player_pendingParent'), []],
    ['list by playerId', buildList('parentLinks', ['playerId', '==', 'player']), ['player']],
    [
      'list by parentId',
      buildList('parentLinks', ['parentId', '==', 'pendingParent']),
      ['pendingParent'],
    ],
  ],
);

describeServerRules(
  'linkCodes',
  'ACDE3479',
  { playerId: 'player', expiresAtMs: 1, isUsed: true },
  () => ({ isUsed: false }),
  [
    ['get', buildGet('linkCodes/ACDE3479'), []],
    ['list by playerId', buildList('linkCodes', ['playerId', '==', 'player']), []],
  ],
);
