import { type GroupChange, subtractIds } from '../../../src/domain/academy/groups';
import type { User } from '../../../src/domain/account/user';
import { type DateKey, toZonedDateKey } from '../../../src/domain/common/dates';
import { buildScopedId, getIdSuffix } from '../../../src/domain/common/records';
import {
  groupPlansCollection,
  type Session,
  sessionsCollection,
} from '../../../src/domain/training/schemas';
import { buildSessionFields } from '../../../src/domain/training/sessions';
import { getDatabase, getDocumentRef, readRecords } from '../core/firebase';

function readUpcomingSessions(playerId: string, today: DateKey): Promise<Session[]> {
  return readRecords(sessionsCollection, sessions =>
    sessions.where('playerId', '==', playerId).where('date', '>=', today),
  );
}

/** A player cannot delete what staff planned. Without `planIds`, every such session is deleted. */
export async function deleteUpcomingPlans(
  playerId: string,
  today: DateKey,
  planIds?: string[],
): Promise<void> {
  const batch = getDatabase().batch();
  for (const { id, isStaffPlanned } of await readUpcomingSessions(playerId, today)) {
    if (isStaffPlanned && (planIds?.includes(getIdSuffix(id)) ?? true)) {
      batch.delete(getDocumentRef(sessionsCollection, id));
    }
  }
  await batch.commit();
}

/** Gives the group's upcoming plans to the players who joined, and deletes them for those who left. */
export async function syncGroupPlans({ before, after }: GroupChange, caller: User): Promise<void> {
  const today = toZonedDateKey(Date.now(), caller.timeZone);
  const plans = await readRecords(groupPlansCollection, groupPlans =>
    groupPlans.where('groupId', '==', before.id).where('date', '>=', today),
  );
  if (plans.length === 0) {
    return;
  }
  const planIds = plans.map(({ id }) => getIdSuffix(id));

  async function copyPlans(playerId: string): Promise<void> {
    const existingIds = new Set((await readUpcomingSessions(playerId, today)).map(({ id }) => id));
    const batch = getDatabase().batch();
    plans.forEach((plan, index) => {
      const id = buildScopedId(playerId, planIds[index]);
      if (!existingIds.has(id)) {
        batch.set(getDocumentRef(sessionsCollection, id), {
          ...buildSessionFields(playerId, plan, { planned: true, plannedBy: caller.id }),
          updatedAt: Date.now(),
        });
      }
    });
    await batch.commit();
  }

  await Promise.all([
    ...subtractIds(after.playerIds, before.playerIds).map(copyPlans),
    ...subtractIds(before.playerIds, after.playerIds).map(playerId =>
      deleteUpcomingPlans(playerId, today, planIds),
    ),
  ]);
}
