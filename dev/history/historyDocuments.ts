import { type DateKey, shiftDate } from '../../src/domain/common/dates';
import { buildScopedId } from '../../src/domain/common/records';
import { biometricDaysCollection } from '../../src/domain/health/schemas';
import { wellnessLogsCollection } from '../../src/domain/readiness/schemas';
import { sessionsCollection } from '../../src/domain/training/schemas';
import { buildSessionFields } from '../../src/domain/training/sessions';
import { buildDocument, type SeedDocument } from '../seed/documents';
import type { HistoryFile } from './historyFile';

/** Builds the documents of a history, with every date moved by `offsetDays`. */
export function buildHistoryDocuments(
  playerId: string,
  { wellnessLogs = [], biometricDays = [], sessions = [] }: Partial<HistoryFile>,
  offsetDays = 0,
): SeedDocument[] {
  const updatedAt = Date.now();
  function moveRecords<Item extends { date: DateKey }>(
    records: Item[],
  ): (Item & { playerId: string; updatedAt: number })[] {
    return records.map(record => ({
      ...record,
      date: shiftDate(record.date, offsetDays),
      playerId,
      updatedAt,
    }));
  }
  return [
    ...moveRecords(wellnessLogs).map(log =>
      buildDocument(wellnessLogsCollection, buildScopedId(playerId, log.date), log),
    ),
    ...moveRecords(biometricDays).map(day =>
      buildDocument(biometricDaysCollection, buildScopedId(playerId, day.date), {
        ...day,
        syncedAt: updatedAt,
      }),
    ),
    ...moveRecords(sessions).map((session, index) =>
      buildDocument(sessionsCollection, buildScopedId(playerId, `${session.date}-${index}`), {
        ...buildSessionFields(playerId, session, session),
        updatedAt,
      }),
    ),
  ];
}
