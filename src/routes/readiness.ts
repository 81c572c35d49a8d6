export type ReadinessRoutes = {};
