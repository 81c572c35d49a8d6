import { planReminderChanges, type ReminderGroup } from '../../domain/reminders/reminder';
import type { ReminderScheduler } from '../../services/reminders';

let lastUpdate = Promise.resolve();

function logReminderError(error: unknown): void {
  console.warn('Reminder update failed', error);
}

/** Runs updates one at a time, because each reads the device's one pending list. Never rejects. */
function scheduleUpdate(runUpdate: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(runUpdate).catch(logReminderError);
  return lastUpdate;
}

export function replaceReminderGroup(
  scheduler: ReminderScheduler,
  group: ReminderGroup,
): Promise<void> {
  return scheduleUpdate(async () => {
    const { cancelledIds, scheduledReminders } = planReminderChanges(
      await scheduler.listPendingReminders(),
      group,
      Date.now(),
    );
    await Promise.all(cancelledIds.map(id => scheduler.cancelReminder(id).catch(logReminderError)));
    await Promise.all(
      scheduledReminders.map(reminder =>
        scheduler.scheduleReminder(reminder).catch(logReminderError),
      ),
    );
  });
}

export function cancelAllReminders(scheduler: ReminderScheduler): Promise<void> {
  return scheduleUpdate(() => scheduler.cancelAllReminders());
}
