export type HealthRoutes = {
  HealthData: undefined;
  Reminders: undefined;
};
