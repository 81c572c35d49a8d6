import type { DocumentReference } from 'firebase-admin/firestore';
import { buildScopedId } from '../../../src/domain/common/records';
import { groupPlansCollection, sessionsCollection } from '../../../src/domain/training/schemas';
import { buildSessionFields } from '../../../src/domain/training/sessions';
import {
  deletePlanCallable,
  type PlanTarget,
  savePlansCallable,
} from '../../../src/domain/training/staffPlans';
import { getDatabase, getDocumentRef } from '../core/firebase';
import { requireGroupStaff } from '../core/groupAccess';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';
import { requirePlayerAccess } from '../core/playerAccess';

async function listTargetPlayerIds(target: PlanTarget, userId: string): Promise<string[]> {
  return 'groupId' in target
    ? (await requireGroupStaff(target.groupId, userId)).playerIds
    : [(await requirePlayerAccess(target.playerId, userId, 'staff')).id];
}

/** Returns a reference per plan id, or null where that id belongs to a session the player owns. */
async function resolveStaffSessions(
  playerId: string,
  planIds: string[],
): Promise<(DocumentReference | null)[]> {
  const snapshots = await getDatabase().getAll(
    ...planIds.map(planId => getDocumentRef(sessionsCollection, buildScopedId(playerId, planId))),
  );
  return snapshots.map(snapshot =>
    !snapshot.exists || snapshot.get('isStaffPlanned') ? snapshot.ref : null,
  );
}

export const savePlansHandler = createUserHandler(
  savePlansCallable,
  STAFF_ROLES,
  async ({ target, plans }, user) => {
    const playerIds = await listTargetPlayerIds(target, user.id);
    await Promise.all(
      playerIds.map(async playerId => {
        const references = await resolveStaffSessions(
          playerId,
          plans.map(({ planId }) => planId),
        );
        const batch = getDatabase().batch();
        references.forEach((reference, index) => {
          if (reference) {
            batch.set(reference, {
              ...buildSessionFields(playerId, plans[index], { planned: true, plannedBy: user.id }),
              updatedAt: Date.now(),
            });
          }
        });
        await batch.commit();
      }),
    );
    // The group's own record is written last, so it shows only plans that reached every player.
    if ('groupId' in target) {
      const batch = getDatabase().batch();
      for (const { planId, ...details } of plans) {
        batch.set(getDocumentRef(groupPlansCollection, buildScopedId(target.groupId, planId)), {
          ...details,
          groupId: target.groupId,
        });
      }
      await batch.commit();
    }
    return {};
  },
);

export const deletePlanHandler = createUserHandler(
  deletePlanCallable,
  STAFF_ROLES,
  async ({ target, planId }, user) => {
    const playerIds = await listTargetPlayerIds(target, user.id);
    await Promise.all(
      playerIds.map(async playerId =>
        (await resolveStaffSessions(playerId, [planId]))[0]?.delete(),
      ),
    );
    if ('groupId' in target) {
      await getDocumentRef(groupPlansCollection, buildScopedId(target.groupId, planId)).delete();
    }
    return {};
  },
);
