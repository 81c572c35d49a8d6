import { type DateKey, listDates, shiftDate } from '../common/dates';
import { formatNumber } from '../common/format';
import type { Attendance, AttendanceCount, AttendanceCounts } from './schemas';

export const ATTENDANCE_WINDOW_DAYS = 30;

export interface DatedAttendanceCount extends AttendanceCount {
  date: DateKey;
}

export function getAttendanceWindowStart(today: DateKey): DateKey {
  return shiftDate(today, 1 - ATTENDANCE_WINDOW_DAYS);
}

export function countAttendance(records: readonly Pick<Attendance, 'status'>[]): AttendanceCount {
  const count = { present: 0, absent: 0, excused: 0 };
  for (const { status } of records) {
    if (status) {
      count[status] += 1;
    }
  }
  return count;
}

export function sumAttendanceCounts(counts: readonly AttendanceCount[]): AttendanceCount {
  return counts.reduce(
    (total, { present, absent, excused }) => ({
      present: total.present + present,
      absent: total.absent + absent,
      excused: total.excused + excused,
    }),
    countAttendance([]),
  );
}

export function getMarkCount({ present, absent, excused }: AttendanceCount): number {
  return present + absent + excused;
}

/** Returns present ÷ (present + absent), or null if both are 0. Excused counts in neither. */
export function computeAttendanceRate({ present, absent }: AttendanceCount): number | null {
  return present + absent === 0 ? null : present / (present + absent);
}

/** Sums the groups' counts for each date of the window that has a mark, newest first. */
export function listDailyAttendance(
  groupCounts: readonly (AttendanceCounts | undefined)[],
  today: DateKey,
): DatedAttendanceCount[] {
  return listDates(getAttendanceWindowStart(today), today)
    .reverse()
    .map(date => ({
      ...sumAttendanceCounts(groupCounts.flatMap(counts => counts?.[date] ?? [])),
      date,
    }))
    .filter(count => getMarkCount(count) > 0);
}

/** Drops the dates that have left the window in every time zone. */
export function pruneAttendanceCounts(
  counts: AttendanceCounts,
  utcToday: DateKey,
): AttendanceCounts {
  const startDate = getAttendanceWindowStart(shiftDate(utcToday, -1));
  return Object.fromEntries(Object.entries(counts).filter(([date]) => date >= startDate));
}

/** Example: "2/3". */
export function formatAttendanceCount({ present, absent }: AttendanceCount): string {
  return `${formatNumber(present)}/${formatNumber(present + absent)}`;
}

/** Example: "67%". */
export function formatAttendanceRate(count: AttendanceCount): string {
  const rate = computeAttendanceRate(count);
  return rate === null ? '–' : `${Math.round(rate * 100)}%`;
}

/** Example: "2 present · 1 absent · 4 not marked". */
export function formatMarkSummary(statuses: readonly Attendance['status'][]): string {
  const count = countAttendance(statuses.map(status => ({ status })));
  return Object.entries({ ...count, 'not marked': statuses.length - getMarkCount(count) })
    .filter(([, playerCount]) => playerCount > 0)
    .map(([label, playerCount]) => `${playerCount} ${label}`)
    .join(' · ');
}
