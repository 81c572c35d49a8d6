import type { DateKey } from '../common/dates';
import { buildNutritionPlan } from './plan';
import { buildPlanInput, type PlanSources } from './planInput';
import type { NutritionPlan } from './planTypes';

const MAX_CACHED_PLAN_COUNT = 12;

/** In order of last use, oldest first. */
const plansByInput = new Map<string, NutritionPlan>();

/**
 * Returns the plan of `date`. Equal inputs return the same object, so Today, the plan screen and
 * the reminders share one build, and an unrelated change of `sources` causes none.
 */
export function getScheduledPlan(sources: PlanSources, date: DateKey): NutritionPlan {
  const input = buildPlanInput(sources, date);
  const key = JSON.stringify(input);
  const plan = plansByInput.get(key) ?? buildNutritionPlan(input);
  plansByInput.delete(key);
  plansByInput.set(key, plan);
  if (plansByInput.size > MAX_CACHED_PLAN_COUNT) {
    const [oldestKey] = plansByInput.keys();
    plansByInput.delete(oldestKey);
  }
  return plan;
}
