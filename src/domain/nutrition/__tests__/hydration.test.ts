import { exclusionsFormSchema, weightFormSchema } from '../forms';
import {
  getBaseDrinkTarget,
  getHydrationStatus,
  getPlanDrinkTarget,
  listDailyTotals,
} from '../hydration';
import { createSweatTestSchema, formatRehydrationAdvice } from '../sweatTest';
import { buildPlan, DATE } from './fixtures';

describe('sweat test', () => {
  const input = {
    unit: 'kg',
    weightBefore: '42,0',
    weightAfter: '41.5',
    drinkMl: '475',
    durationMin: '90',
    isHotDay: false,
  };
  const parseTest = changes => createSweatTestSchema(42).safeParse({ ...input, ...changes });

  test('gives the rate and 1.5 litres for each kg lost, without the weights', () => {
    const { data } = parseTest({});
    expect(data).toEqual({
      rateMlPerHour: 650,
      isHotDay: false,
      rehydrationMl: 750,
      hasGainedWeight: false,
    });
    expect(formatRehydrationAdvice(data, 650)).toMatch('750 ml in all over the next 2 hours');
    expect(formatRehydrationAdvice({ ...data, rehydrationMl: 2400 }, 750)).toMatch('4 hours');
  });

  test('an empty form reports every field at once', () => {
    const blankFields = { weightBefore: '', weightAfter: '', drinkMl: '', durationMin: '' };
    expect(parseTest(blankFields).error.issues.flatMap(({ path }) => path)).toEqual(
      Object.keys(blankFields),
    );
  });

  test('pounds give the same rate', () => {
    expect(
      parseTest({ unit: 'lb', weightBefore: '92.6', weightAfter: '91.5' }).data.rateMlPerHour,
    ).toBe(650);
  });

  test.each([
    [{ weightBefore: '41.5', weightAfter: '42' }, 'weightAfter', /swapped/],
    [{ weightBefore: '92.6', weightAfter: '91.5' }, 'weightBefore', /kg and lb/],
    [{ weightAfter: '415' }, 'weightAfter', /decimal point/],
    [{ weightAfter: '31.5' }, 'weightAfter', /typing slip/],
    [{ drinkMl: '1' }, 'drinkMl', /not litres/],
    [{ drinkMl: '0.5' }, 'drinkMl', /not litres/],
    [{ durationMin: '2' }, 'durationMin', /not hours/],
    [{ weightAfter: '42', drinkMl: '0' }, 'drinkMl', /drink missing/],
    [{ drinkMl: '4750' }, 'durationMin', /too high/],
  ])('refuses %j', (changes, field, message) => {
    expect(parseTest(changes).error.issues).toMatchObject([
      { path: [field], message: expect.stringMatching(message) },
    ]);
  });
});

test.each([
  [' 42,5 ', 'kg', 42.5],
  ['60 kg', 'kg', 60],
  ['132.3', 'lb', 60],
  ['132 lb', 'kg', undefined],
  ['600', 'kg', undefined],
  ['20', 'lb', undefined],
  ['', 'kg', undefined],
])('the weight "%s" in %s is %s kg', (weight, unit, weightKg) => {
  expect(weightFormSchema.safeParse({ weight, unit }).data?.weightKg).toBe(weightKg);
});

test('the allergy question needs an explicit answer', () => {
  expect(
    [null, []].map(allergens => exclusionsFormSchema.safeParse({ diet: 'any', allergens }).success),
  ).toEqual([false, true]);
});

test.each([8, 12, 15])('without a weight, the target at age %i is that of a rest day', age => {
  const plan = buildPlan([], { age });
  const { targetMl, limitMlPerHour } = getPlanDrinkTarget(plan);
  expect(getBaseDrinkTarget(plan.profile.birthYear, DATE)).toMatchObject({
    targetMl,
    limitMlPerHour,
  });
});

describe('the bottle', () => {
  const nowMs = 86_400_000;
  const getStatus = (volumeMl, ageMin = 120) =>
    getHydrationStatus(
      [{ date: DATE, volumeMl, updatedAt: nowMs - ageMin * 60_000 }],
      { targetMl: 1500, limitMlPerHour: 750 },
      nowMs,
    );

  test('shows the same at the target and over it', () => {
    expect(getStatus(1500).fillFraction).toBe(1);
    expect(getStatus(2000)).toEqual({ ...getStatus(1500), totalMl: 2000 });
  });

  test('states no remainder under the target', () => {
    expect(getStatus(300)).toMatchObject({
      fillFraction: 0.2,
      message: expect.not.stringMatching(/\d/),
    });
  });

  test('warns only while the last hour is over the limit', () => {
    expect(
      [getStatus(750, 10), getStatus(800, 10), getStatus(800, 60)].map(
        status => status.isOverHourlyLimit,
      ),
    ).toEqual([false, true, false]);
  });
});

test('a day without drinks is a gap in the week', () => {
  const drinks = ['2026-07-04', '2026-07-05', DATE, DATE].map(date => ({ date, volumeMl: 250 }));
  expect(listDailyTotals(drinks, DATE).map(({ totalMl }) => totalMl)).toEqual([
    250,
    null,
    null,
    null,
    null,
    null,
    500,
  ]);
});
