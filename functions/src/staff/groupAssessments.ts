import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { buildScopedId } from '../../../src/domain/common/records';
import {
  deleteGroupAssessmentCallable,
  type GroupAssessment,
  groupAssessmentsCollection,
  playerAssessmentsCollection,
  saveGroupAssessmentCallable,
} from '../../../src/domain/groupAssessments/schemas';
import { filterScores } from '../../../src/domain/groupAssessments/scores';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { requireGroupStaff } from '../core/groupAccess';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';

function getPlayerCopyRef(playerId: string, assessmentId: string): DocumentReference {
  return getDocumentRef(playerAssessmentsCollection, buildScopedId(playerId, assessmentId));
}

/** Returns null for a missing assessment and refuses one that another coach ran. */
async function readOwnAssessment(
  id: string,
  userId: string,
  transaction: Transaction,
): Promise<GroupAssessment | null> {
  const assessment = await readRecord(groupAssessmentsCollection, id, transaction);
  if (assessment && assessment.coachId !== userId) {
    throw createRefusal(
      'notAssessmentOwner',
      'Only the coach who ran an assessment can change it.',
    );
  }
  return assessment;
}

export const saveGroupAssessmentHandler = createUserHandler(
  saveGroupAssessmentCallable,
  STAFF_ROLES,
  async ({ id, ...fields }, user) => {
    const { groupId, template, date, updatedAt } = fields;
    await getDatabase().runTransaction(async transaction => {
      const { playerIds } = await requireGroupStaff(groupId, user.id, transaction);
      const stored = await readOwnAssessment(id, user.id, transaction);
      if (stored && stored.updatedAt >= updatedAt) {
        return;
      }
      const storedScores = stored?.scores ?? {};
      // A player who has left keeps the scores they had and gets no new ones.
      const scores = {
        ...filterScores(storedScores, playerId => !playerIds.includes(playerId)),
        ...filterScores(fields.scores, playerId => playerIds.includes(playerId)),
      };
      transaction.set(getDocumentRef(groupAssessmentsCollection, id), {
        ...fields,
        scores,
        coachId: user.id,
      });
      for (const playerId of Object.keys({ ...storedScores, ...scores })) {
        const reference = getPlayerCopyRef(playerId, id);
        if (playerId in scores) {
          transaction.set(reference, { playerId, template, date, scores: scores[playerId] });
        } else {
          transaction.delete(reference);
        }
      }
    });
    return {};
  },
);

export const deleteGroupAssessmentHandler = createUserHandler(
  deleteGroupAssessmentCallable,
  STAFF_ROLES,
  async ({ id, groupId }, user) => {
    await getDatabase().runTransaction(async transaction => {
      await requireGroupStaff(groupId, user.id, transaction);
      const stored = await readOwnAssessment(id, user.id, transaction);
      if (stored?.groupId === groupId) {
        transaction.delete(getDocumentRef(groupAssessmentsCollection, id));
        Object.keys(stored.scores).forEach(playerId =>
          transaction.delete(getPlayerCopyRef(playerId, id)),
        );
      }
    });
    return {};
  },
);
