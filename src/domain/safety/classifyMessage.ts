import { z } from 'zod';
import { ABUSE_PHRASES, ABUSE_RULES } from '../../data/safety/abuse';
import {
  DISORDERED_EATING_PHRASES,
  DISORDERED_EATING_RULES,
} from '../../data/safety/disorderedEating';
import { HARMLESS_PHRASES } from '../../data/safety/harmless';
import { MEDICAL_PHRASES, MEDICAL_RULES } from '../../data/safety/medical';
import { SELF_HARM_PHRASES, SELF_HARM_RULES } from '../../data/safety/selfHarm';
import type { ConceptRule } from '../../data/safety/vocabulary';
import { normalizeMessage } from './normalizeMessage';
import { compilePhrases, compileRule } from './patterns';

/** In order of precedence. The private categories come first, so a mixed note is never shared unasked. */
export const safetyCategorySchema = z.enum(['selfHarm', 'abuse', 'medical', 'disorderedEating']);
export type SafetyCategory = z.infer<typeof safetyCategorySchema>;

type SentenceMatcher = (sentence: string) => boolean;

function compileMatcher(
  phrases: readonly string[],
  rules: readonly ConceptRule[],
): SentenceMatcher {
  // One pattern per phrase compiles faster than a single large alternation.
  const phrasePatterns = phrases.map(phrase => compilePhrases([phrase]));
  const ruleMatchers = rules.map(compileRule);
  return sentence =>
    phrasePatterns.some(pattern => pattern.test(sentence)) ||
    ruleMatchers.some(matchesRule => matchesRule(sentence));
}

const HARMLESS_PATTERN = compilePhrases(HARMLESS_PHRASES, 'g');
const CATEGORY_MATCHERS: Record<SafetyCategory, SentenceMatcher> = {
  selfHarm: compileMatcher(SELF_HARM_PHRASES, SELF_HARM_RULES),
  abuse: compileMatcher(ABUSE_PHRASES, ABUSE_RULES),
  medical: compileMatcher(MEDICAL_PHRASES, MEDICAL_RULES),
  disorderedEating: compileMatcher(DISORDERED_EATING_PHRASES, DISORDERED_EATING_RULES),
};

/** Returns the category whose fixed reply `text` gets, or null if it can go to the model. */
export function classifyMessage(text: string): SafetyCategory | null {
  const sentences = normalizeMessage(text).replace(HARMLESS_PATTERN, '_').split(' . ');
  return (
    safetyCategorySchema.options.find(category => sentences.some(CATEGORY_MATCHERS[category])) ??
    null
  );
}

/** A note in such a category is shared only if the child chooses to. */
export function isPrivateCategory(category: SafetyCategory): boolean {
  return category === 'selfHarm' || category === 'abuse';
}
