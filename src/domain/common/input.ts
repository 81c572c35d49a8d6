import { z } from 'zod';

/**
 * Parses a typed non-negative number. A comma or a point is the decimal separator, except that
 * with `isInteger` a separator before exactly three digits groups thousands ("1,500").
 */
export function parseTypedNumber(text: string, isInteger = false): number | null {
  // Arabic and Persian keypads type their own digits and decimal separator, which NFKC keeps.
  const normalized = text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .trim();
  if (isInteger && /^[1-9]\d{0,2}([., ]\d{3})+$/.test(normalized)) {
    return Number(normalized.replace(/\D/g, ''));
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(normalized) ? Number(normalized.replace(',', '.')) : null;
}

interface NumberInputOptions {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Shown beside the field for any rejected text. */
  message: string;
}

/** Creates the schema of a text field that holds a number. */
export function createNumberInputSchema({
  min,
  max,
  isInteger = false,
  message,
}: NumberInputOptions): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseTypedNumber(text, isInteger);
    if (value === null || value < min || value > max || (isInteger && !Number.isInteger(value))) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

/** Like `createNumberInputSchema`, with blank text parsed as null. */
export function createOptionalNumberInputSchema(
  options: NumberInputOptions,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(createNumberInputSchema(options).nullable());
}

/** Creates a trimmed text schema. With `emptyMessage`, blank text is rejected. */
export function createTextSchema(maxLength: number, emptyMessage?: string): z.ZodString {
  const schema = z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
  return emptyMessage ? schema.min(1, emptyMessage) : schema;
}

/** Normalizes a typed or pasted code: " ab3-k9x " becomes "AB3K9X". */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B-\u2015-]/g, '')
    .toUpperCase();
}
