import { z } from 'zod';
import { defineCollection, instantSchema } from '../common/records';

const passwordNoticeSchema = z.enum(['passwordCleared', 'passwordReplaced']);
export type PasswordNotice = z.infer<typeof passwordNoticeSchema>;

/**
 * `emailVerifications/{userId}`. The server creates it when a mailed code first proves the address
 * of an account that was registered with a password. Its existence invalidates the earlier tokens.
 */
const emailVerificationSchema = z.object({
  /** What happened to the earlier password. The user sets it to null after reading it. */
  notice: passwordNoticeSchema.nullable(),
  updatedAt: instantSchema,
});
export type EmailVerificationFields = z.infer<typeof emailVerificationSchema>;

export const emailVerificationsCollection = defineCollection(
  'emailVerifications',
  emailVerificationSchema,
);
