import { doc, writeBatch } from 'firebase/firestore/lite';
import { listDates } from '../../src/domain/common/dates';
import {
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  describePlayerRecordRules,
  describeRules,
} from './rulesTable';

const day = {
  playerId: 'player',
  date: '2027-01-07',
  hrvMs: 71.5,
  hrvMethod: 'sdnn',
  hrvPeriod: 'overnight',
  restingHr: 58,
  vo2Max: null,
  activeKcal: 600,
  sleepMin: 505,
  steps: 9000,
  timeZone: 'UTC',
  syncedAt: 5,
  updatedAt: 5,
};
const sync = { playerId: 'player', earliestChangedDate: '2027-01-07', updatedAt: 5 };

function commitFirstSync(database) {
  const batch = writeBatch(database);
  for (const date of listDates('2026-11-01', '2026-11-30')) {
    batch.set(doc(database, `biometricDays/player_${date}`), { ...day, date });
  }
  return batch.set(doc(database, 'healthSyncs/player'), sync).commit();
}

describePlayerRecordRules({
  collectionName: 'biometricDays',
  id: 'player_2027-01-07',
  fields: day,
  isDeletable: false,
  invalidChanges: [
    { date: '2027-01-08' },
    { hrvMs: 0.07 },
    { hrvMs: null },
    { hrvMethod: null },
    { hrvPeriod: 'nap' },
    { restingHr: 255 },
    { vo2Max: '50' },
    { activeKcal: 600_000 },
    { sleepMin: 0 },
    { steps: 1.5 },
    { timeZone: '' },
  ],
  extraRows: [['commit 30 days with the sync document', commitFirstSync, ['player']]],
});

describeRules('healthSyncs', { 'healthSyncs/player': sync }, [
  ['get', buildGet('healthSyncs/player'), ['player']],
  ['list', buildList('healthSyncs', ['playerId', '==', 'player']), []],
  ['update', buildSet('healthSyncs/player', { ...sync, updatedAt: 6 }), ['player']],
  ['update with an older edit', buildSet('healthSyncs/player', { ...sync, updatedAt: 4 }), []],
  ['forge playerId', buildSet('healthSyncs/player', { ...sync, playerId: 'teammate' }), []],
  ['use an invalid date', buildSet('healthSyncs/player', { ...sync, earliestChangedDate: 7 }), []],
  ['create a second document', buildSet('healthSyncs/player_a', sync), []],
  ['delete', buildDelete('healthSyncs/player'), []],
]);
