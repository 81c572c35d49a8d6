import type { HealthServices } from '../../../src/services/health';
import { fakeReminderScheduler } from '../reminders/fakeReminderScheduler';
import { notificationPermissionSetting } from '../reminders/settings';
import { simulateForegroundReturn } from './fakeSystemDialog';

export function createBrowserHealthServices(): HealthServices {
  notificationPermissionSetting.subscribe(simulateForegroundReturn);
  return { reminderScheduler: fakeReminderScheduler };
}
