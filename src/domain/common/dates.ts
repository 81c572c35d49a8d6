import { lightFormat, parseISO, startOfISOWeek } from 'date-fns';
import { z } from 'zod';

/** A local calendar date, `yyyy-MM-dd`. Keys sort and compare as strings. */
export type DateKey = string;
/** A local time of day, `HH:mm`. */
export type TimeOfDay = string;

export const dateKeySchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDateKey(instant: Date | number): DateKey {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toTimeOfDay(instant: Date | number): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date` in the device's time zone. */
export function toLocalDate(date: DateKey, time: TimeOfDay = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the days since 1970-01-01. The arithmetic is in UTC, so no time zone affects it. */
export function toEpochDay(date: DateKey): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): DateKey {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Lists the dates from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate: DateKey, endDate: DateKey): DateKey[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: DateKey): DateKey {
  return toDateKey(startOfISOWeek(toLocalDate(date)));
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZonedFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    try {
      formatter = new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
      });
    } catch {
      // timeZone comes from another device, whose time zone database can be newer than this one.
      formatter = getZonedFormatter('UTC');
    }
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** A dashboard converts one instant once per player, and formatting is slow. */
const lastDatesByTimeZone = new Map<string, { instantMs: number; date: DateKey }>();

/** Returns the calendar date of `instantMs` in the IANA `timeZone`. */
export function toZonedDateKey(instantMs: number, timeZone: string): DateKey {
  let last = lastDatesByTimeZone.get(timeZone);
  if (last?.instantMs !== instantMs) {
    const [month, day, year] = getZonedFormatter(timeZone).format(instantMs).split('/');
    last = { instantMs, date: `${year}-${month}-${day}` };
    lastDatesByTimeZone.set(timeZone, last);
  }
  return last.date;
}

/** Returns the lower of the two ages that a person born in `birthYear` can have on `date`. */
export function getMinimumAge(birthYear: number, date: DateKey): number {
  return Number(date.slice(0, 4)) - birthYear - 1;
}
