import {
  countDaysBetween,
  getMinimumAge,
  getWeekStart,
  listDates,
  shiftDate,
  toZonedDateKey,
} from '../dates';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatList,
  formatNumber,
  formatRelativeDate,
} from '../format';
import { createOptionalNumberInputSchema, normalizeCode, parseTypedNumber } from '../input';

test('date arithmetic counts calendar days across leap days and daylight-saving changes', () => {
  expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
  expect(countDaysBetween('2027-03-13', '2027-11-08')).toBe(240);
  expect(listDates('2026-12-31', '2027-01-01')).toEqual(['2026-12-31', '2027-01-01']);
  expect(['2027-01-03', '2027-01-04'].map(getWeekStart)).toEqual(['2026-12-28', '2027-01-04']);
  expect(getMinimumAge(2014, '2027-12-30')).toBe(12);
});

test.each([
  ['Pacific/Auckland', '2027-01-08'],
  ['America/Los_Angeles', '2027-01-07'],
  ['Unknown/Zone', '2027-01-07'],
])('the date in %s is %s', (timeZone, expectedDate) => {
  expect(toZonedDateKey(Date.UTC(2027, 0, 7, 12), timeZone)).toBe(expectedDate);
});

test.each([
  ['42,5', false, 42.5],
  [' 42.5\u00a0', false, 42.5],
  ['４２', false, 42],
  ['٤٢٫٥', false, 42.5],
  ['۹۰', true, 90],
  ['1,500', true, 1500],
  ['1 500', true, 1500],
  ['', false, null],
  ['-3', false, null],
  ['1e3', false, null],
  ['1,2,3', false, null],
])('parseTypedNumber(%j, %s) is %s', (text, isInteger, expectedValue) => {
  expect(parseTypedNumber(text, isInteger)).toBe(expectedValue);
});

test('an optional number is null when blank and has its message when out of range', () => {
  const schema = createOptionalNumberInputSchema({ min: 1, max: 10, message: 'From 1 to 10.' });
  expect(schema.parse(' ')).toBeNull();
  expect(schema.safeParse('11').error.issues).toMatchObject([{ message: 'From 1 to 10.' }]);
});

test('a pasted code is normalized', () => {
  expect(normalizeCode(' ab3–k9x\u200b\n')).toBe('AB3K9X');
});

test('formats read as users expect', () => {
  expect([formatDate('2027-01-12'), formatRelativeDate('2027-01-06', '2027-01-07')]).toEqual([
    'Tue 12 Jan',
    'Yesterday',
  ]);
  expect(formatRelativeDate('2026-01-06', '2027-01-07')).toBe('Tue 6 Jan 2026');
  expect([45, 119.7, 90].map(formatDuration)).toEqual(['45 min', '2 h', '1 h 30 min']);
  expect([
    formatNumber(-0.2),
    formatNumber(1250.25, 1),
    formatCount(1, 'day'),
    formatCount(2, 'match', 'matches'),
  ]).toEqual(['0', '1,250.3', '1 day', '2 matches']);
  expect(formatList(['Ana', 'Ben', 'Cleo'])).toBe('Ana, Ben and Cleo');
});
