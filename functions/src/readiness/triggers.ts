import { isDeepStrictEqual } from 'node:util';
import type { DocumentData } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { type DateKey, dateKeySchema, shiftDate } from '../../../src/domain/common/dates';
import { healthSyncsCollection } from '../../../src/domain/health/schemas';
import { injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { wellnessLogsCollection } from '../../../src/domain/readiness/schemas';
import { competitionsCollection, sessionsCollection } from '../../../src/domain/training/schemas';
import { recomputePlayer } from './recomputePlayer';

const HEALTH_SYNC_DAY_COUNT = 30;

interface RecordChange {
  playerId: string;
  changedAtMs: number;
  /** The document before and after the write, where it exists. */
  versions: DocumentData[];
}

/** Retries are safe, because a recompute depends only on the stored records. */
function createTrigger(
  collection: { name: string },
  handleChange: (change: RecordChange) => Promise<void>,
): unknown {
  return onDocumentWritten(
    { document: `${collection.name}/{id}`, retry: true },
    async ({ data, time }) => {
      const versions = [data?.before.data(), data?.after.data()].filter(
        fields => fields !== undefined,
      );
      const playerId: unknown = versions[0]?.playerId;
      if (typeof playerId === 'string') {
        await handleChange({ playerId, changedAtMs: Date.parse(time), versions });
      }
    },
  );
}

/** Rules accept a date such as 30 February, which must not make a trigger fail and retry. */
function listValidDates(values: unknown[]): DateKey[] {
  return [...new Set(values)].flatMap(value => dateKeySchema.safeParse(value).data ?? []);
}

async function handleDatedChange({ playerId, changedAtMs, versions }: RecordChange): Promise<void> {
  const [first, second] = versions.map(fields => ({ ...fields, updatedAt: null }));
  if (isDeepStrictEqual(first, second)) {
    return;
  }
  // A planned session is no input, so planning for a whole group recomputes nobody.
  const dates = versions.filter(({ planned }) => !planned).map(({ date }) => date);
  for (const date of listValidDates(dates)) {
    await recomputePlayer(playerId, date, { changedAtMs });
  }
}

async function handleHealthSync({ playerId, changedAtMs, versions }: RecordChange): Promise<void> {
  for (const date of listValidDates([versions.at(-1)?.earliestChangedDate])) {
    const toDate = shiftDate(date, HEALTH_SYNC_DAY_COUNT);
    await recomputePlayer(playerId, date, { toDate, changedAtMs });
  }
}

function handleUndatedChange({ playerId, changedAtMs }: RecordChange): Promise<void> {
  return recomputePlayer(playerId, undefined, { changedAtMs });
}

export const readinessTriggers = {
  wellnessLogWritten: createTrigger(wellnessLogsCollection, handleDatedChange),
  sessionWritten: createTrigger(sessionsCollection, handleDatedChange),
  healthSyncWritten: createTrigger(healthSyncsCollection, handleHealthSync),
  competitionWritten: createTrigger(competitionsCollection, handleUndatedChange),
  injuryAlertWritten: createTrigger(injuryAlertsCollection, handleUndatedChange),
};
