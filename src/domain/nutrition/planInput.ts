import { type DateKey, shiftDate } from '../common/dates';
import { isCompetitionDay } from '../training/competitions';
import { listActiveSessions, type Schedule } from '../training/schedule';
import type { Competition, Session, SessionDetails } from '../training/schemas';
import { toMinute } from './minutes';
import { buildEmptyDay } from './plan';
import type { DayType, NutritionProfile, NutritionSettings, PlanDay, PlanInput, PlanSession } from './planTypes';
import { getDayType } from './playBlocks';
import type { AdjustmentRecord, NutritionSetting } from './schemas';
import { applyTimingChange, isTimingChange } from './timing';

const DEFAULT_BOTTLE_ML = 500;
const DEFAULT_DURATION_MIN = 90;
const LOW_HYDRATION_SCORE = 2;

/** The stored records that a plan is built from. */
export interface PlanSources {
  profile: NutritionProfile;
  schedule: Schedule;
  adjustments: readonly AdjustmentRecord[];
  wellnessLog: { date: DateKey; hydration: number } | null;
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

function buildUntimedSession(type: PlanSession['type'], index: number): PlanSession {
  return buildPlanSession(`${type}${index}`, { type, startTime: null, durationMin: DEFAULT_DURATION_MIN });
}

export function findCompetition({ competitions }: Schedule, date: DateKey): Competition | null {
  return competitions.find(competition => isCompetitionDay(competition, date)) ?? null;
}

/** Lists the adjustments of `date`, oldest first. */
export function listDayAdjustments(records: readonly AdjustmentRecord[], date: DateKey): AdjustmentRecord[] {
  return records.filter(record => record.date === date).sort((left, right) => left.updatedAt - right.updatedAt);
}

/** A separately logged session without a time is taken to be a planned one of its type. */
function removeDuplicateLogs(sessions: Session[]): Session[] {
  const duplicates = new Set<Session | undefined>();
  for (const plan of sessions.filter(({ planned }) => planned)) {
    duplicates.add(
      sessions.find(log => !log.planned && !log.sourceId && !log.startTime && log.type === plan.type && !duplicates.has(log)),
    );
  }
  return sessions.filter(session => !duplicates.has(session));
}

function listScheduledSessions(schedule: Schedule, date: DateKey, matchCount?: number): PlanSession[] {
  const activeSessions = listActiveSessions(schedule).filter(session => session.date === date);
  const sessions = removeDuplicateLogs(activeSessions).map(session =>
    buildPlanSession(session.sourceId ?? session.id, session, session.planned ? 'planned' : 'logged'),
  );
  if (!findCompetition(schedule, date)) {
    return sessions;
  }
  const matches = sessions.filter(({ type }) => type === 'match');
  return [
    ...Array.from({ length: matchCount ?? Math.max(1, matches.length) }, (_, index) => {
      const match = matches.at(index);
      const untimedMatch = buildUntimedSession('match', index);
      // An untimed match is identified by its index, so it keeps its timing changes once it is logged.
      return match?.scheduledTime ? match : { ...untimedMatch, ...match, id: untimedMatch.id };
    }),
    ...sessions.filter(({ type }) => type !== 'match'),
  ];
}

export function findMatchCount(records: readonly AdjustmentRecord[], date: DateKey): number | undefined {
  return listDayAdjustments(records, date)
    .map(record => record.adjustment)
    .find(adjustment => adjustment.kind === 'matchCount')?.matchCount;
}

function buildPlanDay({ schedule, adjustments: records, wellnessLog }: PlanSources, date: DateKey): PlanDay {
  const adjustments = listDayAdjustments(records, date).map(record => record.adjustment);
  const sessions = listScheduledSessions(schedule, date, findMatchCount(records, date));
  return {
    date,
    sessions: adjustments.filter(isTimingChange).reduce(applyTimingChange, sessions),
    isHotDay: adjustments.some(adjustment => adjustment.kind === 'heat' && adjustment.isHotDay),
    isHydrationLow: wellnessLog?.date === date && wellnessLog.hydration <= LOW_HYDRATION_SCORE,
    dishNamesByStepKey: Object.fromEntries(
      adjustments.filter(adjustment => adjustment.kind === 'swap').map(({ stepKey, dishName }) => [stepKey, dishName]),
    ),
  };
}

export function buildPlanInput(sources: PlanSources, date: DateKey): PlanInput {
  return {
    profile: sources.profile,
    day: buildPlanDay(sources, date),
    previousDay: buildPlanDay(sources, shiftDate(date, -1)),
    isMatchTomorrow: getDayType(buildPlanDay(sources, shiftDate(date, 1)).sessions) === 'matchday',
  };
}

/** Builds the input of one day that has no scheduled days around it. */
export function buildSingleDayInput(profile: NutritionProfile, day: Pick<PlanDay, 'date'> & Partial<PlanDay>): PlanInput {
  return {
    profile,
    day: { ...buildEmptyDay(day.date), ...day },
    previousDay: buildEmptyDay(shiftDate(day.date, -1)),
    isMatchTomorrow: false,
  };
}

export function listExampleSessions(dayType: DayType): PlanSession[] {
  return dayType === 'rest' ? [] : [buildUntimedSession(dayType === 'matchday' ? 'match' : 'court', 0)];
}
