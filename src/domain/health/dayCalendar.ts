import {
  type DateKey,
  fromEpochDay,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toZonedDateKey,
} from '../common/dates';
import type { Interval } from './samples';

/** Every UTC offset is a multiple of this step and lies within `MAX_OFFSET_STEP_COUNT` steps. */
const OFFSET_STEP_MS = 15 * MS_PER_MINUTE;
const MAX_OFFSET_STEP_COUNT = (14 * MS_PER_HOUR) / OFFSET_STEP_MS;

export interface DayPosition {
  date: DateKey;
  /** The local time in hours. It is counted back from midnight, so it is exact after a clock change. */
  hour: number;
  /** True after `date` has ended in its own zone and before the next date starts, as after flying west. */
  isRepeatedTime: boolean;
}

export interface DayCalendar {
  getTimeZone(date: DateKey): string;
  locateInstant(instantMs: number): DayPosition;
}

interface DayBounds extends Interval {
  date: DateKey;
}

const dayStartsByKey = new Map<string, number>();

/** Returns the first instant of `epochDay` in `timeZone`. Intl is slow, so results are cached. */
function getDayStartMs(epochDay: number, timeZone: string): number {
  const key = `${timeZone}:${epochDay}`;
  let startMs = dayStartsByKey.get(key);
  if (startMs === undefined) {
    const date = fromEpochDay(epochDay);
    const getInstantMs = (step: number): number => epochDay * MS_PER_DAY + step * OFFSET_STEP_MS;
    let lowStep = -MAX_OFFSET_STEP_COUNT;
    let highStep = MAX_OFFSET_STEP_COUNT;
    while (lowStep < highStep) {
      const step = Math.floor((lowStep + highStep) / 2);
      if (toZonedDateKey(getInstantMs(step), timeZone) >= date) {
        highStep = step;
      } else {
        lowStep = step + 1;
      }
    }
    startMs = getInstantMs(lowStep);
    dayStartsByKey.set(key, startMs);
  }
  return startMs;
}

/**
 * Creates the mapping from instants to dates. A stored day keeps the zone that it was first stored
 * in, so travel does not regroup it. Any other day takes the zone of the next stored day, or
 * `deviceTimeZone` if there is none. `storedDays` is in ascending order of date.
 */
export function createDayCalendar(
  deviceTimeZone: string,
  storedDays: readonly { date: DateKey; timeZone?: string }[] = [],
): DayCalendar {
  const boundsByEpochDay = new Map<number, DayBounds>();

  function getTimeZone(date: DateKey): string {
    return storedDays.find(day => day.date >= date)?.timeZone ?? deviceTimeZone;
  }

  function getBounds(epochDay: number): DayBounds {
    let bounds = boundsByEpochDay.get(epochDay);
    if (!bounds) {
      const date = fromEpochDay(epochDay);
      const timeZone = getTimeZone(date);
      bounds = {
        date,
        startMs: getDayStartMs(epochDay, timeZone),
        endMs: getDayStartMs(epochDay + 1, timeZone),
      };
      boundsByEpochDay.set(epochDay, bounds);
    }
    return bounds;
  }

  return {
    getTimeZone,
    locateInstant(instantMs) {
      let epochDay = Math.floor(instantMs / MS_PER_DAY) - 1;
      // Where two days overlap, as after flying east, the earlier one keeps the instant.
      while (instantMs >= Math.max(getBounds(epochDay).endMs, getBounds(epochDay + 1).startMs)) {
        epochDay += 1;
      }
      const { date, endMs } = getBounds(epochDay);
      return {
        date,
        hour: 24 - (endMs - instantMs) / MS_PER_HOUR,
        isRepeatedTime: instantMs >= endMs,
      };
    },
  };
}
