import { clampValue, roundToMultiple } from '../common/statistics';
import type { MenuName } from './foods';
import { type CarbohydrateRuleName, computeCarbohydrate } from './fuel';
import type { DayContext, FuelTarget, PlayBlock, StepDraft } from './planTypes';

export const DEFAULT_MEAL_LEAD_MIN = 150;
export const MAX_SINGLE_DRINK_ML = 500;
const AFTER_PLAY_ML_PER_KG_HOUR = 4;

export function buildLightFuel(
  { profile }: DayContext,
  ruleName: CarbohydrateRuleName,
  menuNames: MenuName[],
): FuelTarget {
  const carbohydrateG = computeCarbohydrate(ruleName, profile.weightKg);
  return { carbohydrateG, proteinG: 0, menuNames, isBeforePlay: true };
}

export function computeAfterPlayDrink(
  { profile, mealDrinkMl }: DayContext,
  block: PlayBlock,
): number {
  const hours = (block.endMinute - block.startMinute) / 60;
  const volumeMl = roundToMultiple(AFTER_PLAY_ML_PER_KG_HOUR * profile.weightKg * hours, 50);
  return clampValue(volumeMl, mealDrinkMl, MAX_SINGLE_DRINK_ML);
}

export function buildTopUp(context: DayContext, index: number, mealMinute: number): StepDraft {
  const block = context.blocks[index];
  const leadMin = block.startMinute - mealMinute > DEFAULT_MEAL_LEAD_MIN ? 60 : 30;
  return {
    key: `topUp${index}`,
    kind: 'snack',
    title: 'Top-up',
    minute: block.startMinute - leadMin,
    block,
    isPacked: true,
    fluidMl: roundToMultiple(context.mealDrinkMl / 2, 50),
    fuel: buildLightFuel(context, 'snack', ['topUp']),
  };
}
