import { z } from 'zod';
import { WEIGHT_RANGE_KG } from '../account/user';
import { formatNumber } from '../common/format';
import { createNumberInputSchema, parseTypedNumber } from '../common/input';
import { roundToDigits } from '../common/statistics';
import { BOTTLE_RANGE_ML, DRINK_RANGE_ML, exclusionsSchema } from './schemas';

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

/** Returns the weight in kg, or null if no player has it. `text` may end with its `unit`. */
export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  const value = parseTypedNumber(text.trim().replace(new RegExp(`${unit}s?$`, 'i'), '')) ?? 0;
  const weightKg = value * KG_PER_UNIT[unit];
  return weightKg >= WEIGHT_RANGE_KG.min && weightKg <= WEIGHT_RANGE_KG.max ? weightKg : null;
}

export function formatWeightError(unit: WeightUnit): string {
  const min = Math.ceil(WEIGHT_RANGE_KG.min / KG_PER_UNIT[unit]);
  const max = Math.floor(WEIGHT_RANGE_KG.max / KG_PER_UNIT[unit]);
  return `Enter a weight from ${min} to ${max} ${unit}.`;
}

export const weightFormSchema = z
  .object({ unit: weightUnitSchema, weight: z.string() })
  .transform(({ unit, weight }, context) => {
    const weightKg = parseWeightKg(weight, unit);
    if (weightKg === null) {
      context.addIssue({ code: 'custom', path: ['weight'], message: formatWeightError(unit) });
      return z.NEVER;
    }
    return { weightKg: roundToDigits(weightKg, 1) };
  });

function createVolumeSchema({ min, max }: { min: number; max: number }): z.ZodType<number, string> {
  const message = `Enter ${min} to ${formatNumber(max)} ml. One litre is 1,000 ml.`;
  return createNumberInputSchema({ min, max, isInteger: true, message });
}

export const drinkFormSchema = z.object({ volumeMl: createVolumeSchema(DRINK_RANGE_ML) });
export const bottleFormSchema = z.object({ volumeMl: createVolumeSchema(BOTTLE_RANGE_ML) });

/** `allergens` starts as null, so that "no allergies" is an answer and never a default. */
export const exclusionsFormSchema = exclusionsSchema.extend({
  allergens: exclusionsSchema.shape.allergens
    .nullable()
    .refine(Boolean, 'Choose your allergies, or “No allergies”.')
    .pipe(exclusionsSchema.shape.allergens),
});
