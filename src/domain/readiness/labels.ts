import type { Band, OvertrainingStatus, Recommendation } from './schemas';

export const BAND_LABELS: Record<Band, string> = { green: 'Green', amber: 'Amber', red: 'Red' };

export const RECOMMENDATION_LABELS: Record<Recommendation, string> = {
  asPlanned: 'Train as planned',
  reduce: 'Go easier',
  rest: 'Rest today',
};

export const OVERTRAINING_LABELS: Record<OvertrainingStatus, string> = {
  none: 'No signs of overtraining',
  elevated: 'Worth watching',
  high: 'Signs of overtraining',
};
