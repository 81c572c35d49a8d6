import { useCallback, useState } from 'react';
import { buildAttendanceSave } from '../../db/attendance';
import {
  type AttendanceChange,
  type AttendanceDraft,
  buildDraftMarks,
  listChangedAttendance,
  mergeAttendance,
} from '../../domain/attendance/marks';
import type { AttendanceStatus } from '../../domain/attendance/schemas';
import type { DateKey } from '../../domain/common/dates';
import type { GroupRoster } from '../../domain/staff/roster';
import type { QueryStatus } from '../common/useRecords';
import { useEnqueueWrite } from '../common/useWriteQueue';
import { useGroupAttendance } from './useAttendance';

const EMPTY_DRAFT: AttendanceDraft = { isAllPresent: false, statuses: {} };

interface AttendanceEditor {
  /** The saved marks with the draft applied, by player id. */
  statuses: ReadonlyMap<string, AttendanceStatus | null>;
  /** Of the saved marks. Marking needs no particular status, because changes merge. */
  queryStatus: QueryStatus;
  hasChanges: boolean;
  markPlayer(playerId: string, status: AttendanceStatus): void;
  markAllPresent(): void;
  clearMarks(): void;
  saveDraft(): Promise<void>;
}

export function useAttendanceDraft(
  { group, players }: GroupRoster,
  date: DateKey,
): AttendanceEditor {
  const enqueueWrite = useEnqueueWrite();
  const { records, status: queryStatus } = useGroupAttendance(group.id, date);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const playerIds = players.map(({ id }) => id);
  const buildChange = (nowMs: number): AttendanceChange => ({
    groupId: group.id,
    date,
    marks: buildDraftMarks(draft, playerIds, records, nowMs),
  });
  const draftRecords = listChangedAttendance(buildChange(0));

  return {
    statuses: new Map(
      mergeAttendance([...records, ...draftRecords]).map(mark => [mark.playerId, mark.status]),
    ),
    queryStatus,
    hasChanges: draftRecords.length > 0,
    markPlayer: useCallback(
      (playerId, status) =>
        setDraft(current => ({
          ...current,
          statuses: { ...current.statuses, [playerId]: status },
        })),
      [],
    ),
    markAllPresent: () => setDraft(current => ({ ...current, isAllPresent: true })),
    // Only known marks are cleared, so that a mark this phone has not seen survives.
    clearMarks: () =>
      setDraft({
        isAllPresent: false,
        statuses: Object.fromEntries(
          records.filter(({ status }) => status).map(({ playerId }) => [playerId, null]),
        ),
      }),
    async saveDraft() {
      await enqueueWrite(buildAttendanceSave(group.name, buildChange(Date.now()), records));
      setDraft(EMPTY_DRAFT);
    },
  };
}
