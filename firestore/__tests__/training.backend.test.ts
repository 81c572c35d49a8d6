import { buildSessionFields } from '../../src/domain/training/sessions';
import {
  buildDelete,
  buildList,
  buildSet,
  describePlayerRecordRules,
  describeRules,
  STAFF,
} from './rulesTable';

const details = { date: '2027-01-07', type: 'court', startTime: '16:00', durationMin: 90, rpe: 6 };
const session = { ...buildSessionFields('player', details, { planned: false }), updatedAt: 5 };
const staffPlanned = {
  'sessions/player_a': { ...session, planned: true, isStaffPlanned: true, plannedBy: 'coach' },
};

describePlayerRecordRules({
  collectionName: 'sessions',
  id: 'player_a',
  fields: session,
  invalidChanges: [
    { load: 1 },
    { rpe: 11, load: 990 },
    { type: 'swim' },
    { startTime: '24:00' },
    { date: '7 Jan' },
    { plannedBy: 'coach' },
    { sourceId: 'player_b' },
  ],
  extraRows: [
    ['overwrite a staff-planned session', buildSet('sessions/player_a', session), [], staffPlanned],
    ['delete a staff-planned session', buildDelete('sessions/player_a'), [], staffPlanned],
    [
      'complete a plan',
      buildSet('sessions/player_a_done', { ...session, sourceId: 'player_a' }),
      ['player'],
    ],
  ],
});

describePlayerRecordRules({
  collectionName: 'skippedSessions',
  id: 'player_a',
  fields: { playerId: 'player', date: '2027-01-07', updatedAt: 5 },
  invalidChanges: [{ date: 7 }],
});

describePlayerRecordRules({
  collectionName: 'competitions',
  id: 'player_a',
  fields: {
    playerId: 'player',
    name: 'Cup',
    startDate: '2027-02-01',
    endDate: null,
    key: true,
    peakPlan: null,
    updatedAt: 5,
  },
  invalidChanges: [
    { name: 'x'.repeat(81) },
    { endDate: '2027-01-31' },
    { peakPlan: { baseLoad: 1 } },
  ],
});

describeRules('groupPlans', {}, [
  ['list by groupId', buildList('groupPlans', ['groupId', '==', 'group']), STAFF],
  ['list without a filter', buildList('groupPlans'), []],
  ['create', buildSet('groupPlans/group_a', { ...details, groupId: 'group' }), []],
]);
