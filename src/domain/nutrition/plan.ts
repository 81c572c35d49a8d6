import { type DateKey, MINUTES_PER_DAY, shiftDate } from '../common/dates';
import { formatDuration } from '../common/format';
import { computeSum } from '../common/statistics';
import { selectDishes } from './dishes';
import { buildExtraSteps } from './extraSteps';
import { applyHourlyLimit, computeFluidRate, getAgeBand } from './fluid';
import { computeCarbohydrate, RECOVERY_PROTEIN_G } from './fuel';
import { buildMealSteps } from './mealSteps';
import { formatMinute } from './minutes';
import type {
  DayContext,
  NutritionPlan,
  NutritionProfile,
  PlanDay,
  PlanInput,
  PlanStep,
  StepDraft,
} from './planTypes';
import { buildPlayBlocks, getDayType } from './playBlocks';
import { buildPlaySteps } from './playSteps';

interface DayDraft extends DayContext {
  steps: StepDraft[];
}

const DRINK_TARGET_INCREMENT_ML = 50;
const MEAL_TIME_LABELS = { breakfast: 'Morning', lunch: 'Midday', dinner: 'Evening' };

export function buildEmptyDay(date: DateKey): PlanDay {
  return { date, sessions: [], isHotDay: false, isHydrationLow: false, dishNamesByStepKey: {} };
}

function buildDayDraft(
  profile: NutritionProfile,
  day: PlanDay,
  isMatchTomorrow: boolean,
): DayDraft {
  const { blocks, easyBlocks } = buildPlayBlocks(day.sessions);
  const fluidRate = computeFluidRate(profile, day);
  const { mealDrinkMl } = getAgeBand(profile.birthYear, day.date);
  const context = { profile, day, blocks, fluidRate, mealDrinkMl, isMatchTomorrow };
  const playSteps = buildPlaySteps(context);
  const baseSteps = [...playSteps, ...buildMealSteps(context, playSteps, easyBlocks)];
  const steps = [...baseSteps, ...buildExtraSteps(context, baseSteps)].sort(
    (left, right) => left.minute - right.minute,
  );
  return { ...context, steps: applyHourlyLimit(steps, fluidRate.limitMlPerHour) };
}

function formatRelativeTime({ kind, minute, block, mealSlot }: StepDraft): string {
  if (kind === 'salt') {
    return 'All day';
  }
  if (!block) {
    return mealSlot ? MEAL_TIME_LABELS[mealSlot] : 'Between meals';
  }
  if (kind === 'play') {
    return 'During play';
  }
  if (minute < block.startMinute) {
    return `${formatDuration(block.startMinute - minute)} before`;
  }
  return minute === block.endMinute
    ? 'Straight after'
    : `${formatDuration(minute - block.endMinute)} after`;
}

function completeSteps(
  { profile, day, blocks }: DayContext,
  steps: StepDraft[],
  originalSteps: PlanStep[] = [],
): PlanStep[] {
  const dishes = profile.exclusions && selectDishes(steps, day, profile.exclusions, originalSteps);
  const isDayTimed = blocks.every(({ isTimed }) => isTimed);
  return steps.map(step => {
    const time = (step.block?.isTimed ?? isDayTimed) ? formatMinute(step.minute) : null;
    return {
      ...step,
      planDate: day.date,
      date: time ? shiftDate(day.date, Math.floor(step.minute / MINUTES_PER_DAY)) : day.date,
      time,
      timeLabel: time ?? formatRelativeTime(step),
      dish: dishes?.get(step.key) ?? null,
    };
  });
}

/** Takes the dinner from the previous day's own plan, so that the two plans agree. */
function buildEveningBefore(
  { profile, previousDay }: PlanInput,
  { blocks, steps }: DayDraft,
): PlanStep[] {
  const draft = buildDayDraft(profile, previousDay, true);
  const dinner = draft.steps.find(
    ({ mealSlot, minute }) => mealSlot === 'dinner' && minute - MINUTES_PER_DAY < steps[0].minute,
  );
  return completeSteps(draft, dinner ? [dinner] : []).map(step => ({
    ...step,
    kind: 'meal',
    title: 'Dinner the evening before',
    minute: step.minute - MINUTES_PER_DAY,
    block: undefined,
    isPacked: false,
    ...(!(blocks[0].isTimed && step.time) && {
      title: 'Dinner',
      time: null,
      timeLabel: 'Evening before',
    }),
  }));
}

export function buildNutritionPlan(input: PlanInput): NutritionPlan {
  const { profile, day, originalSessions, isMatchTomorrow } = input;
  const dayType = getDayType(day.sessions);
  const draft = buildDayDraft(profile, day, isMatchTomorrow);
  const originalDraft =
    originalSessions &&
    buildDayDraft(profile, { ...day, sessions: originalSessions }, isMatchTomorrow);
  const originalSteps = originalDraft && completeSteps(originalDraft, originalDraft.steps);
  const totalFluidMl = computeSum(draft.steps.map(({ fluidMl }) => fluidMl));
  return {
    profile,
    day,
    dayType,
    preMatchCarbohydrateG: computeCarbohydrate('preMatch', profile.weightKg),
    recoveryCarbohydrateG: computeCarbohydrate('recovery', profile.weightKg),
    recoveryProteinG: RECOVERY_PROTEIN_G,
    fluidRate: draft.fluidRate,
    drinkTargetMl: totalFluidMl - (totalFluidMl % DRINK_TARGET_INCREMENT_ML),
    blocks: draft.blocks,
    steps: [
      ...(dayType === 'matchday' ? buildEveningBefore(input, draft) : []),
      ...completeSteps(draft, draft.steps, originalSteps),
    ],
  };
}
