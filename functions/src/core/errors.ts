import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { FailureDetails } from '../../../src/domain/common/errors';

/**
 * Creates the error of a callable. The client shows `userMessage` and can branch on `reason`.
 * The write queue drops an item on `permission-denied` or `invalid-argument` and retries otherwise.
 */
export function createCallError(
  code: FunctionsErrorCode,
  reason: string,
  userMessage?: string,
): HttpsError {
  const details: FailureDetails = { reason, userMessage };
  return new HttpsError(code, `Call rejected with reason ${reason}`, details);
}

export function createRefusal(reason: string, userMessage: string): HttpsError {
  return createCallError('permission-denied', reason, userMessage);
}
