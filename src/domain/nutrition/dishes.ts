import type { FoodId, Recipe } from '../../data/foods/nutrients';
import { SUBSTITUTE_FOOD_IDS, UNFAMILIAR_FOOD_IDS } from '../../data/foods/tags';
import { toEpochDay } from '../common/dates';
import { computeSum } from '../common/statistics';
import { type Food, FOODS, getExcludedFoodIds, type MenuName, MENUS, sumNutrient } from './foods';
import type { Dish, PlanDay, StepDraft } from './planTypes';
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
const UNFAMILIAR_PENALTY = 2;
const UNSALTED_PENALTY = 10;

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

function solveDish({ name, ingredients }: Candidate, { kind, fuel, fluidMl }: StepDraft): Dish | null {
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

/** Picks, from the first menu that has a fitting dish, the one that least repeats the day's foods. */
function suggestDish(step: StepDraft, readMenu: MenuReader, useCounts: Map<FoodId, number>, rotation: number): Dish | null {
  const computePenalty = (items: { food: Food }[]): number =>
    computeSum(items.map(({ food }) => useCounts.get(food.id) ?? 0)) +
    (items.some(({ food }) => UNFAMILIAR_FOOD_IDS.includes(food.id)) ? UNFAMILIAR_PENALTY : 0);
  const minSodiumMg = step.fuel?.prefersSalt ? SALTY_SODIUM_MG_PER_G * step.fuel.carbohydrateG : 0;

  for (const menuName of step.fuel?.menuNames ?? []) {
    const candidates = readMenu(menuName);
    let bestDish: Dish | null = null;
    let bestPenalty = Infinity;
    for (let offset = 0; offset < candidates.length; offset += 1) {
      const candidate = candidates[(rotation + offset) % candidates.length];
      const minPenalty = computePenalty(candidate.ingredients.filter(item => item.minUnitCount > 0));
      const dish: Dish | null = minPenalty < bestPenalty ? solveDish(candidate, step) : null;
      if (dish) {
        const lacksSalt = sumNutrient(dish.servings, 'sodiumMg') < minSodiumMg;
        const penalty: number = computePenalty(dish.servings) + (lacksSalt ? UNSALTED_PENALTY : 0);
        if (penalty < bestPenalty) {
          bestDish = dish;
          bestPenalty = penalty;
        }
      }
    }
    if (bestDish) {
      return bestDish;
    }
  }
  return null;
}

/**
 * Returns the dish of each step by its key. The result depends only on the arguments, so every
 * phone shows the same plan. A swap changes no other step, because that food may be packed.
 */
export function selectDishes(steps: StepDraft[], day: PlanDay, exclusions: Exclusions): Map<string, Dish | null> {
  const readMenu = createMenuReader(exclusions);
  const rotation = Math.abs(toEpochDay(day.date));
  // Bag and kitchen are varied separately, so a meal that a delay adds does not change the bag.
  const packedUseCounts = new Map<FoodId, number>();
  const homeUseCounts = new Map<FoodId, number>();
  // Dinner goes first, so that it equals "the evening before" in the next day's plan.
  const orderedSteps = [
    ...steps.filter(step => step.mealSlot === 'dinner'),
    ...steps.filter(step => step.mealSlot !== 'dinner'),
  ];
  return new Map(
    orderedSteps.map(step => {
      const useCounts = step.isPacked ? packedUseCounts : homeUseCounts;
      const suggestion = suggestDish(step, readMenu, useCounts, rotation);
      suggestion?.servings.forEach(({ food }) => useCounts.set(food.id, (useCounts.get(food.id) ?? 0) + 1));
      const swappedName = day.dishNamesByStepKey[step.key];
      const [swappedDish] = swappedName ? listFittingDishes(step, readMenu, swappedName) : [];
      return [step.key, swappedDish ?? suggestion];
    }),
  );
}
