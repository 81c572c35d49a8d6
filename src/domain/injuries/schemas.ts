import { z } from 'zod';
import { dateKeySchema } from '../common/dates';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

/** `injuryAlerts/{playerId}_{suffix}`. */
export const injuryAlertSchema = z.object({
  playerId: idSchema,
  /** Null after the deletion of the coach who raised it. */
  raisedBy: idSchema.nullable(),
  date: dateKeySchema,
  bodyArea: createTextSchema(40, 'Choose where it hurts.'),
  severity: z.enum(['low', 'medium', 'high']),
  note: createTextSchema(500),
  status: z.enum(['open', 'monitoring', 'resolved']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type InjuryAlert = RecordOf<typeof injuryAlertSchema>;

export const injuryAlertsCollection = defineCollection('injuryAlerts', injuryAlertSchema);
