import type { HealthServices } from '../../services/health';
import { createNotifeeScheduler } from '../reminders/notifeeScheduler';

export function createNativeHealthServices(): HealthServices {
  return { reminderScheduler: createNotifeeScheduler() };
}
