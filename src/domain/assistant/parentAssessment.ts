import { z } from 'zod';
import {
  PARENT_AREA_LABELS,
  PARENT_QUESTIONS,
  type ParentArea,
} from '../../data/parentQuestionnaire';
import { defineCallable } from '../common/callable';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';
import { computeSum, roundToDigits } from '../common/statistics';
import { MODEL_CALL_TIMEOUT_MS } from './chat';

export const PARENT_AREAS = Object.keys(PARENT_AREA_LABELS) as ParentArea[];

const answerSchema = z.int('Choose an answer.').min(1).max(5);

export const parentAssessmentFormSchema = z.object({
  answers: z.array(z.number().nullable().pipe(answerSchema)),
});

/** `parentAssessments/{parentId}_{suffix}`, readable by its author alone. The server adds `guidance`. */
const parentAssessmentSchema = z.object({
  parentId: idSchema,
  answers: z.array(answerSchema).length(PARENT_QUESTIONS.length),
  areaScores: z.record(z.enum(PARENT_AREAS), z.number().min(1).max(5)),
  guidance: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ParentAssessment = RecordOf<typeof parentAssessmentSchema>;
export type AreaScores = ParentAssessment['areaScores'];
export const parentAssessmentsCollection = defineCollection(
  'parentAssessments',
  parentAssessmentSchema,
);

export const requestGuidanceCallable = defineCallable(
  'requestGuidance',
  z.object({ assessmentId: idSchema }),
  z.object({ guidance: z.string() }),
  MODEL_CALL_TIMEOUT_MS,
);

/** Each score is a mean from 1 to 5, where higher is more supportive. */
export function computeAreaScores(answers: readonly number[]): AreaScores {
  const entries = PARENT_AREAS.map(area => {
    const values = PARENT_QUESTIONS.flatMap((question, index) =>
      question.area === area ? [question.isReversed ? 6 - answers[index] : answers[index]] : [],
    );
    return [area, roundToDigits(computeSum(values) / values.length, 1)];
  });
  return Object.fromEntries(entries);
}
