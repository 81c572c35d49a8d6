export type AcademyRoutes = {};
