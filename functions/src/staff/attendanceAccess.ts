import { attendanceCollection } from '../../../src/domain/attendance/schemas';
import { drainQuery } from '../core/drainQuery';
import { getCollectionRef } from '../core/firebase';

/** Shows the marks of `playerIds` to the group's staff, or hides them. Their viewers keep access. */
export async function setAttendanceMembership(
  groupId: string,
  playerIds: readonly string[],
  isInGroup: boolean,
): Promise<void> {
  await Promise.all(
    playerIds.map(playerId =>
      drainQuery(
        getCollectionRef(attendanceCollection)
          .where('playerId', '==', playerId)
          .where('groupId', '==', groupId)
          .where('isInGroup', '==', !isInGroup),
        (batch, reference) => batch.update(reference, { isInGroup }),
      ),
    ),
  );
}

export function hideAllAttendance(playerId: string): Promise<void> {
  return drainQuery(
    getCollectionRef(attendanceCollection)
      .where('playerId', '==', playerId)
      .where('isInGroup', '==', true),
    (batch, reference) => batch.update(reference, { isInGroup: false }),
  );
}
