import { formatCount, formatList, formatNumber } from '../common/format';
import { computeSum, roundToMultiple } from '../common/statistics';
import type { Food, Serving } from './foods';
import type { DayType, Dish, FuelTarget, NutritionPlan, PlanStep } from './planTypes';
import { ALLERGEN_LABELS, DIET_LABELS, type Exclusions } from './schemas';

export const DAY_TYPE_LABELS: Record<DayType, string> = {
  matchday: 'Matchday',
  training: 'Training day',
  rest: 'Rest day',
};

export const CHECK_LABELS_MESSAGE = 'Brands differ, so always check the label for allergens.';
export const NO_DISH_MESSAGE =
  'Nothing on our food list fits this step with these allergies and this diet. Choose a usual safe food with an adult.';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const MOUTHFUL_ML = 25;

/** Formats `count` to the nearest quarter, and as at least one quarter. Example: "1½ cups". */
function formatQuantity(count: number, noun: string): string {
  const quarterCount = Math.max(1, Math.round(count * 4));
  const amount = `${Math.floor(quarterCount / 4) || ''}${QUARTER_GLYPHS[quarterCount % 4]}`;
  const plural = noun.endsWith('o') ? `${noun}es` : `${noun}s`;
  return `${amount} ${quarterCount > 4 ? plural : noun}`;
}

function formatFoodName({ name }: Food): string {
  return name[0].toLowerCase() + name.slice(1);
}

/** Examples: "2 bananas", "1½ cups of cooked pasta". */
export function formatServing({ food, unitCount }: Serving): string {
  return food.unit === 'item'
    ? formatQuantity(unitCount, formatFoodName(food))
    : `${formatQuantity(unitCount, food.unit)} of ${formatFoodName(food)}`;
}

export function formatServings({ servings }: Dish): string {
  return servings.map(formatServing).join(', ');
}

export function formatVolume(volumeMl: number): string {
  return `${formatNumber(volumeMl)} ml`;
}

export function formatBottles(volumeMl: number, bottleMl: number): string {
  return formatQuantity(volumeMl / bottleMl, 'bottle');
}

export function formatFuel({
  carbohydrateG,
  proteinG,
}: Pick<FuelTarget, 'carbohydrateG' | 'proteinG'>): string {
  return `${carbohydrateG} g carbohydrate${proteinG > 0 ? ` + ${proteinG} g protein` : ''}`;
}

/** Example: "Vegan. Allergies: peanuts and soy". */
export function formatExclusions(exclusions: Exclusions | null): string {
  if (!exclusions) {
    return 'Allergy question not answered yet';
  }
  const { diet, allergens } = exclusions;
  const names = formatList(allergens.map(allergen => ALLERGEN_LABELS[allergen].toLowerCase()));
  return `${diet === 'any' ? '' : `${DIET_LABELS[diet]}. `}${names ? `Allergies: ${names}` : 'No food allergies'}`;
}

/** Example: "750 ml (1½ bottles): the sports drink, then water". */
export function formatStepDrink({ fluidMl, dish }: PlanStep, { profile }: NutritionPlan): string {
  const drinkNames = (dish?.servings ?? [])
    .filter(({ food }) => food.fluidMl > 0)
    .map(({ food }) => formatFoodName(food));
  const amount = `${formatVolume(Math.max(10, roundToMultiple(fluidMl, 10)))} (${formatBottles(fluidMl, profile.bottleMl)})`;
  return drinkNames.length > 0
    ? `${amount}, counting the ${formatList(drinkNames)}`
    : `${amount} of water`;
}

/** Example: "80 ml (3 mouthfuls) each changeover". */
export function formatChangeoverDrink({ fluidRate }: NutritionPlan, isMatch: boolean): string {
  const { mlPerChangeover } = fluidRate;
  const mouthfuls = formatCount(Math.round(mlPerChangeover / MOUTHFUL_ML), 'mouthful');
  return `${formatVolume(mlPerChangeover)} (${mouthfuls}) ${isMatch ? 'each changeover' : 'every 10 minutes'}`;
}

/** Describes a step in one line, for the Today card and reminders. */
export function formatStepSummary(step: PlanStep, plan: NutritionPlan): string {
  const { kind, block, dish, fuel, fluidMl } = step;
  const drink =
    kind === 'play'
      ? formatChangeoverDrink(plan, block?.session.type === 'match')
      : `${formatVolume(fluidMl)} to drink`;
  return [dish?.name ?? (fuel && formatFuel(fuel)), fluidMl > 0 && drink]
    .filter(Boolean)
    .join(' · ');
}

/** Example: "Drinks with food, plus 750 ml in play." */
export function formatDrinkTargetReason({ steps, day }: NutritionPlan): string {
  const playMl = computeSum(steps.map(({ kind, fluidMl }) => (kind === 'play' ? fluidMl : 0)));
  const additions = [
    ...(playMl > 0 ? [`${formatVolume(roundToMultiple(playMl, 10))} in play`] : []),
    ...(playMl > 0 && day.isHydrationLow ? ['one extra for low hydration'] : []),
  ];
  const heatNote = day.isHotDay ? ' Set for a hot day.' : '';
  return `Drinks with food${additions.length > 0 ? `, plus ${formatList(additions)}` : ''}.${heatNote}`;
}
