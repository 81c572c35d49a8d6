import { VideoAnalysisScreen } from '../../screens/analysis/VideoAnalysisScreen';
import { VideoComparisonScreen } from '../../screens/analysis/VideoComparisonScreen';
import type { Feature } from '../feature';

export const analysisFeature: Feature = {
  fullScreens: { VideoAnalysis: VideoAnalysisScreen, VideoComparison: VideoComparisonScreen },
};
