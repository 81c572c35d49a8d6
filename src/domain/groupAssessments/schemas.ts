import { z } from 'zod';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { MAX_GROUP_PLAYER_COUNT } from '../academy/groups';
import { defineCallable, emptySchema } from '../common/callable';
import { dateKeySchema } from '../common/dates';
import {
  buildScopedId,
  defineCollection,
  idSchema,
  instantSchema,
  type RecordOf,
} from '../common/records';

export const MAX_ITEM_SCORE = 10;

export type TemplateId = keyof typeof ASSESSMENT_TEMPLATES;
export const TEMPLATE_IDS = Object.keys(ASSESSMENT_TEMPLATES) as TemplateId[];

/** By item id. An item that was not scored has no entry. */
const itemScoresSchema = z.record(idSchema, z.int().min(1).max(MAX_ITEM_SCORE));
export type ItemScores = z.infer<typeof itemScoresSchema>;

/** `groupAssessments/{groupId}_{suffix}`, written by the server for the coach who ran it. */
const groupAssessmentSchema = z.object({
  groupId: idSchema,
  /** Null after that coach's deletion. */
  coachId: idSchema.nullable(),
  template: z.enum(TEMPLATE_IDS),
  date: dateKeySchema,
  /** By player id. A skipped player has no entry. */
  scores: z.record(idSchema, itemScoresSchema),
  updatedAt: instantSchema,
});
export type GroupAssessment = RecordOf<typeof groupAssessmentSchema>;

/** `playerAssessments/{playerId}_{assessmentId}`: the copy that follows a player to a new group. */
const playerAssessmentSchema = groupAssessmentSchema
  .pick({ template: true, date: true })
  .extend({ playerId: idSchema, scores: itemScoresSchema });
export type PlayerAssessment = RecordOf<typeof playerAssessmentSchema>;

export const groupAssessmentsCollection = defineCollection(
  'groupAssessments',
  groupAssessmentSchema,
);
export const playerAssessmentsCollection = defineCollection(
  'playerAssessments',
  playerAssessmentSchema,
);

function hasTemplateItems(template: TemplateId, itemScores: ItemScores): boolean {
  const itemIds = Object.keys(itemScores);
  const { items } = ASSESSMENT_TEMPLATES[template];
  return itemIds.length > 0 && itemIds.every(itemId => items.some(({ id }) => id === itemId));
}

const assessmentInputSchema = groupAssessmentSchema
  .omit({ coachId: true })
  .extend({ id: idSchema })
  .refine(({ id, groupId }) => id.startsWith(buildScopedId(groupId, '')), { path: ['id'] })
  .refine(
    ({ template, scores }) =>
      Object.keys(scores).length <= MAX_GROUP_PLAYER_COUNT &&
      Object.values(scores).every(itemScores => hasTemplateItems(template, itemScores)),
    { path: ['scores'] },
  );
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;

/** Creates the assessment or replaces the scores of the group's current players. */
export const saveGroupAssessmentCallable = defineCallable(
  'saveGroupAssessment',
  assessmentInputSchema,
  emptySchema,
);

export const deleteGroupAssessmentCallable = defineCallable(
  'deleteGroupAssessment',
  z.object({ id: idSchema, groupId: idSchema }),
  emptySchema,
);
