import type { HealthServices } from '../../../src/services/health';
import { fakeReminderScheduler } from '../reminders/fakeReminderScheduler';
import { notificationPermissionSetting } from '../reminders/settings';
import { connectRequestedDemoPlayer } from './demoWatch';
import { fakeHealthSource } from './fakeHealthSource';
import { healthPermissionSetting, watchScenarioSetting } from './settings';

/** Makes `AppState` report a visit to the background, as a change in the system settings does. */
function simulateForegroundReturn(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createBrowserHealthServices(): HealthServices {
  void connectRequestedDemoPlayer();
  for (const setting of [
    healthPermissionSetting,
    watchScenarioSetting,
    notificationPermissionSetting,
  ]) {
    setting.subscribe(simulateForegroundReturn);
  }
  return { healthSource: fakeHealthSource, reminderScheduler: fakeReminderScheduler };
}
