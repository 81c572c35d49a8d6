import { z } from 'zod';
import { type UserFields, userSchema } from '../account/user';
import { defineCollection, idSchema, type RecordOf } from '../common/records';
import { injuryAlertSchema } from '../injuries/schemas';
import { dayStatusSchema } from '../readiness/schemas';
import { competitionSchema } from '../training/schemas';
import { buildInitialAccess, playerAccessSchema } from './access';

/** The fields of a player summary that are copied from the user document. */
export const playerDetailsSchema = userSchema.pick({
  displayName: true,
  birthYear: true,
  handedness: true,
  rating: true,
  timeZone: true,
});

/** The fields of a player summary that are recomputed from the player's records. */
export const playerStatusSchema = z.object({
  /** In date order. A date without an entry has no log and no flag. */
  days: z.array(dayStatusSchema),
  unresolvedInjuries: z.array(
    injuryAlertSchema
      .pick({ date: true, bodyArea: true, severity: true, status: true })
      .extend({ id: idSchema }),
  ),
  keyCompetitions: z.array(
    competitionSchema.pick({ name: true, startDate: true, endDate: true }).extend({ id: idSchema }),
  ),
});
export type PlayerStatus = z.infer<typeof playerStatusSchema>;

/** `playerSummaries/{playerId}`, written only by the server. */
export const playerSummarySchema = z.object({
  ...playerDetailsSchema.shape,
  ...playerAccessSchema.shape,
  ...playerStatusSchema.shape,
  /** Incremented by each recompute, so that a concurrent one fails its precondition. */
  revision: z.int(),
});
export type PlayerSummary = RecordOf<typeof playerSummarySchema>;

export function buildInitialSummary(
  playerId: string,
  user: UserFields,
): z.output<typeof playerSummarySchema> {
  return {
    ...playerDetailsSchema.parse(user),
    ...buildInitialAccess(playerId),
    days: [],
    unresolvedInjuries: [],
    keyCompetitions: [],
    revision: 0,
  };
}

export const playerSummariesCollection = defineCollection('playerSummaries', playerSummarySchema);
