import { z } from 'zod';
import { attendanceCountsSchema } from '../attendance/schemas';
import { defineCallable, emptySchema } from '../common/callable';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, type RecordOf } from '../common/records';

export const MAX_GROUP_PLAYER_COUNT = 100;
const MAX_GROUP_COACH_COUNT = 10;
export const MAX_PLAYER_GROUP_COUNT = 10;
export const MAX_ACADEMY_GROUP_COUNT = 500;

/** `groups/{groupId}`, written only by the server. The id contains no underscore. */
const groupSchema = z.object({
  academyId: idSchema,
  name: createTextSchema(60, 'Enter a name for the group.'),
  coachIds: z.array(idSchema),
  playerIds: z.array(idSchema),
  /** The coaches and the director. */
  staffIds: z.array(idSchema),
  /** Kept by `saveAttendance`, so that the dashboard needs no further read. */
  attendanceCounts: attendanceCountsSchema.optional(),
});
export type Group = RecordOf<typeof groupSchema>;

export const groupsCollection = defineCollection('groups', groupSchema);

const playerIdsSchema = z
  .array(idSchema)
  .max(MAX_GROUP_PLAYER_COUNT, `A group can have up to ${MAX_GROUP_PLAYER_COUNT} players.`);
const coachIdsSchema = z
  .array(idSchema)
  .max(MAX_GROUP_COACH_COUNT, `A group can have up to ${MAX_GROUP_COACH_COUNT} coaches.`);

/** The editable fields with their limits. The server checks the merged result against it too. */
export const groupDetailsSchema = z.object({
  name: groupSchema.shape.name,
  coachIds: coachIdsSchema,
  playerIds: playerIdsSchema,
});
type GroupDetails = z.infer<typeof groupDetailsSchema>;

export const groupFormSchema = groupDetailsSchema.extend({ isMove: z.boolean() });
export type GroupForm = z.infer<typeof groupFormSchema>;

/** An edit holds differences, so that two concurrent edits of one group merge. */
const groupEditSchema = z.object({
  /** Null creates a group. */
  groupId: idSchema.nullable(),
  /** Null keeps the current name. */
  name: groupSchema.shape.name.nullable(),
  addedCoachIds: coachIdsSchema,
  removedCoachIds: coachIdsSchema,
  addedPlayerIds: playerIdsSchema,
  removedPlayerIds: playerIdsSchema,
  /** Removes the added players from the caller's other groups. */
  isMove: z.boolean(),
});
export type GroupEdit = z.infer<typeof groupEditSchema>;

export const saveGroupCallable = defineCallable(
  'saveGroup',
  groupEditSchema.refine(({ groupId, name }) => groupId !== null || name !== null),
  z.object({ groupId: idSchema }),
);

export const deleteGroupCallable = defineCallable(
  'deleteGroup',
  z.object({ groupId: idSchema }),
  emptySchema,
);

export function subtractIds(ids: readonly string[], removedIds: readonly string[]): string[] {
  return ids.filter(id => !removedIds.includes(id));
}

export function mergeIds(...idLists: (readonly string[])[]): string[] {
  return [...new Set(idLists.flat())];
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? subtractIds(ids, [id]) : [...ids, id];
}

export function buildGroupEdit(group: Group | null, form: GroupForm): GroupEdit {
  const { coachIds = [], playerIds = [] } = group ?? {};
  return {
    groupId: group?.id ?? null,
    name: form.name === group?.name ? null : form.name,
    addedCoachIds: subtractIds(form.coachIds, coachIds),
    removedCoachIds: subtractIds(coachIds, form.coachIds),
    addedPlayerIds: subtractIds(form.playerIds, playerIds),
    removedPlayerIds: subtractIds(playerIds, form.playerIds),
    isMove: form.isMove,
  };
}

export function applyGroupEdit(group: GroupDetails, edit: GroupEdit): GroupDetails {
  return {
    name: edit.name ?? group.name,
    coachIds: mergeIds(subtractIds(group.coachIds, edit.removedCoachIds), edit.addedCoachIds),
    playerIds: mergeIds(subtractIds(group.playerIds, edit.removedPlayerIds), edit.addedPlayerIds),
  };
}

/** A new group starts, and a deleted group ends, without players. */
export interface GroupChange {
  before: Group;
  after: Group;
}

export function buildRemovalChange(group: Group, memberIds: readonly string[]): GroupChange {
  return {
    before: group,
    after: {
      ...group,
      coachIds: subtractIds(group.coachIds, memberIds),
      playerIds: subtractIds(group.playerIds, memberIds),
    },
  };
}

function listChangedIds(before: readonly string[], after: readonly string[]): string[] {
  return [...subtractIds(before, after), ...subtractIds(after, before)];
}

/** Lists the players whose groups or staff differ after the change. */
export function listAffectedPlayerIds({ before, after }: GroupChange): string[] {
  return listChangedIds(before.coachIds, after.coachIds).length > 0
    ? mergeIds(before.playerIds, after.playerIds)
    : listChangedIds(before.playerIds, after.playerIds);
}

export function isSameMembership(left: Group, right: Group): boolean {
  return (
    listChangedIds([...left.coachIds, ...left.playerIds], [...right.coachIds, ...right.playerIds])
      .length === 0
  );
}
