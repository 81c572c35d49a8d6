import { FieldPath, FieldValue, GrpcStatus, type Query } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { attendanceCollection } from '../../../src/domain/attendance/schemas';
import { getIdSuffix } from '../../../src/domain/common/records';
import {
  groupAssessmentsCollection,
  playerAssessmentsCollection,
} from '../../../src/domain/groupAssessments/schemas';
import { injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { drainQuery } from '../core/drainQuery';
import { getCollectionRef, getDocumentRef } from '../core/firebase';

async function removePlayerScores(assessmentId: string, playerId: string): Promise<void> {
  try {
    await getDocumentRef(groupAssessmentsCollection, assessmentId).update(
      new FieldPath('scores', playerId),
      FieldValue.delete(),
    );
  } catch (error) {
    // A player's copy outlives an assessment that was deleted with its group.
    if ((error as { code?: number }).code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
  }
}

/**
 * Deletes a player's marks, scores and alerts, and removes a coach's id from what they entered.
 * A group's daily attendance counts name nobody and stay. It is idempotent.
 */
export async function removeUserFromStaffRecords({ id: userId }: Pick<User, 'id'>): Promise<void> {
  const buildQuery = (collection: { name: string }, field: string): Query =>
    getCollectionRef(collection).where(field, '==', userId);

  // The copies lead to the assessments, so they are deleted only after this step.
  const copies = await buildQuery(playerAssessmentsCollection, 'playerId').select().get();
  await Promise.all(copies.docs.map(({ id }) => removePlayerScores(getIdSuffix(id), userId)));
  for (const collection of [
    playerAssessmentsCollection,
    attendanceCollection,
    injuryAlertsCollection,
  ]) {
    await drainQuery(buildQuery(collection, 'playerId'), (batch, reference) =>
      batch.delete(reference),
    );
  }
  await drainQuery(buildQuery(groupAssessmentsCollection, 'coachId'), (batch, reference) =>
    batch.update(reference, { coachId: null }),
  );
  await drainQuery(buildQuery(injuryAlertsCollection, 'raisedBy'), (batch, reference) =>
    batch.update(reference, { raisedBy: null }),
  );
}
