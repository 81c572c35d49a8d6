export type AnalysisRoutes = {};
