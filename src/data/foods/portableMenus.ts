import type { Menu } from './nutrients';

export const SNACK_MENU: Menu = {
  'Apple and almonds': { apple: [1, 1], almonds: [1, 3], raisins: [0, 2] },
  'Cheese and crackers': { crackers: [4, 8], cheddar: [1, 1], grapes: [0, 1] },
  Yogurt: { yogurt: [1, 1], strawberries: [0, 1] },
  'Granola bar': { granolaBar: [1, 1], orange: [0, 1] },
  'Hummus dippers': { pitta: [0.5, 1], hummus: [2, 4], carrot: [0, 0.5] },
  'Fruit pot': { strawberries: [0.5, 1], grapes: [0.5, 1.5] },
  Orange: { orange: [1, 1], riceCakes: [0, 3] },
  'Dried fruit': { apricots: [2, 5], raisins: [1, 3] },
};

/** Quick carbohydrate shortly before play. */
export const TOP_UP_MENU: Menu = {
  Banana: { banana: [0.5, 1], riceCakes: [0, 2] },
  'Bread and jam': { bread: [1, 1], jam: [0.5, 1] },
  'Rice cakes with honey': { riceCakes: [1, 3], honey: [0.5, 1] },
  Grapes: { grapes: [0.5, 1.5] },
  Pretzels: { pretzels: [3, 8] },
  'Apple sauce': { appleSauce: [0.5, 1], crackers: [0, 5] },
  Raisins: { raisins: [2, 5] },
  Watermelon: { watermelon: [1, 2] },
};

export const CHANGEOVER_MENU: Menu = {
  'Banana and sports drink': { banana: [0.5, 1], sportsDrink: [0.5, 2] },
  'Pretzels and sports drink': { pretzels: [3, 6], sportsDrink: [0.5, 2] },
  'Raisins and pretzels': { raisins: [1, 4], pretzels: [2, 6] },
  'Sports drink': { sportsDrink: [0.5, 2] },
  'Banana and pretzels': { banana: [0.5, 1], pretzels: [2, 6] },
  'Grapes and crackers': { grapes: [0.5, 1.5], crackers: [3, 8] },
  'Banana and raisins': { banana: [0.5, 1], raisins: [1, 4] },
  'Dates and sports drink': { dates: [1, 2], sportsDrink: [0.5, 2] },
};

/** For a break of one to two hours. */
export const BREAK_MENU: Menu = {
  'Jam sandwich': { bread: [1, 4], jam: [0.5, 2], sportsDrink: [0, 1] },
  'Honey bagel': { bagel: [0.5, 1.5], honey: [0.5, 1] },
  'Banana sandwich': { bread: [1, 2], banana: [0.5, 1], sportsDrink: [0, 1] },
  'Watermelon and pretzels': { watermelon: [0.5, 2], pretzels: [2, 8] },
  'Rice cakes with jam': { riceCakes: [1, 4], jam: [0.5, 2], grapes: [0, 1] },
  'Apple sauce and banana': { appleSauce: [0.5, 1], banana: [0.5, 1] },
  'Melon and grapes': { watermelon: [0.5, 2], grapes: [0.5, 1.5] },
  'Fruit and sports drink': { grapes: [0.5, 1.5], sportsDrink: [0.5, 1], banana: [0, 1] },
};

/** Meals that are eaten cold from a cool bag. */
export const PACKED_MEAL_MENU: Menu = {
  'Turkey sandwich': { bread: [1, 4], turkey: [2, 6], grapes: [0, 1], yogurt: [0, 1] },
  'Ham bagel': { bagel: [0.5, 2], ham: [2, 6], banana: [0, 1], appleJuice: [0, 1] },
  'Chicken pitta': { pitta: [0.5, 2], chicken: [0.25, 0.5], grapes: [0, 1], appleJuice: [0, 1] },
  'Tuna pasta box': { pasta: [0.5, 2.5], tuna: [0.5, 1], grapes: [0, 1], appleJuice: [0, 1] },
  'Chicken rice box': {
    rice: [0.5, 3],
    chicken: [0.25, 0.5],
    grapes: [0, 1.5],
    appleJuice: [0, 1],
  },
  'Bagel and Greek yogurt': {
    bagel: [0.5, 2],
    greekYogurt: [0.5, 1],
    honey: [0, 2],
    banana: [0, 1],
  },
  'Mozzarella sandwich': { bread: [2, 4], mozzarella: [1, 2], grapes: [0, 1], appleJuice: [0, 1] },
  'Tofu rice box': { rice: [0.5, 3], tofu: [0.25, 0.5], grapes: [0, 1.5], appleJuice: [0, 1] },
  'Tofu bagel': { bagel: [0.5, 2], tofu: [0.25, 0.5], grapes: [0, 1], appleJuice: [0, 1] },
};

/** Meals before play without a protein food, for when nothing else fits. */
export const PLAIN_MEAL_MENU: Menu = {
  'Tomato pasta box': {
    pasta: [0.5, 3],
    tomatoSauce: [0.25, 0.5],
    grapes: [0, 1],
    appleJuice: [0, 1],
  },
  'Noodle box and fruit': { noodles: [0.25, 3], watermelon: [0.5, 2], orangeJuice: [0, 1] },
  'Rice box and fruit': { rice: [0.25, 3], grapes: [0.5, 1.5], banana: [0, 1], appleJuice: [0, 1] },
};

export const RECOVERY_MENU: Menu = {
  'Turkey sandwich and chocolate milk': {
    bread: [1, 4],
    turkey: [2, 6],
    chocolateMilk: [0.5, 1.5],
    banana: [0, 1],
  },
  'Greek yogurt with fruit': {
    greekYogurt: [1, 1],
    strawberries: [0.5, 1],
    honey: [0, 1.5],
    granolaBar: [0, 1],
  },
  'Chicken wrap': { wrap: [1, 3], chicken: [0.25, 0.5], orange: [0, 1], appleJuice: [0, 1] },
  'Cheese bagel and milk': { bagel: [0.5, 1.5], cheddar: [1, 2], milk: [0.5, 1], apple: [0, 1] },
  'Tuna sandwich': { brownBread: [1, 4], tuna: [0.5, 1], apple: [0, 1], orangeJuice: [0, 1] },
  'Egg sandwich and milk': { brownBread: [1, 4], egg: [1, 2], milk: [0.5, 1], banana: [0, 2] },
  'Chicken rice box': { rice: [0.5, 2.5], chicken: [0.5, 0.5], orange: [0, 1], appleJuice: [0, 1] },
  'Cottage cheese and crackers': { cottageCheese: [0.5, 1], crackers: [4, 10], grapes: [0, 1.5] },
  'Tofu noodle box': { noodles: [0.25, 2.5], tofu: [0.5, 0.5], carrot: [0, 0.5], orange: [0, 1] },
  'Edamame and chocolate milk': { edamame: [0.5, 1], chocolateMilk: [0.5, 1.5], banana: [0, 1] },
  'Lentil salad box': { lentils: [0.5, 1.25], seeds: [0, 5], rice: [0, 1.5], orange: [0, 1] },
  'Bean and quinoa box': { blackBeans: [0.5, 1], quinoa: [0.5, 1.5], orangeJuice: [0, 1] },
};
