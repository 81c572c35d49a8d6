import { format, formatDistanceStrict } from 'date-fns';
import { countDaysBetween, type DateKey, MS_PER_MINUTE, toLocalDate } from './dates';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const MAX_DAYS_WITHOUT_YEAR = 300;
const numberFormatter = new Intl.NumberFormat('en-GB');

/** Example: "Tue 12 Jan". */
export function formatDate(date: DateKey): string {
  return format(toLocalDate(date), 'EEE d MMM');
}

/** Examples: "Today", "Yesterday", "Tue 12 Jan". */
export function formatRelativeDate(date: DateKey, today: DateKey): string {
  const dayOffset = countDaysBetween(today, date);
  const yearSuffix = Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? ` ${date.slice(0, 4)}` : '';
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDate(date) + yearSuffix;
}

/** Examples: "just now", "5 minutes ago". */
export function formatElapsedTime(instantMs: number, nowMs: number): string {
  return nowMs - instantMs < MS_PER_MINUTE
    ? 'just now'
    : formatDistanceStrict(instantMs, nowMs, { addSuffix: true });
}

/** Examples: "1,250", "1.5". */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  // Adding 0 converts -0 to 0.
  return numberFormatter.format(Number(value.toFixed(maxFractionDigits)) + 0);
}

/** Examples: "1 day", "3 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`;
}

/** Examples: "45 min", "2 h", "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Example: "Ana, Ben and Cleo". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0];
}
