import { formatDuration } from '../common/format';
import { canMeetTarget } from './dishes';
import type { MenuName } from './foods';
import { type CarbohydrateRuleName, RECOVERY_PROTEIN_G } from './fuel';
import { findMealSlot } from './mealSteps';
import type { DayContext, StepDraft } from './planTypes';
import { buildLightFuel, buildTopUp, computeAfterPlayDrink } from './stepParts';

export const MIN_BREAK_MIN = 15;

interface BreakTier {
  minGapMin: number;
  offsetMin: number;
  kind: 'meal' | 'snack';
  title: string;
  advice: string;
  ruleName: CarbohydrateRuleName;
  menuNames: MenuName[];
  includesRecovery?: boolean;
}

const BREAK_TIERS: BreakTier[] = [
  {
    minGapMin: 180,
    offsetMin: 20,
    kind: 'meal',
    title: 'Meal in the break',
    advice: 'one meal to recover and to fuel up again',
    includesRecovery: true,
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
    menuNames: ['packedMeal', 'plainMeal', 'break'],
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

/** Fuel for the next play comes first, so protein is added only if a low-fat dish can supply it. */
function addRecoveryProtein({ profile: { exclusions } }: DayContext, step: StepDraft): StepDraft {
  const fuel = step.fuel && { ...step.fuel, proteinG: RECOVERY_PROTEIN_G };
  return canMeetTarget({ ...step, fuel }, exclusions)
    ? { ...step, fuel }
    : { ...step, note: `${step.note} The protein waits until after play, to keep this light.` };
}

/** Builds what fits between the block at `index` and the next one. */
export function buildBreakSteps(context: DayContext, index: number): StepDraft[] {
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
  if (tier.kind === 'snack') {
    return [step];
  }
  const meal = { ...step, mealSlot: findMealSlot(minute) };
  return [
    tier.includesRecovery ? addRecoveryProtein(context, meal) : meal,
    buildTopUp(context, index + 1, minute),
  ];
}
