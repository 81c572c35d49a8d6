export type AnalysisRoutes = {
  VideoAnalysis: { playerId: string; videoId: string };
  VideoComparison: { playerId: string; videoId: string };
};
