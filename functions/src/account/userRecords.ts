import type { User } from '../../../src/domain/account/user';
import { chatMessagesCollection } from '../../../src/domain/assistant/chat';
import { parentAssessmentsCollection } from '../../../src/domain/assistant/parentAssessment';
import { biometricDaysCollection, healthSyncsCollection } from '../../../src/domain/health/schemas';
import {
  drinkLogsCollection,
  nutritionAdjustmentsCollection,
  nutritionSettingsCollection,
} from '../../../src/domain/nutrition/schemas';
import { readinessCollection, wellnessLogsCollection } from '../../../src/domain/readiness/schemas';
import {
  competitionsCollection,
  sessionsCollection,
  skippedSessionsCollection,
} from '../../../src/domain/training/schemas';
import { drainQuery } from '../core/drainQuery';
import { getCollectionRef } from '../core/firebase';

const COLLECTIONS_BY_OWNER_FIELD: Record<string, { name: string }[]> = {
  playerId: [
    sessionsCollection,
    skippedSessionsCollection,
    competitionsCollection,
    wellnessLogsCollection,
    readinessCollection,
    biometricDaysCollection,
    healthSyncsCollection,
    nutritionSettingsCollection,
    nutritionAdjustmentsCollection,
    drinkLogsCollection,
  ],
  parentId: [parentAssessmentsCollection],
  userId: [chatMessagesCollection],
};

/** Deletes the records that the user owns. Sessions that they planned stay, without their id. */
export async function removeUserRecords({ id: userId }: User): Promise<void> {
  await Promise.all([
    ...Object.entries(COLLECTIONS_BY_OWNER_FIELD).flatMap(([ownerField, collections]) =>
      collections.map(collection =>
        drainQuery(
          getCollectionRef(collection).where(ownerField, '==', userId),
          (batch, reference) => batch.delete(reference),
        ),
      ),
    ),
    drainQuery(
      getCollectionRef(sessionsCollection).where('plannedBy', '==', userId),
      (batch, reference) => batch.update(reference, { plannedBy: null }),
    ),
  ]);
}
