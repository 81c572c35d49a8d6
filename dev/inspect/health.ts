import { parseISO } from 'date-fns';
import { z } from 'zod';
import { aggregateSamples, type DayMetrics } from '../../src/domain/health/aggregation';
import { createDayCalendar } from '../../src/domain/health/dayCalendar';
import { readJsonFile } from './readJsonFile';

/** A time without an offset is local. */
const timeSchema = z
  .string()
  .transform(text => parseISO(text).getTime())
  .refine(Number.isFinite, 'Expected an ISO 8601 time');
const timeFields = { startTime: timeSchema, endTime: timeSchema };

const samplesSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ ...timeFields, type: z.enum(['hrv', 'restingHr', 'vo2Max']), value: z.number() }),
    z.object({
      ...timeFields,
      type: z.literal('sleep'),
      value: z.enum(['asleep', 'awake', 'inBed']),
    }),
  ]),
);

export async function inspectFile(
  filePath: string,
): Promise<Omit<DayMetrics, 'steps' | 'activeKcal'>[]> {
  const samples = (await readJsonFile(filePath, samplesSchema)).map(sample => ({
    ...sample,
    startMs: sample.startTime,
    endMs: sample.endTime,
  }));
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return aggregateSamples(samples, createDayCalendar(timeZone)).map(
    ({ date, hrvMs, hrvPeriod, restingHr, vo2Max, sleepMin }) => ({
      date,
      hrvMs,
      hrvPeriod,
      restingHr,
      vo2Max,
      sleepMin,
    }),
  );
}
