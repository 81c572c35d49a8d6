export type NutritionPanel = 'plan' | 'drinks' | 'packing';

export type NutritionRoutes = {
  /** A `dayOffset` of 1 opens tomorrow. */
  Nutrition: { playerId: string; panel?: NutritionPanel; dayOffset?: 0 | 1 };
  FoodExclusions: undefined;
  SweatTest: undefined;
};
