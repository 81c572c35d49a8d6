import type { DateKey } from '../common/dates';
import { buildNutritionPlan } from './plan';
import { buildPlanInput, type PlanSources } from './planInput';
import type { NutritionPlan } from './planTypes';

const plansBySources = new WeakMap<PlanSources, Record<DateKey, NutritionPlan>>();

/** Returns the plan of `date`, built once for each `sources` object. */
export function getScheduledPlan(sources: PlanSources, date: DateKey): NutritionPlan {
  const plans = plansBySources.get(sources) ?? {};
  plansBySources.set(sources, plans);
  return (plans[date] ??= buildNutritionPlan(buildPlanInput(sources, date)));
}
