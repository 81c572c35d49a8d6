import { type DateKey, listDates, MS_PER_HOUR, shiftDate } from '../common/dates';
import { computeSum } from '../common/statistics';
import type { DrinkLog } from './schemas';

export interface HydrationStatus {
  totalMl: number;
  /** Stops at 1, so that going over the target earns nothing. */
  fillFraction: number;
  /** Never states a remainder, because unlogged drinks would make it an order to catch up. */
  message: string;
  isOverHourlyLimit: boolean;
}

type Drink = Pick<DrinkLog, 'date' | 'volumeMl' | 'updatedAt'>;

function sumVolumes(drinks: readonly Drink[]): number {
  return computeSum(drinks.map(({ volumeMl }) => volumeMl));
}

export function getHydrationStatus(
  drinks: readonly Drink[],
  targetMl: number,
  limitMlPerHour: number,
  nowMs: number,
): HydrationStatus {
  const totalMl = sumVolumes(drinks);
  return {
    totalMl,
    fillFraction: Math.min(1, totalMl / Math.max(1, targetMl)),
    message:
      totalMl < targetMl
        ? 'Sip through the day. Missed one? No need to catch up.'
        : 'That covers today’s plan. From here, drink when you’re thirsty.',
    isOverHourlyLimit:
      sumVolumes(drinks.filter(({ updatedAt }) => nowMs - updatedAt < MS_PER_HOUR)) >
      limitMlPerHour,
  };
}

export function getDrinkWeekStart(today: DateKey): DateKey {
  return shiftDate(today, -6);
}

/** `totalMl` is null for a day without a logged drink. */
export function listDailyTotals(
  drinks: readonly Drink[],
  today: DateKey,
): { date: DateKey; totalMl: number | null }[] {
  return listDates(getDrinkWeekStart(today), today).map(date => ({
    date,
    totalMl: sumVolumes(drinks.filter(drink => drink.date === date)) || null,
  }));
}
