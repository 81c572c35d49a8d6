import { AppError } from './errors';

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(() => resolve(), delayMs));
}

/** Rejects as `unreachable` after `timeoutMs`. The operation is not cancelled. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('unreachable', `Operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
