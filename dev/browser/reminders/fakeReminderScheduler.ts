import type { Reminder } from '../../../src/domain/reminders/reminder';
import type { ReminderScheduler } from '../../../src/services/reminders';
import { showFakeSystemDialog } from '../health/fakeSystemDialog';
import { notificationPermissionSetting } from './settings';

const STORAGE_KEY = 'dev:reminders';

/** The list is in localStorage, which outlasts a restart of the app and is shared with the panel. */
export function readPendingReminders(): Reminder[] {
  const reminders: Reminder[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
  return reminders
    .filter(({ atMs }) => atMs > Date.now())
    .sort((left, right) => left.atMs - right.atMs);
}

async function replaceReminder(id: string, replacements: Reminder[]): Promise<void> {
  const otherReminders = readPendingReminders().filter(reminder => reminder.id !== id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...otherReminders, ...replacements]));
}

async function askForPermission(): Promise<void> {
  notificationPermissionSetting.setValue(
    await showFakeSystemDialog('Allow Rallyform to send notifications?', {
      granted: 'Allow',
      denied: "Don't allow",
    }),
  );
}

export const fakeReminderScheduler: ReminderScheduler = {
  getPermission: async () => notificationPermissionSetting.getValue(),
  async requestPermission() {
    if (notificationPermissionSetting.getValue() === 'undetermined') {
      notificationPermissionSetting.setValue('granted');
    }
    return notificationPermissionSetting.getValue();
  },
  openSettings: askForPermission,
  listPendingReminders: async () => readPendingReminders(),
  scheduleReminder: reminder => replaceReminder(reminder.id, [reminder]),
  cancelReminder: id => replaceReminder(id, []),
  cancelAllReminders: async () => localStorage.removeItem(STORAGE_KEY),
};
