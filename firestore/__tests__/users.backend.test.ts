import {
  buildActorUser,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
  ACTORS,
  VIEWERS,
} from './rulesTable';

const SERVER_FIELD_CHANGES = [
  { role: 'director' },
  { academyId: 'otherAcademy' },
  { birthYear: 1990 },
  { entitlements: { assistantDailyQuota: 9999 } },
  { isDeleting: true },
  { consent: true },
];
const INVALID_CHANGES = [
  { displayName: ' ' },
  { displayName: 'x'.repeat(61) },
  { weightKg: 400 },
  { rating: 17 },
  { handedness: 'both' },
  { updatedAt: 0 },
];

describeRules('users', {}, [
  ['get a player', buildGet('users/player'), VIEWERS],
  ['get a coach', buildGet('users/coach'), ['coach']],
  ['list', buildList('users', ['academyId', '==', 'academy']), []],
  ['create', buildSet('users/player', buildActorUser('player')), [], { 'users/player': null }],
  [
    'update details',
    buildUpdate('users/player', { displayName: 'Ana', weightKg: 42.5, updatedAt: 2 }),
    ['player'],
  ],
  [
    'update during account deletion',
    buildUpdate('users/player', { displayName: 'Ana' }),
    [],
    { 'users/player': buildActorUser('player', { isDeleting: true }) },
  ],
  ['delete', buildDelete('users/player'), []],
  ...[...SERVER_FIELD_CHANGES, ...INVALID_CHANGES].map(changes => [
    `update with ${JSON.stringify(changes)}`,
    buildUpdate('users/player', changes),
    [],
  ]),
]);

describeRules('playerSummaries', {}, [
  ['get', buildGet('playerSummaries/player'), VIEWERS],
  [
    'list own viewable players',
    (database, actor) =>
      buildList('playerSummaries', ['viewerIds', 'array-contains', actor])(database),
    ACTORS.slice(1),
  ],
  [
    "list the coach's players",
    buildList('playerSummaries', ['viewerIds', 'array-contains', 'coach']),
    ['coach'],
  ],
  ['list by academyId', buildList('playerSummaries', ['academyId', '==', 'academy']), []],
  [
    'add oneself as a viewer',
    (database, actor) => buildUpdate('playerSummaries/player', { viewerIds: [actor] })(database),
    [],
  ],
  ['delete', buildDelete('playerSummaries/player'), []],
]);

describeRules('rateLimits', { 'rateLimits/player': { count: 1 } }, [
  ['get', buildGet('rateLimits/player'), []],
  ['list', buildList('rateLimits'), []],
  ['delete', buildDelete('rateLimits/player'), []],
]);
