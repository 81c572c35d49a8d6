import {
  parentAssessmentsCollection,
  requestGuidanceCallable,
} from '../../../src/domain/assistant/parentAssessment';
import { createRefusal } from '../core/errors';
import { getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { generateReply } from './model';
import { buildGuidancePrompt } from './prompts';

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
    await getDocumentRef(parentAssessmentsCollection, assessmentId).update({ guidance });
    return { guidance };
  },
);
