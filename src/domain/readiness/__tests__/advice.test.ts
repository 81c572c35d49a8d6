import { shiftDate } from '../../common/dates';
import { buildGuidance, explainRecommendation } from '../guidance';
import {
  BEST_SLIDERS,
  buildDay,
  buildEntries,
  buildLog,
  buildSession,
  computeToday,
  LOAD_SPIKE,
  TODAY,
  WORST_SLIDERS,
} from './fixtures';

const buildBestLogs = (changes = {}) => ({
  wellnessLogs: [buildLog(0, { ...BEST_SLIDERS, ...changes })],
});
const buildInjuries = (severity, note = '') => ({
  unresolvedInjuries: [{ date: TODAY, severity, note }],
});
const buildHeartDays = restingHr => ({
  biometricDays: buildEntries(7, 0, age => buildDay(age, { restingHr: age ? 54.1 : restingHr })),
});

test.each([
  ['nothing', {}, 'asPlanned'],
  ['fatigue 3', buildBestLogs({ fatigue: 3 }), 'asPlanned'],
  ['fatigue 4', buildBestLogs({ fatigue: 4 }), 'reduce'],
  ['soreness 4', buildBestLogs({ soreness: 4 }), 'reduce'],
  ['soreness 5', buildBestLogs({ soreness: 5 }), 'rest'],
  ['illness', buildBestLogs({ isIll: true }), 'rest'],
  ['299 min of sleep', { biometricDays: [buildDay(0, { sleepMin: 299 })] }, 'reduce'],
  ['300 min of sleep', { biometricDays: [buildDay(0, { sleepMin: 300 })] }, 'asPlanned'],
  ['resting heart rate +10', buildHeartDays(64.1), 'reduce'],
  ['resting heart rate +9.9', buildHeartDays(64), 'asPlanned'],
  ['a load flag', LOAD_SPIKE, 'reduce'],
  ['a provisional flag', { sessions: [buildSession(0)], firstSessionDate: TODAY }, 'asPlanned'],
  ['a low injury', buildInjuries('low'), 'asPlanned'],
  ['a medium injury', buildInjuries('medium'), 'reduce'],
  ['a high injury', buildInjuries('high'), 'rest'],
  ['a flagged injury note', buildInjuries('low', 'i passed out'), 'rest'],
  ['a flagged wellness note', buildBestLogs({ note: 'my chest hurts' }), 'rest'],
  ['a harmless note', buildBestLogs({ note: 'my serve is killing me' }), 'asPlanned'],
  [
    'a flagged note 3 days ago',
    { wellnessLogs: [buildLog(3, { note: 'cant breath' }), buildLog(0)] },
    'reduce',
  ],
  [
    'a flagged note 4 days ago',
    { wellnessLogs: [buildLog(4, { note: 'cant breath' }), buildLog(0)] },
    'asPlanned',
  ],
  ['a withheld note', { withheldNoteDates: [TODAY] }, 'reduce'],
])('the best sliders with %s', (_, records, recommendation) => {
  const day = computeToday({ ...buildBestLogs(), ...records });
  expect(day.recommendation).toBe(recommendation);
  expect(day.reasons).toHaveLength(recommendation === 'asPlanned' ? 0 : 1);
});

test('watch data that lifts red sliders to amber still asks to reduce intensity', () => {
  const day = computeToday({
    wellnessLogs: [
      buildLog(0, { fatigue: 3, soreness: 3, stress: 4, hydration: 3, sleepQuality: 3 }),
    ],
    biometricDays: [buildDay(0, { sleepMin: 500 })],
  });
  expect(day).toMatchObject({ band: 'amber', recommendation: 'reduce' });
  expect(day.advice[0]).toContain('reduce intensity');
});

test.each([
  [{ ...WORST_SLIDERS, isIll: true }, 'rest'],
  [{ ...WORST_SLIDERS, fatigue: 4, soreness: 4 }, 'reduce'],
])('the three required lines displace every other: %j', (changes, recommendation) => {
  expect(computeToday({ ...LOAD_SPIKE, wellnessLogs: [buildLog(0, changes)] })).toMatchObject({
    recommendation,
    advice: ['reduce intensity', 'overtraining warning', 'drink before session'].map(text =>
      expect.stringContaining(text),
    ),
  });
});

test('without a log there is no score, and a recommendation only against training', () => {
  expect(
    computeToday({ wellnessLogs: [buildLog(1)], biometricDays: [buildDay(0, { sleepMin: 500 })] }),
  ).toMatchObject({
    score: null,
    band: null,
    usedBiometrics: false,
    recommendation: null,
    advice: [],
  });
  expect(computeToday(LOAD_SPIKE)).toMatchObject({ score: null, recommendation: 'reduce' });
});

test('the explanation reconciles the band with the recommendation', () => {
  expect(explainRecommendation(computeToday(buildBestLogs({ soreness: 5 })))).toBe(
    'The score is green, but this counts for more: very sore muscles.',
  );
  expect(
    explainRecommendation(computeToday({ wellnessLogs: [buildLog(0, { stress: 3 })] })),
  ).toMatch(/^Amber is a dip/);
});

describe('guidance', () => {
  const plan = {
    ...buildSession(0, { durationMin: 90, rpe: 7, planned: true }),
    id: 'p_a',
    sourceId: null,
  };
  const getAction = (recommendation, changes) =>
    buildGuidance(
      recommendation,
      { sessions: [], skippedSessions: [], competitions: [], ...changes },
      TODAY,
    ).action;

  test("applies the recommendation to today's plan", () => {
    expect(
      ['asPlanned', 'reduce', 'rest'].map(value => getAction(value, { sessions: [plan] })),
    ).toEqual([
      "Do today's court session in full: 1 h 30 min at effort 7.",
      "Cut today's court session to 1 h, at effort 4 or less.",
      "Skip today's court session, and tell your coach or a parent why.",
    ]);
  });

  test('ignores a plan that is done, skipped or on another day', () => {
    const completion = { ...plan, id: 'p_a_done', planned: false, sourceId: plan.id };
    expect(getAction('reduce', { sessions: [plan, completion] })).toMatch(/is done/);
    expect(getAction('reduce', { sessions: [plan], skippedSessions: [plan] })).toMatch(
      /^No session/,
    );
    expect(getAction('reduce', { sessions: [{ ...plan, date: shiftDate(TODAY, -1) }] })).toMatch(
      /^No session/,
    );
  });

  test.each(['asPlanned', 'reduce', 'rest'])('speaks of the match for %s', recommendation => {
    const competitions = [{ id: 'p_c', name: 'Cup', startDate: TODAY, endDate: null }];
    expect(getAction(recommendation, { competitions })).toContain("today's match");
    expect(getAction(recommendation, { sessions: [{ ...plan, type: 'match' }] })).toContain(
      "today's match",
    );
  });
});
