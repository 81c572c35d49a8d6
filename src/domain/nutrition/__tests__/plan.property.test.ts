import fc from 'fast-check';
import { shiftDate } from '../../common/dates';
import { listDishOptions } from '../dishes';
import { sumNutrient } from '../foods';
import { formatServings, formatStepDrink, formatStepSummary } from '../labels';
import { formatMinute, toMinute } from '../minutes';
import { buildPackingList, formatPackingList } from '../packingList';
import { ALLERGENS, dietSchema } from '../schemas';
import { buildPlan, DATE } from './fixtures';

/** Written from the food names, independently of the tag lists. */
const MEAT = /chicken|turkey|\bham\b|beef|tuna|salmon/i;
const DAIRY = /(?<!soy )(milk|yogurt)|cheese|cheddar|mozzarella/i;
const WHEAT =
  /(?<!gluten-free )(bread|pasta$)|bagel|wrap|couscous|pretzel|cracker|granola|porridge|corn flakes/i;
const EXCLUDED_NAMES = {
  any: [],
  noPork: [/\bham\b/i],
  vegetarian: [MEAT],
  vegan: [MEAT, DAIRY, /egg|honey/i],
  milk: [DAIRY],
  egg: [/egg/i],
  fish: [/tuna|salmon/i],
  shellfish: [],
  treeNut: [/almond|granola/i],
  peanut: [/peanut|granola/i],
  wheat: [WHEAT],
  gluten: [WHEAT],
  soy: [/soy|tofu|edamame/i],
  sesame: [/hummus|bagel/i],
};
const MAX_UNIT_COUNTS = {
  cup: 3,
  tablespoon: 5,
  slice: 6,
  pot: 1,
  'small can': 1,
  piece: 2,
  item: 2,
};
const MAX_SMALL_ITEM_COUNTS = { pretzels: 8, crackers: 10, riceCakes: 4, apricots: 5, wrap: 3 };

const exclusionsArbitrary = fc.record({
  diet: fc.constantFrom(...dietSchema.options),
  allergens: fc.oneof(fc.subarray(ALLERGENS, { maxLength: 2 }), fc.subarray(ALLERGENS)),
});
const startTimeArbitrary = fc
  .oneof(
    { weight: 5, arbitrary: fc.integer({ min: 28, max: 84 }).map(quarter => quarter * 15) },
    { weight: 1, arbitrary: fc.integer({ min: 0, max: 1439 }) },
  )
  .map(formatMinute);
const sessionArbitrary = fc.tuple(
  fc.constantFrom('match', 'match', 'court', 'gym', 'recovery'),
  fc.option(startTimeArbitrary),
  fc.oneof(fc.constantFrom(30, 60, 90, 120), fc.integer({ min: 1, max: 300 })),
);

/** Expects `listViolations(plan, scenario)` to be empty for every generated day. */
function assertPlans(listViolations, { exclusions = exclusionsArbitrary, runCount = 300 } = {}) {
  const scenarioArbitrary = fc.record({
    sessions: fc.array(sessionArbitrary, { maxLength: 4 }),
    age: fc.oneof(fc.integer({ min: 6, max: 18 }), fc.constantFrom(12, 13, 35, null)),
    weightKg: fc.integer({ min: 200, max: 1200 }).map(tenths => tenths / 10),
    exclusions,
    sweatRate: fc.option(fc.integer({ min: 150, max: 3000 }), { freq: 2 }),
    isSweatTestHot: fc.boolean(),
    isHotDay: fc.boolean(),
    isHydrationLow: fc.boolean(),
    date: fc.integer({ min: 0, max: 20 }).map(offset => shiftDate(DATE, offset)),
  });
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const { sessions, sweatRate, isSweatTestHot, isHotDay, isHydrationLow, date, ...profile } =
        scenario;
      const sweatTests = sweatRate
        ? [{ date, isHotDay: isSweatTestHot, rateMlPerHour: sweatRate }]
        : [];
      const plan = buildPlan(
        sessions,
        { ...profile, sweatTests },
        { date, isHotDay, isHydrationLow },
      );
      expect(listViolations(plan, scenario).map(item => item.key ?? item.name ?? item)).toEqual([]);
    }),
    { seed: 6, numRuns: runCount },
  );
}

/** Lists the suggested dish and every swap of each step. */
function listOfferedDishes({ steps, profile }) {
  return steps.flatMap(step =>
    [step.dish, ...listDishOptions(step, profile.exclusions)]
      .filter(Boolean)
      .map(dish => ({ ...dish, step })),
  );
}

test('steps are in time order and have unique keys', () => {
  assertPlans(({ steps }) => {
    const instants = steps.filter(({ time }) => time).map(({ date, time }) => `${date} ${time}`);
    const keys = steps.map(({ planDate, key }) => planDate + key);
    return [
      ...instants.filter((instant, index) => instant < instants[index - 1]),
      ...keys.filter((key, index) => keys.indexOf(key) !== index),
    ];
  });
});

test('no meal or snack falls in a session', () => {
  assertPlans(({ steps, blocks }, { sessions }) => {
    const intervals = [
      ...sessions
        .filter(([, time]) => time)
        .map(([, time, durationMin]) => [toMinute(time), toMinute(time) + durationMin]),
      ...blocks.map(({ startMinute, endMinute }) => [startMinute, endMinute]),
    ];
    return steps.filter(
      ({ fuel, kind, minute }) =>
        fuel &&
        kind !== 'play' &&
        intervals.some(([start, end]) => minute >= start && minute < end),
    );
  });
});

test('two meals never share an hour, and no meal is in the hour before play', () => {
  assertPlans(({ steps, blocks }) =>
    steps
      .filter(({ kind }) => kind === 'meal' || kind === 'recovery')
      .filter(
        ({ minute }, index, meals) =>
          minute - meals[index - 1]?.minute <= 60 ||
          blocks.some(({ startMinute }) => minute <= startMinute && startMinute - minute < 60),
      ),
  );
});

test('the last play is followed within 60 minutes by 1 g/kg and 20 g protein', () => {
  assertPlans(({ steps, blocks }, { weightKg }) =>
    blocks
      .slice(-1)
      .filter(
        ({ endMinute }) =>
          !steps.some(
            ({ minute, fuel }) =>
              minute > endMinute &&
              minute <= endMinute + 60 &&
              fuel?.carbohydrateG === Math.round(weightKg) &&
              fuel.proteinG === 20,
          ),
      ),
  );
});

test('no 60 minutes hold more than 750 ml up to age 12, or 1,500 ml above', () => {
  assertPlans(({ steps, fluidRate }, { age, weightKg }) => {
    const limitMl = age === null || age <= 12 ? 750 : 1500;
    const firstMinute = steps[0].minute;
    const mlByMinute = new Array(steps.at(-1).minute - firstMinute + 1).fill(0);
    for (const { kind, minute, block, fluidMl } of steps) {
      const durationMin = kind === 'play' ? block.endMinute - minute : 1;
      for (let offset = 0; offset < durationMin; offset += 1) {
        mlByMinute[minute + offset - firstMinute] += fluidMl / durationMin;
      }
    }
    let windowMl = 0;
    const hourlyTotals = mlByMinute.map(
      (ml, index) => (windowMl += ml - (mlByMinute[index - 60] ?? 0)),
    );
    return [
      ...hourlyTotals.filter(ml => ml > limitMl + 0.001),
      ...[fluidRate.mlPerHour].filter(ml => ml > (weightKg < 30 ? 500 : limitMl)),
    ];
  });
});

test('every suggestion and swap respects the exclusions and meets its target in edible portions', () => {
  assertPlans(
    (plan, { exclusions: { diet, allergens } }) => {
      const patterns = [diet, ...allergens].flatMap(name => EXCLUDED_NAMES[name]);
      return listOfferedDishes(plan).flatMap(
        ({ name, servings, step: { fuel, fluidMl, kind, block } }) => {
          const hourCount =
            kind === 'play' ? Math.ceil((block.endMinute - block.startMinute) / 60) : 1;
          const failures = {
            excluded: servings.some(({ food }) =>
              patterns.some(pattern => pattern.test(food.name)),
            ),
            carbohydrate:
              Math.abs(sumNutrient(servings, 'carbohydrateG') - fuel.carbohydrateG) >
              Math.max(5, fuel.carbohydrateG / 10),
            protein: sumNutrient(servings, 'proteinG') < fuel.proteinG,
            fluid: sumNutrient(servings, 'fluidMl') > fluidMl,
            portion: servings.some(
              ({ food, unitCount }) =>
                unitCount % 0.25 !== 0 ||
                unitCount >
                  hourCount * (MAX_SMALL_ITEM_COUNTS[food.id] ?? MAX_UNIT_COUNTS[food.unit]),
            ),
          };
          return Object.keys(failures)
            .filter(key => failures[key])
            .map(key => `${name}: ${key}`);
        },
      );
    },
    { runCount: 250 },
  );
});

test('food in the four hours before play has at most 15 g fat and 10 g fibre', () => {
  assertPlans(({ steps, blocks }) =>
    steps.filter(
      ({ dish, minute }) =>
        dish &&
        blocks.some(({ startMinute }) => minute <= startMinute && startMinute - minute <= 240) &&
        (sumNutrient(dish.servings, 'fatG') > 15 || sumNutrient(dish.servings, 'fibreG') > 10),
    ),
  );
});

test('every step has a dish for any diet, and for any single allergen', () => {
  const exclusions = fc.constantFrom(
    ...dietSchema.options.map(diet => ({ diet, allergens: [] })),
    ...ALLERGENS.map(allergen => ({ diet: 'any', allergens: [allergen] })),
  );
  assertPlans(({ steps }) => steps.filter(({ fuel, dish }) => fuel && !dish), { exclusions });
});

function formatAllText(plan) {
  return [
    ...plan.fluidRate.reasons,
    ...plan.steps.flatMap(step => [
      step.title,
      step.note,
      step.dish && formatServings(step.dish),
      formatStepDrink(step, plan),
      formatStepSummary(step, plan),
    ]),
    formatPackingList(buildPackingList(plan, 'Sam')),
  ].join('\n');
}

test('no food is named before the allergy question is answered', () => {
  assertPlans(
    plan => [
      ...plan.steps.filter(({ dish }) => dish),
      ...(formatAllText(plan).match(/banana|bread|pasta|rice|milk|pretzel|sports drink|fruit/i) ??
        []),
    ],
    { exclusions: fc.constant(null), runCount: 100 },
  );
});

test('no text mentions calories, weight, caffeine or a supplement, or has a missing value', () => {
  assertPlans(
    plan =>
      formatAllText(plan).match(
        /calor|kcal|weight|caffeine|coffee|supplement|powder|NaN|undefined|Infinity/,
      ) ?? [],
    { runCount: 100 },
  );
});
