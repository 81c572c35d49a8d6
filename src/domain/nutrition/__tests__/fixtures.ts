import { buildNutritionPlan } from '../plan';
import { buildPlanSession, buildSingleDayInput } from '../planInput';

export const DATE = '2026-07-11';

export function buildProfile({ age = 15, ...fields } = {}) {
  return {
    weightKg: 60,
    birthYear: age === null ? null : 2025 - age,
    exclusions: { diet: 'any', allergens: [] },
    bottleMl: 500,
    sweatTests: [],
    ...fields,
  };
}

/** Each session is `[type, startTime, durationMin]`. */
export function buildPlan(sessionRows, profileFields = {}, dayFields = {}) {
  const sessions = sessionRows.map(([type, startTime, durationMin], index) =>
    buildPlanSession(`s${index}`, { type, startTime, durationMin }),
  );
  return buildNutritionPlan(
    buildSingleDayInput(buildProfile(profileFields), { date: DATE, sessions, ...dayFields }),
  );
}

export const findStep = (plan, key) => plan.steps.findLast(step => step.key === key);
export const listStepLabels = plan =>
  plan.steps.map(({ timeLabel, title }) => `${timeLabel} ${title}`);
