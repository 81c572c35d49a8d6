import { canMeetTarget } from './dishes';
import type { MenuName } from './foods';
import { computeCarbohydrate, computeMealProtein } from './fuel';
import { toMinute } from './minutes';
import type { DayContext, FuelTarget, MealSlot, PlayBlock, StepDraft } from './planTypes';
import { MAX_MEAL_LEAD_MIN } from './playBlocks';

interface TimeWindow {
  title: string;
  earliestMinute: number;
  usualMinute: number;
  latestMinute: number;
}

function buildWindow(
  title: string,
  ...times: [earliest: string, usual: string, latest: string]
): TimeWindow {
  const [earliestMinute, usualMinute, latestMinute] = times.map(toMinute);
  return { title, earliestMinute, usualMinute, latestMinute };
}

export const MEAL_WINDOWS: Record<MealSlot, TimeWindow> = {
  breakfast: buildWindow('Breakfast', '06:30', '07:30', '10:00'),
  lunch: buildWindow('Lunch', '11:00', '12:30', '15:00'),
  dinner: buildWindow('Dinner', '17:00', '18:30', '20:45'),
};
/** A lunch that play displaces is eaten late instead of being skipped. */
const MEAL_SEARCH_WINDOWS: Record<MealSlot, TimeWindow> = {
  ...MEAL_WINDOWS,
  lunch: { ...MEAL_WINDOWS.lunch, latestMinute: toMinute('16:00') },
};
const MEAL_SLOTS = Object.keys(MEAL_WINDOWS) as MealSlot[];
const SNACK_WINDOWS = {
  morningSnack: buildWindow('Morning snack', '09:45', '10:15', '10:45'),
  afternoonSnack: buildWindow('Afternoon snack', '15:00', '15:45', '16:30'),
};

const MEAL_MENUS: Record<MealSlot, MenuName[]> = {
  breakfast: ['breakfast', 'plainBreakfast'],
  lunch: ['lunch', 'dinner'],
  dinner: ['dinner'],
};

export const MIN_MEAL_LEAD_MIN = 120;
const MEAL_TO_MEAL_MIN = 150;
const MEAL_TO_SNACK_MIN = 75;
const SNACK_INTERVAL_MIN = 120;
const SEARCH_INCREMENT_MIN = 15;

export function findMealSlot(minute: number): MealSlot | undefined {
  return MEAL_SLOTS.find(
    slot =>
      minute >= MEAL_WINDOWS[slot].earliestMinute && minute <= MEAL_WINDOWS[slot].latestMinute,
  );
}

export function getLightMenus(mealSlot: MealSlot | undefined): MenuName[] {
  return mealSlot === 'breakfast' ? MEAL_MENUS.breakfast : ['lightMeal', 'plainMeal'];
}

/** Returns the minute of `window` that is closest to its usual time and satisfies `isFree`. */
function findFreeMinute(
  { earliestMinute, usualMinute, latestMinute }: TimeWindow,
  isFree: (minute: number) => boolean,
): number | null {
  for (let offset = 0; offset <= latestMinute - earliestMinute; offset += SEARCH_INCREMENT_MIN) {
    for (const minute of [usualMinute + offset, usualMinute - offset]) {
      if (minute >= earliestMinute && minute <= latestMinute && isFree(minute)) {
        return minute;
      }
    }
  }
  return null;
}

/** Everything that precedes a match is light. Before training, only the last four hours are. */
function isBeforePlay(minute: number, blocks: PlayBlock[]): boolean {
  return blocks.some(
    ({ session, startMinute }) =>
      minute < startMinute &&
      (session.type === 'match' || startMinute - minute <= MAX_MEAL_LEAD_MIN),
  );
}

function buildMeal(
  { profile, blocks, mealDrinkMl, isMatchTomorrow }: DayContext,
  mealSlot: MealSlot,
  minute: number,
): StepDraft {
  const isLight = isBeforePlay(minute, blocks);
  const isEveningBefore = mealSlot === 'dinner' && isMatchTomorrow;
  const menuNames: MenuName[] = isEveningBefore
    ? ['starchyDinner', 'dinner']
    : MEAL_MENUS[mealSlot];
  const usualRuleName = blocks.length > 0 ? 'activeDayMeal' : 'restDayMeal';
  const fuel: FuelTarget = {
    carbohydrateG: computeCarbohydrate(
      isEveningBefore ? 'eveningBefore' : usualRuleName,
      profile.weightKg,
    ),
    proteinG: computeMealProtein(mealSlot, profile.weightKg),
    menuNames: isLight ? getLightMenus(mealSlot) : menuNames,
    isBeforePlay: isLight,
  };
  const meal: StepDraft = {
    key: mealSlot,
    kind: 'meal',
    title: MEAL_WINDOWS[mealSlot].title,
    minute,
    mealSlot,
    fluidMl: mealDrinkMl,
    note: isEveningBefore ? 'A bigger dinner stores fuel for the next day’s match.' : undefined,
    fuel,
  };
  // Before play, the limits on fat and fibre take priority over the protein target.
  return isLight && !canMeetTarget(meal, profile.exclusions)
    ? { ...meal, fuel: { ...fuel, proteinG: 0 } }
    : meal;
}

/** Fits the ordinary meals and snacks into the time that `playSteps` and `easyBlocks` leave. */
export function buildMealSteps(
  context: DayContext,
  playSteps: StepDraft[],
  easyBlocks: PlayBlock[],
): StepDraft[] {
  const { profile, blocks, mealDrinkMl } = context;
  const foodSteps = playSteps.filter(({ kind }) => kind !== 'play');
  const isOutsidePlay = (minute: number): boolean =>
    blocks.every(
      block => minute <= block.startMinute - MIN_MEAL_LEAD_MIN || minute > block.endMinute,
    ) && easyBlocks.every(block => minute <= block.startMinute - 30 || minute > block.endMinute);
  const findMinute = (
    window: TimeWindow,
    getIntervalMin: (step: StepDraft) => number,
  ): number | null =>
    findFreeMinute(
      window,
      minute =>
        isOutsidePlay(minute) &&
        foodSteps.every(step => Math.abs(step.minute - minute) >= getIntervalMin(step)),
    );

  for (const mealSlot of MEAL_SLOTS) {
    const minute = foodSteps.some(step => step.mealSlot === mealSlot)
      ? null
      : findMinute(MEAL_SEARCH_WINDOWS[mealSlot], ({ kind }) =>
          kind === 'meal' ? MEAL_TO_MEAL_MIN : MEAL_TO_SNACK_MIN,
        );
    if (minute !== null) {
      foodSteps.push(buildMeal(context, mealSlot, minute));
    }
  }
  for (const [key, window] of Object.entries(SNACK_WINDOWS)) {
    const minute = findMinute(window, () => SNACK_INTERVAL_MIN);
    if (minute !== null) {
      const isLight = isBeforePlay(minute, blocks);
      foodSteps.push({
        key,
        kind: 'snack',
        title: window.title,
        minute,
        fluidMl: mealDrinkMl,
        fuel: {
          carbohydrateG: computeCarbohydrate('snack', profile.weightKg),
          proteinG: 0,
          menuNames: isLight ? ['topUp'] : ['snack'],
          isBeforePlay: isLight,
        },
      });
    }
  }
  return foodSteps.filter(step => !playSteps.includes(step));
}
