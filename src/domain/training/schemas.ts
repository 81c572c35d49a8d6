import { z } from 'zod';
import { dateKeySchema, timeOfDaySchema } from '../common/dates';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

export const sessionTypeSchema = z.enum(['court', 'gym', 'match', 'recovery']);
export type SessionType = z.infer<typeof sessionTypeSchema>;

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  court: 'Court',
  gym: 'Gym',
  match: 'Match',
  recovery: 'Recovery',
};

export const MAX_SESSION_DURATION_MIN = 600;
export const MAX_COMPETITION_DAYS = 21;

/** `sessions/{playerId}_{suffix}`. */
export const sessionSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  type: sessionTypeSchema,
  startTime: timeOfDaySchema.nullable(),
  durationMin: z.int().min(1).max(MAX_SESSION_DURATION_MIN),
  rpe: z.int().min(1).max(10),
  load: z.int().positive(),
  planned: z.boolean(),
  /** On a logged session: the planned session or competition day that it completes. */
  sourceId: idSchema.nullable(),
  /** The server owns a session that staff planned. */
  isStaffPlanned: z.boolean(),
  /** The planning coach; null for the player's own sessions and after that coach's deletion. */
  plannedBy: idSchema.nullable(),
  updatedAt: instantSchema,
});
export type Session = RecordOf<typeof sessionSchema>;

/** What a person enters about a session. */
export const sessionDetailsSchema = sessionSchema.pick({
  date: true,
  type: true,
  startTime: true,
  durationMin: true,
  rpe: true,
});
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

/** `groupPlans/{groupId}_{planId}`. Each player of the group gets `sessions/{playerId}_{planId}`. */
const groupPlanSchema = sessionDetailsSchema.extend({ groupId: idSchema });

/** `skippedSessions/{sourceId}`: the player did not play a planned session or competition day. */
export const skippedSessionSchema = z.object({
  playerId: idSchema,
  date: dateKeySchema,
  updatedAt: instantSchema,
});
export type SkippedSession = RecordOf<typeof skippedSessionSchema>;

/** `competitions/{playerId}_{suffix}`. */
export const competitionSchema = z.object({
  playerId: idSchema,
  name: createTextSchema(80, 'Enter the name of the competition.'),
  startDate: dateKeySchema,
  endDate: dateKeySchema.nullable(),
  key: z.boolean(),
  /** Set by "Peak for this event": the day it was chosen and the weekly load on that day. */
  peakPlan: z.object({ startDate: dateKeySchema, baseLoad: z.int().positive() }).nullable(),
  updatedAt: instantSchema,
});
export type Competition = RecordOf<typeof competitionSchema>;

export const sessionsCollection = defineCollection('sessions', sessionSchema);
export const skippedSessionsCollection = defineCollection('skippedSessions', skippedSessionSchema);
export const competitionsCollection = defineCollection('competitions', competitionSchema);
export const groupPlansCollection = defineCollection('groupPlans', groupPlanSchema);
