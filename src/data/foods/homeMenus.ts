import type { Menu } from './nutrients';

export const BREAKFAST_MENU: Menu = {
  'Porridge with banana': { porridge: [0.5, 2], banana: [0.5, 1], milk: [0, 1], honey: [0, 2] },
  'Corn flakes': { cornFlakes: [1, 2.5], milk: [0.5, 1], banana: [0, 1], yogurt: [0, 1] },
  'Eggs and toast': { bread: [1, 4], egg: [1, 2], orangeJuice: [0, 1], banana: [0, 1] },
  'Toast, jam and yogurt': { bread: [1, 4], jam: [0.5, 2], yogurt: [1, 1], orangeJuice: [0, 1] },
  'Bagel with jam': { bagel: [0.5, 2], jam: [0.5, 2], milk: [0, 1], banana: [0, 2] },
  'Yogurt and honey bowl': {
    greekYogurt: [0.5, 1],
    honey: [0.5, 2],
    cornFlakes: [0.5, 2],
    strawberries: [0.5, 1],
  },
  'Peanut butter toast': {
    brownBread: [1, 4],
    peanutButter: [1, 2],
    banana: [0.5, 1],
    milk: [0, 1],
  },
  'Beans on toast': { brownBread: [1, 3], bakedBeans: [0.5, 1], orangeJuice: [0, 1] },
};

/** Used only when exclusions or the size of the target rule out `BREAKFAST_MENU`. */
export const PLAIN_BREAKFAST_MENU: Menu = {
  'Toast and jam': { bread: [1, 4], jam: [0.5, 3], banana: [0, 2], orangeJuice: [0, 1] },
  'Yogurt with fruit': { yogurt: [1, 1], banana: [0, 1], raisins: [0, 3] },
  'Warm rice with banana': {
    rice: [0.25, 2.5],
    banana: [0.5, 2],
    raisins: [0, 4],
    appleJuice: [0, 1],
  },
  'Eggs and potato': { potato: [0.5, 2], egg: [1, 2], orangeJuice: [0, 1], banana: [0, 1] },
  'Rice porridge with jam': {
    rice: [0.25, 2.5],
    jam: [0.5, 2],
    strawberries: [0, 1],
    orangeJuice: [0, 1],
  },
  'Chicken and potato hash': {
    potato: [1, 2],
    chicken: [0.25, 0.5],
    orangeJuice: [0, 1],
    grapes: [0, 1],
  },
  'Rice and beans': { rice: [0.25, 2], blackBeans: [0.5, 1], orangeJuice: [0, 1] },
  'Warm quinoa with fruit': { quinoa: [0.5, 2], banana: [0.5, 1], seeds: [0, 3], raisins: [0, 3] },
};

export const LUNCH_MENU: Menu = {
  'Chicken wrap': {
    wrap: [1, 3],
    chicken: [0.25, 0.75],
    carrot: [0.5, 1],
    apple: [0, 1],
    yogurt: [0, 1],
  },
  'Cheese sandwich': {
    brownBread: [2, 4],
    cheddar: [1, 2],
    carrot: [0.5, 1],
    grapes: [0, 1],
    yogurt: [0, 1],
  },
  'Baked potato with tuna': { potato: [1, 2], tuna: [0.5, 1], carrot: [0.5, 1], orange: [0, 1] },
  'Baked potato with beans': { potato: [0.5, 2], bakedBeans: [0.5, 1], cheddar: [0, 2] },
  'Pitta with hummus': {
    pitta: [1, 2],
    hummus: [3, 5],
    carrot: [0.5, 1],
    yogurt: [0, 1],
    milk: [0, 1],
  },
  'Pasta salad': { pasta: [1, 2.5], mozzarella: [1, 2], carrot: [0.5, 1], apple: [0, 1] },
  'Rice and bean bowl': {
    rice: [0.25, 1.5],
    blackBeans: [0.5, 1.25],
    avocado: [0.25, 0.5],
    seeds: [0, 3],
  },
};

/** The dinners with the least fibre, which suit the evening before a match. */
export const STARCHY_DINNER_MENU: Menu = {
  'Chicken and tomato pasta': {
    pasta: [0.75, 3],
    tomatoSauce: [0.25, 0.75],
    chicken: [0.25, 0.5],
    broccoli: [0.5, 1],
    yogurt: [0, 1],
  },
  'Cheesy tomato pasta': {
    pasta: [0.75, 3],
    tomatoSauce: [0.25, 0.75],
    mozzarella: [1, 2],
    broccoli: [0.5, 1],
    grapes: [0, 1],
  },
  'Salmon with rice': { rice: [0.75, 2.5], salmon: [1, 1], broccoli: [0.5, 1], yogurt: [0, 1] },
  'Roast chicken dinner': {
    chicken: [0.25, 0.75],
    potato: [1, 2],
    broccoli: [0.5, 1],
    corn: [0, 1],
    apple: [0, 1],
  },
  'Tofu noodle stir-fry': {
    noodles: [0.75, 3],
    tofu: [0.25, 0.5],
    broccoli: [0.5, 1],
    orange: [0, 1],
  },
};

export const DINNER_MENU: Menu = {
  ...STARCHY_DINNER_MENU,
  'Burger with sweet potato': { beef: [1, 1], sweetPotato: [0.5, 2], corn: [1, 1], grapes: [0, 1] },
  'Chicken with brown rice': {
    brownRice: [0.75, 2.5],
    chicken: [0.25, 0.75],
    broccoli: [0.5, 1],
    orange: [0, 1],
  },
  'Sweet potato with black beans': {
    sweetPotato: [0.5, 2],
    blackBeans: [0.5, 1.25],
    avocado: [0.25, 0.5],
    corn: [0, 1],
  },
  'Lentil bolognese': { pasta: [0.5, 2.5], lentils: [0.5, 1], tomatoSauce: [0.25, 0.75] },
  'Bean and quinoa bowl': { quinoa: [0.25, 2], blackBeans: [0.5, 1.25], broccoli: [0.5, 1] },
  'Lentils with rice': {
    rice: [0.25, 2],
    lentils: [0.5, 1.25],
    broccoli: [0.5, 1],
    orange: [0, 1],
  },
  'Chickpea couscous': {
    couscous: [0.5, 2],
    chickpeas: [0.5, 1],
    broccoli: [0.5, 1],
    raisins: [0, 3],
  },
};

/** Lunch or dinner before play: a starch and a little lean protein, without vegetables or pulses. */
export const LIGHT_MEAL_MENU: Menu = {
  'Chicken and rice': {
    rice: [0.5, 3],
    chicken: [0.25, 0.75],
    appleJuice: [0, 1],
    grapes: [0, 1.5],
  },
  'Tomato pasta': {
    pasta: [0.5, 3],
    tomatoSauce: [0.25, 0.5],
    chicken: [0, 0.5],
    appleJuice: [0, 1],
  },
  'Chicken noodles': { noodles: [0.5, 3], chicken: [0.25, 0.75], orangeJuice: [0, 1] },
  'Turkey sandwich': { bread: [2, 4], turkey: [2, 6], grapes: [0, 1], appleJuice: [0, 1] },
  'Egg and rice bowl': { rice: [0.5, 3], egg: [1, 2], orangeJuice: [0, 1], grapes: [0, 1] },
  'Tofu and rice': { rice: [0.5, 3], tofu: [0.25, 0.5], orangeJuice: [0, 1], grapes: [0, 1.5] },
};
