import { clampValue, computeSum } from '../common/statistics';
import { buildBreakSteps, MIN_BREAK_MIN } from './breakSteps';
import type { MenuName } from './foods';
import {
  computeCarbohydrate,
  computePlayCarbohydrate,
  LONG_PLAY_MIN,
  RECOVERY_PROTEIN_G,
} from './fuel';
import { findMealSlot, getLightMenus, MEAL_WINDOWS, MIN_MEAL_LEAD_MIN } from './mealSteps';
import { toMinute } from './minutes';
import type { DayContext, StepDraft } from './planTypes';
import { MAX_MEAL_LEAD_MIN } from './playBlocks';
import {
  buildLightFuel,
  buildTopUp,
  computeAfterPlayDrink,
  DEFAULT_MEAL_LEAD_MIN,
} from './stepParts';

const FULL_MEAL_LEAD_MIN = 90;
const EARLIEST_SMALL_MEAL_MINUTE = toMinute('06:00');
/** After play that ends later than this, there is no time for a recovery snack and then dinner. */
const LATE_FINISH_MINUTE = toMinute('19:15');
/** From this gap on, recovery and the next meal before play are separate steps. */
const SEPARATE_MEALS_GAP_MIN = 300;
const MIN_PLAY_CARBOHYDRATE_G = 10;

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
      note: 'Long play needs a bite at each break.',
      fuel: {
        carbohydrateG,
        proteinG: 0,
        menuNames: ['changeover', 'topUp'],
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
