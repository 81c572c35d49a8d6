import { buildLog, TODAY } from '../../src/domain/readiness/__tests__/fixtures';
import {
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describePlayerRecordRules,
  describeRules,
  VIEWERS,
} from './rulesTable';

const id = `player_${TODAY}`;

describePlayerRecordRules({
  collectionName: 'wellnessLogs',
  id,
  fields: buildLog(0, { playerId: 'player', note: '🎾'.repeat(250), updatedAt: 5 }),
  isDeletable: false,
  invalidChanges: [
    { fatigue: 0 },
    { soreness: 6 },
    { stress: 2.5 },
    { hydration: '4' },
    { sleepQuality: null },
    { isIll: 1 },
    { note: 'x'.repeat(501) },
    { date: '2026-05-19' },
  ],
});

const path = `readiness/${id}`;
const readiness = {
  playerId: 'player',
  date: TODAY,
  score: 40,
  band: 'red',
  advice: [],
  usedBiometrics: false,
};

describeRules('readiness', { [path]: readiness }, [
  ['get', buildGet(path), VIEWERS],
  ['list by playerId', buildList('readiness', ['playerId', '==', 'player']), VIEWERS],
  ['list without a filter', buildList('readiness'), []],
  ['create', buildSet(path, readiness), [], { [path]: null }],
  ['update', buildUpdate(path, { score: 100 }), []],
  ['delete', buildDelete(path), []],
]);
