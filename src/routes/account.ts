export type AccountRoutes = {};
