import { waitForDelay } from '../../src/domain/common/async';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertState` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil<Result>(
  assertState: () => Result | Promise<Result>,
  timeoutMs = 45_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
  }
}
