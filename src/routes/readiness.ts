import type { TrendName } from '../domain/readiness/trends';

export type ReadinessRoutes = {
  WellnessLog: undefined;
  ScoreBreakdown: undefined;
  Trends: { playerId: string; trendName?: TrendName };
};
