import { createHash } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { createCallError } from './errors';
import { getDatabase, getDocumentRef } from './firebase';

const rateLimitsCollection = { name: 'rateLimits' };

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  userMessage: string;
}

/** Adds `delta` to the count of the current window. Returns false if that would exceed the limit. */
function adjustCount(
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
  delta: number,
): Promise<boolean> {
  // The hash keeps user ids and addresses out of the collection.
  const reference = getDocumentRef(
    rateLimitsCollection,
    createHash('sha256').update(`${name}:${subject}`).digest('hex'),
  );
  return getDatabase().runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    const window =
      stored && stored.expiresAt.toMillis() > Date.now()
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + windowMs) };
    if (delta > 0 && window.count + delta > maxCount) {
      return false;
    }
    transaction.set(reference, { ...window, count: Math.max(0, window.count + delta) });
    return true;
  });
}

/** Counts one use by `subject`, and rejects with reason `rateLimited` past the limit. */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  if (!(await adjustCount(limit, subject, 1))) {
    throw createCallError('resource-exhausted', 'rateLimited', limit.userMessage);
  }
}

/** Returns a use that should not count, such as a correct guess or a failed model request. */
export async function refundRateLimit(limit: RateLimit, subject: string): Promise<void> {
  await adjustCount(limit, subject, -1);
}
