import { z } from 'zod';
import { displayNameSchema } from '../account/user';
import { defineCallable, emptySchema } from '../common/callable';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';
import { linkCodeInputSchema } from './codes';

/** Applies to a parent and to a player. It keeps the linked ids within the 1,000-byte claims limit. */
export const MAX_LINK_COUNT = 12;

/** `parentLinks/{playerId}_{parentId}`. Ending or declining a link deletes it. */
const parentLinkSchema = z.object({
  playerId: idSchema,
  parentId: idSchema,
  playerName: displayNameSchema,
  parentName: displayNameSchema,
  status: z.enum(['pending', 'active']),
});
export type ParentLink = RecordOf<typeof parentLinkSchema>;
export const parentLinksCollection = defineCollection('parentLinks', parentLinkSchema);

/** `linkCodes/{code}`. No client reads it. */
const linkCodeSchema = z.object({
  playerId: idSchema,
  expiresAtMs: instantSchema,
  /** A used code is kept, so that a repeated request from the same parent succeeds. */
  isUsed: z.boolean(),
});
export type LinkCode = RecordOf<typeof linkCodeSchema>;
export const linkCodesCollection = defineCollection('linkCodes', linkCodeSchema);

export const createLinkCodeCallable = defineCallable(
  'createLinkCode',
  emptySchema,
  z.object({ code: z.string(), expiresAtMs: instantSchema }),
);

export const requestParentLinkCallable = defineCallable(
  'requestParentLink',
  z.object({ code: linkCodeInputSchema }),
  z.object({ playerName: z.string() }),
);

export const acceptParentLinkCallable = defineCallable(
  'acceptParentLink',
  z.object({ parentId: idSchema }),
  emptySchema,
);

/** Ends an active link, or declines or withdraws a pending one. */
export const endParentLinkCallable = defineCallable(
  'endParentLink',
  z.object({ playerId: idSchema, parentId: idSchema }),
  emptySchema,
);
