import { z } from 'zod';
import { MAX_GROUP_PLAYER_COUNT } from '../academy/groups';
import { defineCallable, emptySchema } from '../common/callable';
import { type DateKey, dateKeySchema } from '../common/dates';
import { buildScopedId, groupByKey, idSchema } from '../common/records';
import {
  type Attendance,
  type AttendanceMark,
  attendanceMarkSchema,
  type AttendanceStatus,
} from './schemas';

const attendanceChangeSchema = z.object({
  groupId: idSchema,
  date: dateKeySchema,
  marks: z.array(attendanceMarkSchema).min(1).max(MAX_GROUP_PLAYER_COUNT),
});
export type AttendanceChange = z.infer<typeof attendanceChangeSchema>;

/** Merges `marks` into the stored ones. It ignores the marks of players who are not in the group. */
export const saveAttendanceCallable = defineCallable(
  'saveAttendance',
  attendanceChangeSchema,
  emptySchema,
);

/** Unsaved input. A null status clears that player's mark. */
export interface AttendanceDraft {
  isAllPresent: boolean;
  statuses: Record<string, AttendanceStatus | null>;
}

export function getAttendanceId({ playerId, groupId, date }: Attendance): string {
  return buildScopedId(playerId, `${groupId}_${date}`);
}

function buildAttendance(groupId: string, date: DateKey, mark: AttendanceMark): Attendance {
  const { playerId, explicitStatus, markedAt, allPresentAt } = mark;
  const status = explicitStatus ?? (allPresentAt > markedAt ? 'present' : null);
  return {
    playerId,
    groupId,
    date,
    explicitStatus,
    markedAt,
    allPresentAt,
    status,
    isInGroup: true,
  };
}

export function listChangedAttendance({ groupId, date, marks }: AttendanceChange): Attendance[] {
  return marks.map(mark => buildAttendance(groupId, date, mark));
}

function mergeVersions(left: Attendance, right: Attendance): Attendance {
  const isRightLater =
    right.markedAt === left.markedAt
      ? String(right.explicitStatus) > String(left.explicitStatus)
      : right.markedAt > left.markedAt;
  return buildAttendance(left.groupId, left.date, {
    ...(isRightLater ? right : left),
    allPresentAt: Math.max(left.allPresentAt, right.allPresentAt),
  });
}

/**
 * Returns one record per player, group and date. Neither the order of `versions` nor a repeated
 * version changes the result, so queued changes can arrive late or twice.
 */
export function mergeAttendance(versions: readonly Attendance[]): Attendance[] {
  return [...groupByKey(versions, getAttendanceId).values()].map(recordVersions =>
    recordVersions.reduce(mergeVersions),
  );
}

/** Stamps `draft` later than every mark in `knownRecords`, so that a slow clock can correct them. */
export function buildDraftMarks(
  { isAllPresent, statuses }: AttendanceDraft,
  playerIds: readonly string[],
  knownRecords: readonly Attendance[],
  nowMs: number,
): AttendanceMark[] {
  const instantMs = Math.max(
    nowMs,
    ...knownRecords.map(({ markedAt, allPresentAt }) => Math.max(markedAt, allPresentAt) + 1),
  );
  return playerIds
    .filter(playerId => isAllPresent || playerId in statuses)
    .map(playerId => ({
      playerId,
      explicitStatus: statuses[playerId] ?? null,
      markedAt: playerId in statuses ? instantMs : 0,
      // The extra millisecond lets "All present" fill a mark that the same draft cleared.
      allPresentAt: isAllPresent ? instantMs + 1 : 0,
    }));
}
