import { listDates } from '../../common/dates';
import { buildEmptyDayStatus, getDayStatus } from '../dayStatus';

const days = listDates('2026-03-01', '2026-11-30').map(date => ({
  ...buildEmptyDayStatus(date),
  band: 'red',
}));
const getStatus = (timeZone, instant, unresolvedInjuries = []) =>
  getDayStatus({ timeZone, days, unresolvedInjuries }, Date.parse(instant));

test.each([
  // 8 March has 23 hours and 1 November has 25 in Los Angeles.
  ['America/Los_Angeles', '2026-03-08T08:00:00Z', '2026-03-08'],
  ['America/Los_Angeles', '2026-03-09T06:59:59Z', '2026-03-08'],
  ['America/Los_Angeles', '2026-03-09T07:00:00Z', '2026-03-09'],
  ['America/Los_Angeles', '2026-11-01T07:00:00Z', '2026-11-01'],
  ['America/Los_Angeles', '2026-11-02T07:59:59Z', '2026-11-01'],
  ['America/Los_Angeles', '2026-11-02T08:00:00Z', '2026-11-02'],
  ['Pacific/Auckland', '2026-05-20T20:00:00Z', '2026-05-21'],
  ['America/Los_Angeles', '2026-05-20T20:00:00Z', '2026-05-20'],
])('a player in %s at %s is on %s', (timeZone, instant, date) => {
  expect(getStatus(timeZone, instant)).toMatchObject({ date, band: 'red' });
});

test("yesterday's band ends at midnight, and an unresolved injury does not", () => {
  const instant = '2026-12-01T00:00:00Z';
  expect(getStatus('UTC', instant)).toMatchObject({ band: null, recommendation: null });
  expect(getStatus('UTC', instant, [{ date: '2026-10-01', severity: 'high' }])).toMatchObject({
    band: null,
    recommendation: 'rest',
  });
});
