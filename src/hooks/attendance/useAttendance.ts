import { useMemo } from 'react';
import {
  buildGroupAttendanceQuery,
  buildPlayerAttendanceQuery,
  COUNT_PREVIEW_COLLECTION_NAME,
} from '../../db/attendance';
import type { Group } from '../../domain/academy/groups';
import { mergeAttendance } from '../../domain/attendance/marks';
import type { Attendance } from '../../domain/attendance/schemas';
import type { DateKey } from '../../domain/common/dates';
import type { QuerySpec } from '../../domain/offline/query';
import { type RecordsResult, useRecords } from '../common/useRecords';
import { useQueuedWrites } from '../staff/useQueuedWrites';

function useMergedAttendance(spec: QuerySpec<Attendance>): RecordsResult<Attendance> {
  const { records, status } = useRecords(spec);
  return { records: useMemo(() => mergeAttendance(records), [records]), status };
}

export function useGroupAttendance(groupId: string, date: DateKey): RecordsResult<Attendance> {
  return useMergedAttendance(buildGroupAttendanceQuery(groupId, date));
}

export function usePlayerAttendance(playerId: string, today: DateKey): RecordsResult<Attendance> {
  return useMergedAttendance(buildPlayerAttendanceQuery(playerId, today));
}

/** Returns `groups` with the counts of queued attendance laid over the server's. */
export function useQueuedAttendanceCounts(groups: readonly Group[]): Group[] {
  const previews = useQueuedWrites(COUNT_PREVIEW_COLLECTION_NAME);
  return useMemo(
    () =>
      groups.map(group => ({
        ...group,
        attendanceCounts: previews
          .filter(({ id }) => id === group.id)
          .reduce((counts, { fields }) => ({ ...counts, ...fields }), group.attendanceCounts),
      })),
    [groups, previews],
  );
}
