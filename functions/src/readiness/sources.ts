import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { type DateKey, shiftDate } from '../../../src/domain/common/dates';
import { biometricDaysCollection } from '../../../src/domain/health/schemas';
import { type InjuryAlert, injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { LOOKBACK_DAY_COUNT } from '../../../src/domain/readiness/baselines';
import type { PlayerRecords } from '../../../src/domain/readiness/history';
import {
  type Readiness,
  readinessCollection,
  wellnessLogsCollection,
} from '../../../src/domain/readiness/schemas';
import { CHRONIC_DAY_COUNT } from '../../../src/domain/training/load';
import {
  type Competition,
  competitionsCollection,
  MAX_COMPETITION_DAYS,
  sessionsCollection,
} from '../../../src/domain/training/schemas';
import { readRecords } from '../core/firebase';

/** Both dates are inclusive. */
export interface DateSpan {
  startDate: DateKey;
  endDate: DateKey;
}

export interface Sources extends PlayerRecords {
  unresolvedInjuries: InjuryAlert[];
  competitions: Competition[];
  storedReadiness: Readiness[];
}

/** Reads what the results of `span` depend on. The read count does not grow with the history. */
export async function readSources(
  playerId: string,
  { startDate, endDate }: DateSpan,
): Promise<Sources> {
  const selectOwn = (reference: CollectionReference): Query =>
    reference.where('playerId', '==', playerId);
  const selectSpan = (
    reference: CollectionReference,
    lookbackDayCount = LOOKBACK_DAY_COUNT,
  ): Query =>
    selectOwn(reference)
      .where('date', '>=', shiftDate(startDate, -lookbackDayCount))
      .where('date', '<=', endDate);

  const [
    wellnessLogs,
    biometricDays,
    sessions,
    firstSessions,
    unresolvedInjuries,
    competitions,
    storedReadiness,
  ] = await Promise.all([
    readRecords(wellnessLogsCollection, selectSpan),
    readRecords(biometricDaysCollection, selectSpan),
    readRecords(sessionsCollection, reference =>
      selectSpan(reference, CHRONIC_DAY_COUNT - 1).where('planned', '==', false),
    ),
    readRecords(sessionsCollection, reference =>
      selectOwn(reference).where('planned', '==', false).orderBy('date').limit(1),
    ),
    readRecords(injuryAlertsCollection, reference =>
      selectOwn(reference).where('status', 'in', ['open', 'monitoring']),
    ),
    readRecords(competitionsCollection, reference =>
      selectOwn(reference).where('startDate', '>=', shiftDate(startDate, -MAX_COMPETITION_DAYS)),
    ),
    readRecords(readinessCollection, reference => selectSpan(reference, 0)),
  ]);
  return {
    wellnessLogs,
    biometricDays,
    sessions,
    firstSessionDate: firstSessions[0]?.date ?? null,
    unresolvedInjuries,
    competitions,
    storedReadiness,
  };
}
