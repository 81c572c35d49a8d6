import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { type DateKey, MS_PER_MINUTE, toDateKey, toZonedDateKey } from '../../domain/common/dates';

/** Notifies at each full minute, and on return to the foreground because timers pause in the background. */
function subscribeToClock(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        notify();
        scheduleTick();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  const unsubscribe = focusManager.subscribe(notify);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the current time in epoch milliseconds, rounded down to the minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}

/** Returns today's date in `timeZone`, or in the device's zone, and re-renders at midnight. */
export function useToday(timeZone?: string): DateKey {
  return useSyncExternalStore(subscribeToClock, () =>
    timeZone ? toZonedDateKey(getCurrentMinuteMs(), timeZone) : toDateKey(Date.now()),
  );
}

export function useDeviceTimeZone(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceTimeZone);
}
