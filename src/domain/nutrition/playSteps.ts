import { formatDuration } from '../common/format';
import { clampValue, computeSum, roundToMultiple } from '../common/statistics';
import type { MenuName } from './foods';
import {
  type CarbohydrateRuleName,
  computeCarbohydrate,
  computePlayCarbohydrate,
  LONG_PLAY_MIN,
  RECOVERY_PROTEIN_G,
} from './fuel';
import { findMealSlot, getLightMenus, MEAL_WINDOWS, MIN_MEAL_LEAD_MIN } from './mealSteps';
import { toMinute } from './minutes';
import type { DayContext, FuelTarget, PlayBlock, StepDraft } from './planTypes';
import { MAX_MEAL_LEAD_MIN } from './playBlocks';

const DEFAULT_MEAL_LEAD_MIN = 150;
const FULL_MEAL_LEAD_MIN = 90;
const EARLIEST_SMALL_MEAL_MINUTE = toMinute('06:00');
/** After play that ends later than this, there is no time for a recovery snack and then dinner. */
const LATE_FINISH_MINUTE = toMinute('19:15');
export const MIN_BREAK_MIN = 15;
/** From this gap on, recovery and the next meal before play are separate steps. */
const SEPARATE_MEALS_GAP_MIN = 300;
const MIN_PLAY_CARBOHYDRATE_G = 10;
const AFTER_PLAY_ML_PER_KG_HOUR = 4;
export const MAX_SINGLE_DRINK_ML = 500;

interface BreakTier {
  minGapMin: number;
  offsetMin: number;
  kind: 'meal' | 'snack';
  title: string;
  advice: string;
  ruleName: CarbohydrateRuleName;
  menuNames: MenuName[];
}

const BREAK_TIERS: BreakTier[] = [
  {
    minGapMin: 180,
    offsetMin: 20,
    kind: 'meal',
    title: 'Meal in the break',
    advice: 'one meal to recover and to fuel up again',
    ruleName: 'preMatch',
    menuNames: ['packedMeal', 'plainMeal'],
  },
  {
    minGapMin: 120,
    offsetMin: 15,
    kind: 'meal',
    title: 'Light meal in the break',
    advice: 'time for a light meal, so eat it early',
    ruleName: 'lightMeal',
    menuNames: ['packedMeal', 'break', 'plainMeal'],
  },
  {
    minGapMin: 60,
    offsetMin: 10,
    kind: 'snack',
    title: 'Snack in the break',
    advice: 'enough for a snack, too short for a meal',
    ruleName: 'breakSnack',
    menuNames: ['break'],
  },
  {
    minGapMin: MIN_BREAK_MIN,
    offsetMin: 5,
    kind: 'snack',
    title: 'Quick refuel',
    advice: 'just sips and a few bites',
    ruleName: 'quickBreak',
    menuNames: ['changeover', 'topUp'],
  },
];

function buildLightFuel(
  { profile }: DayContext,
  ruleName: CarbohydrateRuleName,
  menuNames: MenuName[],
): FuelTarget {
  const carbohydrateG = computeCarbohydrate(ruleName, profile.weightKg);
  return { carbohydrateG, proteinG: 0, menuNames, isBeforePlay: true };
}

function computeAfterPlayDrink({ profile, mealDrinkMl }: DayContext, block: PlayBlock): number {
  const hours = (block.endMinute - block.startMinute) / 60;
  const volumeMl = roundToMultiple(AFTER_PLAY_ML_PER_KG_HOUR * profile.weightKg * hours, 50);
  return clampValue(volumeMl, mealDrinkMl, MAX_SINGLE_DRINK_ML);
}

function buildTopUp(context: DayContext, index: number, mealMinute: number): StepDraft {
  const block = context.blocks[index];
  const leadMin = block.startMinute - mealMinute > DEFAULT_MEAL_LEAD_MIN ? 60 : 30;
  return {
    key: `topUp${index}`,
    kind: 'snack',
    title: 'Top-up',
    minute: block.startMinute - leadMin,
    block,
    isPacked: true,
    fluidMl: roundToMultiple(context.mealDrinkMl / 2, 50),
    fuel: buildLightFuel(context, 'snack', ['topUp']),
  };
}

/** Prefers a usual mealtime two to four hours ahead. An early start shortens the lead, not sleep. */
function findFirstMealMinute(startMinute: number): number {
  const wakeMinute = MEAL_WINDOWS.breakfast.earliestMinute;
  if (startMinute - MIN_MEAL_LEAD_MIN < wakeMinute) {
    const minute = Math.min(wakeMinute, startMinute - 60);
    return minute >= EARLIEST_SMALL_MEAL_MINUTE ? minute : startMinute - 30;
  }
  const usualMinute = Object.values(MEAL_WINDOWS)
    .map(window => ({
      window,
      minute: clampValue(
        window.usualMinute,
        startMinute - MAX_MEAL_LEAD_MIN,
        startMinute - MIN_MEAL_LEAD_MIN,
      ),
    }))
    .filter(
      ({ window, minute }) => minute >= window.earliestMinute && minute < window.usualMinute + 90,
    )
    .at(-1)?.minute;
  return usualMinute ?? startMinute - DEFAULT_MEAL_LEAD_MIN;
}

function buildStepsBefore(context: DayContext, index: number, minute: number): StepDraft[] {
  const block = context.blocks[index];
  const leadMin = block.startMinute - minute;
  const mealSlot = findMealSlot(Math.max(minute, MEAL_WINDOWS.breakfast.earliestMinute));
  const isMatchAhead = context.blocks.slice(index).some(({ session }) => session.type === 'match');
  const meal: StepDraft = {
    key: `meal${index}`,
    kind: 'meal',
    title: `${block.session.type === 'match' ? 'Pre-match' : 'Pre-training'} ${(block.isTimed && mealSlot) || 'meal'}`,
    minute,
    block,
    mealSlot,
    fluidMl: context.mealDrinkMl,
  };
  if (leadMin < FULL_MEAL_LEAD_MIN) {
    const note = 'Smaller than usual, because play starts early and sleep matters more.';
    return leadMin < 60
      ? [
          {
            ...meal,
            note,
            kind: 'snack',
            title: 'Early snack',
            mealSlot: undefined,
            fuel: buildLightFuel(context, 'snack', ['topUp']),
          },
        ]
      : [{ ...meal, note, fuel: buildLightFuel(context, 'lightMeal', getLightMenus(mealSlot)) }];
  }
  if (!mealSlot && !isMatchAhead) {
    return [buildTopUp(context, index, -Infinity)];
  }
  const isPacked = index > 0 && isMatchAhead;
  const menuNames: MenuName[] = isPacked ? ['packedMeal', 'plainMeal'] : getLightMenus(mealSlot);
  const fuel = buildLightFuel(context, isMatchAhead ? 'preMatch' : 'activeDayMeal', menuNames);
  return [{ ...meal, isPacked, fuel }, buildTopUp(context, index, minute)];
}

function buildPlay({ profile, day, blocks, fluidRate }: DayContext, index: number): StepDraft {
  const block = blocks[index];
  const durationMin = block.endMinute - block.startMinute;
  const continuousMin = computeSum(
    blocks
      .filter(
        other =>
          other.startMinute - block.endMinute < MIN_BREAK_MIN &&
          block.startMinute - other.endMinute < MIN_BREAK_MIN,
      )
      .map(({ startMinute, endMinute }) => endMinute - startMinute),
  );
  const carbohydrateG = computePlayCarbohydrate(durationMin, profile.weightKg);
  const needsFuel = continuousMin > LONG_PLAY_MIN && carbohydrateG >= MIN_PLAY_CARBOHYDRATE_G;
  return {
    key: `play${index}`,
    kind: 'play',
    title: block.label,
    minute: block.startMinute,
    block,
    isPacked: true,
    fluidMl: Math.floor((fluidRate.mlPerHour * durationMin) / 60),
    ...(needsFuel && {
      note: 'Play lasts over an hour, so add a little fuel at each break.',
      fuel: {
        carbohydrateG,
        proteinG: 0,
        menuNames: ['changeover'],
        isBeforePlay: true,
        prefersSalt: day.isHotDay,
      },
    }),
  };
}

function buildRecovery(context: DayContext, index: number, hasDinner: boolean): StepDraft {
  const block = context.blocks[index];
  const isDinner = !hasDinner && block.endMinute > LATE_FINISH_MINUTE;
  const minute = block.endMinute + (isDinner ? 40 : 15);
  return {
    key: `recovery${index}`,
    kind: 'recovery',
    title: isDinner ? 'Recovery dinner' : 'Recovery',
    minute,
    block,
    mealSlot: isDinner ? 'dinner' : undefined,
    isPacked: !isDinner,
    fluidMl: computeAfterPlayDrink(context, block),
    note: `Eat within 60 minutes of finishing.${isDinner ? ' Still hungry? Have seconds.' : ''}`,
    fuel: {
      carbohydrateG: computeCarbohydrate('recovery', context.profile.weightKg),
      proteinG: RECOVERY_PROTEIN_G,
      menuNames: isDinner ? ['dinner', 'recovery'] : ['recovery'],
      isBeforePlay: false,
    },
  };
}

function buildBreakSteps(context: DayContext, index: number): StepDraft[] {
  const [block, nextBlock] = context.blocks.slice(index);
  const gapMin = nextBlock.startMinute - block.endMinute;
  const tier = BREAK_TIERS.find(({ minGapMin }) => gapMin >= minGapMin);
  if (!tier) {
    return [];
  }
  const minute = block.endMinute + tier.offsetMin;
  const step: StepDraft = {
    key: `break${index}`,
    kind: tier.kind,
    title: tier.title,
    minute,
    block,
    isPacked: true,
    fluidMl: computeAfterPlayDrink(context, block),
    note:
      block.isTimed && nextBlock.isTimed
        ? `The break is ${formatDuration(gapMin)}: ${tier.advice}.`
        : 'Sized for a break of 1 to 2 hours. With start times, it fits the real break.',
    fuel: {
      ...buildLightFuel(context, tier.ruleName, tier.menuNames),
      prefersSalt: context.day.isHotDay,
    },
  };
  return tier.kind === 'meal'
    ? [{ ...step, mealSlot: findMealSlot(minute) }, buildTopUp(context, index + 1, minute)]
    : [step];
}

/** Builds the food and drink before, during, between and after the day's blocks. */
export function buildPlaySteps(context: DayContext): StepDraft[] {
  const steps: StepDraft[] = [];
  context.blocks.forEach((block, index, blocks) => {
    if (index === 0) {
      steps.push(...buildStepsBefore(context, index, findFirstMealMinute(block.startMinute)));
    } else if (block.startMinute - blocks[index - 1].endMinute >= SEPARATE_MEALS_GAP_MIN) {
      steps.push(...buildStepsBefore(context, index, block.startMinute - DEFAULT_MEAL_LEAD_MIN));
    }
    steps.push(buildPlay(context, index));
    if ((blocks[index + 1]?.startMinute ?? Infinity) - block.endMinute >= SEPARATE_MEALS_GAP_MIN) {
      const hasDinner = steps.some(({ mealSlot }) => mealSlot === 'dinner');
      steps.push(buildRecovery(context, index, hasDinner));
    } else {
      steps.push(...buildBreakSteps(context, index));
    }
  });
  return steps;
}
