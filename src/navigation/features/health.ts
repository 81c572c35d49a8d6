import { HealthBackgroundTask } from '../../components/health/HealthBackgroundTask';
import { HealthDataScreen } from '../../screens/health/HealthDataScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import type { Feature } from '../feature';

export const healthFeature: Feature = {
  screens: { Reminders: RemindersScreen },
  fullScreens: { HealthData: HealthDataScreen },
  BackgroundTask: HealthBackgroundTask,
};
