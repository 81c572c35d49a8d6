export type StaffRoutes = {};
