import {
  parentAssessmentsCollection,
  requestGuidanceCallable,
} from '../../../src/domain/assistant/parentAssessment';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { generateReply } from './model';
import { buildGuidancePrompt } from './prompts';

/** Returns the earlier guidance when two requests overlap. A deleted assessment stays deleted. */
function storeGuidance(assessmentId: string, guidance: string): Promise<string> {
  return getDatabase().runTransaction(async transaction => {
    const assessment = await readRecord(parentAssessmentsCollection, assessmentId, transaction);
    if (assessment?.guidance === null) {
      transaction.update(getDocumentRef(parentAssessmentsCollection, assessmentId), { guidance });
    }
    return assessment?.guidance ?? guidance;
  });
}

export const requestGuidanceHandler = createUserHandler(
  requestGuidanceCallable,
  ['parent'],
  async ({ assessmentId }, user) => {
    const assessment = await readRecord(parentAssessmentsCollection, assessmentId);
    // A missing assessment and another parent's get the same answer, so existence is not revealed.
    if (assessment?.parentId !== user.id) {
      throw createRefusal('assessmentNotFound', "We can't find this assessment.");
    }
    if (assessment.guidance !== null) {
      return { guidance: assessment.guidance };
    }
    const guidance = await generateReply(user, buildGuidancePrompt(assessment.answers));
    return { guidance: await storeGuidance(assessmentId, guidance) };
  },
);
