import {
  BREAKFAST_MENU,
  DINNER_MENU,
  LIGHT_MEAL_MENU,
  LUNCH_MENU,
  PLAIN_BREAKFAST_MENU,
  STARCHY_DINNER_MENU,
} from '../../data/foods/homeMenus';
import { FOOD_ROWS, type FoodId, type FoodUnit } from '../../data/foods/nutrients';
import {
  BREAK_MENU,
  CHANGEOVER_MENU,
  PACKED_MEAL_MENU,
  PLAIN_MEAL_MENU,
  RECOVERY_MENU,
  SNACK_MENU,
  TOP_UP_MENU,
} from '../../data/foods/portableMenus';
import {
  DRINK_FOOD_IDS,
  EXCLUDED_FOOD_IDS_BY_DIET,
  FOOD_IDS_BY_ALLERGEN,
} from '../../data/foods/tags';
import { computeSum } from '../common/statistics';
import type { Exclusions } from './schemas';

const CUP_ML = 237;

export const MENUS = {
  breakfast: BREAKFAST_MENU,
  plainBreakfast: PLAIN_BREAKFAST_MENU,
  lunch: LUNCH_MENU,
  dinner: DINNER_MENU,
  starchyDinner: STARCHY_DINNER_MENU,
  lightMeal: LIGHT_MEAL_MENU,
  packedMeal: PACKED_MEAL_MENU,
  plainMeal: PLAIN_MEAL_MENU,
  snack: SNACK_MENU,
  topUp: TOP_UP_MENU,
  changeover: CHANGEOVER_MENU,
  break: BREAK_MENU,
  recovery: RECOVERY_MENU,
};
export type MenuName = keyof typeof MENUS;

export interface Nutrients {
  carbohydrateG: number;
  proteinG: number;
  fatG: number;
  fibreG: number;
  sodiumMg: number;
  fluidMl: number;
}

/** The nutrients are those of one `unit`. */
export interface Food extends Nutrients {
  id: FoodId;
  name: string;
  ndbNumber: string;
  unit: FoodUnit;
  unitsPerPortion: number;
  unitIncrement: number;
}

export interface Serving {
  food: Food;
  unitCount: number;
}

function buildFood(id: FoodId): Food {
  const [name, ndbNumber, unitsPerPortion, unit, unitIncrement, ...amounts] = FOOD_ROWS[id];
  const [carbohydrateG, proteinG, fatG, fibreG, sodiumMg] = amounts.map(
    amount => amount / unitsPerPortion,
  );
  const fluidMl = DRINK_FOOD_IDS.includes(id) ? CUP_ML : 0;
  const nutrients = { carbohydrateG, proteinG, fatG, fibreG, sodiumMg, fluidMl };
  return { id, name, ndbNumber, unit, unitsPerPortion, unitIncrement, ...nutrients };
}

export const FOODS = Object.fromEntries(
  Object.keys(FOOD_ROWS).map(id => [id, buildFood(id as FoodId)]),
) as Record<FoodId, Food>;

export function sumNutrient(servings: readonly Serving[], nutrient: keyof Nutrients): number {
  return computeSum(servings.map(({ food, unitCount }) => food[nutrient] * unitCount));
}

export function getExcludedFoodIds({ diet, allergens }: Exclusions): Set<FoodId> {
  return new Set<FoodId>([
    ...EXCLUDED_FOOD_IDS_BY_DIET[diet],
    ...allergens.flatMap(allergen => FOOD_IDS_BY_ALLERGEN[allergen]),
  ]);
}
