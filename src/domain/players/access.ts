import { z } from 'zod';
import { type Group, mergeIds } from '../academy/groups';
import { isStaffRole, roleSchema } from '../account/user';
import { idSchema, type WithId } from '../common/records';

const viewerSchema = z.object({ id: idSchema, displayName: z.string(), role: roleSchema });
export type Viewer = z.infer<typeof viewerSchema>;

/** The fields of a player summary that membership, group and parent-link changes rewrite. */
export const playerAccessSchema = z.object({
  academyId: idSchema.nullable(),
  groupIds: z.array(idSchema),
  /** The player, their active parents and their staff. */
  viewerIds: z.array(idSchema),
  /** The coaches of the player's groups and, if there is a group, the director. */
  staffIds: z.array(idSchema),
  /** Every viewer except the player. */
  viewers: z.array(viewerSchema),
});
export type PlayerAccess = z.infer<typeof playerAccessSchema>;
type AccessLists = Pick<PlayerAccess, 'viewerIds' | 'staffIds' | 'viewers'>;

export function buildInitialAccess(playerId: string): PlayerAccess {
  return { academyId: null, groupIds: [], ...buildAccessLists(playerId, []) };
}

/** Derives the id lists from `viewers`, so that the names a player sees are the ones rules allow. */
export function buildAccessLists(playerId: string, viewers: Viewer[]): AccessLists {
  return {
    viewerIds: [playerId, ...viewers.map(({ id }) => id)],
    staffIds: viewers.filter(({ role }) => isStaffRole(role)).map(({ id }) => id),
    viewers,
  };
}

/** Lists the staff of a player who is in `groups`. An id that `staffNames` lacks gets no access. */
export function listStaffViewers(
  groups: readonly Pick<Group, 'coachIds'>[],
  directorId: string,
  staffNames: ReadonlyMap<string, string>,
): Viewer[] {
  return mergeIds(...groups.map(({ coachIds }) => [...coachIds, directorId])).flatMap(id => {
    const displayName = staffNames.get(id);
    return displayName ? { id, displayName, role: id === directorId ? 'director' : 'coach' } : [];
  });
}

export function replaceStaff(player: WithId<PlayerAccess>, staff: readonly Viewer[]): AccessLists {
  return buildAccessLists(player.id, [
    ...player.viewers.filter(({ role }) => !isStaffRole(role)),
    ...staff,
  ]);
}
