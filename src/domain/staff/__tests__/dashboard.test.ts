import { buildEmptyDayStatus } from '../../readiness/dayStatus';
import { buildDashboard, listFlagReasons } from '../dashboard';
import { computeRatingPower } from '../ratingPower';
import { buildGroupRosters, listRosterItems } from '../roster';

const TODAY = '2027-01-07';
const NOW_MS = Date.parse(`${TODAY}T20:00:00Z`);

function buildPlayer(id, day = {}, fields = {}) {
  return {
    id,
    displayName: id,
    timeZone: 'UTC',
    groupIds: ['squad'],
    days: [{ ...buildEmptyDayStatus(TODAY), band: 'green', score: 80, ...day }],
    unresolvedInjuries: [],
    keyCompetitions: [],
    ...fields,
  };
}

const buildInjuredPlayer = (id, status, severity) =>
  buildPlayer(id, {}, { unresolvedInjuries: [{ status, severity, date: TODAY }] });
const listIds = entries => entries.map(({ player }) => player.id);

test('each list has its most urgent entry first, and a provisional flag is last and not urgent', () => {
  const dashboard = buildDashboard(
    [
      buildPlayer('provisional', { hasInjuryRisk: true, isRiskProvisional: true, loadRatio: 4 }),
      buildPlayer('elevated', { overtrainingStatus: 'elevated', evidence: ['Short sleep'] }),
      buildPlayer('risk', { hasInjuryRisk: true, loadRatio: 1.6 }),
      buildPlayer('high', { overtrainingStatus: 'high', band: 'red', score: 45 }),
      buildPlayer('lowest', { band: 'red', score: 0 }),
      buildInjuredPlayer('monitored', 'monitoring', 'high'),
      buildInjuredPlayer('openLow', 'open', 'low'),
      buildInjuredPlayer('openHigh', 'open', 'high'),
    ],
    [],
    NOW_MS,
  );
  expect(listIds(dashboard.injuries)).toEqual(['openHigh', 'openLow', 'monitored']);
  expect(listIds(dashboard.redBand)).toEqual(['lowest', 'high']);
  expect(listIds(dashboard.flags)).toEqual(['high', 'risk', 'elevated', 'provisional']);
  expect(listFlagReasons(dashboard.flags[3].day)).toEqual([expect.stringContaining('4 weeks')]);
  expect(listFlagReasons(dashboard.flags[2].day)).toEqual(['Short sleep']);
  expect(dashboard.urgentPlayers.map(({ id }) => id).join()).toBe(
    'openHigh,openLow,lowest,high,risk,elevated',
  );
});

test("a band counts only on its own date in the player's time zone", () => {
  const dashboard = buildDashboard(
    ['Europe/London', 'Pacific/Auckland'].map(timeZone =>
      buildPlayer(timeZone, { band: 'red' }, { timeZone }),
    ),
    [],
    NOW_MS,
  );
  expect(listIds(dashboard.redBand)).toEqual(['Europe/London']);
  expect(listIds(dashboard.notLogged)).toEqual(['Pacific/Auckland']);
});

test('key competitions are grouped by name and first day, and stay until their last day', () => {
  const buildEntrant = (id, name, startDate, endDate = null) =>
    buildPlayer(id, {}, { keyCompetitions: [{ name, startDate, endDate }] });
  const { keyEvents } = buildDashboard(
    [
      buildEntrant('ana', 'Spring Open', '2027-03-01'),
      buildEntrant('ben', 'spring open', '2027-03-01'),
      buildEntrant('cleo', 'Winter Cup', '2027-01-05', TODAY),
      buildEntrant('dev', 'Finished Cup', '2027-01-06'),
    ],
    [],
    NOW_MS,
  );
  expect(keyEvents.map(({ entrants }) => listIds(entrants))).toEqual([['cleo'], ['ana', 'ben']]);
});

test('rating power sums the top six and leaves out unrated players', () => {
  const computePower = ratings => computeRatingPower(ratings.map(rating => ({ rating })));
  expect(computePower([2, 10, null, 3, 16.5, 1, 9, 7.5])).toEqual({
    topSum: 48,
    topCount: 6,
    mean: 7,
    min: 1,
    max: 16.5,
    ratedCount: 7,
  });
  expect(computePower([4, null, 6])).toMatchObject({ topSum: 10, topCount: 2, mean: 5, min: 4 });
  expect(computePower([null])).toBeNull();
});

test.each([
  ['', ['Squad', 'Zoë O’Neil', 'Søren Berg', 'Empty', 'ungroupedHeader', 'Zoe Park']],
  [' ZOE ', ['Squad', 'Zoë O’Neil', 'ungroupedHeader', 'Zoe Park']],
  ["o'neil zo", ['Squad', 'Zoë O’Neil']],
  ['berg', ['Squad', 'Søren Berg']],
  ['squad', ['Squad', 'Zoë O’Neil', 'Søren Berg']],
  ['(*', []],
])('searching the roster for "%s"', (searchText, expectedNames) => {
  const rosters = buildGroupRosters(
    ['Squad', 'Empty'].map(name => ({ id: name.toLowerCase(), name })),
    [buildPlayer('Zoë O’Neil'), buildPlayer('Søren Berg')],
  );
  expect(
    listRosterItems(rosters, [{ id: 'zoe', displayName: 'Zoe Park' }], searchText).map(
      item => item.group?.name ?? item.player?.displayName ?? item.kind,
    ),
  ).toEqual(expectedNames);
});
