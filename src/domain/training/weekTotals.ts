import { computeSum } from '../common/statistics';
import { computeSessionLoad } from './load';
import type { SessionDetails } from './schemas';

export interface TrainingTotals {
  /** Includes matches. */
  courtHours: number;
  gymMinutes: number;
  /** The duration-weighted mean RPE of gym sessions; null without any. */
  gymIntensity: number | null;
  load: number;
}

function sumMinutes(sessions: readonly SessionDetails[]): number {
  return computeSum(sessions.map(({ durationMin }) => durationMin));
}

export function computeTrainingTotals(sessions: readonly SessionDetails[]): TrainingTotals {
  const gymSessions = sessions.filter(({ type }) => type === 'gym');
  const gymMinutes = sumMinutes(gymSessions);
  return {
    courtHours:
      sumMinutes(sessions.filter(({ type }) => type === 'court' || type === 'match')) / 60,
    gymMinutes,
    gymIntensity:
      gymMinutes > 0 ? computeSum(gymSessions.map(computeSessionLoad)) / gymMinutes : null,
    load: computeSum(sessions.map(computeSessionLoad)),
  };
}
