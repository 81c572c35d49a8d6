import { type ReactNode, useState } from 'react';
import { formatCount } from '../../domain/common/format';
import { useAccount, useAccountSelector } from '../../hooks/common/useAccount';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { ConfirmationPrompt, ListGroup, ListRow, Sheet } from '../ui';
import { NewPasswordForm } from './NewPasswordForm';
import { ReauthenticationForm } from './ReauthenticationForm';

interface SheetProps {
  onClose(): void;
}

function SignOutPrompt({ onClose }: SheetProps): ReactNode {
  const { endSession } = useAccount();
  const unsentCount = useAccountSelector(state => state.writeQueue.items.length);
  return (
    <ConfirmationPrompt
      title="Sign out?"
      message={
        unsentCount > 0
          ? `You have ${formatCount(unsentCount, 'entry', 'entries')} not sent yet. Anything unsent stays on this phone until you sign in here again.`
          : 'Everything you entered has been sent. It will be here when you sign in again.'
      }
      confirmLabel="Sign out"
      isDestructive={unsentCount > 0}
      onConfirm={() => endSession('signedOut')}
      onClose={onClose}
    />
  );
}

function ChangePasswordSheet({ onClose }: SheetProps): ReactNode {
  const [isReauthenticated, setIsReauthenticated] = useState(false);
  return (
    <Sheet title="Change password" onClose={onClose}>
      {isReauthenticated ? (
        <NewPasswordForm onSaved={onClose} />
      ) : (
        <ReauthenticationForm
          submitLabel="Continue"
          onReauthenticated={() => setIsReauthenticated(true)}
        />
      )}
    </Sheet>
  );
}

/** Works before onboarding too, so it does not read the user document. */
export function AccountActions(): ReactNode {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="shield"
          title="Privacy"
          subtitle="What is stored and who sees it"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon="lock" title="Change password" onPress={() => setOpenSheet('password')} />
        <ListRow icon="signOut" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash"
          tone="red"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutPrompt onClose={closeSheet} />}
    </>
  );
}
