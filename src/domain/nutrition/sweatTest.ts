import { z } from 'zod';
import { formatNumber } from '../common/format';
import { createNumberInputSchema } from '../common/input';
import { roundToMultiple } from '../common/statistics';
import { REHYDRATION_FACTOR } from './fluid';
import { formatWeightError, parseWeightKg, weightUnitSchema } from './forms';
import { SWEAT_RATE_RANGE } from './schemas';

const MAX_PROFILE_WEIGHT_RATIO = 1.6;
const MAX_LOSS_FRACTION = 0.05;
const MAX_GAIN_FRACTION = 0.005;
/** A smaller positive amount was probably counted in litres, bottles or ounces. */
const MIN_DRINK_ML = 50;
const DRINK_MESSAGE = 'Enter the drink in ml, not litres or bottles. One litre is 1,000 ml.';
const DURATION_MESSAGE = 'Enter 30 to 300 minutes, not hours. An hour and a half is 90.';

const drinkSchema = createNumberInputSchema({
  min: 0,
  max: 8000,
  isInteger: true,
  message: DRINK_MESSAGE,
}).refine(drinkMl => drinkMl === 0 || drinkMl >= MIN_DRINK_ML);
const durationSchema = createNumberInputSchema({
  min: 30,
  max: 300,
  isInteger: true,
  message: DURATION_MESSAGE,
});

const inputSchema = z.object({
  unit: weightUnitSchema,
  weightBefore: z.string(),
  weightAfter: z.string(),
  drinkMl: z.string(),
  durationMin: z.string(),
  isHotDay: z.boolean(),
});
export type SweatTestInput = z.input<typeof inputSchema>;

/** Contains neither weight, so that no caller can store them. */
export interface SweatTestResult {
  rateMlPerHour: number;
  isHotDay: boolean;
  rehydrationMl: number;
  hasGainedWeight: boolean;
}

type InputError = [field: keyof SweatTestInput, message: string];

type Measurements = Record<'beforeKg' | 'afterKg' | 'drinkMl' | 'durationMin', number>;

/** Returns the error of every invalid field, so that one submit shows them all. */
function parseMeasurements(input: SweatTestInput): Measurements | InputError[] {
  const errors: InputError[] = [];
  const requireValue = (value: number | null | undefined, ...error: InputError): number => {
    if (typeof value !== 'number') {
      errors.push(error);
    }
    return value ?? NaN;
  };
  const { unit } = input;
  const weightMessage = `${formatWeightError(unit)} Check the decimal point.`;
  const measurements = {
    beforeKg: requireValue(parseWeightKg(input.weightBefore, unit), 'weightBefore', weightMessage),
    afterKg: requireValue(parseWeightKg(input.weightAfter, unit), 'weightAfter', weightMessage),
    drinkMl: requireValue(drinkSchema.safeParse(input.drinkMl).data, 'drinkMl', DRINK_MESSAGE),
    durationMin: requireValue(
      durationSchema.safeParse(input.durationMin).data,
      'durationMin',
      DURATION_MESSAGE,
    ),
  };
  return errors.length > 0 ? errors : measurements;
}

function computeResult(
  { beforeKg, afterKg, drinkMl, durationMin }: Measurements,
  isHotDay: boolean,
  profileWeightKg: number,
): SweatTestResult | InputError {
  if (Math.max(beforeKg / profileWeightKg, profileWeightKg / beforeKg) > MAX_PROFILE_WEIGHT_RATIO) {
    return ['weightBefore', 'This is far from the weight in your profile. Are kg and lb mixed up?'];
  }
  const lossKg = beforeKg - afterKg;
  if (Math.abs(lossKg) > MAX_LOSS_FRACTION * beforeKg) {
    return [
      'weightAfter',
      'The two weights are too far apart for one session. Check for a typing slip, or a different scale.',
    ];
  }
  if (-lossKg > MAX_GAIN_FRACTION * beforeKg) {
    return [
      'weightAfter',
      'This is more than before. Are the two weights swapped? If not, you drank more than you needed.',
    ];
  }
  const rateMlPerHour = roundToMultiple(((lossKg * 1000 + drinkMl) * 60) / durationMin, 10);
  if (rateMlPerHour < SWEAT_RATE_RANGE.min) {
    return [
      'drinkMl',
      'That means almost no sweat. Is a drink missing, or were you weighed in wet clothes?',
    ];
  }
  if (rateMlPerHour > Math.min(SWEAT_RATE_RANGE.max, MAX_LOSS_FRACTION * beforeKg * 1000)) {
    return [
      'durationMin',
      `That means ${formatNumber(rateMlPerHour)} ml of sweat an hour, which is too high. Check the minutes and the drink. A toilet stop also spoils the test.`,
    ];
  }
  const rehydrationMl = roundToMultiple(Math.max(0, lossKg) * 1000 * REHYDRATION_FACTOR, 50);
  return { rateMlPerHour, isHotDay, rehydrationMl, hasGainedWeight: lossKg < 0 };
}

export function createSweatTestSchema(
  profileWeightKg: number,
): z.ZodType<SweatTestResult, SweatTestInput> {
  return inputSchema.transform((input, context) => {
    const rejectInput = (errors: InputError[]): never => {
      errors.forEach(([field, message]) =>
        context.addIssue({ code: 'custom', path: [field], message }),
      );
      return z.NEVER;
    };
    const measurements = parseMeasurements(input);
    if (Array.isArray(measurements)) {
      return rejectInput(measurements);
    }
    const result = computeResult(measurements, input.isHotDay, profileWeightKg);
    return Array.isArray(result) ? rejectInput([result]) : result;
  });
}

/** Spreads the volume over at least two hours, at no more than `mlPerHour`. */
export function formatRehydrationAdvice(
  { rehydrationMl, hasGainedWeight }: SweatTestResult,
  mlPerHour: number,
): string {
  if (rehydrationMl === 0) {
    return hasGainedWeight
      ? 'You drank a little more than you lost. Wait until you are thirsty.'
      : 'You drank what you lost. Normal meals and drinks are enough.';
  }
  const hourCount = Math.max(2, Math.ceil(rehydrationMl / mlPerHour));
  return `Sip ${formatNumber(rehydrationMl)} ml in all over the next ${hourCount} hours, counting the drinks with your meals.`;
}
