import { z } from 'zod';
import {
  ABUSE_PHRASES,
  DISORDERED_EATING_PHRASES,
  HARMLESS_PHRASES,
  MEDICAL_PHRASES,
  SELF_HARM_PHRASES,
  SPELLING_VARIANTS,
} from '../../data/safetyPhrases';

/** In order of precedence. The private categories come first, so a mixed note is never shared unasked. */
export const safetyCategorySchema = z.enum(['selfHarm', 'abuse', 'medical', 'disorderedEating']);
export type SafetyCategory = z.infer<typeof safetyCategorySchema>;

function compilePhrases(phrases: readonly string[], flags?: string): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|').replaceAll('~ ', '(?:\\w+ ){0,3}')})\\b`, flags);
}

const SPELLING_PATTERNS = Object.entries(SPELLING_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  pattern: compilePhrases([variants], 'g'),
}));
const HARMLESS_PATTERN = compilePhrases(HARMLESS_PHRASES, 'g');
const CATEGORY_PATTERNS: Record<SafetyCategory, RegExp> = {
  selfHarm: compilePhrases(SELF_HARM_PHRASES),
  abuse: compilePhrases(ABUSE_PHRASES),
  medical: compilePhrases(MEDICAL_PHRASES),
  disorderedEating: compilePhrases(DISORDERED_EATING_PHRASES),
};

function normalizeMessage(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`\u2018\u2019\u02bc\u200b-\u200d]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\.{2,}|[^a-z0-9.!?]+/g, ' ')
    .replace(/[.!?]+/g, ' . ')
    .replace(/ +/g, ' ')
    .trim();
  return SPELLING_PATTERNS.reduce(
    (current, { spelling, pattern }) => current.replace(pattern, spelling),
    words,
  );
}

/** Returns the category whose fixed reply `text` gets, or null if it can go to the model. */
export function classifyMessage(text: string): SafetyCategory | null {
  const normalized = normalizeMessage(text).replace(HARMLESS_PATTERN, '_');
  return (
    safetyCategorySchema.options.find(category => CATEGORY_PATTERNS[category].test(normalized)) ??
    null
  );
}

/** A note in such a category is shared only if the child chooses to. */
export function isPrivateCategory(category: SafetyCategory): boolean {
  return category === 'selfHarm' || category === 'abuse';
}
