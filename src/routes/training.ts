import type { DateKey } from '../domain/common/dates';
import type { Competition, Session } from '../domain/training/schemas';
import type { PlanTarget, StaffPlan } from '../domain/training/staffPlans';

export type TrainingRoutes = {
  SessionEditor: { date: DateKey; session?: Session };
  CompetitionEditor: { competition?: Competition };
  /** `name` is the name of the player or group. */
  TrainingPlan: PlanTarget & { name: string };
  PlanEditor: PlanTarget & { date: DateKey; plan?: StaffPlan };
};
