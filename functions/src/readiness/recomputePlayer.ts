import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';
import { usersCollection } from '../../../src/domain/account/user';
import {
  type DateKey,
  listDates,
  shiftDate,
  toZonedDateKey,
} from '../../../src/domain/common/dates';
import { buildScopedId } from '../../../src/domain/common/records';
import {
  type PlayerStatus,
  playerStatusSchema,
  playerSummariesCollection,
} from '../../../src/domain/players/summary';
import { LOOKBACK_DAY_COUNT } from '../../../src/domain/readiness/baselines';
import { computeDayReadiness, type DayReadiness } from '../../../src/domain/readiness/dayReadiness';
import { buildEmptyDayStatus, toDayStatus } from '../../../src/domain/readiness/dayStatus';
import { buildHistory } from '../../../src/domain/readiness/history';
import {
  type Readiness,
  readinessCollection,
  readinessSchema,
} from '../../../src/domain/readiness/schemas';
import { listUpcomingCompetitions } from '../../../src/domain/training/competitions';
import { ACUTE_DAY_COUNT } from '../../../src/domain/training/load';
import { getDatabase, getDocumentRef, parseSnapshot, readRecord } from '../core/firebase';
import { type DateSpan, readSources, type Sources } from './sources';

const MAX_ATTEMPT_COUNT = 10;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

interface ChangeDetails {
  /** The date of the last changed record. It defaults to `fromDate`. */
  toDate?: DateKey;
  /** When the change was committed. */
  changedAtMs?: number;
}

/**
 * Starts yesterday, which becomes today again after a flight east over the date line. Ends when
 * today's records have left the 7-day window, after which no flag or signal is possible.
 */
function getSummarySpan(timeZone: string): DateSpan {
  const today = toZonedDateKey(Date.now(), timeZone);
  return { startDate: shiftDate(today, -1), endDate: shiftDate(today, ACUTE_DAY_COUNT) };
}

function buildPlayerStatus(days: DayReadiness[], sources: Sources, span: DateSpan): PlayerStatus {
  return playerStatusSchema.parse({
    days: days
      .filter(({ date }) => date >= span.startDate)
      .map(toDayStatus)
      .filter(status => !isDeepStrictEqual(status, buildEmptyDayStatus(status.date))),
    unresolvedInjuries: sources.unresolvedInjuries,
    keyCompetitions: listUpcomingCompetitions(sources.competitions, span.startDate).filter(
      ({ key }) => key,
    ),
  });
}

function listChangedReadiness(
  playerId: string,
  days: DayReadiness[],
  { storedReadiness }: Sources,
): Readiness[] {
  const storedById = new Map(storedReadiness.map(record => [record.id, record]));
  return days
    .filter(({ score }) => score !== null)
    .map(day => ({
      ...readinessSchema.parse({ ...day, playerId }),
      id: buildScopedId(playerId, day.date),
    }))
    .filter(record => !isDeepStrictEqual(record, storedById.get(record.id)));
}

/** Lists the dates to recompute. The last span contains `summarySpan`. */
function listAffectedSpans(
  summarySpan: DateSpan,
  fromDate?: DateKey,
  toDate = fromDate,
): DateSpan[] {
  if (!fromDate || !toDate || fromDate >= summarySpan.startDate) {
    return [summarySpan];
  }
  const endDate = shiftDate(toDate, LOOKBACK_DAY_COUNT);
  return endDate < summarySpan.startDate
    ? [{ startDate: fromDate, endDate }, summarySpan]
    : [{ ...summarySpan, startDate: fromDate }];
}

async function attemptRecompute(
  playerId: string,
  fromDate: DateKey | undefined,
  { toDate, changedAtMs = 0 }: ChangeDetails,
): Promise<void> {
  // The summary is read before everything else, so its update time guards all later reads.
  const snapshot = await getDocumentRef(playerSummariesCollection, playerId).get();
  const summary = parseSnapshot(playerSummariesCollection, snapshot);
  const user = summary && (await readRecord(usersCollection, playerId));
  if (!snapshot.updateTime || !user || user.isDeleting) {
    return;
  }
  const summarySpan = getSummarySpan(user.timeZone);
  const results = await Promise.all(
    listAffectedSpans(summarySpan, fromDate, toDate).map(async span => {
      const sources = await readSources(playerId, span);
      const history = buildHistory(sources);
      const dates = listDates(span.startDate, span.endDate);
      return { sources, days: dates.map(date => computeDayReadiness(history, date)) };
    }),
  );
  const current = results[results.length - 1];
  const status = buildPlayerStatus(current.days, current.sources, summarySpan);
  const changedRecords = results.flatMap(({ days, sources }) =>
    listChangedReadiness(playerId, days, sources),
  );
  // If the change undid another, this run finds no difference, while a slower run that read the
  // undone state still holds a valid precondition. Only a write after the change invalidates it.
  const canStaleRunCommit = snapshot.updateTime.toMillis() <= changedAtMs;
  const isCurrent =
    changedRecords.length === 0 && isDeepStrictEqual(status, playerStatusSchema.parse(summary));
  if (isCurrent && !canStaleRunCommit) {
    return;
  }
  const batch = getDatabase().batch();
  batch.update(
    snapshot.ref,
    { ...status, revision: summary.revision + 1 },
    { lastUpdateTime: snapshot.updateTime },
  );
  for (const { id, ...fields } of changedRecords) {
    batch.set(getDocumentRef(readinessCollection, id), fields);
  }
  await batch.commit();
}

/**
 * Brings a player's summary and readiness documents up to date after a change to records dated
 * `fromDate` or later. Runs can repeat, overlap and arrive in any order.
 */
export async function recomputePlayer(
  playerId: string,
  fromDate?: DateKey,
  details: ChangeDetails = {},
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptRecompute(playerId, fromDate, details);
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes((error as { code: GrpcStatus }).code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
