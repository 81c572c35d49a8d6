export type TrainingRoutes = {};
