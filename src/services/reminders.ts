import type { Reminder, ReminderPermission } from '../domain/reminders/reminder';

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Opens the system's notification settings for the app. */
  openSettings(): Promise<void>;
  listPendingReminders(): Promise<Reminder[]>;
  /** Replaces the pending reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels every pending reminder and removes those already displayed. */
  cancelAllReminders(): Promise<void>;
}
