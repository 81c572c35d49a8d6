import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { CODE_LENGTH } from '../../../src/domain/account/credentials';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/common/dates';
import { formatCount } from '../../../src/domain/common/format';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef } from '../core/firebase';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../core/rateLimit';
import { sendMail } from './mailer';
import type { RenderedMail } from './mailLayout';

const MAX_ATTEMPT_COUNT = 5;

/** Together with `MAX_ATTEMPT_COUNT`, these limits allow 50 guesses per address and day. */
const ADDRESS_LIMITS: RateLimit[] = [
  {
    name: 'codesPerAddress',
    maxCount: 5,
    windowMs: 15 * MS_PER_MINUTE,
    userMessage: "We've sent several codes to that address. Use the newest, or wait 15 minutes.",
  },
  {
    name: 'dailyCodesPerAddress',
    maxCount: 10,
    windowMs: MS_PER_DAY,
    userMessage: "We've sent too many codes to that address today. Try again tomorrow.",
  },
];

interface StoredCode {
  salt: Buffer;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Timestamp;
}

interface CodeDelivery {
  /** Names what the code proves. A new code replaces the earlier one of the same scope. */
  scope: string;
  address: string;
  lifetimeMs: number;
  requesterId: string;
  requesterLimit: RateLimit;
  buildMail(code: string): RenderedMail;
}

/** The hashed id keeps addresses and user ids out of the collection. */
export function getCodeRef(scope: string): DocumentReference {
  return getDocumentRef({ name: 'oneTimeCodes' }, createHash('sha256').update(scope).digest('hex'));
}

/** Uses scrypt, because a fast hash of a six-digit code is reversed within a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

export async function sendCode(delivery: CodeDelivery): Promise<void> {
  const { scope, address, lifetimeMs, requesterId, requesterLimit, buildMail } = delivery;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const consumedLimits: [RateLimit, string][] = [];
  try {
    for (const limit of [requesterLimit, ...ADDRESS_LIMITS]) {
      const subject = limit === requesterLimit ? requesterId : address;
      await consumeRateLimit(limit, subject);
      consumedLimits.push([limit, subject]);
    }
    await sendMail(address, buildMail(code));
  } catch (error) {
    await Promise.all(consumedLimits.map(use => refundRateLimit(...use)));
    throw error;
  }
  // Stored only after delivery, so that a refunded request grants no further attempts.
  await getCodeRef(scope).set({
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + lifetimeMs),
  } satisfies StoredCode);
}

/** Rejects unless `code` is valid. `addWrites` commits together with the code's removal. */
export async function consumeCode(
  scope: string,
  code: string,
  addWrites?: (transaction: Transaction) => void,
): Promise<void> {
  const reference = getCodeRef(scope);
  // The refusal is returned, because throwing it would roll back attemptCount.
  const refusal = await getDatabase().runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) {
      return createRefusal('codeExpired', 'That code has expired or was used. Ask for a new one.');
    }
    if (stored.attemptCount < MAX_ATTEMPT_COUNT) {
      if (timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) {
        transaction.delete(reference);
        addWrites?.(transaction);
        return null;
      }
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    }
    const remainingCount = MAX_ATTEMPT_COUNT - stored.attemptCount - 1;
    return remainingCount > 0
      ? createRefusal(
          'codeIncorrect',
          `That code isn't right. You have ${formatCount(remainingCount, 'try', 'tries')} left.`,
        )
      : createRefusal('attemptsExhausted', 'Too many wrong tries. Ask for a new code.');
  });
  if (refusal) {
    throw refusal;
  }
}
