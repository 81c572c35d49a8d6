import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { shiftDate } from '../common/dates';
import { idSchema } from '../common/records';
import { sessionDetailsSchema } from './schemas';

const MAX_PLANS_PER_CALL = 200;

const planIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,39}$/);
const planTargetSchema = z.union([
  z.object({ playerId: idSchema }),
  z.object({ groupId: idSchema }),
]);
export type PlanTarget = z.infer<typeof planTargetSchema>;

const staffPlanSchema = sessionDetailsSchema.extend({ planId: planIdSchema });
export type StaffPlan = z.infer<typeof staffPlanSchema>;

/** Creates each plan, or replaces the one that has its `planId`. */
export const savePlansCallable = defineCallable(
  'savePlans',
  z.object({
    target: planTargetSchema,
    plans: z.array(staffPlanSchema).min(1).max(MAX_PLANS_PER_CALL),
  }),
  emptySchema,
);

export const deletePlanCallable = defineCallable(
  'deletePlan',
  z.object({ target: planTargetSchema, planId: planIdSchema }),
  emptySchema,
);

/** Copies `plans` to the next `weekCount` weeks. Ids derive from the date, so repeating twice adds nothing. */
export function repeatPlans(plans: readonly StaffPlan[], weekCount: number): StaffPlan[] {
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    plans.map(plan => {
      const date = shiftDate(plan.date, 7 * (weekIndex + 1));
      return { ...plan, date, planId: `${plan.planId.split('-')[0]}-${date}` };
    }),
  ).flat();
}
