import { z } from 'zod';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, type RecordOf } from '../common/records';

export const MAX_GROUP_PLAYER_COUNT = 100;

/** `groups/{groupId}`, written only by the server. The id contains no underscore. */
export const groupSchema = z.object({
  academyId: idSchema,
  name: createTextSchema(60, 'Enter a name for the group.'),
  coachIds: z.array(idSchema),
  playerIds: z.array(idSchema),
  /** The coaches and the director. */
  staffIds: z.array(idSchema),
});
export type Group = RecordOf<typeof groupSchema>;

export const groupsCollection = defineCollection('groups', groupSchema);
