import { clampValue } from '../common/statistics';
import type { Food, Serving } from './foods';
import type { FuelTarget } from './planTypes';

export interface Ingredient {
  food: Food;
  minUnitCount: number;
  maxUnitCount: number;
}

interface PortionLimits {
  carbohydrateG: number;
  toleranceG: number;
  minProteinG: number;
  maxFatG: number;
  maxFibreG: number;
  maxFluidMl: number;
}

/** Keeps a total inside its tolerance after each food's figure is rounded for display. */
const ROUNDING_MARGIN_G = 0.05;
const CARBOHYDRATE_ERROR_COST = 0.06;
const FRACTION_COST = 0.02;
const SERVING_COST = 0.02;
const TOKEN_SIDE_COST = 0.2;
/** A side with less carbohydrate and protein than this, such as one cracker, is not worth listing. */
const TOKEN_SIDE_G = 6;

function getPortionLimits(target: FuelTarget, maxFluidMl: number): PortionLimits {
  const { carbohydrateG, proteinG, isBeforePlay } = target;
  return {
    carbohydrateG,
    toleranceG: Math.max(5, 0.1 * carbohydrateG) - ROUNDING_MARGIN_G,
    minProteinG: proteinG,
    maxFatG: isBeforePlay ? clampValue(0.12 * carbohydrateG, 7, 15) : Infinity,
    maxFibreG: isBeforePlay ? clampValue(0.08 * carbohydrateG, 4, 10) : Infinity,
    maxFluidMl,
  };
}

/**
 * Returns Infinity outside `limits`. Otherwise the main term is the variance of the ingredients'
 * positions in their ranges, which keeps a dish in proportion: more bread takes more jam.
 */
function computeCost(
  ingredients: Ingredient[],
  unitCounts: number[],
  limits: PortionLimits,
): number {
  let proteinG = 0;
  let fatG = 0;
  let fibreG = 0;
  let fluidMl = 0;
  let cost = 0;
  let rangeCount = 0;
  let positionSum = 0;
  let positionSquareSum = 0;
  for (let index = 0; index < ingredients.length; index += 1) {
    const { food, minUnitCount, maxUnitCount } = ingredients[index];
    const unitCount = unitCounts[index];
    proteinG += food.proteinG * unitCount;
    fatG += food.fatG * unitCount;
    fibreG += food.fibreG * unitCount;
    fluidMl += food.fluidMl * unitCount;
    cost += FRACTION_COST * (Math.sign(unitCount % 1) + Math.sign(unitCount % 0.5));
    if (minUnitCount === 0 && unitCount > 0) {
      const isToken = (food.carbohydrateG + food.proteinG) * unitCount < TOKEN_SIDE_G;
      cost += isToken ? TOKEN_SIDE_COST : SERVING_COST;
    }
    if (maxUnitCount > minUnitCount) {
      const position = (unitCount - minUnitCount) / (maxUnitCount - minUnitCount);
      rangeCount += 1;
      positionSum += position;
      positionSquareSum += position ** 2;
    }
  }
  const isWithinLimits =
    proteinG >= limits.minProteinG &&
    fatG <= limits.maxFatG &&
    fibreG <= limits.maxFibreG &&
    fluidMl <= limits.maxFluidMl;
  const variance = rangeCount && positionSquareSum / rangeCount - (positionSum / rangeCount) ** 2;
  return isWithinLimits ? cost + variance : Infinity;
}

/** Finds the household amounts of `ingredients` that best meet `target`, or null if none does. */
export function solvePortions(
  ingredients: Ingredient[],
  target: FuelTarget,
  maxFluidMl: number,
): Serving[] | null {
  const limits = getPortionLimits(target, maxFluidMl);
  // maxRemainingG[index] is the most carbohydrate that the ingredients from index on can add.
  const maxRemainingG = ingredients.reduceRight(
    (sums, { food, maxUnitCount }) => [sums[0] + food.carbohydrateG * maxUnitCount, ...sums],
    [0],
  );
  const unitCounts = ingredients.map(() => 0);
  let bestUnitCounts = unitCounts;
  let bestCost = Infinity;

  function searchAmounts(index: number, deficitG: number): void {
    if (index === ingredients.length) {
      const cost =
        computeCost(ingredients, unitCounts, limits) +
        CARBOHYDRATE_ERROR_COST * (deficitG / limits.toleranceG) ** 2;
      if (cost < bestCost) {
        bestCost = cost;
        bestUnitCounts = [...unitCounts];
      }
      return;
    }
    const { food, minUnitCount, maxUnitCount } = ingredients[index];
    for (let count = minUnitCount; count <= maxUnitCount; count += food.unitIncrement) {
      const nextDeficitG = deficitG - food.carbohydrateG * count;
      if (nextDeficitG < -limits.toleranceG) {
        return;
      }
      if (nextDeficitG <= maxRemainingG[index + 1] + limits.toleranceG) {
        unitCounts[index] = count;
        searchAmounts(index + 1, nextDeficitG);
      }
    }
  }

  searchAmounts(0, limits.carbohydrateG);
  return bestCost === Infinity
    ? null
    : ingredients
        .map(({ food }, index) => ({ food, unitCount: bestUnitCounts[index] }))
        .filter(({ unitCount }) => unitCount > 0);
}
