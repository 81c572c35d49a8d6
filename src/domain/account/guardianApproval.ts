import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { type DateKey, getMinimumAge } from '../common/dates';
import { defineCollection, instantSchema } from '../common/records';
import { codeSchema, emailSchema } from './credentials';
import { displayNameSchema } from './user';

export const GUARDIAN_CODE_LIFETIME_HOURS = 24;
export const MIN_AGE_WITHOUT_APPROVAL = 13;

/**
 * `guardianApprovals/{userId}`, separate from the user document because viewers can read that.
 * Its existence means that the account needs an approval, whichever birth year is entered later.
 */
const guardianApprovalSchema = z.object({
  approval: z.object({ guardianEmail: z.string(), approvedAt: instantSchema }).nullable(),
});
export type GuardianApprovalFields = z.infer<typeof guardianApprovalSchema>;

export const guardianApprovalsCollection = defineCollection(
  'guardianApprovals',
  guardianApprovalSchema,
);

export function needsGuardianApproval(
  birthYear: number,
  today: DateKey,
  stored: GuardianApprovalFields | null,
): boolean {
  return stored
    ? stored.approval === null
    : getMinimumAge(birthYear, today) < MIN_AGE_WITHOUT_APPROVAL;
}

/** Removes the parts that do not change where mail is delivered: a "+tag", and dots at Gmail. */
function getCanonicalAddress(email: string): string {
  const [localPart, domain] = email.toLowerCase().split('@');
  const [mailboxName] = localPart.split('+');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${mailboxName.replace(/\./g, '')}@gmail.com`
    : `${mailboxName}@${domain}`;
}

export function isSameMailbox(firstEmail: string, secondEmail: string): boolean {
  return getCanonicalAddress(firstEmail) === getCanonicalAddress(secondEmail);
}

export const guardianFormSchema = z.object({ guardianEmail: emailSchema });

export const requestGuardianCodeCallable = defineCallable(
  'requestGuardianCode',
  guardianFormSchema.extend({ displayName: displayNameSchema }),
  emptySchema,
);

export const verifyGuardianCodeCallable = defineCallable(
  'verifyGuardianCode',
  guardianFormSchema.extend({ code: codeSchema }),
  emptySchema,
);
