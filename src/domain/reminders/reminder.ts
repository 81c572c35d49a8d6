/** A local notification that is shown once. */
export interface Reminder {
  id: string;
  title: string;
  body: string;
  atMs: number;
}

export type ReminderPermission = 'undetermined' | 'granted' | 'denied';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_REMINDER_COUNT = 64;

export interface ReminderGroup {
  userId: string;
  groupName: string;
  reminders: readonly Reminder[];
}

export interface ReminderChanges {
  cancelledIds: string[];
  /** A reminder replaces the pending one with the same id. */
  scheduledReminders: Reminder[];
}

function isSameReminder(left: Reminder, right: Reminder): boolean {
  return (
    left.id === right.id &&
    left.atMs === right.atMs &&
    left.title === right.title &&
    left.body === right.body
  );
}

/**
 * Returns the changes that replace one group among `pendingReminders`. The account's other groups
 * stay, another account's reminders are cancelled, and over the limit the earliest ones are kept.
 */
export function planReminderChanges(
  pendingReminders: readonly Reminder[],
  { userId, groupName, reminders }: ReminderGroup,
  nowMs: number,
): ReminderChanges {
  const groupPrefix = `${userId}:${groupName}:`;
  const expectedReminders = [
    ...pendingReminders.filter(
      ({ id }) => id.startsWith(`${userId}:`) && !id.startsWith(groupPrefix),
    ),
    ...reminders
      .map(reminder => ({ ...reminder, id: groupPrefix + reminder.id }))
      // An inexact Android alarm can still be pending after atMs.
      .filter(reminder => reminder.atMs > nowMs || isPending(reminder)),
  ]
    .sort((left, right) => left.atMs - right.atMs)
    .slice(0, MAX_PENDING_REMINDER_COUNT);
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));

  function isPending(reminder: Reminder): boolean {
    return pendingReminders.some(pendingReminder => isSameReminder(pendingReminder, reminder));
  }

  return {
    cancelledIds: pendingReminders.map(({ id }) => id).filter(id => !expectedIds.has(id)),
    scheduledReminders: expectedReminders.filter(reminder => !isPending(reminder)),
  };
}
