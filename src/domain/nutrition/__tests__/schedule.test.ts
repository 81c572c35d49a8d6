import { shiftDate, toTimeOfDay } from '../../common/dates';
import { getMinuteOfDay, toMinute } from '../minutes';
import { getScheduledPlan } from '../planCache';
import { listPlanReminders } from '../reminders';
import { findDelayAction, findFinishAction, findNextStep } from '../timing';
import { buildProfile, DATE, findStep } from './fixtures';

const TOMORROW = shiftDate(DATE, 1);
const COMPETITION = { id: 'cup', name: 'Cup', startDate: DATE, endDate: null };

function buildSession(id, startTime, fields = {}) {
  return {
    id,
    date: DATE,
    type: 'match',
    startTime,
    durationMin: 90,
    planned: true,
    sourceId: null,
    ...fields,
  };
}
const THREE_MATCHES = [
  buildSession('a', '09:00'),
  buildSession('b', '12:00'),
  buildSession('c', '16:00'),
];

function getPlan(
  { sessions = [], competitions = [], skippedSessions = [], changes = [], wellnessLog = null },
  date = DATE,
) {
  const adjustments = changes.map((adjustment, updatedAt) => ({
    date: DATE,
    adjustment,
    updatedAt,
  }));
  return getScheduledPlan(
    {
      profile: buildProfile(),
      schedule: { sessions, competitions, skippedSessions },
      adjustments,
      wellnessLog,
    },
    date,
  );
}
const listPlayTimes = plan =>
  plan.steps.filter(({ kind }) => kind === 'play').map(({ time }) => time);

describe('the type of day', () => {
  test.each([
    [undefined, 'matchday', 1],
    [3, 'matchday', 3],
    [0, 'rest', 0],
  ])('a competition with the answer %s is a %s', (matchCount, dayType, blockCount) => {
    const changes =
      matchCount === undefined ? [] : [{ kind: 'matches', matchCount, durationMin: 60 }];
    const plan = getPlan({ competitions: [COMPETITION], changes });
    expect([plan.dayType, plan.blocks.length]).toEqual([dayType, blockCount]);
  });

  test('a skipped session does not count, and a logged plan counts once', () => {
    const planned = buildSession('a', '09:00');
    expect(getPlan({ sessions: [planned], skippedSessions: [planned] }).dayType).toBe('rest');
    expect(
      getPlan({ sessions: [planned, buildSession('b', null, { planned: false })] }).blocks,
    ).toHaveLength(1);
  });

  test('a hydration score of 2 affects its own date only', () => {
    const isLow = (hydration, date) =>
      getPlan({ wellnessLog: { date: DATE, hydration } }, date).day.isHydrationLow;
    expect([isLow(2, DATE), isLow(3, DATE), isLow(2, TOMORROW)]).toEqual([true, false, false]);
  });

  test('the evening before is the dinner of the previous plan, with its time and swap', () => {
    const sessions = [
      buildSession('a', '16:30', { type: 'court' }),
      buildSession('b', '10:00', { date: TOMORROW }),
    ];
    for (const changes of [
      [],
      [{ kind: 'swap', stepKey: 'dinner', dishName: 'Lentils with rice' }],
    ]) {
      const { dish, fuel } = findStep(getPlan({ sessions, changes }), 'dinner');
      expect(getPlan({ sessions, changes }, TOMORROW).steps[0]).toMatchObject({
        date: DATE,
        time: '19:30',
        dish,
        fuel,
      });
    }
  });
});

test('a plan is rebuilt only when its own input changes', () => {
  const plan = getPlan({ sessions: THREE_MATCHES });
  const laterSession = buildSession('d', '09:00', { date: shiftDate(DATE, 5) });
  expect(getPlan({ sessions: [...THREE_MATCHES, laterSession] })).toBe(plan);
  expect(getPlan({ sessions: THREE_MATCHES.slice(1) }).blocks).toHaveLength(2);
});

describe('timing', () => {
  const sessions = THREE_MATCHES;
  const { blocks } = getPlan({ sessions });
  const delay = findDelayAction(blocks, toMinute('08:50')).change;

  test('"Delayed" moves the later matches and their reminders, and keeps the food', () => {
    const plan = getPlan({ sessions, changes: [delay] });
    expect(listPlayTimes(plan)).toEqual(['09:30', '12:30', '16:30']);
    expect(
      toTimeOfDay(listPlanReminders(plan).find(({ title }) => title === 'Recovery').atMs),
    ).toBe('18:15');
    const listPackedDishes = ({ steps }) =>
      steps.filter(({ isPacked }) => isPacked).map(({ dish }) => dish);
    expect(listPackedDishes(plan)).toEqual(listPackedDishes(getPlan({ sessions })));
  });

  test.each(['10:20', '10:50', '11:10'])('finishing at %s keeps the packed dishes', now => {
    const listDishNames = ({ steps }) =>
      steps.filter(({ isPacked, key }) => isPacked && key !== 'play0').map(({ dish }) => dish.name);
    const { change } = findFinishAction(blocks, toMinute(now));
    expect(listDishNames(getPlan({ sessions, changes: [change] }))).toEqual(
      listDishNames(getPlan({ sessions })),
    );
  });

  test('the same delay from two phones counts once', () => {
    expect(listPlayTimes(getPlan({ sessions, changes: [delay, delay] }))).toEqual([
      '09:30',
      '12:30',
      '16:30',
    ]);
  });

  test('a delay outlasts logging the match, but not rescheduling it', () => {
    const logged = buildSession('a_done', '09:00', { planned: false, sourceId: 'a' });
    expect(listPlayTimes(getPlan({ sessions: [...sessions, logged], changes: [delay] }))[0]).toBe(
      '09:30',
    );
    expect(
      listPlayTimes(getPlan({ sessions: [buildSession('a', '14:00')], changes: [delay] })),
    ).toEqual(['14:00']);
  });

  test.each([
    ['09:50', ['09:00', '12:00', '16:00'], '10:05', 'Light meal in the break'],
    ['11:10', ['09:00', '12:40', '16:40'], '11:20', 'Snack in the break'],
    ['12:10', ['09:00', '13:40', '17:40'], '12:20', 'Snack in the break'],
  ])('"Just finished" at %s gives matches at %j', (now, playTimes, time, title) => {
    const plan = getPlan({ sessions, changes: [findFinishAction(blocks, toMinute(now)).change] });
    expect(listPlayTimes(plan)).toEqual(playTimes);
    expect(findNextStep(plan, toMinute(now))).toMatchObject({ time, title });
    expect(findFinishAction(plan.blocks, toMinute(now))).toBeNull();
    expect(findDelayAction(plan.blocks, toMinute(now)).block.label).toBe('Match 2');
  });

  test('"Just finished" gives an untimed match a timed recovery', () => {
    const untimed = { sessions: [buildSession('a', null)] };
    const { change } = findFinishAction(getPlan(untimed).blocks, toMinute('15:00'));
    expect(
      findNextStep(getPlan({ ...untimed, changes: [change] }), toMinute('15:00')),
    ).toMatchObject({ time: '15:15', title: 'Recovery' });
  });

  test.each([
    ['00:05', 'Pre-match breakfast'],
    ['09:00', 'Match 1'],
    ['10:30', 'Snack in the break'],
    ['23:00', undefined],
  ])('the next step at %s is %s', (now, title) => {
    expect(findNextStep(getPlan({ sessions }), toMinute(now))?.title).toBe(title);
  });

  test('a viewer reads the minute in the zone of the player', () => {
    const instantMs = Date.UTC(2026, 6, 11, 15, 5);
    expect(['Asia/Tokyo', 'Unknown/Zone'].map(zone => getMinuteOfDay(instantMs, zone))).toEqual([
      5, 905,
    ]);
  });
});
