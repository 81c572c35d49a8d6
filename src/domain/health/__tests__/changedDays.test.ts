import { listDates, shiftDate, toZonedDateKey } from '../../common/dates';
import { getRecentStartDate } from '../../readiness/baselines';
import { EMPTY_METRIC_VALUES, findChangedDays, getReadStartDate } from '../changedDays';
import { buildQuantity, buildSleep } from './sampleBuilders';

const AUCKLAND = 'Pacific/Auckland';
const LOS_ANGELES = 'America/Los_Angeles';

/** Every value includes the day of the month, so a sample that moves to another date is detected. */
function buildDays(startDate, endDate, offset) {
  return listDates(startDate, endDate).flatMap(date => {
    const dayOfMonth = date.slice(8);
    return [
      buildSleep(`${shiftDate(date, -1)}T22:00${offset}`, `${date}T06:${dayOfMonth}${offset}`),
      buildQuantity('hrv', `${date}T03:00${offset}`, 60 + Number(dayOfMonth)),
      buildQuantity('restingHr', `${date}T07:00${offset}`, 40 + Number(dayOfMonth)),
      buildQuantity('steps', `${date}T12:00${offset}`, 1000 + Number(dayOfMonth)),
    ];
  });
}

function createStore() {
  const daysByDate = {};
  function applySync(samples, time, timeZone = 'UTC', hrvMethod = 'sdnn') {
    const changedDays = findChangedDays({
      samples,
      hrvMethod,
      timeZone,
      today: toZonedDateKey(Date.parse(time), timeZone),
      storedDays: Object.keys(daysByDate)
        .sort()
        .map(date => daysByDate[date]),
    });
    for (const { changes, ...day } of changedDays) {
      daysByDate[day.date] = {
        ...EMPTY_METRIC_VALUES,
        ...daysByDate[day.date],
        ...day,
        ...changes,
      };
    }
    return changedDays;
  }
  return { daysByDate, applySync };
}

test("Today's query, which the sync shares, covers every day that the sync compares", () => {
  expect(getRecentStartDate('2027-01-10') <= getReadStartDate('2027-01-10')).toBe(true);
});

describe('in one zone', () => {
  const time = '2027-01-10T20:00Z';
  const samples = buildDays('2026-12-01', '2027-01-11', 'Z');
  const daytimeHrv = buildQuantity('hrv', '2027-01-10T14:00Z', 45);
  let store;
  beforeEach(() => {
    store = createStore();
    store.applySync(samples, time);
  });

  test('stores today and the 29 days before it', () => {
    expect(Object.keys(store.daysByDate)).toEqual(listDates('2026-12-12', '2027-01-10'));
  });

  test('finds only the changed value of the changed day', () => {
    expect(store.applySync(samples, time)).toEqual([]);
    expect(
      store.applySync([...samples, buildQuantity('steps', '2027-01-09T15:00Z', 5)], time),
    ).toEqual([{ date: '2027-01-09', timeZone: 'UTC', isStored: true, changes: { steps: 1014 } }]);
  });

  test('erases nothing after an empty read', () => {
    expect(store.applySync([], time)).toEqual([]);
  });

  test('keeps an overnight HRV when the sleep samples are missing', () => {
    const otherSamples = samples.filter(({ type }) => type !== 'sleep');
    expect(store.applySync([...otherSamples, daytimeHrv], time)).toEqual([]);
  });

  test('changes hrvMethod only on days that the new source has a value for', () => {
    const newSamples = [
      ...samples.filter(({ type }) => type !== 'hrv'),
      buildQuantity('hrv', '2027-01-10T03:00Z', 95),
    ];
    expect(store.applySync(newSamples, time, 'UTC', 'rmssd')).toMatchObject([
      { date: '2027-01-10', changes: { hrvMs: 95, hrvMethod: 'rmssd' } },
    ]);
  });
});

test('a flight from Auckland to Los Angeles and back regroups no stored day', () => {
  const { daysByDate, applySync } = createStore();
  const samples = buildDays('2027-01-01', '2027-01-10', '+13:00');
  applySync(samples, '2027-01-10T19:00+13:00', AUCKLAND);

  // The flight lands on the morning of the date on which it left.
  samples.push(buildSleep('2027-01-10T02:00-08:00', '2027-01-10T07:00-08:00'));
  expect(applySync(samples, '2027-01-10T11:00-08:00', LOS_ANGELES)).toEqual([]);

  samples.push(
    buildQuantity('steps', '2027-01-10T15:00-08:00', 500),
    ...buildDays('2027-01-11', '2027-01-12', '-08:00'),
  );
  expect(applySync(samples, '2027-01-12T20:00-08:00', LOS_ANGELES)).toMatchObject([
    { date: '2027-01-10', timeZone: AUCKLAND, changes: { steps: 1510 } },
    { date: '2027-01-11', timeZone: LOS_ANGELES, changes: { sleepMin: 491, hrvMs: 71 } },
    { date: '2027-01-12', timeZone: LOS_ANGELES, changes: { sleepMin: 492, steps: 1012 } },
  ]);
  expect(daysByDate['2027-01-10']).toMatchObject({ sleepMin: 490, hrvMs: 70, restingHr: 50 });

  // The return skips 13 January, which in Auckland contains the last night in Los Angeles.
  samples.push(...buildDays('2027-01-15', '2027-01-15', '+13:00'));
  expect(applySync(samples, '2027-01-15T20:00+13:00', AUCKLAND)).toMatchObject([
    { date: '2027-01-15', timeZone: AUCKLAND, changes: { sleepMin: 495 } },
  ]);
});

test('samples that arrive after a flight are grouped in the zone of their day', () => {
  const { applySync } = createStore();
  applySync(buildDays('2027-01-10', '2027-01-10', '+13:00'), '2027-01-10T19:00+13:00', AUCKLAND);
  expect(
    applySync(
      buildDays('2027-01-09', '2027-01-10', '+13:00'),
      '2027-01-10T11:00-08:00',
      LOS_ANGELES,
    ),
  ).toMatchObject([
    { date: '2027-01-09', timeZone: AUCKLAND, changes: { sleepMin: 489, restingHr: 49 } },
  ]);
});
