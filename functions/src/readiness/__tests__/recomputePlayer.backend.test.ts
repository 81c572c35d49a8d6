import { buildHistoryDocuments } from '../../../../dev/history/historyDocuments';
import { buildAccountDocuments, writeDocuments } from '../../../../dev/seed/documents';
import { generateTestId } from '../../../../dev/testing/accounts';
import { shiftDate } from '../../../../src/domain/common/dates';
import {
  buildDay,
  buildEntries,
  buildLog,
  buildSession,
  LOAD_SPIKE,
  TODAY,
} from '../../../../src/domain/readiness/__tests__/fixtures';
import { getDayStatus } from '../../../../src/domain/readiness/dayStatus';
import { getDatabase } from '../../core/firebase';
import { recomputePlayer } from '../recomputePlayer';
import { readSources } from '../sources';

jest.mock('../sources', () => ({
  readSources: jest.fn(jest.requireActual('../sources').readSources),
}));

// The emulator runs no triggers for this project, so each test controls every recompute.
process.env.GCLOUD_PROJECT = 'demo-recompute';

const NOON_MS = Date.parse(`${TODAY}T12:00:00Z`);
let playerId;
let clock;

const getSummaryRef = () => getDatabase().doc(`playerSummaries/${playerId}`);
const readSummary = async () => (await getSummaryRef().get()).data();
const readReadiness = async ageInDays =>
  (
    await getDatabase()
      .doc(`readiness/${playerId}_${shiftDate(TODAY, -ageInDays)}`)
      .get()
  ).data();
const writeHistory = history => writeDocuments(buildHistoryDocuments(playerId, history));

async function writeLog(changes) {
  const [{ path, fields }] = buildHistoryDocuments(playerId, {
    wellnessLogs: [buildLog(0, changes)],
  });
  const { writeTime } = await getDatabase().doc(path).set(fields);
  return { changedAtMs: writeTime.toMillis() };
}

/** Runs a recompute that stops between its reads and its write until `runConcurrentTask` ends. */
function recomputeAround(runConcurrentTask) {
  readSources.mockImplementationOnce(async (...args) => {
    const sources = await readSources(...args);
    await runConcurrentTask();
    return sources;
  });
  return recomputePlayer(playerId);
}

beforeEach(async () => {
  playerId = generateTestId('player');
  await writeDocuments(
    buildAccountDocuments(playerId, { role: 'player', displayName: 'Sam', timeZone: 'UTC' }),
  );
  clock = jest.spyOn(Date, 'now').mockReturnValue(NOON_MS);
});
afterEach(() => clock.mockRestore());

test('the summary holds the coming days, so a flag expires without another write', async () => {
  await writeHistory({ ...LOAD_SPIKE, wellnessLogs: [buildLog(0)] });
  await recomputePlayer(playerId);
  const summary = await readSummary();
  const getStatus = dayCount => getDayStatus(summary, Date.parse(shiftDate(TODAY, dayCount)));
  expect(getStatus(0)).toMatchObject({
    score: 75,
    loadRatio: 1.6,
    hasInjuryRisk: true,
    isRiskProvisional: false,
    evidence: ['Load in the last 7 days is 1.6 times their usual week'],
  });
  expect(getStatus(1)).toMatchObject({ band: null, hasInjuryRisk: false, loadRatio: 3600 / 2550 });
  expect(await readReadiness(0)).toMatchObject({ score: 75, band: 'green', usedBiometrics: false });
});

test('repeated and simultaneous runs for one change write once', async () => {
  const change = await writeLog({});
  await Promise.all([1, 2, 3].map(() => recomputePlayer(playerId, TODAY, change)));
  await recomputePlayer(playerId, TODAY, change);
  await recomputePlayer(playerId);
  expect(await readSummary()).toMatchObject({ revision: 1, days: [{ score: 75 }] });
});

test.each([
  ['a newer edit', { stress: 1 }, 80],
  ['an edit that restores the stored result', {}, 75],
])('a slow run does not overwrite %s', async (_, changes, score) => {
  await recomputePlayer(playerId, TODAY, await writeLog({}));
  await writeLog({ stress: 5 });
  await recomputeAround(async () => recomputePlayer(playerId, TODAY, await writeLog(changes)));
  expect(await readSummary()).toMatchObject({ days: [{ score }] });
  expect(await readReadiness(0)).toMatchObject({ score });
});

test('an access change during a run is kept', async () => {
  await writeLog({});
  const access = { viewerIds: [playerId, 'coach'], staffIds: ['coach'] };
  await recomputeAround(() => getSummaryRef().update(access));
  expect(await readSummary()).toMatchObject({ ...access, days: [{ score: 75 }] });
});

test('nothing is written for a player who is deleted before or during a run', async () => {
  const userRef = getDatabase().doc(`users/${playerId}`);
  await writeLog({});
  await userRef.update({ isDeleting: true });
  await recomputePlayer(playerId);
  await userRef.update({ isDeleting: false });
  await recomputeAround(() => getSummaryRef().delete());
  expect(await readSummary()).toBeUndefined();
  expect(await readReadiness(0)).toBeUndefined();
});

test('a log that arrives a week late is scored with the watch data of its own day', async () => {
  await writeHistory({
    wellnessLogs: [buildLog(7)],
    biometricDays: [buildDay(7, { sleepMin: 240 }), buildDay(0, { sleepMin: 480 })],
  });
  await recomputePlayer(playerId, shiftDate(TODAY, -7));
  expect(await readReadiness(7)).toMatchObject({ score: 65, usedBiometrics: true });
  expect((await readSummary()).days).toEqual([]);
});

test('a session far in the past updates its own weeks without reading the months since', async () => {
  await writeHistory({
    wellnessLogs: buildEntries(210, 0, buildLog),
    sessions: [buildSession(300), buildSession(200)],
  });
  readSources.mockClear();
  await recomputePlayer(playerId, shiftDate(TODAY, -200));
  expect((await readReadiness(194)).advice[0]).toContain('overtraining warning');
  expect((await readReadiness(193)).advice[0]).not.toContain('overtraining');
  const sources = await Promise.all(readSources.mock.results.map(({ value }) => value));
  expect(sources.map(({ wellnessLogs }) => wellnessLogs.length)).toEqual([45, 36]);
});

test('after a flight from Auckland to Los Angeles, the repeated date keeps its own log', async () => {
  const departureMs = Date.parse(`${TODAY}T07:00:00+12:00`);
  clock.mockReturnValue(departureMs);
  await getDatabase().doc(`users/${playerId}`).update({ timeZone: 'Pacific/Auckland' });
  await writeHistory({ wellnessLogs: [buildLog(1, { stress: 5 }), buildLog(0)] });
  await recomputePlayer(playerId);
  const summary = await readSummary();
  const getScore = (timeZone, hourCount) =>
    getDayStatus({ ...summary, timeZone }, departureMs + hourCount * 3_600_000).score;
  expect(getScore('Pacific/Auckland', 0)).toBe(75);
  expect(getScore('America/Los_Angeles', 11.5)).toBe(60);
  expect(getScore('America/Los_Angeles', 30)).toBe(75);
});
