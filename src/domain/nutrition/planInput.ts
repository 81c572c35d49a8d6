import { type DateKey, shiftDate } from '../common/dates';
import { isCompetitionDay } from '../training/competitions';
import { listActiveSessions, type Schedule } from '../training/schedule';
import type { Competition, Session, SessionDetails } from '../training/schemas';
import { toMinute } from './minutes';
import { buildEmptyDay } from './plan';
import type {
  DayType,
  NutritionPlan,
  NutritionProfile,
  NutritionSettings,
  PlanDay,
  PlanInput,
  PlanSession,
} from './planTypes';
import { getDayType } from './playBlocks';
import type { AdjustmentRecord, MatchesAnswer, NutritionSetting } from './schemas';
import { applyTimingChange, isTimingChange } from './timing';

const DEFAULT_BOTTLE_ML = 500;
export const DEFAULT_DURATION_MIN = 90;
const LOW_HYDRATION_SCORE = 2;

/** The stored records that a plan is built from. */
export interface PlanSources {
  profile: NutritionProfile;
  schedule: Schedule;
  adjustments: readonly AdjustmentRecord[];
  wellnessLog: { date: DateKey; hydration: number } | null;
}

export interface DishSwap {
  planDate: DateKey;
  stepKey: string;
  dishName: string;
}

function indexDishNames(swaps: Omit<DishSwap, 'planDate'>[]): Record<string, string> {
  return Object.fromEntries(swaps.map(({ stepKey, dishName }) => [stepKey, dishName]));
}

export function mergeSettings(settings: NutritionSetting[]): NutritionSettings {
  return {
    exclusions: settings.find(setting => setting.kind === 'exclusions') ?? null,
    bottleMl: settings.find(setting => setting.kind === 'bottle')?.volumeMl ?? DEFAULT_BOTTLE_ML,
    sweatTests: settings.filter(setting => setting.kind === 'sweatTest'),
  };
}

export function buildPlanSession(
  id: string,
  { type, startTime, durationMin }: Pick<SessionDetails, 'type' | 'startTime' | 'durationMin'>,
  state: PlanSession['state'] = 'planned',
): PlanSession {
  const startMinute = startTime === null ? null : toMinute(startTime);
  return { id, type, scheduledTime: startTime, startMinute, durationMin, state };
}

function buildUntimedSession(
  type: PlanSession['type'],
  index: number,
  durationMin = DEFAULT_DURATION_MIN,
): PlanSession {
  return buildPlanSession(`${type}${index}`, { type, startTime: null, durationMin });
}

export function findCompetition({ competitions }: Schedule, date: DateKey): Competition | null {
  return competitions.find(competition => isCompetitionDay(competition, date)) ?? null;
}

/** Lists the adjustments of `date`, oldest first. */
export function listDayAdjustments(
  records: readonly AdjustmentRecord[],
  date: DateKey,
): AdjustmentRecord[] {
  return records
    .filter(record => record.date === date)
    .sort((left, right) => left.updatedAt - right.updatedAt);
}

/** A separately logged session without a time is taken to be a planned one of its type. */
function removeDuplicateLogs(sessions: Session[]): Session[] {
  const duplicates = new Set<Session | undefined>();
  for (const plan of sessions.filter(({ planned }) => planned)) {
    duplicates.add(
      sessions.find(
        log =>
          !log.planned &&
          !log.sourceId &&
          !log.startTime &&
          log.type === plan.type &&
          !duplicates.has(log),
      ),
    );
  }
  return sessions.filter(session => !duplicates.has(session));
}

function listDaySessions(schedule: Schedule, date: DateKey): Session[] {
  return removeDuplicateLogs(listActiveSessions(schedule).filter(session => session.date === date));
}

export function countScheduledMatches(schedule: Schedule, date: DateKey): number {
  return listDaySessions(schedule, date).filter(({ type }) => type === 'match').length;
}

function listScheduledSessions(
  schedule: Schedule,
  date: DateKey,
  answer?: MatchesAnswer,
): PlanSession[] {
  const sessions = listDaySessions(schedule, date).map(session =>
    buildPlanSession(
      session.sourceId ?? session.id,
      session,
      session.planned ? 'planned' : 'logged',
    ),
  );
  if (!findCompetition(schedule, date)) {
    return sessions;
  }
  const matches = sessions.filter(({ type }) => type === 'match');
  return [
    ...Array.from({ length: answer?.matchCount ?? Math.max(1, matches.length) }, (_, index) => {
      const match = matches.at(index);
      const untimedMatch = buildUntimedSession('match', index, answer?.durationMin);
      // An untimed match is identified by its index, so it keeps its timing changes once it is logged.
      return match?.scheduledTime ? match : { ...untimedMatch, ...match, id: untimedMatch.id };
    }),
    ...sessions.filter(({ type }) => type !== 'match'),
  ];
}

export function findMatchesAnswer(
  records: readonly AdjustmentRecord[],
  date: DateKey,
): MatchesAnswer | undefined {
  return listDayAdjustments(records, date)
    .map(record => record.adjustment)
    .find(adjustment => adjustment.kind === 'matches');
}

function buildPlanDay(
  { schedule, adjustments: records, wellnessLog }: PlanSources,
  date: DateKey,
): PlanDay {
  const adjustments = listDayAdjustments(records, date).map(record => record.adjustment);
  const sessions = listScheduledSessions(schedule, date, findMatchesAnswer(records, date));
  return {
    date,
    sessions: adjustments.filter(isTimingChange).reduce(applyTimingChange, sessions),
    isHotDay: adjustments.some(adjustment => adjustment.kind === 'heat' && adjustment.isHotDay),
    isHydrationLow: wellnessLog?.date === date && wellnessLog.hydration <= LOW_HYDRATION_SCORE,
    dishNamesByStepKey: indexDishNames(
      adjustments.filter(adjustment => adjustment.kind === 'swap'),
    ),
  };
}

/** Returns undefined while the day still runs as planned. A picked start time is part of the plan. */
function listOriginalSessions(sources: PlanSources, date: DateKey): PlanSession[] | undefined {
  const { schedule } = sources;
  const sessions = schedule.sessions.filter(session => session.date !== date || !session.sourceId);
  const adjustments = sources.adjustments.filter(
    ({ adjustment, date: adjustedDate }) =>
      adjustedDate !== date ||
      !isTimingChange(adjustment) ||
      (adjustment.kind === 'start' && adjustment.shiftMin === 0),
  );
  return sessions.length < schedule.sessions.length ||
    adjustments.length < sources.adjustments.length
    ? buildPlanDay({ ...sources, schedule: { ...schedule, sessions }, adjustments }, date).sessions
    : undefined;
}

export function buildPlanInput(sources: PlanSources, date: DateKey): PlanInput {
  return {
    profile: sources.profile,
    day: buildPlanDay(sources, date),
    originalSessions: listOriginalSessions(sources, date),
    previousDay: buildPlanDay(sources, shiftDate(date, -1)),
    isMatchTomorrow: getDayType(buildPlanDay(sources, shiftDate(date, 1)).sessions) === 'matchday',
  };
}

/** Builds the input of one day that has no scheduled days around it. */
export function buildSingleDayInput(
  profile: NutritionProfile,
  day: Pick<PlanDay, 'date'> & Partial<PlanDay>,
): PlanInput {
  return {
    profile,
    day: { ...buildEmptyDay(day.date), ...day },
    previousDay: buildEmptyDay(shiftDate(day.date, -1)),
    isMatchTomorrow: false,
  };
}

/** Builds an example of `dayType` for the player, date and weather of `plan`. */
export function buildExampleInput(
  { profile, day: { date, isHotDay } }: NutritionPlan,
  dayType: DayType,
  swaps: DishSwap[],
): PlanInput {
  const sessions =
    dayType === 'rest' ? [] : [buildUntimedSession(dayType === 'matchday' ? 'match' : 'court', 0)];
  const input = buildSingleDayInput(profile, { date, isHotDay, sessions });
  for (const day of [input.day, input.previousDay]) {
    day.dishNamesByStepKey = indexDishNames(swaps.filter(({ planDate }) => planDate === day.date));
  }
  return input;
}
