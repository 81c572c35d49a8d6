import { ADVICE_RULES, type AdviceRule, type AdviceTopic, type DayFacts } from './adviceRules';
import type { Recommendation } from './schemas';

const MAX_ADVICE_COUNT = 3;
const RECOVERED_ADVICE = 'Keep up your routine of sleep, food and water.';

export interface Advice {
  /** Null without a log, unless something else already rules out training as planned. */
  recommendation: Recommendation | null;
  reasons: string[];
  advice: string[];
}

export function findAdviceTopic(line: string): AdviceTopic | null {
  return ADVICE_RULES.find(rule => rule.advice === line || rule.restAdvice === line)?.topic ?? null;
}

function selectRecommendation(rules: AdviceRule[], facts: DayFacts): Recommendation | null {
  if (rules.some(rule => rule.requiresRest?.(facts))) {
    return 'rest';
  }
  if (rules.some(({ reason }) => reason)) {
    return 'reduce';
  }
  return facts.log ? 'asPlanned' : null;
}

export function selectAdvice(facts: DayFacts): Advice {
  const rules = ADVICE_RULES.filter(rule => rule.isMatch(facts));
  const recommendation = selectRecommendation(rules, facts);
  let optionalCount = MAX_ADVICE_COUNT - rules.filter(({ isRequired }) => isRequired).length;
  const lines: string[] = [];
  for (const { advice, restAdvice = advice, isRequired } of rules) {
    const line = recommendation === 'rest' ? restAdvice : advice;
    if (line !== null && (isRequired || optionalCount > 0)) {
      lines.push(line);
      optionalCount -= isRequired ? 0 : 1;
    }
  }
  return {
    recommendation,
    reasons: rules.flatMap(({ reason }) => reason ?? []),
    advice: lines.length === 0 && facts.log ? [RECOVERED_ADVICE] : lines,
  };
}
