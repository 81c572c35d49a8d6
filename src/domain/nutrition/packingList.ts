import { PERISHABLE_FOOD_IDS } from '../../data/foods/tags';
import { formatCount, formatDate } from '../common/format';
import { groupByKey } from '../common/records';
import { computeSum } from '../common/statistics';
import { type Serving, sumNutrient } from './foods';
import {
  CHECK_LABELS_MESSAGE,
  DAY_TYPE_LABELS,
  formatExclusions,
  formatFuel,
  formatServing,
  formatServings,
  formatVolume,
} from './labels';
import type { NutritionPlan, PlanStep } from './planTypes';

export interface PackingItem {
  /** Changes with the item's content, so that a swapped dish is no longer ticked. */
  key: string;
  label: string;
  detail?: string;
  occasion?: string;
}

interface PackingList {
  title: string;
  exclusions: string;
  dayLabel: string;
  sections: { title: string; items: PackingItem[] }[];
  /** The total of each packed food, for shopping. */
  totals: string[];
}

function buildFoodItem({ key, kind, title, time, block, dish, fuel }: PlanStep): PackingItem | [] {
  if (!fuel) {
    return [];
  }
  const blockLabel = block?.label.toLowerCase();
  const stepLabel = kind === 'play' ? `During ${blockLabel}` : title;
  return {
    key: `${key}:${dish?.name}`,
    label: dish?.name ?? 'A usual safe food',
    detail: dish ? formatServings(dish) : formatFuel(fuel),
    occasion: time ? `${time} ${stepLabel}` : stepLabel,
  };
}

function listKit({ day }: NutritionPlan, servings: Serving[]): PackingItem[] {
  const needsCooling =
    day.isHotDay || servings.some(({ food }) => PERISHABLE_FOOD_IDS.includes(food.id));
  return [
    ...(needsCooling ? ['Cool bag with ice packs'] : []),
    ...(day.isHotDay ? ['Small towel to wet', 'Spare shirt', 'Hat and sun cream'] : []),
  ].map(label => ({ key: label, label }));
}

/** Lists what is eaten and drunk away from home: around play, or a rest day's snacks. */
export function buildPackingList(plan: NutritionPlan, displayName: string): PackingList {
  const { profile, day, dayType } = plan;
  const steps = plan.steps.filter(
    ({ isPacked, kind }) => isPacked || kind === 'snack' || kind === 'drink',
  );
  const servings = steps.flatMap(({ dish }) => dish?.servings ?? []);
  const waterMl =
    computeSum(steps.map(({ fluidMl }) => fluidMl)) - sumNutrient(servings, 'fluidMl');
  const water: PackingItem = {
    key: 'water',
    label: `${formatVolume(Math.max(1, Math.ceil(waterMl / 100)) * 100)} of water`,
    detail: `${formatCount(Math.max(1, Math.ceil(waterMl / profile.bottleMl)), 'fill')} of a ${formatVolume(profile.bottleMl)} bottle`,
  };
  return {
    title: `Packing list for ${displayName}`,
    exclusions: formatExclusions(profile.exclusions),
    dayLabel: `${DAY_TYPE_LABELS[dayType]}, ${formatDate(day.date)}`,
    sections: [
      { title: 'Drink', items: [water] },
      { title: 'Food', items: steps.flatMap(buildFoodItem) },
      { title: 'Also bring', items: listKit(plan, servings) },
    ].filter(({ items }) => items.length > 0),
    totals: [...groupByKey(servings, ({ food }) => food)].map(([food, group]) =>
      formatServing({ food, unitCount: computeSum(group.map(({ unitCount }) => unitCount)) }),
    ),
  };
}

function formatItem({ label, detail, occasion }: PackingItem): string {
  return `- ${occasion ? `${occasion}: ` : ''}${label}${detail ? ` (${detail})` : ''}`;
}

export function formatPackingList({
  title,
  exclusions,
  dayLabel,
  sections,
  totals,
}: PackingList): string {
  return [
    [title, exclusions, dayLabel],
    ...sections.map(section => [section.title, ...section.items.map(formatItem)]),
    ...(totals.length > 0 ? [['To buy', ...totals.map(total => `- ${total}`)]] : []),
    [CHECK_LABELS_MESSAGE],
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
