import { useCallback, useMemo } from 'react';
import {
  buildGroupAttendanceQuery,
  buildPlayerAttendanceQuery,
  COUNT_PREVIEW_COLLECTION_NAME,
} from '../../db/attendance';
import type { Group } from '../../domain/academy/groups';
import { mergeAttendance } from '../../domain/attendance/marks';
import type { Attendance, AttendanceCounts } from '../../domain/attendance/schemas';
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

/**
 * Returns a getter for a group's counts with queued attendance applied. It is separate from
 * `useRosters`, so that a save renders only the components that show a count.
 */
export function useAttendanceCounts(): (group: Group) => AttendanceCounts {
  const previews = useQueuedWrites(COUNT_PREVIEW_COLLECTION_NAME);
  return useCallback(
    group =>
      previews
        .filter(({ id }) => id === group.id)
        .reduce((counts, { fields }) => ({ ...counts, ...fields }), group.attendanceCounts ?? {}),
    [previews],
  );
}
