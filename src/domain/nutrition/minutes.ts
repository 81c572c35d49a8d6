import { MINUTES_PER_DAY, MS_PER_MINUTE, type TimeOfDay, toTimeOfDay } from '../common/dates';

export function toMinute(time: TimeOfDay): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Formats `minute` as `HH:mm`. A value outside one day wraps around. */
export function formatMinute(minute: number): TimeOfDay {
  const minuteOfDay = ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the minutes after midnight in `timeZone`, or in the device's zone. */
export function getMinuteOfDay(instantMs: number, timeZone?: string): number {
  if (!timeZone) {
    return toMinute(toTimeOfDay(instantMs));
  }
  try {
    const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
    return toMinute(new Intl.DateTimeFormat('en-GB', options).format(instantMs));
  } catch {
    // This device does not know timeZone. toZonedDateKey also falls back to UTC.
    return Math.floor(instantMs / MS_PER_MINUTE) % MINUTES_PER_DAY;
  }
}
