import { MS_PER_MINUTE } from '../../../src/domain/common/dates';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../core/rateLimit';

const GUESS_LIMIT: RateLimit = {
  name: 'codeGuess',
  maxCount: 5,
  windowMs: 15 * MS_PER_MINUTE,
  userMessage: 'Too many wrong codes. Wait 15 minutes, then try again.',
};

/** Counts the attempt before `redeemCode` runs, so that concurrent guesses cannot pass the limit. */
export async function limitGuesses<Result>(
  userId: string,
  redeemCode: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(GUESS_LIMIT, userId);
  const result = await redeemCode();
  await refundRateLimit(GUESS_LIMIT, userId);
  return result;
}
