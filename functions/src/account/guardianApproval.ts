import {
  GUARDIAN_CODE_LIFETIME_HOURS,
  type GuardianApprovalFields,
  guardianApprovalsCollection,
  isSameMailbox,
  requestGuardianCodeCallable,
  verifyGuardianCodeCallable,
} from '../../../src/domain/account/guardianApproval';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/common/dates';
import { createRefusal } from '../core/errors';
import { getDocumentRef, readRecord } from '../core/firebase';
import { createSignedInHandler } from '../core/handlers';
import type { RateLimit } from '../core/rateLimit';
import { requireActiveAccount } from './authAccounts';
import { buildGuardianMail } from './mails';
import { consumeCode, sendCode } from './oneTimeCodes';

const ACCOUNT_LIMIT: RateLimit = {
  name: 'guardianCodesPerAccount',
  maxCount: 8,
  windowMs: MS_PER_DAY,
  userMessage: "You've asked for too many codes today. Try again tomorrow.",
};

/** Includes the address, so that a code cannot record another address as the approver. */
function getApprovalScope(userId: string, guardianEmail: string): string {
  return `guardian:${userId}:${guardianEmail}`;
}

export const requestGuardianCodeHandler = createSignedInHandler(
  requestGuardianCodeCallable,
  async ({ guardianEmail, displayName }, { uid }) => {
    const { email } = await requireActiveAccount(uid);
    if (isSameMailbox(guardianEmail, email)) {
      throw createRefusal(
        'ownAddress',
        "That's the email for this account. Enter a different one that your parent or guardian uses.",
      );
    }
    await sendCode({
      scope: getApprovalScope(uid, guardianEmail),
      address: guardianEmail,
      lifetimeMs: GUARDIAN_CODE_LIFETIME_HOURS * MS_PER_HOUR,
      requesterId: uid,
      requesterLimit: ACCOUNT_LIMIT,
      buildMail: code => buildGuardianMail({ displayName, email }, code),
    });
    return {};
  },
);

export const verifyGuardianCodeHandler = createSignedInHandler(
  verifyGuardianCodeCallable,
  async ({ guardianEmail, code }, { uid }) => {
    await requireActiveAccount(uid);
    try {
      await consumeCode(getApprovalScope(uid, guardianEmail), code, transaction =>
        transaction.set(getDocumentRef(guardianApprovalsCollection, uid), {
          approval: { guardianEmail, approvedAt: Date.now() },
        } satisfies GuardianApprovalFields),
      );
    } catch (error) {
      // A repeat after a lost response finds the code used and the approval recorded.
      const stored = await readRecord(guardianApprovalsCollection, uid);
      if (stored?.approval?.guardianEmail !== guardianEmail) {
        throw error;
      }
    }
    return {};
  },
);
