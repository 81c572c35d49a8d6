import type { DateKey, TimeOfDay } from '../common/dates';
import type { SessionType } from '../training/schemas';
import type { MenuName, Serving } from './foods';
import type { Exclusions, SweatTest } from './schemas';

export type DayType = 'matchday' | 'training' | 'rest';
export type MealSlot = 'breakfast' | 'lunch' | 'dinner';

export interface NutritionSettings {
  /** Null until the allergy question is answered. */
  exclusions: Exclusions | null;
  bottleMl: number;
  sweatTests: SweatTest[];
}

export interface NutritionProfile extends NutritionSettings {
  weightKg: number;
  birthYear: number | null;
}

/** Here and below, a minute counts from the midnight that starts the plan's date. */
export interface PlanSession {
  id: string;
  type: SessionType;
  scheduledTime: TimeOfDay | null;
  startMinute: number | null;
  durationMin: number;
  /** `finished` is set by "Just finished", and `logged` by the training log. */
  state: 'planned' | 'logged' | 'finished';
}

export interface PlanDay {
  date: DateKey;
  sessions: PlanSession[];
  isHotDay: boolean;
  isHydrationLow: boolean;
  dishNamesByStepKey: Record<string, string>;
}

export interface PlanInput {
  profile: NutritionProfile;
  day: PlanDay;
  previousDay: PlanDay;
  /** The sessions of `day` before any delay, finish or log changed them, if one did. */
  originalSessions?: PlanSession[];
  isMatchTomorrow: boolean;
}

/** An interval of play. Without `isTimed` its position is nominal and only orders the steps. */
export interface PlayBlock {
  session: PlanSession;
  label: string;
  startMinute: number;
  endMinute: number;
  isTimed: boolean;
}

export interface FuelTarget {
  carbohydrateG: number;
  proteinG: number;
  /** In order of preference. */
  menuNames: MenuName[];
  /** Limits fat and fibre. */
  isBeforePlay: boolean;
  prefersSalt?: boolean;
}

export interface StepDraft {
  /** Unique in one day, and unchanged by a delay. */
  key: string;
  kind: 'meal' | 'snack' | 'play' | 'recovery' | 'drink' | 'cooling' | 'salt';
  title: string;
  minute: number;
  /** Includes the drinks of the step's dish. */
  fluidMl: number;
  fuel?: FuelTarget;
  /** An instruction, or the reason for a changed figure. */
  note?: string;
  /** The play that the step is timed from. */
  block?: PlayBlock;
  mealSlot?: MealSlot;
  isPacked?: boolean;
}

export interface Dish {
  name: string;
  servings: Serving[];
}

export interface PlanStep extends StepDraft {
  /** The date whose adjustments apply. It is the previous date for the evening before. */
  planDate: DateKey;
  date: DateKey;
  time: TimeOfDay | null;
  /** `time`, or the relative time in words. */
  timeLabel: string;
  /** Null without `fuel`, before the allergy question is answered, and when no dish fits. */
  dish: Dish | null;
}

export interface FluidRate {
  mlPerHour: number;
  mlPerChangeover: number;
  /** The most that any 60 minutes of the plan may contain. */
  limitMlPerHour: number;
  label: string;
  /** One sentence for each departure from the default. */
  reasons: string[];
}

export interface NutritionPlan {
  profile: NutritionProfile;
  day: PlanDay;
  dayType: DayType;
  preMatchCarbohydrateG: number;
  recoveryCarbohydrateG: number;
  recoveryProteinG: number;
  fluidRate: FluidRate;
  drinkTargetMl: number;
  blocks: PlayBlock[];
  steps: PlanStep[];
}

/** What the step builders share for one day. */
export interface DayContext extends Pick<
  NutritionPlan,
  'profile' | 'day' | 'fluidRate' | 'blocks'
> {
  mealDrinkMl: number;
  isMatchTomorrow: boolean;
}
