/** `item` counts the food itself. A `cup` is a US cup. */
export type FoodUnit = 'item' | 'cup' | 'tablespoon' | 'slice' | 'pot' | 'small can' | 'piece';

type FoodRow = readonly [
  name: string,
  ndbNumber: string,
  unitsPerPortion: number,
  unit: FoodUnit,
  unitIncrement: number,
  carbohydrateG: number,
  proteinG: number,
  fatG: number,
  fibreG: number,
  sodiumMg: number,
];

/**
 * Nutrients per portion, from the US Department of Agriculture's National Nutrient Database for
 * Standard Reference, Release 28 (public domain). `ndbNumber` identifies the entry there.
 */
export const FOOD_ROWS = {
  banana: ['Banana', '09040', 1, 'item', 0.5, 27, 1.3, 0.4, 3.1, 1],
  apple: ['Apple', '09003', 1, 'item', 1, 25.1, 0.5, 0.3, 4.4, 2],
  orange: ['Orange', '09200', 1, 'item', 1, 21.6, 1.7, 0.2, 4.4, 0],
  grapes: ['Grapes', '09132', 1, 'cup', 0.5, 27.3, 1.1, 0.2, 1.4, 3],
  watermelon: ['Watermelon', '09326', 1, 'cup', 0.5, 11.5, 0.9, 0.2, 0.6, 2],
  strawberries: ['Strawberries', '09316', 1, 'cup', 0.5, 11.7, 1, 0.5, 3, 2],
  raisins: ['Raisins', '09298', 4, 'tablespoon', 1, 28.5, 1.1, 0.2, 1.3, 4],
  dates: ['Medjool date', '09421', 2, 'item', 1, 36, 0.9, 0.1, 3.2, 0],
  apricots: ['Dried apricot', '09032', 4, 'item', 1, 17.5, 0.9, 0.1, 2, 3],
  appleSauce: ['Apple sauce', '09019', 0.5, 'cup', 0.5, 13.7, 0.2, 0.1, 1.3, 2],
  sportsDrink: ['Sports drink', '14460', 1, 'cup', 0.5, 15.7, 0, 0, 0, 95],
  orangeJuice: ['Orange juice', '09209', 1, 'cup', 0.5, 28.7, 1.7, 0.3, 0.7, 5],
  appleJuice: ['Apple juice', '09016', 1, 'cup', 0.5, 28, 0.2, 0.3, 0.5, 10],
  bread: ['White bread', '18069', 2, 'slice', 1, 28.7, 5.1, 1.9, 1.6, 284],
  brownBread: ['Wholemeal bread', '18075', 2, 'slice', 1, 27.3, 8, 2.2, 3.8, 291],
  glutenFreeBread: ['Gluten-free bread', '28337', 2, 'slice', 1, 32, 3, 3.7, 3, 313],
  bagel: ['Plain bagel', '18001', 1, 'item', 0.5, 51.9, 10.5, 1.3, 1.6, 418],
  pitta: ['Pitta bread', '18413', 1, 'item', 0.5, 33.4, 5.5, 0.7, 1.3, 322],
  wrap: ['Tortilla wrap', '18364', 1, 'item', 1, 23.7, 3.9, 3.8, 1.7, 353],
  porridge: ['Porridge', '08121', 1, 'cup', 0.5, 28.1, 5.9, 3.6, 4, 9],
  cornFlakes: ['Corn flakes', '08020', 1, 'cup', 0.5, 23.5, 2.1, 0.1, 0.9, 204],
  rice: ['Cooked white rice', '20045', 1, 'cup', 0.25, 44.5, 4.3, 0.4, 0.6, 2],
  brownRice: ['Cooked brown rice', '20037', 1, 'cup', 0.25, 51.7, 5.5, 2, 3.2, 8],
  pasta: ['Cooked pasta', '20121', 1, 'cup', 0.25, 38.3, 7.2, 1.2, 2.2, 1],
  glutenFreePasta: ['Cooked gluten-free pasta', '20657', 1, 'cup', 0.25, 53.7, 4.5, 1.4, 2, 6],
  noodles: ['Cooked rice noodles', '20134', 1, 'cup', 0.25, 42.3, 3.2, 0.4, 1.8, 33],
  couscous: ['Cooked couscous', '20029', 1, 'cup', 0.25, 36.5, 6, 0.3, 2.2, 8],
  quinoa: ['Cooked quinoa', '20137', 1, 'cup', 0.25, 39.4, 8.1, 3.6, 5.2, 13],
  potato: ['Baked potato', '11674', 1, 'item', 0.5, 36.6, 4.3, 0.2, 3.8, 17],
  sweetPotato: ['Baked sweet potato', '11508', 1, 'item', 0.5, 37.3, 3.6, 0.3, 5.9, 65],
  corn: ['Corn cob', '11168', 1, 'item', 1, 21.6, 3.5, 1.5, 2.5, 1],
  pretzels: ['Salted pretzel', '19047', 5, 'item', 1, 24.1, 3, 0.9, 1, 372],
  riceCakes: ['Rice cake', '19051', 2, 'item', 1, 14.7, 1.5, 0.5, 0.8, 59],
  crackers: ['Salted cracker', '18228', 5, 'item', 1, 11.1, 1.4, 1.3, 0.4, 141],
  granolaBar: ['Granola bar', '19015', 1, 'item', 1, 18, 2.8, 5.5, 1.5, 82],
  honey: ['Honey', '19296', 1, 'tablespoon', 0.5, 17.3, 0.1, 0, 0, 1],
  jam: ['Jam', '19297', 1, 'tablespoon', 0.5, 13.8, 0.1, 0, 0.2, 6],
  milk: ['Milk', '01079', 1, 'cup', 0.5, 11.7, 8.1, 4.8, 0, 115],
  chocolateMilk: ['Chocolate milk', '01104', 1, 'cup', 0.5, 24.7, 8.7, 2.5, 0.3, 163],
  greekYogurt: ['Plain Greek yogurt', '01287', 1, 'pot', 0.5, 7.9, 19.9, 3.8, 0, 68],
  yogurt: ['Fruit yogurt', '01121', 1, 'pot', 1, 32.4, 7.4, 1.8, 0, 99],
  cottageCheese: ['Cottage cheese', '01015', 0.5, 'cup', 0.25, 5.4, 11.8, 2.6, 0, 348],
  cheddar: ['Cheddar', '01009', 1, 'slice', 1, 0.9, 6.4, 9.3, 0, 183],
  mozzarella: ['Mozzarella', '01028', 1, 'piece', 1, 0.8, 6.8, 4.5, 0, 173],
  egg: ['Boiled egg', '01129', 1, 'item', 1, 0.6, 6.3, 5.3, 0, 62],
  chicken: ['Roast chicken', '05064', 0.5, 'cup', 0.25, 0, 21.7, 2.5, 0, 52],
  turkey: ['Turkey', '07081', 4, 'slice', 1, 1.4, 9.5, 2.4, 0, 575],
  ham: ['Ham', '07028', 4, 'slice', 1, 0.4, 8.8, 2.1, 0, 491],
  beef: ['Lean beef burger', '23563', 1, 'item', 1, 0, 22.2, 10, 0, 58],
  tuna: ['Tuna', '15121', 1, 'small can', 0.5, 0, 16.5, 0.8, 0, 210],
  salmon: ['Cooked salmon', '15237', 1, 'piece', 1, 0, 18.8, 10.5, 0, 52],
  soyMilk: ['Soy milk', '16139', 1, 'cup', 0.5, 12, 6.3, 3.6, 0.5, 114],
  chocolateSoyMilk: ['Chocolate soy milk', '16166', 1, 'cup', 0.5, 24.2, 5.5, 3.7, 1, 129],
  soyYogurt: ['Soy yogurt', '16251', 1, 'pot', 1, 25, 5, 3, 1, 20],
  tofu: ['Firm tofu', '16426', 0.5, 'cup', 0.25, 3.5, 21.8, 11, 2.9, 18],
  edamame: ['Shelled edamame', '11212', 1, 'cup', 0.25, 13.8, 18.5, 8.1, 8.1, 9],
  lentils: ['Cooked lentils', '16070', 1, 'cup', 0.25, 39.9, 17.9, 0.8, 15.6, 4],
  chickpeas: ['Cooked chickpeas', '16057', 1, 'cup', 0.25, 45, 14.5, 4.2, 12.5, 11],
  blackBeans: ['Cooked black beans', '16015', 1, 'cup', 0.25, 40.8, 15.2, 0.9, 15, 2],
  bakedBeans: ['Meat-free baked beans', '16006', 0.5, 'cup', 0.25, 26.8, 6, 0.5, 5.2, 436],
  hummus: ['Hummus', '16158', 4, 'tablespoon', 1, 8.6, 4.7, 5.8, 3.6, 227],
  peanutButter: ['Peanut butter', '16098', 2, 'tablespoon', 1, 7.1, 7.1, 16.4, 1.6, 136],
  almonds: ['Almonds', '12061', 4, 'tablespoon', 1, 7.8, 7.6, 18, 4.5, 0],
  seeds: ['Pumpkin seeds', '12014', 4, 'tablespoon', 1, 3.4, 9.7, 15.7, 1.9, 2],
  tomatoSauce: ['Tomato pasta sauce', '06931', 0.5, 'cup', 0.25, 9.8, 1.8, 2.1, 2.4, 577],
  broccoli: ['Broccoli', '11091', 0.5, 'cup', 0.5, 5.6, 1.9, 0.3, 2.6, 32],
  carrot: ['Carrot sticks', '11124', 0.5, 'cup', 0.5, 6.1, 0.6, 0.2, 1.8, 44],
  avocado: ['Avocado', '09037', 0.5, 'cup', 0.25, 6.4, 1.5, 11, 5, 5],
} satisfies Record<string, FoodRow>;

export type FoodId = keyof typeof FOOD_ROWS;

/** The amounts of each food, in its unit, that one person eats. A `min` of 0 marks a side. */
export type Recipe = Partial<Record<FoodId, readonly [min: number, max: number]>>;

/** Recipes by dish name. */
export type Menu = Record<string, Recipe>;
