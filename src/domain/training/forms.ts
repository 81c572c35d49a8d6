import { z } from 'zod';
import { countDaysBetween, type DateKey } from '../common/dates';
import { createNumberInputSchema } from '../common/input';
import {
  competitionSchema,
  MAX_COMPETITION_DAYS,
  MAX_SESSION_DURATION_MIN,
  type SessionDetails,
  sessionDetailsSchema,
} from './schemas';

const sessionFormSchema = sessionDetailsSchema.extend({
  durationMin: createNumberInputSchema({
    min: 1,
    max: MAX_SESSION_DURATION_MIN,
    isInteger: true,
    message: `Enter whole minutes from 1 to ${MAX_SESSION_DURATION_MIN}, like 90.`,
  }),
  rpe: z
    .number()
    .nullable()
    .pipe(z.number('Choose how hard it is.'))
    .pipe(sessionDetailsSchema.shape.rpe),
  planned: z.boolean(),
});
export type SessionFormInput = z.input<typeof sessionFormSchema>;
export type SessionFormOutput = z.output<typeof sessionFormSchema>;

export function createSessionFormSchema(
  today: DateKey,
): z.ZodType<SessionFormOutput, SessionFormInput> {
  return sessionFormSchema.refine(({ planned, date }) => planned || date <= today, {
    path: ['date'],
    message: "This day hasn't happened yet, so the session can only be planned.",
  });
}

export function toSessionFormInput(
  details: Pick<SessionDetails, 'date'> & Partial<SessionDetails>,
  planned: boolean,
): SessionFormInput {
  const { date, type = 'court', startTime = null, durationMin = '', rpe = null } = details;
  return { date, type, startTime, durationMin: String(durationMin), rpe, planned };
}

export const competitionFormSchema = competitionSchema
  .pick({ name: true, startDate: true, endDate: true, key: true, peakPlan: true })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: "The last day can't be before the first day.",
  })
  .refine(
    ({ startDate, endDate }) =>
      !endDate || countDaysBetween(startDate, endDate) < MAX_COMPETITION_DAYS,
    {
      path: ['endDate'],
      message: `A competition can last up to ${MAX_COMPETITION_DAYS} days.`,
    },
  )
  .transform(values => ({ ...values, peakPlan: values.key ? values.peakPlan : null }));
export type CompetitionFormOutput = z.output<typeof competitionFormSchema>;
