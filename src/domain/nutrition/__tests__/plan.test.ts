import { listDishOptions } from '../dishes';
import { FOODS, MENUS, sumNutrient } from '../foods';
import { formatServing } from '../labels';
import { buildPackingList, formatPackingList } from '../packingList';
import { ALLERGENS } from '../schemas';
import { buildPlan, DATE, findStep, listStepLabels } from './fixtures';

const MATCH = ['match', '10:00', 90];

test('60 kg gives 90 g before a match, 500 ml per hour, and 60 g plus 20 g after', () => {
  const plan = buildPlan([MATCH]);
  expect(plan).toMatchObject({
    dayType: 'matchday',
    preMatchCarbohydrateG: 90,
    recoveryCarbohydrateG: 60,
    recoveryProteinG: 20,
  });
  expect(plan.fluidRate).toMatchObject({
    label: '500 ml per hour',
    mlPerChangeover: 80,
    reasons: [],
  });
  expect(findStep(plan, 'meal0').fuel.carbohydrateG).toBe(90);
  expect(listStepLabels(plan)).toEqual([
    '18:30 Dinner the evening before',
    '07:30 Pre-match breakfast',
    '09:30 Top-up',
    '10:00 Match',
    '11:45 Recovery',
    '13:00 Lunch',
    '15:45 Afternoon snack',
    '18:30 Dinner',
  ]);
});

test.each([
  [[], 'rest', 5],
  [[['recovery', '12:15', 45]], 'rest', 5],
  [[['gym', '16:30', 60]], 'training', 7],
])('sessions %j make a %s day of %i steps', (sessions, dayType, stepCount) => {
  const plan = buildPlan(sessions);
  expect([plan.dayType, plan.steps.length]).toEqual([dayType, stepCount]);
});

test('without a start time, times are relative', () => {
  const plan = buildPlan([['match', null, 90]]);
  expect(plan.steps.filter(({ time }) => time)).toEqual([]);
  expect(listStepLabels(plan).slice(1, 5)).toEqual([
    '3 h before Pre-match meal',
    '1 h before Top-up',
    'During play Match',
    '15 min after Recovery',
  ]);
});

test.each([
  ['08:00', '06:30', 90],
  ['07:00', '06:00', 60],
  ['06:30', '06:00', 30],
])('a match at %s has its first food at %s, with %i g', (startTime, time, carbohydrateG) => {
  const meal = buildPlan([['match', startTime, 90]], {}, { isHydrationLow: true }).steps[1];
  expect(meal).toMatchObject({ time, fuel: { carbohydrateG } });
  expect(Boolean(meal.note)).toBe(carbohydrateG !== 90);
});

test.each([
  ['11:40', []],
  ['12:15', ['Quick refuel']],
  ['13:00', ['Snack in the break']],
  ['14:00', ['Light meal in the break', 'Top-up']],
  ['15:00', ['Meal in the break', 'Top-up']],
  ['17:00', ['Recovery', 'Pre-match lunch', 'Top-up']],
])('between 11:30 and a match at %s the plan has %j', (startTime, titles) => {
  const { steps, blocks } = buildPlan([MATCH, ['match', startTime, 60]]);
  const breakSteps = steps.filter(
    ({ minute }) => minute >= blocks[0].endMinute && minute < blocks[1].startMinute,
  );
  expect(breakSteps.map(({ title }) => title)).toEqual(titles);
});

test('only play of over an hour adds carbohydrate, also across adjoining sessions', () => {
  const getPlayG = sessions => findStep(buildPlan(sessions), 'play0').fuel?.carbohydrateG;
  expect(getPlayG([['match', '10:00', 60]])).toBeUndefined();
  expect(getPlayG([['match', '10:00', 180]])).toBe(90);
  expect(
    getPlayG([
      ['court', '10:00', 60],
      ['gym', '11:00', 60],
    ]),
  ).toBe(30);
});

test.each([
  [['court', '09:30', 45], MATCH, ['09:30 Court session', '10:00 Match']],
  [
    ['court', '16:00', 120],
    ['gym', '17:30', 60],
    ['16:00 Court session', '17:30 Gym session'],
  ],
  [['court', '16:00', 120], ['gym', '16:30', 30], ['16:00 Court session']],
  [MATCH, ['gym', '11:00', 60], ['10:00 Match']],
])('overlapping sessions %j and %j give %j', (firstSession, secondSession, expectedLabels) => {
  const steps = buildPlan([firstSession, secondSession]).steps.filter(
    ({ kind }) => kind === 'play',
  );
  expect(listStepLabels({ steps })).toEqual(expectedLabels);
});

test('a lunch that two matches displace is eaten late', () => {
  const plan = buildPlan([
    ['match', '09:30', 60],
    ['match', '13:00', 60],
  ]);
  expect(listStepLabels(plan).slice(-3)).toEqual(['14:15 Recovery', '15:30 Lunch', '18:30 Dinner']);
});

describe('fluid', () => {
  const buildTest = (rateMlPerHour, isHotDay = false, date = DATE) => ({
    sweatTests: [{ rateMlPerHour, isHotDay, date }],
  });

  test.each([
    ['under 30 kg', { weightKg: 25, age: 8 }, false, 325, 'up to 500 ml per hour'],
    ['30 kg', { weightKg: 30, age: 9 }, false, 500, '500 ml per hour'],
    ['heat', {}, true, 625, '625 ml per hour'],
    ['a sweat test', buildTest(650), false, 650, '650 ml per hour'],
    ['a hot test on a hot day', buildTest(900, true), true, 900, '900 ml per hour'],
    ['a hot test on a mild day', buildTest(900, true), false, 500, '500 ml per hour'],
    ['a low mild test on a hot day', buildTest(400), true, 625, '625 ml per hour'],
    ['a high mild test on a hot day', buildTest(800), true, 1000, '1,000 ml per hour'],
    [
      'a test of six months ago',
      buildTest(650, false, '2026-01-11'),
      false,
      650,
      '650 ml per hour',
    ],
    ['an older test', buildTest(650, false, '2026-01-10'), false, 500, '500 ml per hour'],
    ['the limit at 12', { age: 12, ...buildTest(2000) }, false, 750, '750 ml per hour'],
    ['the limit at 13', { age: 13, ...buildTest(2000) }, false, 1500, '1,500 ml per hour'],
  ])('%s', (_, profile, isHotDay, mlPerHour, label) => {
    const { fluidRate } = buildPlan([MATCH], profile, { isHotDay });
    expect(fluidRate).toMatchObject({ mlPerHour, label });
    expect(fluidRate.reasons.length > 0).toBe(mlPerHour !== 500);
  });

  test('sweat above the limit is replaced after play', () => {
    expect(
      findStep(buildPlan([MATCH], { age: 12, ...buildTest(950) }), 'rehydration'),
    ).toMatchObject({ time: '12:50', fluidMl: 450 });
  });

  test('a low hydration score adds 5 ml/kg before play', () => {
    expect(findStep(buildPlan([MATCH], {}, { isHydrationLow: true }), 'extraDrink')).toMatchObject({
      time: '08:30',
      fluidMl: 300,
    });
  });

  test.each([[[MATCH]], [[]]])('heat adds fluid, salt and cooling to %j', sessions => {
    const plan = buildPlan(sessions, {}, { isHotDay: true });
    expect(plan.drinkTargetMl).toBeGreaterThan(buildPlan(sessions).drinkTargetMl);
    expect(plan.steps.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['salt', 'cooling']));
  });

  test('heat makes the changeover food salty', () => {
    const { dish } = findStep(buildPlan([MATCH], {}, { isHotDay: true }), 'play0');
    expect(sumNutrient(dish.servings, 'sodiumMg')).toBeGreaterThanOrEqual(180);
  });

  test('heavy sweating in heat adds sodium, and one drink is not said to replace the loss', () => {
    const plan = buildPlan([['match', '13:00', 180]], buildTest(2200, true), { isHotDay: true });
    expect(sumNutrient(findStep(plan, 'play0').dish.servings, 'sodiumMg')).toBeGreaterThan(750);
    expect(findStep(plan, 'rehydration').note).toMatch(/2,100 ml short. One drink can’t/);
  });
});

describe('food', () => {
  test('a swap changes its own step only, and lapses when an allergen rules it out', () => {
    const plan = buildPlan([MATCH]);
    const day = { dishNamesByStepKey: { lunch: 'Pitta with hummus' } };
    const listNames = ({ steps }) => steps.map(({ dish }) => dish?.name);
    expect(listNames(buildPlan([MATCH], {}, day))).toEqual(
      plan.steps.map(({ key, dish }) => (key === 'lunch' ? 'Pitta with hummus' : dish?.name)),
    );
    const exclusions = { diet: 'any', allergens: ['sesame'] };
    expect(findStep(buildPlan([MATCH], { exclusions }, day), 'lunch').dish.name).not.toMatch(
      /hummus/,
    );
  });

  test('short adjoining matches have changeover food for a small gluten-free player', () => {
    const profile = { weightKg: 24.5, exclusions: { diet: 'any', allergens: ['gluten'] } };
    const plan = buildPlan(
      [
        ['match', '08:15', 31],
        ['match', '09:00', 30],
      ],
      profile,
    );
    expect(findStep(plan, 'play0').dish).not.toBeNull();
  });

  test.each([20, 22, 24, 26, 28])('a soy-free vegan of %i kg has a recovery dish', weightKg => {
    const exclusions = { diet: 'vegan', allergens: ['soy'] };
    const { dish } = findStep(buildPlan([MATCH], { weightKg, exclusions }), 'recovery0');
    expect(sumNutrient(dish.servings, 'proteinG')).toBeGreaterThanOrEqual(20);
  });

  test('breakfast and lunch keep their protein before an evening match', () => {
    const plan = buildPlan([['match', '20:30', 120]]);
    expect(['breakfast', 'lunch'].map(key => findStep(plan, key).fuel)).toMatchObject([
      { proteinG: 18, isBeforePlay: true },
      { proteinG: 24, isBeforePlay: true },
    ]);
  });

  test('a step that no dish fits keeps its target', () => {
    const exclusions = { diet: 'vegan', allergens: ALLERGENS };
    const step = findStep(buildPlan([MATCH], { weightKg: 20, exclusions }), 'recovery0');
    expect(step).toMatchObject({ dish: null, fuel: { carbohydrateG: 20, proteinG: 20 } });
    expect(listDishOptions(step, exclusions)).toEqual([]);
  });

  test('every recipe range is a whole number of increments', () => {
    const ranges = Object.values(MENUS).flatMap(Object.values).flatMap(Object.entries);
    expect(
      ranges.filter(([id, range]) => range.some(count => count % FOODS[id].unitIncrement !== 0)),
    ).toEqual([]);
  });

  test.each([
    ['banana', 0.5, '½ banana'],
    ['potato', 2, '2 baked potatoes'],
    ['pasta', 1.25, '1¼ cups of cooked pasta'],
  ])('%s × %d reads "%s"', (id, unitCount, text) => {
    expect(formatServing({ food: FOODS[id], unitCount })).toBe(text);
  });
});

test('the packing list starts with the name and exclusions, and holds what is eaten away from home', () => {
  const plan = buildPlan([MATCH], {
    exclusions: { diet: 'vegan', allergens: ['peanut', 'sesame'] },
  });
  const list = buildPackingList(plan, 'Maya Okafor');
  expect(formatPackingList(list).split('\n').slice(0, 3)).toEqual([
    'Packing list for Maya Okafor',
    'Vegan. Allergies: peanuts and sesame',
    'Matchday, Sat 11 Jul',
  ]);
  expect(list.sections[1].items.map(({ label }) => label)).toEqual(
    ['topUp0', 'play0', 'recovery0', 'afternoonSnack'].map(key => findStep(plan, key).dish.name),
  );
});
