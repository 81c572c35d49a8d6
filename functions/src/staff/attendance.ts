import { groupsCollection } from '../../../src/domain/academy/groups';
import {
  getAttendanceId,
  listChangedAttendance,
  mergeAttendance,
  saveAttendanceCallable,
} from '../../../src/domain/attendance/marks';
import { countAttendance, pruneAttendanceCounts } from '../../../src/domain/attendance/rates';
import { attendanceCollection } from '../../../src/domain/attendance/schemas';
import { shiftDate, toZonedDateKey } from '../../../src/domain/common/dates';
import { createCallError } from '../core/errors';
import { getDatabase, getDocumentRef, readRecords } from '../core/firebase';
import { requireGroupStaff } from '../core/groupAccess';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';

export const saveAttendanceHandler = createUserHandler(
  saveAttendanceCallable,
  STAFF_ROLES,
  async (change, user) => {
    const { groupId, date } = change;
    const utcToday = toZonedDateKey(Date.now(), 'UTC');
    if (date > shiftDate(utcToday, 1)) {
      throw createCallError('invalid-argument', 'futureDate', "That day hasn't happened yet.");
    }
    // Every save reads and writes the group, which serializes the saves of one group.
    await getDatabase().runTransaction(async transaction => {
      const group = await requireGroupStaff(groupId, user.id, transaction);
      const storedRecords = await readRecords(
        attendanceCollection,
        records => records.where('groupId', '==', groupId).where('date', '==', date),
        transaction,
      );
      const changedRecords = listChangedAttendance(change).filter(({ playerId }) =>
        group.playerIds.includes(playerId),
      );
      const changedIds = new Set(changedRecords.map(getAttendanceId));
      const records = mergeAttendance([...storedRecords, ...changedRecords]);
      for (const record of records) {
        const id = getAttendanceId(record);
        if (changedIds.has(id)) {
          transaction.set(getDocumentRef(attendanceCollection, id), record);
        }
      }
      transaction.update(getDocumentRef(groupsCollection, groupId), {
        attendanceCounts: pruneAttendanceCounts(
          { ...group.attendanceCounts, [date]: countAttendance(records) },
          utcToday,
        ),
      });
    });
    return {};
  },
);
