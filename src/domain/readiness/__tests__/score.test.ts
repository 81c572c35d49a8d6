import fc from 'fast-check';
import { shiftDate } from '../../common/dates';
import { computeMean, computeSum } from '../../common/statistics';
import { buildScoreBreakdown, describeScoreChange } from '../breakdown';
import { buildHistory } from '../history';
import { createWellnessFormSchema, toWellnessFormInput } from '../wellness';
import {
  BEST_SLIDERS,
  buildDay,
  buildEntries,
  buildLog,
  computeToday,
  TODAY,
  WORST_SLIDERS,
} from './fixtures';

const buildBaseline = (maxAge, minAge = 1) =>
  buildEntries(maxAge, minAge, age => buildDay(age, { hrvMs: 100, restingHr: 60 }));

test.each([
  [BEST_SLIDERS, null, 100, 'green'],
  [WORST_SLIDERS, null, 0, 'red'],
  [{}, null, 75, 'green'],
  [{ stress: 3 }, null, 70, 'amber'],
  [{ stress: 5, fatigue: 4 }, null, 50, 'amber'],
  [{ stress: 5, fatigue: 5 }, null, 45, 'red'],
  [BEST_SLIDERS, 180, 75, 'green'],
  [{}, 700, 85, 'green'],
  // These are exactly 74.5 and 49.5 before rounding.
  [{}, 354, 75, 'green'],
  [{ stress: 5, fatigue: 4 }, 234, 50, 'amber'],
])('sliders %j with sleepMin %p score %i, %s', (sliders, sleepMin, score, band) => {
  expect(
    computeToday({
      wellnessLogs: [buildLog(0, sliders)],
      biometricDays: [buildDay(0, { sleepMin })],
    }),
  ).toMatchObject({ score, band, usedBiometrics: sleepMin !== null });
});

test('the score follows the formula, and the breakdown adds up to it', () => {
  const slider = fc.integer({ min: 1, max: 5 });
  const sliders = fc.record({
    fatigue: slider,
    soreness: slider,
    stress: slider,
    hydration: slider,
    sleepQuality: slider,
  });
  const metrics = fc.record({
    hrvMs: fc.integer({ min: 60, max: 130 }),
    restingHr: fc.integer({ min: 50, max: 80 }),
    sleepMin: fc.integer({ min: 1, max: 700 }),
  });
  fc.assert(
    fc.property(sliders, metrics, (log, day) => {
      const records = {
        wellnessLogs: [buildLog(0, log)],
        biometricDays: [...buildBaseline(7), buildDay(0, day)],
      };
      const wellness =
        (13 - log.fatigue - log.soreness - log.stress + log.hydration + log.sleepQuality) / 20;
      const biometric = computeMean(
        [(day.hrvMs - 80) / 30, (70 - day.restingHr) / 10, day.sleepMin / 480].map(value =>
          Math.min(1, Math.max(0, value)),
        ),
      );
      const expectedScore = Math.round(60 * wellness + 40 * biometric + 1e-9);
      const { rows } = buildScoreBreakdown(buildHistory(records), TODAY);
      expect(computeToday(records).score).toBe(expectedScore);
      expect(computeSum(rows.map(({ lostPoints }) => lostPoints))).toBe(100 - expectedScore);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['7 earlier days', buildBaseline(7), {}, true],
  ['6 earlier days', buildBaseline(6), {}, false],
  ['days 22 to 28 before', buildBaseline(28, 22), {}, true],
  ['days 23 to 29 before', buildBaseline(29, 23), {}, false],
  ['overnight days for a daytime value', buildBaseline(28), { hrvPeriod: 'daytime' }, false],
  ['RMSSD days for an SDNN value', buildBaseline(28), { hrvMethod: 'sdnn' }, false],
])('an HRV baseline of %s', (_, baseline, kind, usedBiometrics) => {
  const biometricDays = [...baseline, buildDay(0, { hrvMs: 50, ...kind })];
  expect(computeToday({ wellnessLogs: [buildLog(0)], biometricDays })).toMatchObject({
    usedBiometrics,
    score: usedBiometrics ? 45 : 75,
  });
});

test('the breakdown compares with the usual and says what is missing', () => {
  const buildBreakdown = biometricDays =>
    buildScoreBreakdown(
      buildHistory({
        wellnessLogs: [...buildEntries(7, 1, buildLog), buildLog(0, { soreness: 5 })],
        biometricDays,
      }),
      TODAY,
    );
  expect(buildBreakdown([]).rows[0]).toMatchObject({
    label: 'Soreness',
    valueText: 'Painful',
    usualText: 'normal',
    lostPoints: 20,
  });
  expect(buildBreakdown(buildBaseline(3, 0)).missingInputs).toEqual([
    'Your watch shares no sleep.',
    '4 more nights until your HRV counts.',
    '4 more days until your resting heart rate counts.',
  ]);
  const daytimeDay = buildDay(0, { hrvMs: 50, hrvPeriod: 'daytime', sleepMin: 480 });
  expect(buildBreakdown([...buildBaseline(9), daytimeDay]).missingInputs).toEqual([
    "Today's HRV was measured in a different way from your usual, so it is left out.",
    "Today's resting heart rate has not arrived from your watch yet.",
  ]);
});

test('a score change is explained only when the log was not edited', () => {
  const first = { logUpdatedAt: 1, score: 75, sleepMin: null };
  expect(describeScoreChange(first, { ...first, score: 85, sleepMin: 500 })).toBe(
    'Your sleep arrived after you logged, so your score went from 75 to 85.',
  );
  expect(describeScoreChange(first, { ...first, score: 70 })).toMatch(/^New watch data/);
  expect(describeScoreChange(first, { ...first, score: 70, logUpdatedAt: 2 })).toBeNull();
  expect(describeScoreChange(first, first)).toBeNull();
});

test('the form needs every slider and a date at most 3 days back', () => {
  const listInvalidFields = values =>
    createWellnessFormSchema(TODAY)
      .safeParse(values)
      .error?.issues.map(({ path }) => path[0]) ?? [];
  expect(listInvalidFields(toWellnessFormInput(TODAY, [buildLog(1)]))).toHaveLength(5);
  expect(listInvalidFields(toWellnessFormInput(shiftDate(TODAY, -3), [buildLog(3)]))).toEqual([]);
  expect(listInvalidFields(buildLog(4, { note: '' }))).toEqual(['date']);
  expect(listInvalidFields(buildLog(-1, { note: '' }))).toEqual(['date']);
  expect(listInvalidFields(buildLog(0, { note: 'x'.repeat(501) }))).toEqual(['note']);
});
