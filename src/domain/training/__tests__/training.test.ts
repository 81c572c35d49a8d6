import fc from 'fast-check';
import { getWeekStart, listDates, shiftDate } from '../../common/dates';
import { buildDailyLoads, computeLoadStatus } from '../load';
import { buildWeekTargets, computeBaseLoad, findPlannedSpike } from '../periodization';
import { findNextPlannedSession, listSessionStates, listUnansweredPlay } from '../schedule';
import { computeTrainingTotals } from '../weekTotals';

const TODAY = '2027-01-07';
const buildSession = (dayOffset, fields = {}) => ({
  id: `s${dayOffset}`,
  date: shiftDate(TODAY, dayOffset),
  type: 'court',
  startTime: null,
  durationMin: 60,
  rpe: 5,
  planned: false,
  sourceId: null,
  ...fields,
});
const buildDays = (firstOffset, lastOffset, fields) =>
  Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    buildSession(firstOffset + index, fields),
  );
const buildSchedule = (sessions, fields = {}) => ({
  sessions,
  skippedSessions: [],
  competitions: [],
  ...fields,
});
const getStatus = sessions =>
  computeLoadStatus(buildDailyLoads(sessions), TODAY, sessions[0]?.date ?? null);

describe('load', () => {
  test('21 days at 300 and 7 at 600 give a ratio of 1.6 and a firm flag', () => {
    expect(getStatus([...buildDays(-27, -7), ...buildDays(-6, 0, { rpe: 10 })])).toEqual({
      acuteLoad: 4200,
      chronicLoad: 2625,
      loadRatio: 1.6,
      hasInjuryRisk: true,
      isRiskProvisional: false,
    });
  });

  test('a ratio of exactly 1.5 is not flagged', () => {
    expect(getStatus([buildSession(-27), buildSession(0, { rpe: 3 })])).toMatchObject({
      loadRatio: 1.5,
      hasInjuryRisk: false,
    });
  });

  test('a steady short history is provisional, and planned load does not count', () => {
    expect(getStatus(buildDays(-13, 0))).toMatchObject({
      loadRatio: 2,
      hasInjuryRisk: true,
      isRiskProvisional: true,
    });
    expect(getStatus(buildDays(-13, 0, { planned: true }))).toMatchObject({
      acuteLoad: 0,
      loadRatio: null,
    });
  });

  test('matches count as court hours and gym effort is weighted by duration', () => {
    const sessions = [
      { type: 'match', durationMin: 90 },
      {},
      { type: 'gym', rpe: 4 },
      { type: 'gym', durationMin: 20, rpe: 8 },
    ].map(fields => buildSession(0, fields));
    expect(computeTrainingTotals(sessions)).toEqual({
      courtHours: 2.5,
      gymMinutes: 80,
      gymIntensity: 5,
      load: 1150,
    });
  });
});

describe('schedule', () => {
  const schedule = buildSchedule(
    [
      ...[-8, -4, -3, -2, -1, 0, 2].map(offset => buildSession(offset, { planned: true })),
      buildSession(-2, { id: 'separate' }),
      buildSession(-3, { id: 's-3_done', sourceId: 's-3' }),
      buildSession(0, { id: 's0_done', sourceId: 's0' }),
      buildSession(-6, { type: 'match' }),
    ],
    {
      skippedSessions: [{ id: 's-4', date: shiftDate(TODAY, -4) }],
      competitions: [{ id: 'cup', name: 'Cup', startDate: '2027-01-01', endDate: '2027-01-02' }],
    },
  );

  test('asks only about recent plans and competition days that have no answer', () => {
    expect(listUnansweredPlay(schedule, TODAY).map(({ sourceId }) => sourceId)).toEqual([
      's-1',
      'cup_2027-01-02',
    ]);
  });

  test('a skipped plan is open again after it moves to another date', () => {
    const movedPlan = buildSession(1, { id: 's-4', planned: true });
    const movedSchedule = { ...schedule, sessions: [movedPlan] };
    expect(listSessionStates(movedSchedule)).toMatchObject([{ state: 'planned' }]);
    expect(findNextPlannedSession(movedSchedule, TODAY)).toEqual(movedPlan);
  });

  test('a completed plan shows once and is no longer next', () => {
    expect(listSessionStates(schedule).filter(({ date }) => date === TODAY)).toMatchObject([
      { id: 's0_done', state: 'done' },
    ]);
    expect(findNextPlannedSession(schedule, TODAY).id).toBe('s2');
  });
});

describe('periodization', () => {
  test('builds by 5 % a week and then tapers for two weeks', () => {
    const targets = buildWeekTargets({
      startDate: '2027-02-08',
      peakPlan: { startDate: TODAY, baseLoad: 2000 },
    });
    expect(targets.map(({ phase, load }) => `${phase} ${load}`)).toEqual([
      'build 2000',
      'build 2100',
      'build 2210',
      'taper 1640',
      'taper 960',
    ]);
  });

  test('following the targets never raises the flag, and the taper removes 40 to 60 %', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 700, max: 7000 }),
        fc.integer({ min: 3, max: 30 }),
        (baseLoad, weekCount) => {
          const weekStart = getWeekStart(TODAY);
          const targets = buildWeekTargets({
            startDate: shiftDate(weekStart, 7 * weekCount),
            peakPlan: { startDate: TODAY, baseLoad },
          });
          const weeks = [
            ...[-28, -21, -14, -7].map(offset => ({
              weekStart: shiftDate(weekStart, offset),
              load: baseLoad,
            })),
            ...targets,
          ];
          const sessions = weeks.flatMap(week =>
            listDates(week.weekStart, shiftDate(week.weekStart, 6)).map(date => ({
              date,
              durationMin: week.load / 7,
              rpe: 1,
              planned: false,
            })),
          );
          const dailyLoads = buildDailyLoads(sessions);
          expect(
            sessions
              .slice(28)
              .filter(
                ({ date }) => computeLoadStatus(dailyLoads, date, sessions[0].date).hasInjuryRisk,
              ),
          ).toEqual([]);
          const [peak, firstTaper, secondTaper] = targets.slice(-3).map(({ load }) => load);
          expect(1 - (firstTaper + secondTaper) / (2 * peak)).toBeGreaterThan(0.4);
          expect(1 - secondTaper / peak).toBeLessThan(0.6);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  test('the base load of a short history is its weekly mean', () => {
    expect(computeBaseLoad(buildSchedule(buildDays(-13, 0)), TODAY, shiftDate(TODAY, -13))).toBe(
      2100,
    );
  });

  test('warns on the first planned day past 1.5, but not for a first week', () => {
    const plans = buildDays(0, 3, { planned: true, durationMin: 120, rpe: 10 });
    const history = buildDays(-30, -1);
    expect(
      findPlannedSpike(
        buildSchedule([...history, ...plans]),
        getWeekStart(TODAY),
        TODAY,
        history[0].date,
      ),
    ).toEqual({ date: '2027-01-08', loadRatio: 3900 / 2550 });
    expect(findPlannedSpike(buildSchedule(plans), getWeekStart(TODAY), TODAY, null)).toBeNull();
  });
});
