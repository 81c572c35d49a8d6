export type NutritionRoutes = {};
