import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReminderPermission } from '../../domain/reminders/reminder';
import { useServices } from '../common/useServices';

const QUERY_KEY = ['reminderPermission'];

interface ReminderPermissionControl {
  /** Null until the system answers. Read again on each return to the foreground. */
  permission: ReminderPermission | null;
  /** Shows the system prompt if it can still be shown. Resolves to whether reminders are allowed. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export function useReminderPermission(): ReminderPermissionControl {
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => reminderScheduler.getPermission(),
    networkMode: 'always',
  });
  return {
    permission: data ?? null,
    async requestPermission() {
      const permission = await reminderScheduler.requestPermission();
      queryClient.setQueryData(QUERY_KEY, permission);
      return permission === 'granted';
    },
    openSettings: () => reminderScheduler.openSettings(),
  };
}
