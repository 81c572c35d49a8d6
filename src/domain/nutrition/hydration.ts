import { type DateKey, listDates, MS_PER_HOUR, shiftDate } from '../common/dates';
import { computeSum } from '../common/statistics';
import { getAgeBand } from './fluid';
import { formatDrinkTargetReason } from './labels';
import type { NutritionPlan } from './planTypes';
import type { DrinkLog } from './schemas';

const REST_DAY_DRINK_COUNT = 5;

interface DrinkTarget {
  targetMl: number;
  limitMlPerHour: number;
  reason: string;
}

interface HydrationStatus {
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

export function getPlanDrinkTarget(plan: NutritionPlan): DrinkTarget {
  return {
    targetMl: plan.drinkTargetMl,
    limitMlPerHour: plan.fluidRate.limitMlPerHour,
    reason: formatDrinkTargetReason(plan),
  };
}

/** Returns the target by age alone, for a player who has no weight on file and so no plan. */
export function getBaseDrinkTarget(birthYear: number | null, date: DateKey): DrinkTarget {
  const { mealDrinkMl, limitMlPerHour } = getAgeBand(birthYear, date);
  return {
    targetMl: REST_DAY_DRINK_COUNT * mealDrinkMl,
    limitMlPerHour,
    reason: 'For a day without play. A weight under Plan adds the drinks in play.',
  };
}

export function getHydrationStatus(
  drinks: readonly Drink[],
  { targetMl, limitMlPerHour }: DrinkTarget,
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
