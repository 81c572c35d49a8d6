import { indexHistoryFile } from '../../../../dev/history/historyFile';
import { simulateJunior } from '../../../../dev/history/simulateJunior';
import { listDates, shiftDate } from '../../common/dates';
import { LOOKBACK_DAY_COUNT } from '../baselines';
import { computeDayReadiness } from '../dayReadiness';
import { toDayStatus } from '../dayStatus';
import { buildHistory } from '../history';
import { formatLoadRatio } from '../signals';
import {
  buildDay,
  buildEntries,
  buildLog,
  buildSession,
  computeToday,
  LOAD_SPIKE,
  TODAY,
} from './fixtures';

const buildDays = (dayCount, changes) => ({
  biometricDays: buildEntries(34, 0, age =>
    buildDay(age, { hrvMs: 80, restingHr: 58, sleepMin: 520, ...(age < dayCount && changes) }),
  ),
});
const buildLogs = (dayCount, changes) => ({
  wellnessLogs: buildEntries(34, 0, age => buildLog(age, age < dayCount ? changes : {})),
});

test.each([
  ['Load in the last 7 days is 1.6 times your usual week', LOAD_SPIKE],
  ['HRV 20% below your usual over the last 7 days', buildDays(7, { hrvMs: 64 })],
  ['Resting heart rate 7 above your usual for 3 days', buildDays(3, { restingHr: 65 })],
  ['Sleep 1 h 30 min under your usual on 3 of the last 5 nights', buildDays(3, { sleepMin: 430 })],
  [
    'Fatigue or soreness worse than your usual on 3 of the last 5 days',
    buildLogs(3, { fatigue: 3, soreness: 3 }),
  ],
  [
    'Stress or sleep quality worse than your usual on 3 of the last 5 days',
    buildLogs(3, { stress: 4 }),
  ],
])('one signal is elevated: %s', (expectedEvidence, records) => {
  const { signals, overtrainingStatus } = computeToday(records);
  expect(signals.map(signal => signal.formatEvidence('your'))).toEqual([expectedEvidence]);
  expect(overtrainingStatus).toBe('elevated');
});

test.each([
  [
    'two bad days',
    { ...buildDays(2, { restingHr: 67, sleepMin: 330 }), ...buildLogs(2, { fatigue: 5 }) },
    'none',
  ],
  ['a week of daytime HRV', buildDays(7, { hrvMs: 50, hrvPeriod: 'daytime' }), 'none'],
  ['a player who is always sore', buildLogs(35, { soreness: 4 }), 'none'],
  ['a provisional flag', { sessions: [buildSession(0)], firstSessionDate: TODAY }, 'none'],
  ['two heart signals', buildDays(7, { hrvMs: 60, restingHr: 65 }), 'elevated'],
  ['load and sleep', { ...LOAD_SPIKE, ...buildDays(3, { sleepMin: 400 }) }, 'elevated'],
  [
    'load and wellness, without a watch',
    { ...LOAD_SPIKE, ...buildLogs(3, { fatigue: 4 }) },
    'high',
  ],
  ['heart and sleep', buildDays(3, { restingHr: 65, sleepMin: 400 }), 'high'],
])('the status for %s', (_, records, expectedStatus) => {
  expect(computeToday(records).overtrainingStatus).toBe(expectedStatus);
});

test('a high status alone rules out training as planned and leaves the flag unset', () => {
  expect(
    computeToday({
      wellnessLogs: [buildLog(0)],
      ...buildDays(3, { restingHr: 62, sleepMin: 450 }),
    }),
  ).toMatchObject({
    recommendation: 'reduce',
    reasons: ['signs of overtraining'],
    hasInjuryRisk: false,
  });
});

test.each([
  [{}, 'asPlanned', /ease off/],
  [{ stress: 3, hydration: 3, sleepQuality: 3 }, 'reduce', /under your usual/],
])(
  'an elevated status with sliders %j gives %s and a caution',
  (sliders, recommendation, advice) => {
    const day = computeToday({
      wellnessLogs: [buildLog(0, sliders)],
      ...buildDays(3, { restingHr: 61 }),
    });
    expect(day.recommendation).toBe(recommendation);
    expect(day.advice[0]).toMatch(advice);
  },
);

test('a flagged ratio never prints as 1.5', () => {
  expect([1, 1.5, 1.501, 1.54, 1.55, 1.6].map(formatLoadRatio)).toEqual([
    '1.0',
    '1.5',
    '1.51',
    '1.54',
    '1.6',
    '1.6',
  ]);
});

test('a day depends on no later record and on none before the lookback window', () => {
  const file = simulateJunior({ seed: 1, endDate: TODAY, dayCount: 90, spellDayCount: 14 });
  const history = indexHistoryFile(file);
  for (const date of listDates(shiftDate(TODAY, -30), TODAY)) {
    const startDate = shiftDate(date, -LOOKBACK_DAY_COUNT);
    const filterWindow = records =>
      records.filter(record => record.date >= startDate && record.date <= date);
    const windowHistory = buildHistory({
      wellnessLogs: filterWindow(file.wellnessLogs),
      biometricDays: filterWindow(file.biometricDays),
      sessions: filterWindow(file.sessions),
      firstSessionDate: history.firstSessionDate,
    });
    expect(toDayStatus(computeDayReadiness(windowHistory, date))).toEqual(
      toDayStatus(computeDayReadiness(history, date)),
    );
  }
});

describe.each([
  ['with HRV', {}],
  ['without HRV', { hrvMs: null }],
])('200 simulated juniors %s', (_, dayChanges) => {
  const dates = listDates(shiftDate(TODAY, -38), TODAY);
  const statusesByJunior = Array.from({ length: 200 }, (__, seed) => {
    const file = simulateJunior({ seed, endDate: TODAY, dayCount: 67, spellDayCount: 7 });
    const biometricDays = file.biometricDays.map(day => ({ ...day, ...dayChanges }));
    const history = indexHistoryFile({ ...file, biometricDays });
    return dates.map(date => computeDayReadiness(history, date).overtrainingStatus);
  });
  const computeShare = (items, isMatch) => items.filter(isMatch).length / items.length;

  test('at most 2 % of healthy days are high and 15 % elevated', () => {
    const statuses = statusesByJunior.flatMap(juniorStatuses => juniorStatuses.slice(0, -7));
    expect(computeShare(statuses, status => status === 'high')).toBeLessThanOrEqual(0.02);
    expect(computeShare(statuses, status => status === 'elevated')).toBeLessThanOrEqual(0.15);
  });

  test('at least 90 % of overreaching spells reach high within 7 days', () => {
    expect(
      computeShare(statusesByJunior, statuses => statuses.slice(-7).includes('high')),
    ).toBeGreaterThanOrEqual(0.9);
  });
});
