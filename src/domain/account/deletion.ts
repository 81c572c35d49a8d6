import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { MS_PER_MINUTE } from '../common/dates';

const DELETION_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** Starts the deletion, or continues one that was interrupted. */
export const deleteAccountCallable = defineCallable(
  'deleteAccount',
  z.object({ isConfirmed: z.literal(true) }),
  emptySchema,
  DELETION_TIMEOUT_MS,
);

/** Distinguishes a deleted account from a new one. Neither has a user document. */
export const getAccountStatusCallable = defineCallable(
  'getAccountStatus',
  emptySchema,
  z.object({ isDeleted: z.boolean() }),
);
