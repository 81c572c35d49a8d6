import { type DateKey, listDates, shiftDate } from '../common/dates';
import { getCompetitionDayId, isCompetitionDay } from './competitions';
import { ACUTE_DAY_COUNT } from './load';
import type { Competition, Session, SessionDetails, SkippedSession } from './schemas';
import { compareSessions } from './sessions';

export interface Schedule {
  sessions: readonly Session[];
  skippedSessions: readonly SkippedSession[];
  competitions: readonly Competition[];
}

/** A past planned session or competition day that is neither logged nor skipped. */
export interface UnansweredPlay extends SessionDetails {
  sourceId: string;
  competitionName: string | null;
}

const DEFAULT_MATCH = { type: 'match', startTime: null, durationMin: 90, rpe: 7 } as const;

/** A skip answers one date, so a plan that a coach moves to another date is open again. */
function isPlanSkipped(session: Session, skippedSessions: readonly SkippedSession[]): boolean {
  return (
    session.planned &&
    skippedSessions.some(({ id, date }) => id === session.id && date === session.date)
  );
}

/** Lists, in time order, the logged sessions and the plans that are neither done nor skipped. */
export function listActiveSessions({
  sessions,
  skippedSessions,
}: Omit<Schedule, 'competitions'>): Session[] {
  const completedIds = new Set(sessions.map(({ sourceId }) => sourceId));
  return sessions
    .filter(session => !completedIds.has(session.id) && !isPlanSkipped(session, skippedSessions))
    .sort(compareSessions);
}

export function findNextPlannedSession(schedule: Schedule, today: DateKey): Session | null {
  return listActiveSessions(schedule).find(({ planned, date }) => planned && date >= today) ?? null;
}

function listUnansweredOnDate(
  schedule: Schedule,
  daySessions: Session[],
  date: DateKey,
): UnansweredPlay[] {
  // A session that was added separately answers one plan of its type, or asking would double it.
  const unlinkedTypes = daySessions
    .filter(({ planned, sourceId }) => !planned && !sourceId)
    .map(({ type }) => type);
  const unanswered: UnansweredPlay[] = [];
  for (const { id, type, startTime, durationMin, rpe } of daySessions.filter(
    ({ planned }) => planned,
  )) {
    if (unlinkedTypes.includes(type)) {
      unlinkedTypes.splice(unlinkedTypes.indexOf(type), 1);
    } else {
      unanswered.push({
        date,
        type,
        startTime,
        durationMin,
        rpe,
        sourceId: id,
        competitionName: null,
      });
    }
  }
  const competition = schedule.competitions.find(candidate => isCompetitionDay(candidate, date));
  if (competition) {
    const sourceId = getCompetitionDayId(competition.id, date);
    const isAnswered =
      schedule.skippedSessions.some(({ id }) => id === sourceId) ||
      schedule.sessions.some(
        session =>
          session.sourceId === sourceId || (session.date === date && session.type === 'match'),
      );
    if (!isAnswered) {
      unanswered.push({ ...DEFAULT_MATCH, date, sourceId, competitionName: competition.name });
    }
  }
  return unanswered;
}

/** Covers the seven days before `today`, newest first. */
export function listUnansweredPlay(schedule: Schedule, today: DateKey): UnansweredPlay[] {
  const activeSessions = listActiveSessions(schedule);
  return listDates(shiftDate(today, -ACUTE_DAY_COUNT), shiftDate(today, -1))
    .reverse()
    .flatMap(date =>
      listUnansweredOnDate(
        schedule,
        activeSessions.filter(session => session.date === date),
        date,
      ),
    );
}

export interface SessionWithState extends Session {
  state: 'done' | 'planned' | 'skipped';
}

/** Lists each session once, in time order: a completed plan is replaced by its logged session. */
export function listSessionStates({
  sessions,
  skippedSessions,
}: Omit<Schedule, 'competitions'>): SessionWithState[] {
  return listActiveSessions({ sessions, skippedSessions: [] }).map(session => {
    const planState = isPlanSkipped(session, skippedSessions) ? 'skipped' : 'planned';
    return { ...session, state: session.planned ? planState : 'done' };
  });
}
