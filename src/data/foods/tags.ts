import type { FoodId } from './nutrients';

const BAKED_WHEAT: FoodId[] = [
  'bread',
  'brownBread',
  'bagel',
  'pitta',
  'wrap',
  'pretzels',
  'crackers',
  'granolaBar',
];
const BAKED: FoodId[] = [...BAKED_WHEAT, 'glutenFreeBread'];
const PROCESSED_MEAT: FoodId[] = ['turkey', 'ham', 'beef'];
const FISH: FoodId[] = ['tuna', 'salmon'];
const MEAT_AND_FISH: FoodId[] = [...PROCESSED_MEAT, ...FISH, 'chicken'];
const CHEESE: FoodId[] = ['cottageCheese', 'cheddar', 'mozzarella'];
const DAIRY: FoodId[] = [...CHEESE, 'milk', 'chocolateMilk', 'greekYogurt', 'yogurt'];
const SOY: FoodId[] = ['soyMilk', 'chocolateSoyMilk', 'soyYogurt', 'tofu', 'edamame'];
const PULSES: FoodId[] = ['lentils', 'chickpeas', 'blackBeans'];
const NUTS_AND_SEEDS: FoodId[] = ['peanutButter', 'almonds', 'seeds', 'granolaBar'];
const CEREALS: FoodId[] = ['pasta', 'couscous', 'porridge', 'cornFlakes'];
const GLUTEN: FoodId[] = [...BAKED_WHEAT, ...CEREALS, ...PROCESSED_MEAT, 'bakedBeans'];

/**
 * Model-labelled, because the nutrient source has no allergen data. A food is listed when common
 * brands contain the allergen or warn of traces. Gluten-free bread can contain wheat starch.
 */
export const FOOD_IDS_BY_ALLERGEN = {
  milk: [...DAIRY, ...BAKED, ...PROCESSED_MEAT, 'tomatoSauce'],
  egg: [...BAKED, 'egg', 'pasta', 'glutenFreePasta', 'beef'],
  fish: FISH,
  shellfish: FISH,
  treeNut: NUTS_AND_SEEDS,
  peanut: NUTS_AND_SEEDS,
  wheat: [...GLUTEN, 'glutenFreeBread'],
  soy: [...SOY, ...BAKED, ...PROCESSED_MEAT, 'tuna', 'peanutButter', 'chocolateMilk', 'hummus'],
  sesame: [...BAKED, 'hummus', 'seeds', 'riceCakes'],
  gluten: GLUTEN,
} satisfies Record<string, FoodId[]>;

export const EXCLUDED_FOOD_IDS_BY_DIET = {
  any: [],
  noPork: ['ham'],
  vegetarian: MEAT_AND_FISH,
  vegan: [...MEAT_AND_FISH, ...DAIRY, 'egg', 'honey', 'granolaBar', 'glutenFreeBread'],
} satisfies Record<string, FoodId[]>;

/** Replaces an excluded food in any recipe. Both foods have the same unit. */
export const SUBSTITUTE_FOOD_IDS: Partial<Record<FoodId, FoodId>> = {
  milk: 'soyMilk',
  chocolateMilk: 'chocolateSoyMilk',
  yogurt: 'soyYogurt',
  bread: 'glutenFreeBread',
  brownBread: 'glutenFreeBread',
  pasta: 'glutenFreePasta',
};

export const DRINK_FOOD_IDS: FoodId[] = [
  'sportsDrink',
  'orangeJuice',
  'appleJuice',
  'milk',
  'chocolateMilk',
  'soyMilk',
  'chocolateSoyMilk',
];

const COOKED_GRAINS: FoodId[] = [
  'rice',
  'pasta',
  'glutenFreePasta',
  'noodles',
  'couscous',
  'quinoa',
];

export const PERISHABLE_FOOD_IDS: FoodId[] = [
  ...MEAT_AND_FISH,
  ...DAIRY,
  ...SOY,
  ...PULSES,
  ...COOKED_GRAINS,
  'egg',
  'hummus',
  'watermelon',
];

/** A dish with one of these is a swap before it is a first suggestion. */
export const SECOND_CHOICE_FOOD_IDS: FoodId[] = ['sportsDrink', 'dates', 'cottageCheese'];

/** Second choices for a player who eats meat, and in a vegetarian's bag. */
export const PLANT_PROTEIN_FOOD_IDS: FoodId[] = [...PULSES, 'tofu', 'edamame', 'quinoa', 'seeds'];
