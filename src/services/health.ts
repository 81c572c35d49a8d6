import type { ReminderScheduler } from './reminders';

export interface HealthServices {
  reminderScheduler: ReminderScheduler;
}
