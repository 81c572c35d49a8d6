import type { InjuryAlert } from '../injuries/schemas';
import type { LoadStatus } from '../training/load';
import type { WellnessEntry } from './history';
import type { Band, OvertrainingStatus } from './schemas';

/** What is known about one day before any advice is chosen. */
export interface DayFacts extends LoadStatus {
  log: WellnessEntry | null;
  band: Band | null;
  /** The band of the sliders alone, which watch data cannot raise. */
  sliderBand: Band | null;
  sleepMin: number | null;
  /** Beats above the 28-day baseline. */
  restingHrExcess: number | null;
  overtrainingStatus: OvertrainingStatus;
  injurySeverities: InjuryAlert['severity'][];
  /** Days since the newest note that the safety matcher flags and that still counts. */
  flaggedNoteAgeDays: number | null;
  hasWithheldNote: boolean;
}

export type AdviceTopic = 'help' | 'body' | 'sleep' | 'heart' | 'effort' | 'load' | 'water';

export interface AdviceRule {
  isMatch(facts: DayFacts): boolean;
  topic: AdviceTopic;
  advice: string;
  /** Replaces `advice` when the recommendation is rest; null omits the line. */
  restAdvice?: string | null;
  /** The line is always among those shown. */
  isRequired?: boolean;
  /** A noun phrase. A rule that has one rules out training as planned. */
  reason?: string;
  requiresRest?(facts: DayFacts): boolean;
}

const SHORT_SLEEP_MIN = 300;
const LOW_SLEEP_MIN = 420;
const RESTING_HR_EXCESS_LIMIT = 10;

function isRestingHrHigh({ restingHrExcess }: DayFacts): boolean {
  return restingHrExcess !== null && restingHrExcess >= RESTING_HR_EXCESS_LIMIT;
}

/** True when the one category with a signal is heart, sleep or wellness. */
function hasOnlyRecoverySignal(facts: DayFacts): boolean {
  return (
    facts.overtrainingStatus === 'elevated' && (!facts.hasInjuryRisk || facts.isRiskProvisional)
  );
}

/** In order of priority. */
export const ADVICE_RULES: readonly AdviceRule[] = [
  {
    isMatch: ({ flaggedNoteAgeDays }) => flaggedNoteAgeDays !== null,
    reason: "a note that needs an adult's help",
    requiresRest: ({ flaggedNoteAgeDays }) => flaggedNoteAgeDays === 0,
    topic: 'help',
    advice: 'Talk to an adult you trust about your note before you play.',
  },
  {
    // The wording does not reveal the note to someone who looks at the phone.
    isMatch: ({ hasWithheldNote }) => hasWithheldNote,
    reason: 'how you feel',
    topic: 'help',
    advice: 'Look after yourself first. An adult you trust can always help.',
  },
  {
    isMatch: ({ log }) => log !== null && log.isIll,
    reason: 'feeling ill',
    requiresRest: () => true,
    topic: 'help',
    advice: 'Tell a parent that you feel ill, and wait until you are well to play.',
  },
  {
    isMatch: ({ injurySeverities }) => injurySeverities.some(severity => severity !== 'low'),
    reason: 'an injury',
    requiresRest: ({ injurySeverities }) => injurySeverities.includes('high'),
    topic: 'body',
    advice: 'Skip anything that hurts your injury, and ask an adult what is safe.',
  },
  {
    isMatch: ({ overtrainingStatus }) => overtrainingStatus === 'high',
    reason: 'signs of overtraining',
    requiresRest: facts => facts.sliderBand === 'red' || isRestingHrHigh(facts),
    topic: 'help',
    advice: 'Your body is not keeping up. Plan a few easy days with your coach or a parent.',
  },
  {
    isMatch: ({ log }) => log !== null && log.soreness >= 4,
    reason: 'very sore muscles',
    requiresRest: ({ log }) => log?.soreness === 5,
    topic: 'body',
    advice: 'Warm up for longer, and skip sprints and jumps while you are sore.',
    restAdvice: 'Show an adult where it hurts, especially if it is one spot.',
  },
  {
    isMatch: ({ log }) => log !== null && log.fatigue >= 4,
    reason: 'feeling very tired',
    requiresRest: ({ log }) => log?.fatigue === 5,
    topic: 'sleep',
    advice: 'Eat a good meal and go to bed early to get your energy back.',
  },
  {
    isMatch: ({ sleepMin }) => sleepMin !== null && sleepMin < SHORT_SLEEP_MIN,
    reason: 'less than 5 hours of sleep',
    topic: 'sleep',
    advice: 'You slept very little. Take a short nap if you can.',
  },
  {
    isMatch: isRestingHrHigh,
    reason: 'a high resting heart rate',
    topic: 'heart',
    advice: 'Your resting heart rate is well above usual. Tell an adult if you feel unwell.',
  },
  {
    isMatch: ({ band, sliderBand }) => band === 'red' || sliderBand === 'red',
    isRequired: true,
    reason: 'poor recovery',
    topic: 'effort',
    advice: 'You have not recovered, so reduce intensity and take longer breaks.',
    restAdvice: 'If you move at all, reduce intensity to a walk or a gentle stretch.',
  },
  {
    isMatch: ({ hasInjuryRisk, isRiskProvisional }) => hasInjuryRisk && !isRiskProvisional,
    isRequired: true,
    reason: 'a jump in training load',
    topic: 'load',
    advice: 'A jump in load is an overtraining warning. Keep the next few days light.',
  },
  {
    isMatch: facts => facts.band === 'amber' && hasOnlyRecoverySignal(facts),
    reason: 'several days of slow recovery',
    topic: 'effort',
    advice: 'You have been under your usual for days. Work on technique instead of speed.',
    restAdvice: null,
  },
  {
    isMatch: ({ log }) => log !== null && log.hydration <= 2,
    isRequired: true,
    topic: 'water',
    advice: 'You are low on water, so drink before session time and keep your bottle close.',
    restAdvice: 'You are low on water. Sip all day, and always drink before sessions.',
  },
  {
    isMatch: ({ log }) => log !== null && log.stress >= 4,
    topic: 'help',
    advice: 'Take five slow breaths, and tell someone you trust what is on your mind.',
  },
  {
    isMatch: ({ log, sleepMin }) =>
      (log !== null && log.sleepQuality <= 2) || (sleepMin !== null && sleepMin < LOW_SLEEP_MIN),
    topic: 'sleep',
    advice: 'Put screens away an hour before bed to sleep better tonight.',
  },
  {
    isMatch: facts => facts.band === 'amber' || hasOnlyRecoverySignal(facts),
    topic: 'effort',
    advice: 'Next time you play, warm up well and ease off if you feel flat.',
    restAdvice: null,
  },
  {
    isMatch: ({ isRiskProvisional }) => isRiskProvisional,
    isRequired: true,
    topic: 'load',
    advice: 'The overtraining check is still learning your normal week. Keep logging sessions.',
  },
];
