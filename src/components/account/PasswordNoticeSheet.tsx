import type { ReactNode } from 'react';
import type { User } from '../../domain/account/user';
import { usePasswordNotice } from '../../hooks/account/useEmailVerification';
import { useAction } from '../../hooks/common/useAction';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { AppText, Banner, Button, ErrorBanner, Sheet } from '../ui';
import { NewPasswordForm } from './NewPasswordForm';

/** Tells the owner of an address that their code ended the earlier password and its sessions. */
export function PasswordNoticeSheet({ user }: { user: User | null }): ReactNode {
  const navigation = useAppNavigation();
  const { notice, dismissNotice } = usePasswordNotice();
  const { runAction: closeSheet, errorMessage } = useAction(dismissNotice);
  if (!notice) {
    return null;
  }
  const isCleared = notice === 'passwordCleared';
  return (
    <Sheet
      title={isCleared ? 'Your old password was cleared' : 'Your password was changed'}
      onClose={closeSheet}
    >
      <AppText color="textSecondary">
        {isCleared
          ? 'It was set before this email was confirmed, so we removed it and signed out every other phone. Set a new one, or keep using email codes.'
          : 'The old one no longer works, and every other phone is signed out.'}
      </AppText>
      {isCleared && <NewPasswordForm onSaved={closeSheet} />}
      <Button
        variant={isCleared ? 'secondary' : 'primary'}
        label={isCleared ? 'Not now' : 'Got it'}
        onPress={closeSheet}
      />
      <ErrorBanner message={errorMessage} />
      {/* Whoever registered the address could have made another account of theirs a viewer. */}
      {user && (
        <Banner
          message={`This account was set up as ${user.displayName}. If that wasn't you, delete it and start your own, so that nobody else is linked to it.`}
          action={{
            label: "It wasn't me",
            onPress: () => closeSheet().then(() => navigation.navigate('DeleteAccount')),
          }}
        />
      )}
    </Sheet>
  );
}
