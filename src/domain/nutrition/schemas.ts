import { z } from 'zod';
import { dateKeySchema, MINUTES_PER_DAY, timeOfDaySchema } from '../common/dates';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';
import { sessionSchema } from '../training/schemas';

export const dietSchema = z.enum(['any', 'noPork', 'vegetarian', 'vegan']);
type Diet = z.infer<typeof dietSchema>;

export const DIET_LABELS: Record<Diet, string> = {
  any: 'Everything',
  noPork: 'No pork',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

export const ALLERGEN_LABELS = {
  milk: 'Milk',
  egg: 'Egg',
  fish: 'Fish',
  shellfish: 'Shellfish',
  treeNut: 'Tree nuts',
  peanut: 'Peanuts',
  wheat: 'Wheat',
  soy: 'Soy',
  sesame: 'Sesame',
  gluten: 'Gluten',
};
export type Allergen = keyof typeof ALLERGEN_LABELS;
export const ALLERGENS = Object.keys(ALLERGEN_LABELS) as Allergen[];

export const exclusionsSchema = z.object({
  diet: dietSchema,
  allergens: z.array(z.enum(ALLERGENS)),
});
export type Exclusions = z.infer<typeof exclusionsSchema>;

export const BOTTLE_RANGE_ML = { min: 200, max: 2000 } as const;
export const DRINK_RANGE_ML = { min: 20, max: 2000 } as const;
export const SWEAT_RATE_RANGE = { min: 150, max: 3000 } as const;
export const MAX_MATCH_COUNT = 5;
/** A delayed session can pass midnight. */
export const MAX_PLAN_MINUTE = 2 * MINUTES_PER_DAY;

export const sweatTestSchema = z.object({
  date: dateKeySchema,
  isHotDay: z.boolean(),
  rateMlPerHour: z.int().min(SWEAT_RATE_RANGE.min).max(SWEAT_RATE_RANGE.max),
});
export type SweatTest = z.infer<typeof sweatTestSchema>;

const settingSchema = z.discriminatedUnion('kind', [
  exclusionsSchema.extend({ kind: z.literal('exclusions') }),
  sweatTestSchema.extend({ kind: z.literal('sweatTest') }),
  z.object({
    kind: z.literal('bottle'),
    volumeMl: z.int().min(BOTTLE_RANGE_ML.min).max(BOTTLE_RANGE_ML.max),
  }),
]);
export type NutritionSetting = z.infer<typeof settingSchema>;

/**
 * `nutritionSettings/{playerId}_{key}`. Each setting is a separate document, so that an edit from a
 * phone with stale data cannot overwrite the allergens.
 */
const settingRecordSchema = z.object({
  playerId: idSchema,
  setting: settingSchema,
  updatedAt: instantSchema,
});
export type SettingRecord = RecordOf<typeof settingRecordSchema>;

const timingChangeSchema = z.object({
  kind: z.enum(['start', 'finish']),
  sessionId: idSchema,
  /** The change is void once the session has another start time in the training schedule. */
  scheduledTime: timeOfDaySchema.nullable(),
  /** The new start or end, in minutes after midnight. */
  minute: z.int().min(0).max(MAX_PLAN_MINUTE),
  /** Added to the start of every later session. */
  shiftMin: z.int().min(0).max(MAX_PLAN_MINUTE),
});
export type TimingChange = z.infer<typeof timingChangeSchema>;

const matchesSchema = z.object({
  kind: z.literal('matches'),
  matchCount: z.int().min(0).max(MAX_MATCH_COUNT),
  /** The length of each match that the training schedule does not list. */
  durationMin: sessionSchema.shape.durationMin,
});
export type MatchesAnswer = z.infer<typeof matchesSchema>;

const adjustmentSchema = z.discriminatedUnion('kind', [
  timingChangeSchema,
  z.object({ kind: z.literal('heat'), isHotDay: z.boolean() }),
  matchesSchema,
  z.object({ kind: z.literal('swap'), stepKey: idSchema, dishName: z.string().min(1).max(80) }),
]);
export type DayAdjustment = z.infer<typeof adjustmentSchema>;

/** `nutritionAdjustments/{playerId}_{date}_{key}`: one change to one day's plan. */
const adjustmentRecordSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  adjustment: adjustmentSchema,
  updatedAt: instantSchema,
});
export type AdjustmentRecord = RecordOf<typeof adjustmentRecordSchema>;

/** `drinkLogs/{playerId}_{suffix}`. One document per drink, so that logs from two phones add up. */
const drinkLogSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  volumeMl: z.int().min(DRINK_RANGE_ML.min).max(DRINK_RANGE_ML.max),
  updatedAt: instantSchema,
});
export type DrinkLog = RecordOf<typeof drinkLogSchema>;

export const nutritionSettingsCollection = defineCollection(
  'nutritionSettings',
  settingRecordSchema,
);
export const nutritionAdjustmentsCollection = defineCollection(
  'nutritionAdjustments',
  adjustmentRecordSchema,
);
export const drinkLogsCollection = defineCollection('drinkLogs', drinkLogSchema);
