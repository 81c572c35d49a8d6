import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deleteAccountCallable, getAccountStatusCallable } from '../../domain/account/deletion';
import { DELETION_STARTED_PREFERENCE } from '../../sync/account/deletionState';
import { useAccount } from '../common/useAccount';
import { useCallable } from '../common/useCallable';
import { usePreference } from '../common/usePreference';
import { useUser } from '../common/useUser';

/** Deletes the account on the server and then on the device. Overlapping calls share one request. */
export function useDeleteAccount(): () => Promise<void> {
  const { queryClient, endSession } = useAccount();
  const deleteAccount = useCallable(deleteAccountCallable);
  return async () => {
    await queryClient.fetchQuery({
      queryKey: ['accountDeletion'],
      queryFn: () => deleteAccount({ isConfirmed: true }),
    });
    await endSession('deleted');
  };
}

export function useIsDeletionInProgress(): boolean {
  const { record: user } = useUser(useAccount().userId);
  const [isStarted, setIsStarted] = usePreference(DELETION_STARTED_PREFERENCE);
  const isDeleting = user?.isDeleting ?? isStarted;
  useEffect(() => {
    if (isDeleting !== isStarted) {
      setIsStarted(isDeleting).catch(error => console.warn('setIsStarted failed', error));
    }
  }, [isDeleting, isStarted, setIsStarted]);
  return isDeleting;
}

/** Erases this device's data when another device has deleted the account. */
export function useRemoteDeletionCleanup(): void {
  const { userId, endSession } = useAccount();
  const { record: user, status } = useUser(userId);
  const getAccountStatus = useCallable(getAccountStatusCallable);
  const { data } = useQuery({
    queryKey: ['accountStatus'],
    queryFn: () => getAccountStatus({}),
    enabled: status === 'ready' && !user,
  });
  useEffect(() => {
    if (data?.isDeleted) {
      void endSession('deleted');
    }
  }, [data, endSession]);
}
