import { useRef, useState } from 'react';
import { AppError, getUserMessage } from '../../domain/common/errors';

export interface Action<Arguments extends unknown[]> {
  /** Resolves to whether the action succeeded. A call during a pending one is ignored. */
  runAction(...args: Arguments): Promise<boolean>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Wraps a user action so that a double tap runs it once and a failure becomes screen text. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => unknown,
): Action<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(...args: Arguments): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await performAction(...args);
      return true;
    } catch (error) {
      if (!(error instanceof AppError)) {
        console.error('Action failed with an unclassified error', error);
      }
      setErrorMessage(getUserMessage(error));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage };
}
