import { z } from 'zod';
import { userSchema } from '../../src/domain/account/user';
import { dateKeySchema, getMinimumAge, timeOfDaySchema } from '../../src/domain/common/dates';
import { roundToDigits } from '../../src/domain/common/statistics';
import type { Serving } from '../../src/domain/nutrition/foods';
import { formatServing, NO_DISH_MESSAGE } from '../../src/domain/nutrition/labels';
import { buildNutritionPlan } from '../../src/domain/nutrition/plan';
import {
  buildPlanSession,
  buildSingleDayInput,
  mergeSettings,
} from '../../src/domain/nutrition/planInput';
import type { NutritionPlan, PlanStep } from '../../src/domain/nutrition/planTypes';
import { dietSchema, exclusionsSchema, sweatTestSchema } from '../../src/domain/nutrition/schemas';
import { sessionDetailsSchema } from '../../src/domain/training/schemas';
import { readJsonFile } from './readJsonFile';

const MAX_AGE = 120;

function isPossibleAge(age: number): boolean {
  return age >= 0 && age < MAX_AGE;
}

const inputSchema = z
  .object({
    date: dateKeySchema,
    isHotDay: z.boolean().nullish().transform(Boolean),
    isHydrationLow: z.boolean().nullish().transform(Boolean),
    player: z.object({
      birthYear: z.int().nullish(),
      weightKg: userSchema.shape.weightKg.unwrap(),
      diet: dietSchema.nullish(),
      allergens: exclusionsSchema.shape.allergens.nullish(),
      sweatRateMlPerHour: z
        .number()
        .transform(Math.round)
        .pipe(sweatTestSchema.shape.rateMlPerHour)
        .nullish(),
    }),
    sessions: z
      .array(
        sessionDetailsSchema
          .pick({ type: true, durationMin: true })
          .extend({ startTime: timeOfDaySchema.nullable().default(null) }),
      )
      .nullish(),
  })
  .refine(
    ({ date, player: { birthYear } }) =>
      !birthYear || isPossibleAge(getMinimumAge(birthYear, date)),
    {
      path: ['player', 'birthYear'],
      message: `Expected a four-digit year within ${MAX_AGE} years before date`,
      when: ({ issues }) => issues.length === 0,
    },
  );

function describeServing(serving: Serving): object {
  const { food, unitCount } = serving;
  const nutrientNames = ['carbohydrateG', 'proteinG', 'fatG', 'fibreG', 'sodiumMg'] as const;
  return {
    name: food.name,
    ndbNumber: food.ndbNumber,
    amount: formatServing(serving),
    portionCount: unitCount / food.unitsPerPortion,
    ...Object.fromEntries(
      nutrientNames.map(name => [name, roundToDigits(food[name] * unitCount, 4)]),
    ),
  };
}

function describeStep(
  { date, time, timeLabel, kind, title, fuel, fluidMl, dish, note }: PlanStep,
  { profile }: NutritionPlan,
): object {
  const notes = [note, fuel && profile.exclusions && !dish && NO_DISH_MESSAGE].filter(Boolean);
  return {
    date,
    time,
    timeLabel,
    kind,
    title,
    carbohydrateG: fuel?.carbohydrateG ?? 0,
    proteinG: fuel?.proteinG ?? 0,
    fluidMl,
    note: notes.join(' ') || null,
    dishName: dish?.name ?? null,
    foods: dish?.servings.map(describeServing) ?? [],
  };
}

/** `sweatRateMlPerHour` counts as a test taken on `date`, in that day's weather. */
export async function inspectFile(filePath: string): Promise<object> {
  const { player, sessions, ...day } = await readJsonFile(filePath, inputSchema);
  const { weightKg, allergens, sweatRateMlPerHour: rateMlPerHour } = player;
  const settings = mergeSettings([
    ...(allergens ? [{ kind: 'exclusions' as const, diet: player.diet ?? 'any', allergens }] : []),
    ...(rateMlPerHour ? [{ kind: 'sweatTest' as const, ...day, rateMlPerHour }] : []),
  ]);
  const plan = buildNutritionPlan(
    buildSingleDayInput(
      { ...settings, weightKg, birthYear: player.birthYear ?? null },
      {
        ...day,
        sessions: (sessions ?? []).map((session, index) =>
          buildPlanSession(String(index), session),
        ),
      },
    ),
  );
  return {
    dayType: plan.dayType,
    preMatchCarbohydrateG: plan.preMatchCarbohydrateG,
    fluidMlPerHour: plan.fluidRate.mlPerHour,
    fluidLabel: plan.fluidRate.label,
    fluidReasons: plan.fluidRate.reasons,
    recoveryCarbohydrateG: plan.recoveryCarbohydrateG,
    recoveryProteinG: plan.recoveryProteinG,
    drinkTargetMl: plan.drinkTargetMl,
    planItems: plan.steps.map(step => describeStep(step, plan)),
  };
}
