import {
  buildActorUser,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
  STAFF,
  VIEWERS,
} from './rulesTable';

const date = '2027-01-07';
const playerFilter = ['playerId', '==', 'player'];
const groupFilter = ['groupId', '==', 'group'];

const serverDocuments = {
  [`attendance/player_group_${date}`]: { playerId: 'player', groupId: 'group', date },
  'groupAssessments/group_a': { groupId: 'group', coachId: 'coach', date },
  'playerAssessments/player_group_a': { playerId: 'player', date },
};

describeRules('attendance and assessments', serverDocuments, [
  [
    "list the attendance of a group's players",
    buildList('attendance', groupFilter, ['isInGroup', '==', true]),
    STAFF,
  ],
  ["list a group's attendance with former players", buildList('attendance', groupFilter), []],
  ['list attendance by playerId', buildList('attendance', playerFilter), VIEWERS],
  ['list groupAssessments by groupId', buildList('groupAssessments', groupFilter), STAFF],
  ['list playerAssessments by playerId', buildList('playerAssessments', playerFilter), STAFF],
  ...Object.entries(serverDocuments).flatMap(([path, fields]) => [
    [`list the collection of ${path} without a filter`, buildList(path.split('/')[0]), []],
    [`create ${path}2`, buildSet(`${path}2`, fields), []],
    [`update ${path}`, buildUpdate(path, { date: '2027-01-06' }), []],
    [`delete ${path}`, buildDelete(path), []],
  ]),
]);

const alertPath = 'injuryAlerts/player_a';
const absent = { [alertPath]: null };
const alert = {
  playerId: 'player',
  raisedBy: 'player',
  date,
  bodyArea: 'Left knee',
  severity: 'medium',
  note: '',
  status: 'open',
  createdAt: 5,
  updatedAt: 5,
};
const buildCreation = changes => (database, actor) =>
  buildSet(alertPath, { ...alert, raisedBy: actor, ...changes })(database);

describeRules('injuryAlerts', { [alertPath]: alert }, [
  ['get', buildGet(alertPath), VIEWERS],
  ['get a missing document', buildGet(alertPath), VIEWERS, absent],
  ['list by playerId', buildList('injuryAlerts', playerFilter), VIEWERS],
  ['list without a filter', buildList('injuryAlerts'), []],
  ['create', buildCreation({}), ['player', ...STAFF], absent],
  [
    'create during account deletion',
    buildCreation({ raisedBy: 'coach' }),
    [],
    { ...absent, 'users/coach': buildActorUser('coach', { isDeleting: true }) },
  ],
  ['change the status', buildUpdate(alertPath, { status: 'resolved', updatedAt: 6 }), []],
  ['replace', buildCreation({ updatedAt: 6 }), []],
  ['delete', buildDelete(alertPath), []],
  ...[
    { raisedBy: 'parent' },
    { playerId: 'teammate' },
    { isAdmin: true },
    { status: 'resolved' },
    { severity: 'fatal' },
    { bodyArea: ' ' },
    { note: 'x'.repeat(501) },
  ].map(changes => [
    `create with an invalid ${Object.keys(changes)}`,
    buildCreation(changes),
    [],
    absent,
  ]),
]);
