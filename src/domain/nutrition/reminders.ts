import { toLocalDate } from '../common/dates';
import type { Reminder } from '../reminders/reminder';
import { formatStepSummary } from './labels';
import type { NutritionPlan } from './planTypes';
import { listIntakeSteps } from './timing';

/** Omits the evening before, which is the dinner of the previous day's plan. */
export function listPlanReminders(plan: NutritionPlan): Reminder[] {
  return listIntakeSteps(plan).flatMap(step =>
    step.time && step.planDate === plan.day.date
      ? {
          id: `${step.planDate}_${step.key}`,
          title: step.title,
          body: formatStepSummary(step, plan),
          atMs: toLocalDate(step.date, step.time).getTime(),
        }
      : [],
  );
}
