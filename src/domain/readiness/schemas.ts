import { z } from 'zod';
import { dateKeySchema } from '../common/dates';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

const sliderValueSchema = z.int().min(1).max(5);
const scoreSchema = z.int().min(0).max(100);

/** `wellnessLogs/{playerId}_{date}`. */
export const wellnessLogSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  fatigue: sliderValueSchema,
  soreness: sliderValueSchema,
  stress: sliderValueSchema,
  hydration: sliderValueSchema,
  sleepQuality: sliderValueSchema,
  isIll: z.boolean(),
  note: createTextSchema(500).nullable(),
  updatedAt: instantSchema,
});
export type WellnessLog = RecordOf<typeof wellnessLogSchema>;

const bandSchema = z.enum(['green', 'amber', 'red']);
export type Band = z.infer<typeof bandSchema>;

const recommendationSchema = z.enum(['asPlanned', 'reduce', 'rest']);
export type Recommendation = z.infer<typeof recommendationSchema>;

const overtrainingStatusSchema = z.enum(['none', 'elevated', 'high']);
export type OvertrainingStatus = z.infer<typeof overtrainingStatusSchema>;

/** One day of a player's summary, as it will stand if nothing more is logged. */
export const dayStatusSchema = z.object({
  date: dateKeySchema,
  score: scoreSchema.nullable(),
  band: bandSchema.nullable(),
  recommendation: recommendationSchema.nullable(),
  /** What rules out training as planned, as noun phrases, most important first. */
  reasons: z.array(z.string()).default([]),
  loadRatio: z.number().nullable(),
  hasInjuryRisk: z.boolean(),
  isRiskProvisional: z.boolean(),
  overtrainingStatus: overtrainingStatusSchema,
  /** One sentence per overtraining signal, worded for a coach or parent. */
  evidence: z.array(z.string()),
});
export type DayStatus = z.infer<typeof dayStatusSchema>;

/** `readiness/{playerId}_{date}`, written only by the server, for each day that has a log. */
export const readinessSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  score: scoreSchema,
  band: bandSchema,
  advice: z.array(z.string()),
  usedBiometrics: z.boolean(),
});
export type Readiness = RecordOf<typeof readinessSchema>;

export const readinessCollection = defineCollection('readiness', readinessSchema);
export const wellnessLogsCollection = defineCollection('wellnessLogs', wellnessLogSchema);
