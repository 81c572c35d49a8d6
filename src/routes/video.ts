export type VideoRoutes = {};
