export type HealthRoutes = {};
