import type { FoodId, Recipe } from '../../data/foods/nutrients';
import {
  PLANT_PROTEIN_FOOD_IDS,
  SECOND_CHOICE_FOOD_IDS,
  SUBSTITUTE_FOOD_IDS,
} from '../../data/foods/tags';
import { toEpochDay } from '../common/dates';
import { computeSum } from '../common/statistics';
import { FOODS, getExcludedFoodIds, type MenuName, MENUS, sumNutrient } from './foods';
import type { Dish, PlanDay, PlanStep, StepDraft } from './planTypes';
import { type Ingredient, solvePortions } from './portions';
import type { Exclusions } from './schemas';

interface Candidate {
  name: string;
  ingredients: Ingredient[];
}

type MenuReader = (menuName: MenuName) => Candidate[];

/** The carbohydrate that one changeover recipe covers. Longer play multiplies its ranges. */
const CHANGEOVER_RECIPE_G = 60;
const SALTY_SODIUM_MG_PER_G = 4;
const SALTY_SODIUM_MG_PER_ML = 0.2;
/** Penalties are in units of one repeated food. */
const SECOND_CHOICE_PENALTY = 1.5;
const UNSALTED_PENALTY = 10;
const UNPACKED_PENALTY = 30;

function resolveRecipe(recipe: Recipe, excludedIds: Set<FoodId>): Ingredient[] | null {
  const ingredients: Ingredient[] = [];
  for (const [key, [minUnitCount, maxUnitCount]] of Object.entries(recipe)) {
    const listedId = key as FoodId;
    const id = excludedIds.has(listedId) ? SUBSTITUTE_FOOD_IDS[listedId] : listedId;
    if (id && !excludedIds.has(id)) {
      ingredients.push({ food: FOODS[id], minUnitCount, maxUnitCount });
    } else if (minUnitCount > 0) {
      return null;
    }
  }
  return ingredients;
}

/** Every dish comes through the returned reader, which is the only place that applies exclusions. */
function createMenuReader(exclusions: Exclusions): MenuReader {
  const excludedIds = getExcludedFoodIds(exclusions);
  const cache: Partial<Record<MenuName, Candidate[]>> = {};
  return menuName =>
    (cache[menuName] ??= Object.entries(MENUS[menuName]).flatMap(([name, recipe]) => {
      const ingredients = resolveRecipe(recipe, excludedIds);
      return ingredients ? { name, ingredients } : [];
    }));
}

function solveDish(
  { name, ingredients }: Candidate,
  { kind, fuel, fluidMl }: StepDraft,
): Dish | null {
  if (!fuel) {
    return null;
  }
  const scale = kind === 'play' ? Math.ceil(fuel.carbohydrateG / CHANGEOVER_RECIPE_G) : 1;
  const scaledIngredients = ingredients.map(({ food, minUnitCount, maxUnitCount }) => ({
    food,
    minUnitCount: minUnitCount * scale,
    maxUnitCount: maxUnitCount * scale,
  }));
  const servings = solvePortions(scaledIngredients, fuel, fluidMl);
  return servings && { name, servings };
}

function listFittingDishes(step: StepDraft, readMenu: MenuReader, dishName?: string): Dish[] {
  return (step.fuel?.menuNames ?? [])
    .flatMap(readMenu)
    .filter(({ name }) => dishName === undefined || name === dishName)
    .flatMap(candidate => solveDish(candidate, step) ?? [])
    .filter((dish, index, dishes) => dishes.findIndex(({ name }) => name === dish.name) === index);
}

/** Lists every dish that meets the target of `step`. */
export function listDishOptions(step: StepDraft, exclusions: Exclusions): Dish[] {
  return listFittingDishes(step, createMenuReader(exclusions));
}

/** Counts no drink towards the target, because the hourly limit can still reduce `step.fluidMl`. */
export function canMeetTarget(step: StepDraft, exclusions: Exclusions | null): boolean {
  return (
    !exclusions ||
    (step.fuel?.menuNames ?? [])
      .flatMap(createMenuReader(exclusions))
      .some(candidate => solveDish(candidate, { ...step, fluidMl: 0 }))
  );
}

/** The sodium target rises with `fluidMl`, because a large volume of plain water dilutes the blood. */
function computeSodiumPenalty({ servings }: Dish, { fuel, fluidMl }: StepDraft): number {
  if (!fuel?.prefersSalt) {
    return 0;
  }
  const targetMg = Math.max(
    SALTY_SODIUM_MG_PER_G * fuel.carbohydrateG,
    SALTY_SODIUM_MG_PER_ML * fluidMl,
  );
  const deficitFraction = 1 - sumNutrient(servings, 'sodiumMg') / targetMg;
  return deficitFraction > 0 ? UNSALTED_PENALTY * (1 + deficitFraction) : 0;
}

/** Picks, from the first menu that has a fitting dish, one that least repeats the day's foods. */
function suggestDish(
  step: StepDraft,
  readMenu: MenuReader,
  getFoodPenalty: (foodId: FoodId) => number,
  rotation: number,
): Dish | null {
  for (const menuName of step.fuel?.menuNames ?? []) {
    const dishes = readMenu(menuName).flatMap(candidate => solveDish(candidate, step) ?? []);
    const penalties = dishes.map(
      dish => computeSum(listFoodIds(dish).map(getFoodPenalty)) + computeSodiumPenalty(dish, step),
    );
    const minPenalty = Math.min(...penalties);
    const bestDishes = dishes.filter((_, index) => penalties[index] === minPenalty);
    if (bestDishes.length > 0) {
      return bestDishes[rotation % bestDishes.length];
    }
  }
  return null;
}

function isSecondChoice(foodId: FoodId, { isPacked }: StepDraft, { diet }: Exclusions): boolean {
  const prefersPlantProtein = diet === 'vegan' || (diet === 'vegetarian' && !isPacked);
  return (
    SECOND_CHOICE_FOOD_IDS.includes(foodId) ||
    (!prefersPlantProtein && PLANT_PROTEIN_FOOD_IDS.includes(foodId))
  );
}

/**
 * Dinner goes first, so that it equals "the evening before" in the next day's plan. Packed food goes
 * next, so that the meals at home do not affect it.
 */
function getSelectionRank({ mealSlot, isPacked }: StepDraft): number {
  if (mealSlot === 'dinner') {
    return 0;
  }
  return isPacked ? 1 : 2;
}

function listFoodIds(dish: Dish | null): FoodId[] {
  return dish?.servings.map(({ food }) => food.id) ?? [];
}

/**
 * Returns the dish of each step by its key. The result depends only on the arguments, so every
 * phone shows the same plan. Because the bag may be packed, a swap changes no other step, and a
 * step keeps its dish from `originalSteps` or else prefers the foods that were packed for those.
 */
export function selectDishes(
  steps: StepDraft[],
  day: PlanDay,
  exclusions: Exclusions,
  originalSteps: PlanStep[],
): Map<string, Dish | null> {
  const readMenu = createMenuReader(exclusions);
  const rotation = Math.abs(toEpochDay(day.date));
  const packedFoodIds = new Set(
    originalSteps.flatMap(({ isPacked, dish }) => (isPacked ? listFoodIds(dish) : [])),
  );
  const useCounts = new Map<FoodId, number>();
  const dishes = new Map<string, Dish | null>();
  for (const step of [...steps].sort(
    (left, right) => getSelectionRank(left) - getSelectionRank(right),
  )) {
    const findDish = (name?: string): Dish | undefined =>
      name ? listFittingDishes(step, readMenu, name).at(0) : undefined;
    const getFoodPenalty = (id: FoodId): number =>
      (useCounts.get(id) ?? 0) +
      (isSecondChoice(id, step, exclusions) ? SECOND_CHOICE_PENALTY : 0) +
      (step.isPacked && packedFoodIds.size > 0 && !packedFoodIds.has(id) ? UNPACKED_PENALTY : 0);
    const suggestion =
      findDish(originalSteps.find(({ key }) => key === step.key)?.dish?.name) ??
      suggestDish(step, readMenu, getFoodPenalty, rotation);
    listFoodIds(suggestion).forEach(id => useCounts.set(id, (useCounts.get(id) ?? 0) + 1));
    dishes.set(step.key, findDish(day.dishNamesByStepKey[step.key]) ?? suggestion);
  }
  return dishes;
}
