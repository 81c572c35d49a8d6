import { z } from 'zod';
import { timeZoneSchema } from '../account/user';
import { dateKeySchema } from '../common/dates';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

/** `biometricDays/{playerId}_{date}`. */
export const biometricDaySchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  hrvMs: z.number().nullable(),
  /** A baseline contains only days with the same `hrvMethod` and `hrvPeriod`. */
  hrvMethod: z.enum(['sdnn', 'rmssd']).nullable(),
  hrvPeriod: z.enum(['overnight', 'daytime']).nullable(),
  restingHr: z.number().nullable(),
  vo2Max: z.number().nullable(),
  activeKcal: z.number().nullable(),
  sleepMin: z.number().nullable(),
  steps: z.int().nullable(),
  /** The zone that the day's samples are grouped in. An imported day has none. */
  timeZone: timeZoneSchema.optional(),
  syncedAt: instantSchema,
  updatedAt: instantSchema,
});
export type BiometricDay = RecordOf<typeof biometricDaySchema>;

/**
 * `healthSyncs/{playerId}`, committed atomically with the changed days. It is the only document of
 * a sync that has a trigger, so a sync recomputes readiness once.
 */
const healthSyncSchema = z.object({
  playerId: idSchema,
  earliestChangedDate: dateKeySchema,
  updatedAt: instantSchema,
});

export const biometricDaysCollection = defineCollection('biometricDays', biometricDaySchema);
export const healthSyncsCollection = defineCollection('healthSyncs', healthSyncSchema);
