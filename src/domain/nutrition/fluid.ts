import { addMonths } from 'date-fns';
import { type DateKey, getMinimumAge, toDateKey, toLocalDate } from '../common/dates';
import { formatNumber } from '../common/format';
import { computeSum } from '../common/statistics';
import type { FluidRate, NutritionProfile, PlanDay, StepDraft } from './planTypes';
import type { SweatTest } from './schemas';

const DEFAULT_ML_PER_HOUR = 500;
const LOW_WEIGHT_KG = 30;
const LOW_WEIGHT_ML_PER_KG = 13;
const HEAT_FACTOR = 1.25;
const CHANGEOVERS_PER_HOUR = 6;
const SWEAT_TEST_VALID_MONTHS = 6;
const DRINK_INCREMENT_ML = 50;
/** The volume to drink for each unit of volume that is lost. */
export const REHYDRATION_FACTOR = 1.5;

const AGE_BANDS = [
  { minAge: 14, limitMlPerHour: 1500, mealDrinkMl: 350 },
  { minAge: 13, limitMlPerHour: 1500, mealDrinkMl: 300 },
  { minAge: 9, limitMlPerHour: 750, mealDrinkMl: 300 },
];
const YOUNGEST_AGE_BAND = { limitMlPerHour: 750, mealDrinkMl: 250 };

/** Uses the lower of the two possible ages, and the youngest band without a `birthYear`. */
export function getAgeBand(birthYear: number | null, date: DateKey): typeof YOUNGEST_AGE_BAND {
  const age = birthYear === null ? 0 : getMinimumAge(birthYear, date);
  return AGE_BANDS.find(({ minAge }) => age >= minAge) ?? YOUNGEST_AGE_BAND;
}

export function getSweatTestExpiry({ date }: SweatTest): DateKey {
  return toDateKey(addMonths(toLocalDate(date), SWEAT_TEST_VALID_MONTHS));
}

/** Returns the rate of an unexpired test in the same weather, or null. */
export function findSweatRate(tests: SweatTest[], date: DateKey, isHotDay: boolean): number | null {
  const match = tests.find(test => test.isHotDay === isHotDay && date <= getSweatTestExpiry(test));
  return match?.rateMlPerHour ?? null;
}

export function computeFluidRate(
  { weightKg, birthYear, sweatTests }: NutritionProfile,
  { date, isHotDay }: Pick<PlanDay, 'date' | 'isHotDay'>,
): FluidRate {
  const isLowWeight = weightKg < LOW_WEIGHT_KG;
  const { limitMlPerHour } = getAgeBand(birthYear, date);
  const sweatRate = findSweatRate(sweatTests, date, isHotDay);
  const reasons: string[] = [];
  let rate = DEFAULT_ML_PER_HOUR;
  if (sweatRate !== null) {
    rate = sweatRate;
    reasons.push(`The sweat test measured ${formatNumber(rate)} ml an hour.`);
  } else if (isLowWeight) {
    rate = LOW_WEIGHT_ML_PER_KG * weightKg;
    reasons.push(`A smaller body needs less: about ${formatNumber(rate)} ml an hour.`);
  }
  if (isHotDay && sweatRate === null) {
    // Without this floor, the hot-day switch would lower the fluid of a player who sweats heavily.
    const mildRate = findSweatRate(sweatTests, date, false) ?? 0;
    reasons.push(
      mildRate > rate
        ? 'A quarter more than the mild-weather sweat test, because it is hot.'
        : 'A quarter more because it is hot.',
    );
    rate = Math.max(rate, mildRate) * HEAT_FACTOR;
  }
  const maxRate = isLowWeight ? DEFAULT_ML_PER_HOUR : limitMlPerHour;
  if (rate > maxRate) {
    reasons.push(`Held at ${formatNumber(maxRate)} ml, because too much water is dangerous too.`);
  }
  const mlPerHour = Math.round(Math.min(rate, maxRate));
  return {
    mlPerHour,
    mlPerChangeover: Math.floor(mlPerHour / CHANGEOVERS_PER_HOUR / 5) * 5,
    limitMlPerHour,
    label: `${isLowWeight ? `up to ${maxRate}` : formatNumber(mlPerHour)} ml per hour`,
    reasons,
  };
}

/** Returns the fluid of `step` in the 60 minutes from `startMinute`, both ends included. */
function computeFluidInHour(
  { kind, block, minute, fluidMl }: StepDraft,
  startMinute: number,
): number {
  const endMinute = startMinute + 60;
  if (kind === 'play' && block) {
    const overlapMin = Math.min(endMinute, block.endMinute) - Math.max(startMinute, minute);
    return (fluidMl * Math.max(0, overlapMin)) / (block.endMinute - minute);
  }
  return minute >= startMinute && minute <= endMinute ? fluidMl : 0;
}

/** Returns the most fluid that `steps` put into any 60 minutes that contain `minute`. */
function computePeakFluid(steps: StepDraft[], minute: number): number {
  const nearbySteps = steps.filter(
    step => computeFluidInHour(step, minute - 60) + computeFluidInHour(step, minute) > 0,
  );
  // The total is piecewise linear, so it peaks where an end of the window meets an end of a step.
  const startMinutes = nearbySteps
    .flatMap(step => [step.minute, step.block?.endMinute ?? minute])
    .concat(minute)
    .flatMap(edge => [edge - 60, edge])
    .filter(start => start >= minute - 60 && start <= minute);
  return Math.max(
    ...startMinutes.map(start =>
      computeSum(nearbySteps.map(step => computeFluidInHour(step, start))),
    ),
  );
}

/** Reduces the drinks around play until no 60 minutes exceed `limitMl`. Keeps the order of `steps`. */
export function applyHourlyLimit(steps: StepDraft[], limitMl: number): StepDraft[] {
  const limitedSteps = new Map(
    steps.filter(({ kind }) => kind === 'play').map(step => [step, step]),
  );
  // A step that is only a drink takes its share before the drinks that accompany food.
  for (const step of [...steps.filter(({ kind }) => kind === 'drink'), ...steps]) {
    if (!limitedSteps.has(step) && step.fluidMl > 0) {
      const spareMl = Math.max(
        0,
        limitMl - computePeakFluid([...limitedSteps.values()], step.minute),
      );
      const fluidMl = Math.floor(spareMl / DRINK_INCREMENT_ML) * DRINK_INCREMENT_ML;
      const note =
        `${step.note ?? ''} Less to drink here keeps this hour within the safe limit.`.trim();
      limitedSteps.set(step, step.fluidMl > spareMl ? { ...step, fluidMl, note } : step);
    }
  }
  return steps.map(step => limitedSteps.get(step) ?? step);
}
