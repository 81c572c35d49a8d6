import { clampValue } from '../common/statistics';

type WeightRule = readonly [gramsPerKg: number, minG: number, maxG: number];

const CARBOHYDRATE_RULES = {
  preMatch: [1.5, 0, Infinity],
  recovery: [1, 0, Infinity],
  lightMeal: [1, 25, 100],
  breakSnack: [0.75, 20, 60],
  snack: [0.5, 15, 40],
  quickBreak: [0.3, 10, 25],
  restDayMeal: [1.25, 45, 110],
  activeDayMeal: [1.5, 50, 120],
  eveningBefore: [2, 60, 150],
} satisfies Record<string, WeightRule>;

const PROTEIN_RULES = {
  breakfast: [0.3, 8, 20],
  lunch: [0.4, 10, 25],
  dinner: [0.4, 10, 30],
} satisfies Record<string, WeightRule>;

export type CarbohydrateRuleName = keyof typeof CARBOHYDRATE_RULES;

export const RECOVERY_PROTEIN_G = 20;
export const LONG_PLAY_MIN = 60;
const HOURLY_PLAY_RULE: WeightRule = [1, 0, 30];

function applyWeightRule([gramsPerKg, minG, maxG]: WeightRule, weightKg: number): number {
  return Math.round(clampValue(gramsPerKg * weightKg, minG, maxG));
}

export function computeCarbohydrate(ruleName: CarbohydrateRuleName, weightKg: number): number {
  return applyWeightRule(CARBOHYDRATE_RULES[ruleName], weightKg);
}

export function computeMealProtein(mealSlot: keyof typeof PROTEIN_RULES, weightKg: number): number {
  return applyWeightRule(PROTEIN_RULES[mealSlot], weightKg);
}

export function computePlayCarbohydrate(durationMin: number, weightKg: number): number {
  return Math.round((applyWeightRule(HOURLY_PLAY_RULE, weightKg) * durationMin) / 60);
}
