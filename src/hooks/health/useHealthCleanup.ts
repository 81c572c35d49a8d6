import { removeStoreOwner } from '../../sync/health/storeOwner';
import { cancelAllReminders } from '../../sync/reminders/reminderUpdates';
import { useAccount, useSessionEndListener } from '../common/useAccount';
import { useServices } from '../common/useServices';

/** Cancels all reminders when the session ends, and disconnects the health store at deletion. */
export function useHealthCleanup(): void {
  const { reminderScheduler, storage } = useServices();
  const { userId } = useAccount();
  useSessionEndListener(async reason => {
    await cancelAllReminders(reminderScheduler);
    if (reason === 'deleted') {
      await removeStoreOwner(storage, userId);
    }
  });
}
