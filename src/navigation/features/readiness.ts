import { ScoreBreakdownScreen } from '../../screens/readiness/ScoreBreakdownScreen';
import { TodayScreen } from '../../screens/readiness/TodayScreen';
import { TrendsScreen } from '../../screens/readiness/TrendsScreen';
import { WellnessLogScreen } from '../../screens/readiness/WellnessLogScreen';
import type { Feature } from '../feature';

export const readinessFeature: Feature = {
  screens: { Today: TodayScreen, ScoreBreakdown: ScoreBreakdownScreen, Trends: TrendsScreen },
  fullScreens: { WellnessLog: WellnessLogScreen },
};
