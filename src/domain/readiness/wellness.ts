import { z } from 'zod';
import { type DateKey, listDates, shiftDate } from '../common/dates';
import { type WellnessLog, wellnessLogSchema } from './schemas';

export const MAX_LOG_AGE_DAYS = 3;

export const SLIDER_NAMES = ['fatigue', 'soreness', 'stress', 'hydration', 'sleepQuality'] as const;
export type SliderName = (typeof SLIDER_NAMES)[number];

interface SliderDefinition {
  label: string;
  /** True where 5 is the worst step. */
  isInverted: boolean;
  stepLabels: readonly string[];
}

/** "Normal" is the second-best step, so that an ordinary day is 2/2/2/4/4 and scores green. */
export const SLIDERS: Record<SliderName, SliderDefinition> = {
  fatigue: {
    label: 'Fatigue',
    isInverted: true,
    stepLabels: ['Fresh', 'Normal', 'A bit tired', 'Very tired', 'Exhausted'],
  },
  soreness: {
    label: 'Soreness',
    isInverted: true,
    stepLabels: ['None', 'Normal', 'A bit sore', 'Very sore', 'Painful'],
  },
  stress: {
    label: 'Stress',
    isInverted: true,
    stepLabels: ['Relaxed', 'Normal', 'Tense', 'Stressed', 'Too much'],
  },
  hydration: {
    label: 'Hydration',
    isInverted: false,
    stepLabels: ['Dried out', 'Thirsty', 'A bit dry', 'Normal', 'Plenty'],
  },
  sleepQuality: {
    label: 'Sleep quality',
    isInverted: false,
    stepLabels: ['Awful', 'Bad', 'Not great', 'Normal', 'Great'],
  },
};

/** Rescales a slider value from 1–5 to 0–1, where 1 is best. */
export function rescaleSlider(name: SliderName, value: number): number {
  return (SLIDERS[name].isInverted ? 5 - value : value - 1) / 4;
}

/** Lists the dates that accept a log, newest first. */
export function listLoggableDates(today: DateKey): DateKey[] {
  return listDates(shiftDate(today, -MAX_LOG_AGE_DAYS), today).reverse();
}

const answerSchema = z
  .number()
  .nullable()
  .pipe(z.number('Choose the word that fits best.'))
  .pipe(wellnessLogSchema.shape.fatigue);

const wellnessFormSchema = z.object({
  date: wellnessLogSchema.shape.date,
  fatigue: answerSchema,
  soreness: answerSchema,
  stress: answerSchema,
  hydration: answerSchema,
  sleepQuality: answerSchema,
  isIll: wellnessLogSchema.shape.isIll,
  note: wellnessLogSchema.shape.note.unwrap(),
});
export type WellnessFormInput = z.input<typeof wellnessFormSchema>;
export type WellnessFormOutput = z.output<typeof wellnessFormSchema>;

/** The age limit is checked only here, at entry, so a log that stays queued for a week still syncs. */
export function createWellnessFormSchema(
  today: DateKey,
): z.ZodType<WellnessFormOutput, WellnessFormInput> {
  return wellnessFormSchema.refine(({ date }) => listLoggableDates(today).includes(date), {
    path: ['date'],
    message: `Choose today or one of the last ${MAX_LOG_AGE_DAYS} days.`,
  });
}

export function toWellnessFormInput(
  date: DateKey,
  logs: readonly WellnessLog[],
): WellnessFormInput {
  const log = logs.find(candidate => candidate.date === date);
  return {
    date,
    fatigue: log?.fatigue ?? null,
    soreness: log?.soreness ?? null,
    stress: log?.stress ?? null,
    hydration: log?.hydration ?? null,
    sleepQuality: log?.sleepQuality ?? null,
    isIll: log?.isIll ?? false,
    note: log?.note ?? '',
  };
}
