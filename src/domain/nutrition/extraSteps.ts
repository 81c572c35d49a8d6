import { formatNumber } from '../common/format';
import { computeSum, roundToMultiple } from '../common/statistics';
import { MIN_BREAK_MIN } from './breakSteps';
import { findSweatRate, REHYDRATION_FACTOR } from './fluid';
import { toMinute } from './minutes';
import type { DayContext, StepDraft } from './planTypes';
import { MAX_SINGLE_DRINK_ML } from './stepParts';

const LOW_HYDRATION_ML_PER_KG = 5;
const LOW_HYDRATION_LEAD_MIN = 90;
const REHYDRATION_OFFSET_MIN = 80;
const MIN_HEAT_BREAK_MIN = 120;
const PRE_COOLING_LEAD_MIN = 15;
const REST_DAY_COOLING_MINUTE = toMinute('14:00');

function buildLowHydrationSteps(
  { profile, day, blocks: [block] }: DayContext,
  wakeMinute: number,
): StepDraft[] {
  if (!day.isHydrationLow || !block) {
    return [];
  }
  const volumeMl = roundToMultiple(LOW_HYDRATION_ML_PER_KG * profile.weightKg, 50);
  return [
    {
      key: 'extraDrink',
      kind: 'drink',
      title: 'Extra drink',
      minute: Math.max(wakeMinute, block.startMinute - LOW_HYDRATION_LEAD_MIN),
      block,
      fluidMl: Math.min(volumeMl, MAX_SINGLE_DRINK_ML),
      note: 'Added because hydration is low in today’s wellness log.',
    },
  ];
}

/** Replaces the sweat that the hourly limit leaves unreplaced during play. */
function buildRehydrationSteps({ profile, day, blocks, fluidRate }: DayContext): StepDraft[] {
  const block = blocks.at(-1);
  const sweatRate = findSweatRate(profile.sweatTests, day.date, day.isHotDay) ?? 0;
  const hours =
    computeSum(blocks.map(({ startMinute, endMinute }) => endMinute - startMinute)) / 60;
  const deficitMl = roundToMultiple((sweatRate - fluidRate.mlPerHour) * hours, 50);
  if (!block || deficitMl <= 0) {
    return [];
  }
  const advice =
    deficitMl > MAX_SINGLE_DRINK_ML
      ? 'One drink can’t put that back, so have salty food and sip when thirsty until bedtime.'
      : 'This and normal meals put it back.';
  return [
    {
      key: 'rehydration',
      kind: 'drink',
      title: 'Keep sipping',
      minute: block.endMinute + REHYDRATION_OFFSET_MIN,
      block,
      fluidMl: Math.min(REHYDRATION_FACTOR * deficitMl, MAX_SINGLE_DRINK_ML),
      note: `By the sweat test, play leaves you about ${formatNumber(deficitMl)} ml short. ${advice}`,
    },
  ];
}

function buildCoolingSteps({ blocks, mealDrinkMl }: DayContext): StepDraft[] {
  if (blocks.length === 0) {
    return [
      {
        key: 'cooling',
        kind: 'cooling',
        title: 'Cool off',
        minute: REST_DAY_COOLING_MINUTE,
        fluidMl: mealDrinkMl,
        note: 'An extra cold drink in the shade, because it is hot.',
      },
    ];
  }
  const preCooling: StepDraft = {
    key: 'cooling',
    kind: 'cooling',
    title: 'Start cool',
    minute: blocks[0].startMinute - PRE_COOLING_LEAD_MIN,
    block: blocks[0],
    fluidMl: 0,
    note: 'Wait in the shade with a cold, wet towel on your neck. Dizzy, sick or confused in the heat? Stop and tell an adult.',
  };
  const laterSteps = blocks.flatMap((block, index): StepDraft | [] => {
    const nextBlock = blocks.at(index + 1);
    const gapMin = (nextBlock?.startMinute ?? Infinity) - block.endMinute;
    const isBreakShort =
      nextBlock?.isTimed && nextBlock.session.type === 'match' && gapMin < MIN_HEAT_BREAK_MIN;
    return gapMin < MIN_BREAK_MIN
      ? []
      : {
          key: `cooling${index}`,
          kind: 'cooling',
          title: 'Cool down',
          minute: block.endMinute,
          block,
          fluidMl: 0,
          note: `Shade, a cold towel and a dry shirt.${isBreakShort ? ' In this heat, ask the referee for a 2-hour break.' : ''}`,
        };
  });
  return [preCooling, ...laterSteps];
}

/** Builds the steps that heat, a low hydration score and a sweat test add to `baseSteps`. */
export function buildExtraSteps(context: DayContext, baseSteps: StepDraft[]): StepDraft[] {
  const wakeMinute = Math.min(REST_DAY_COOLING_MINUTE, ...baseSteps.map(({ minute }) => minute));
  const saltStep: StepDraft = {
    key: 'salt',
    kind: 'salt',
    title: 'Add a little salt',
    minute: wakeMinute,
    block: baseSteps.find(({ minute }) => minute === wakeMinute)?.block,
    fluidMl: 0,
    note: 'Sweat takes salt with it, so add a pinch to meals on a hot day.',
  };
  return [
    ...buildLowHydrationSteps(context, wakeMinute),
    ...buildRehydrationSteps(context),
    ...(context.day.isHotDay ? [saltStep, ...buildCoolingSteps(context)] : []),
  ];
}
