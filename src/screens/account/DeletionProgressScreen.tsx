import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { IntroCard } from '../../components/account/IntroCard';
import { Button, ErrorBanner, Screen, useToast } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account/useAccountDeletion';
import { useAccount } from '../../hooks/common/useAccount';
import { useAction } from '../../hooks/common/useAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';

/** Replaces the app while a deletion is unfinished, and retries it at start and on reconnection. */
export function DeletionProgressScreen(): ReactNode {
  const { endSession } = useAccount();
  const deleteAccount = useDeleteAccount();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { runAction, errorMessage } = useAction(async () => {
    await deleteAccount();
    showToast('Your account was deleted');
  });
  const resumeDeletion = useEffectEvent(runAction);
  useEffect(() => {
    void resumeDeletion();
  }, [isOnline]);

  return (
    <Screen title="Deleting your account">
      <IntroCard
        icon="trash"
        tone="red"
        title={errorMessage ? 'Not finished yet' : 'Removing your data'}
        message="Your account is closed. If this is interrupted, it carries on from where it stopped."
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label={errorMessage ? 'Finish deleting' : 'Deleting'}
        isPending={!errorMessage}
        onPress={runAction}
      />
      {errorMessage ? (
        <Button
          variant="text"
          label="Sign out and finish next time"
          onPress={() => endSession('deleted')}
        />
      ) : null}
    </Screen>
  );
}
