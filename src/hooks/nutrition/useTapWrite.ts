import { useRef, useState } from 'react';
import { getUserMessage } from '../../domain/common/errors';
import { useServices } from '../common/useServices';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface TapWrite {
  /** Ignores a second call with the same `controlName` within the double-tap interval. */
  runWrite(controlName: string, write: () => Promise<void>): void;
  errorMessage: string | null;
}

/** For one-tap controls whose writes accumulate. A queued write resolves before a second tap lands. */
export function useTapWrite(): TapWrite {
  const { haptics } = useServices();
  const lastTap = useRef({ controlName: '', atMs: 0 });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    errorMessage,
    runWrite(controlName, write) {
      const atMs = Date.now();
      if (
        controlName === lastTap.current.controlName &&
        Math.abs(atMs - lastTap.current.atMs) < DOUBLE_TAP_INTERVAL_MS
      ) {
        return;
      }
      lastTap.current = { controlName, atMs };
      haptics.triggerFeedback('selection');
      setErrorMessage(null);
      write().catch(error => setErrorMessage(getUserMessage(error)));
    },
  };
}
