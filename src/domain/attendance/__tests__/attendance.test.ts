import fc from 'fast-check';
import { buildDraftMarks, listChangedAttendance, mergeAttendance } from '../marks';
import {
  computeAttendanceRate,
  formatAttendanceCount,
  listDailyAttendance,
  pruneAttendanceCounts,
} from '../rates';

const PLAYER_IDS = ['ana', 'ben', 'cleo'];

function buildVersions(nowMs, { isAllPresent = false, ...statuses }, knownRecords = []) {
  const marks = buildDraftMarks({ isAllPresent, statuses }, PLAYER_IDS, knownRecords, nowMs);
  return listChangedAttendance({ groupId: 'group', date: '2027-01-07', marks });
}

function getStatuses(...changes) {
  return Object.fromEntries(
    mergeAttendance(changes.flat()).map(({ playerId, status }) => [playerId, status]),
  );
}

test('"All present" never overwrites an explicit mark, whether it is older or newer', () => {
  expect(
    getStatuses(
      buildVersions(10, { ana: 'absent' }),
      buildVersions(30, { ben: 'excused' }),
      buildVersions(20, { isAllPresent: true }),
    ),
  ).toEqual({ ana: 'absent', ben: 'excused', cleo: 'present' });
});

test('an older mark that arrives later does not overwrite a newer one', () => {
  expect(
    getStatuses(
      buildVersions(20, { ana: 'excused' }),
      buildVersions(10, { ana: 'absent', ben: 'absent' }),
    ),
  ).toEqual({ ana: 'excused', ben: 'absent' });
});

test('a device with a slow clock can correct a mark that it has seen', () => {
  const stored = buildVersions(5000, { ana: 'present' });
  expect(getStatuses(stored, buildVersions(10, { ana: 'absent' }, stored)).ana).toBe('absent');
});

test('clearing removes earlier marks, and a later "All present" fills them again', () => {
  const marked = buildVersions(10, { isAllPresent: true, ana: 'absent' });
  const cleared = buildVersions(10, { ana: null, ben: null }, marked);
  expect(getStatuses(marked, cleared)).toEqual({ ana: null, ben: null, cleo: 'present' });
  expect(getStatuses(marked, buildVersions(20, { isAllPresent: true, ana: null })).ana).toBe(
    'present',
  );
});

test('the merged marks depend on neither arrival order nor repetition', () => {
  const status = fc.constantFrom('present', 'absent', 'excused', null);
  const change = fc
    .tuple(
      fc.integer({ min: 1, max: 6 }),
      fc.record({ isAllPresent: fc.boolean(), ana: status, ben: status }, { requiredKeys: [] }),
    )
    .map(([nowMs, draft]) => buildVersions(nowMs, draft));
  const deliveries = fc
    .array(change, { maxLength: 8 })
    .chain(changes =>
      fc.tuple(
        fc.constant(changes),
        fc.shuffledSubarray([...changes, ...changes], { minLength: 2 * changes.length }),
      ),
    );
  fc.assert(
    fc.property(deliveries, ([changes, arrivals]) => {
      const stored = arrivals.reduce((records, next) => mergeAttendance([...records, ...next]), []);
      expect(getStatuses(stored)).toEqual(getStatuses(...changes));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('excused counts in neither side of the rate', () => {
  expect(computeAttendanceRate({ present: 2, absent: 1, excused: 5 })).toBe(2 / 3);
  expect(formatAttendanceCount({ present: 2, absent: 1, excused: 5 })).toBe('2/3');
  expect(computeAttendanceRate({ present: 0, absent: 0, excused: 3 })).toBeNull();
});

test('the window is 30 calendar days that end today, summed over groups', () => {
  const count = { present: 2, absent: 1, excused: 0 };
  const counts = {
    '2026-12-07': count,
    '2026-12-08': count,
    '2026-12-09': count,
    '2027-01-06': { present: 0, absent: 0, excused: 0 },
    '2027-01-07': count,
    '2027-01-08': count,
  };
  expect(listDailyAttendance([counts, undefined, { '2027-01-07': count }], '2027-01-07')).toEqual([
    { date: '2027-01-07', present: 4, absent: 2, excused: 0 },
    { date: '2026-12-09', ...count },
  ]);
  // West of UTC it can still be 6 January, whose window starts on 8 December.
  expect(Object.keys(pruneAttendanceCounts(counts, '2027-01-07'))[0]).toBe('2026-12-08');
});
