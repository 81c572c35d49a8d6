import { NutritionRemindersTask } from '../../components/nutrition/NutritionRemindersTask';
import { FoodExclusionsScreen } from '../../screens/nutrition/FoodExclusionsScreen';
import { NutritionScreen } from '../../screens/nutrition/NutritionScreen';
import { SweatTestScreen } from '../../screens/nutrition/SweatTestScreen';
import type { Feature } from '../feature';

export const nutritionFeature: Feature = {
  screens: { Nutrition: NutritionScreen },
  fullScreens: { FoodExclusions: FoodExclusionsScreen, SweatTest: SweatTestScreen },
  BackgroundTask: NutritionRemindersTask,
};
