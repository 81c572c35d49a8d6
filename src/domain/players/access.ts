import { z } from 'zod';
import { roleSchema } from '../account/user';
import { idSchema } from '../common/records';

/** The fields of a player summary that membership, group and parent-link changes rewrite. */
export const playerAccessSchema = z.object({
  academyId: idSchema.nullable(),
  groupIds: z.array(idSchema),
  /** The player, their active parents and their staff. */
  viewerIds: z.array(idSchema),
  /** The coaches of the player's groups and, if there is a group, the director. */
  staffIds: z.array(idSchema),
  /** Every viewer except the player. */
  viewers: z.array(z.object({ id: idSchema, displayName: z.string(), role: roleSchema })),
});
export type PlayerAccess = z.infer<typeof playerAccessSchema>;

export function buildInitialAccess(playerId: string): PlayerAccess {
  return { academyId: null, groupIds: [], viewerIds: [playerId], staffIds: [], viewers: [] };
}
