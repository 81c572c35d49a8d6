import {
  type AttendanceChange,
  listChangedAttendance,
  mergeAttendance,
  saveAttendanceCallable,
} from '../domain/attendance/marks';
import { countAttendance, getAttendanceWindowStart } from '../domain/attendance/rates';
import {
  type Attendance,
  attendanceCollection,
  type AttendanceCounts,
} from '../domain/attendance/schemas';
import type { DateKey } from '../domain/common/dates';
import { formatDate } from '../domain/common/format';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildQueuedCall, buildSetWrite, type WriteRequest } from '../domain/offline/writes';
import { generateScopedId } from './ids';

/** Exists only in the queue. Each write's id is a group id and its fields are `AttendanceCounts`. */
export const COUNT_PREVIEW_COLLECTION_NAME = 'attendanceCountPreviews';

export function buildGroupAttendanceQuery(groupId: string, date: DateKey): QuerySpec<Attendance> {
  return {
    collection: attendanceCollection,
    cacheName: `${groupId}:${date}`,
    isAcrossPlayers: true,
    filters: [
      ['groupId', '==', groupId],
      ['date', '==', date],
      ['isInGroup', '==', true],
    ],
  };
}

export function buildPlayerAttendanceQuery(
  playerId: string,
  today: DateKey,
): QuerySpec<Attendance> {
  return buildPlayerQuery(attendanceCollection, playerId, {
    cacheName: 'recent',
    filters: [['date', '>=', getAttendanceWindowStart(today)]],
  });
}

/**
 * Each preview has an id of its own, so it is added to the stored mark instead of replacing it.
 * Readers combine them with `mergeAttendance`, as the server does.
 */
export function buildAttendanceSave(
  groupName: string,
  change: AttendanceChange,
  knownRecords: readonly Attendance[],
): WriteRequest {
  const changedRecords = listChangedAttendance(change);
  const counts: AttendanceCounts = {
    [change.date]: countAttendance(mergeAttendance([...knownRecords, ...changedRecords])),
  };
  return {
    label: `Attendance for ${groupName} on ${formatDate(change.date)}`,
    writes: [
      ...changedRecords.map(record =>
        buildSetWrite(attendanceCollection, generateScopedId(record.playerId), record),
      ),
      {
        kind: 'set',
        collectionName: COUNT_PREVIEW_COLLECTION_NAME,
        id: change.groupId,
        fields: counts,
      },
    ],
    call: buildQueuedCall(saveAttendanceCallable, change),
  };
}
