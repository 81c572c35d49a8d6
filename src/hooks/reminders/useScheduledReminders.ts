import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Reminder } from '../../domain/reminders/reminder';
import { replaceReminderGroup } from '../../sync/reminders/reminderUpdates';
import { useAccount } from '../common/useAccount';
import { useServices } from '../common/useServices';
import { useReminderPermission } from './useReminderPermission';

/**
 * Keeps the device's pending reminders of `groupName` equal to `reminders`, which needs no
 * memoization. `[]` cancels the group, and null (not yet known) changes nothing. Reminders outlast
 * the calling component and are cancelled at sign-out.
 */
export function useScheduledReminders(
  groupName: string,
  reminders: readonly Reminder[] | null,
): void {
  const { reminderScheduler } = useServices();
  const { userId } = useAccount();
  const { permission } = useReminderPermission();
  const signature = JSON.stringify(reminders);
  const updateGroup = useEffectEvent(() => {
    if (reminders && permission) {
      void replaceReminderGroup(reminderScheduler, {
        userId,
        groupName,
        reminders: permission === 'granted' ? reminders : [],
      });
    }
  });
  useEffect(() => {
    updateGroup();
    return focusManager.subscribe(isFocused => isFocused && updateGroup());
  }, [groupName, permission, signature]);
}
