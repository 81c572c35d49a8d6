import { Platform } from 'react-native';
import type { HealthServices } from '../../services/health';
import { createNotifeeScheduler } from '../reminders/notifeeScheduler';
import { createHealthConnectSource } from './healthConnectSource';
import { createHealthKitSource } from './healthKitSource';

export function createNativeHealthServices(): HealthServices {
  return {
    healthSource: Platform.OS === 'ios' ? createHealthKitSource() : createHealthConnectSource(),
    reminderScheduler: createNotifeeScheduler(),
  };
}
