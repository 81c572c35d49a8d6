import { type DateKey, shiftDate } from '../common/dates';
import { formatDuration, formatList } from '../common/format';
import { roundToMultiple } from '../common/statistics';
import { computeSessionLoad } from '../training/load';
import { listUnansweredPlay, type Schedule, type UnansweredPlay } from '../training/schedule';
import { RECOMMENDATION_LABELS } from './labels';
import type { DayStatus, Recommendation } from './schemas';

const MAX_REASON_COUNT = 2;
const REDUCED_DURATION_FACTOR = 2 / 3;
const MAX_REDUCED_RPE = 4;

/** A recommendation in terms of what is left of the day's schedule. */
export interface Guidance {
  headline: string;
  action: string;
}

const MATCH_GUIDANCE: Record<Recommendation, Guidance> = {
  asPlanned: {
    headline: 'Ready to play',
    action: "Stick to your usual warm-up for today's match.",
  },
  reduce: {
    headline: 'Go easier',
    action:
      "Tell your coach or a parent before today's match. Skip extra hitting, and stop if you feel worse.",
  },
  rest: {
    headline: 'Rest today',
    action: "Talk to your coach or a parent about sitting out today's match.",
  },
};

const UNPLANNED_ACTIONS: Record<Recommendation, string> = {
  asPlanned: "No session is planned today. You're fine to play if you want to.",
  reduce: 'No session is planned today. If you play, keep it short and easy.',
  rest: 'Take the day off sport, and tell your coach or a parent how you feel.',
};

const FINISHED_ACTIONS: Record<Recommendation, string> = {
  asPlanned: "Today's training is done. Eat, drink and sleep well.",
  reduce: "Today's training is done. Add nothing extra.",
  rest: 'No more sport today. Tell your coach or a parent how you feel.',
};

function describePlanAction(recommendation: Recommendation, plans: UnansweredPlay[]): string {
  const [{ type, durationMin, rpe }, ...otherPlans] = [...plans].sort(
    (left, right) => computeSessionLoad(right) - computeSessionLoad(left),
  );
  const hasOthers = otherPlans.length > 0;
  const subject = hasOthers ? `today's ${plans.length} sessions` : `today's ${type} session`;
  if (recommendation === 'rest') {
    return `Skip ${subject}, and tell your coach or a parent why.`;
  }
  if (recommendation === 'asPlanned') {
    return `Do ${subject} in full${hasOthers ? '' : `: ${formatDuration(durationMin)} at effort ${rpe}`}.`;
  }
  const reducedMin = roundToMultiple(
    durationMin * REDUCED_DURATION_FACTOR,
    durationMin < 15 ? 1 : 5,
  );
  return `Cut today's ${type} session to ${formatDuration(reducedMin)}, at effort ${Math.min(rpe, MAX_REDUCED_RPE)} or less.${hasOthers ? ' Keep the rest of the day light.' : ''}`;
}

export function buildGuidance(
  recommendation: Recommendation,
  schedule: Schedule,
  date: DateKey,
): Guidance {
  // What would be unanswered tomorrow is what remains of `date`, including a competition day.
  const plans = listUnansweredPlay(schedule, shiftDate(date, 1)).filter(play => play.date === date);
  if (plans.some(({ type }) => type === 'match')) {
    return MATCH_GUIDANCE[recommendation];
  }
  const hasTrained = schedule.sessions.some(session => session.date === date && !session.planned);
  return {
    headline: RECOMMENDATION_LABELS[recommendation],
    action:
      plans.length > 0
        ? describePlanAction(recommendation, plans)
        : (hasTrained ? FINISHED_ACTIONS : UNPLANNED_ACTIONS)[recommendation],
  };
}

/** Says why, above all where the band and the recommendation differ. It suits any reader. */
export function explainRecommendation({
  band,
  recommendation,
  reasons,
}: Pick<DayStatus, 'band' | 'recommendation' | 'reasons'>): string | null {
  if (recommendation === 'asPlanned') {
    return band === 'green'
      ? 'Recovered well enough for a full day of tennis.'
      : 'Amber is a dip, but not enough to change the plan.';
  }
  if (reasons.length === 0) {
    return null;
  }
  const reasonList = formatList(reasons.slice(0, MAX_REASON_COUNT));
  return band === 'green' || (band === 'amber' && recommendation === 'rest')
    ? `The score is ${band}, but this counts for more: ${reasonList}.`
    : `Because of ${reasonList}.`;
}
