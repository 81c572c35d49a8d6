import {
  type DocumentReference,
  FieldPath,
  FieldValue,
  GrpcStatus,
} from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { attendanceCollection } from '../../../src/domain/attendance/schemas';
import { getIdSuffix } from '../../../src/domain/common/records';
import {
  groupAssessmentsCollection,
  playerAssessmentsCollection,
} from '../../../src/domain/groupAssessments/schemas';
import { injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { getCollectionRef, getDocumentRef } from '../core/firebase';

const PAGE_SIZE = 100;

/** Repeats until no document matches, so `rewriteDocument` must make its document stop matching. */
async function rewriteMatches(
  collection: { name: string },
  field: string,
  userId: string,
  rewriteDocument: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const query = getCollectionRef(collection).where(field, '==', userId).select().limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(page.docs.map(({ ref }) => rewriteDocument(ref)));
  }
}

/** Ignores a missing document, such as an assessment that was deleted with its group. */
async function updateField(
  reference: DocumentReference,
  field: string | FieldPath,
  value: unknown,
): Promise<void> {
  try {
    await reference.update(field, value);
  } catch (error) {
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
  for (const collection of [attendanceCollection, injuryAlertsCollection]) {
    await rewriteMatches(collection, 'playerId', userId, reference => reference.delete());
  }
  await rewriteMatches(playerAssessmentsCollection, 'playerId', userId, async reference => {
    // The copy is deleted last, because a repeated run finds the assessment through it.
    await updateField(
      getDocumentRef(groupAssessmentsCollection, getIdSuffix(reference.id)),
      new FieldPath('scores', userId),
      FieldValue.delete(),
    );
    await reference.delete();
  });
  await rewriteMatches(groupAssessmentsCollection, 'coachId', userId, reference =>
    updateField(reference, 'coachId', null),
  );
  await rewriteMatches(injuryAlertsCollection, 'raisedBy', userId, reference =>
    updateField(reference, 'raisedBy', null),
  );
}
