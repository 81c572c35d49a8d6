import { indexByDay } from '../history';
import { listLatestMetrics } from '../latestMetrics';
import { buildLoadTrend, buildMetricTrend, buildReadinessTrend, formatTrendMean } from '../trends';
import { buildDay, buildEntries, LOAD_SPIKE, TODAY } from './fixtures';

const period = { today: TODAY, dayCount: 3 };
const listValues = ({ points }) => points.map(({ value }) => value);

test('a day without a log is a gap, and a score of 0 is a value', () => {
  const trend = buildReadinessTrend(
    [
      { date: TODAY, score: 80 },
      { date: TODAY, score: 0 },
    ],
    period,
  );
  expect(listValues(trend)).toEqual([null, null, 0]);
  expect(formatTrendMean(trend)).toBe('0 · Red');
});

test('the load trend holds acute against chronic load', () => {
  expect(buildLoadTrend(LOAD_SPIKE.sessions, period).points.at(-1)).toEqual({
    date: TODAY,
    value: 4200,
    reference: 2625,
  });
  expect(formatTrendMean(buildLoadTrend([], period))).toBeNull();
});

test('the HRV trend shows one kind of reading on its normal range', () => {
  const days = buildEntries(20, 1, age => buildDay(age, { hrvMs: 80 }));
  const index = indexByDay([...days, buildDay(0, { hrvMs: 50, hrvPeriod: 'daytime' })]);
  const trend = buildMetricTrend('hrvMs', index, null, period);
  expect(listValues(trend)).toEqual([80, 80, null]);
  expect(trend.range.label).toBe('Normal range: 72 to 88 ms');
  expect(trend.description).toContain('Not shown: 1 reading');
});

test('the sleep trend shows the need for the age', () => {
  expect(
    [2015, 2010].map(
      birthYear => buildMetricTrend('sleepMin', new Map(), birthYear, period).range.label,
    ),
  ).toEqual(['Need for this age: 9 h to 12 h', 'Need for this age: 8 h to 10 h']);
});

test("a metric that is not today's shows its date", () => {
  const days = buildEntries(7, 0, age =>
    buildDay(age, { restingHr: age ? 58 : 61, sleepMin: age ? 500 : null }),
  );
  expect(listLatestMetrics(indexByDay(days), TODAY)).toMatchObject([
    { name: 'sleepMin', amountText: '8 h 20 min', caption: 'Yesterday' },
    { name: 'restingHr', amountText: '61', caption: 'Usually 58' },
  ]);
});
