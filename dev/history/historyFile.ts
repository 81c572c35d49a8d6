import { z } from 'zod';
import { type DateKey, dateKeySchema } from '../../src/domain/common/dates';
import { biometricDaySchema } from '../../src/domain/health/schemas';
import { buildHistory, type History } from '../../src/domain/readiness/history';
import { wellnessLogSchema } from '../../src/domain/readiness/schemas';
import { sessionDetailsSchema } from '../../src/domain/training/schemas';
import { readJsonFile } from '../inspect/readJsonFile';

const recordDateSchema = dateKeySchema.regex(/^20/, 'date must be in the years 2000 to 2099');

/** Exports write 0 for a metric that was not measured. */
const metricSchema = z
  .number()
  .nonnegative()
  .nullish()
  .transform(value => value || null);

const logSchema = wellnessLogSchema.omit({ playerId: true, updatedAt: true }).extend({
  date: recordDateSchema,
  isIll: z.boolean().default(false),
  note: wellnessLogSchema.shape.note.default(null),
});

const daySchema = z.object({
  date: recordDateSchema,
  hrvMs: metricSchema,
  hrvMethod: biometricDaySchema.shape.hrvMethod.default(null),
  hrvPeriod: biometricDaySchema.shape.hrvPeriod.default(null),
  restingHr: metricSchema,
  vo2Max: metricSchema,
  activeKcal: metricSchema,
  sleepMin: metricSchema,
  steps: metricSchema.pipe(z.int().nullable()),
});

const sessionSchema = sessionDetailsSchema.extend({
  date: recordDateSchema,
  startTime: sessionDetailsSchema.shape.startTime.default(null),
  planned: z.boolean().default(false),
});

const historyFileSchema = z.object({
  player: z.object({ birthYear: z.int().min(1900).nullish() }).default({}),
  wellnessLogs: z.array(logSchema).default([]),
  biometricDays: z.array(daySchema).default([]),
  sessions: z.array(sessionSchema).default([]),
});

/** One player's records, in any order. Of two logs for one date, the later one counts. */
export type HistoryFile = z.output<typeof historyFileSchema>;

export function readHistoryFile(filePath: string): Promise<HistoryFile> {
  return readJsonFile(filePath, historyFileSchema);
}

export function listRecordDates({ wellnessLogs, biometricDays, sessions }: HistoryFile): DateKey[] {
  return [...wellnessLogs, ...biometricDays, ...sessions].map(({ date }) => date).sort();
}

export function indexHistoryFile(file: HistoryFile): History {
  const [firstSessionDate] = file.sessions
    .filter(({ planned }) => !planned)
    .map(({ date }) => date)
    .sort();
  return buildHistory({ ...file, firstSessionDate });
}
