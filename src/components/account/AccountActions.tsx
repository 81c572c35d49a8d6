import { type ReactNode, useState } from 'react';
import { formatCount, formatList } from '../../domain/common/format';
import { isUnsent } from '../../domain/video/localClips';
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
  const entryCount = useAccountSelector(state => state.writeQueue.items.length);
  const clipCount = useAccountSelector(state => state.uploads.clips.filter(isUnsent).length);
  const unsentLabels = [
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
    clipCount > 0 && formatCount(clipCount, 'video'),
  ].filter(label => label !== false);
  return (
    <ConfirmationPrompt
      title="Sign out?"
      message={
        unsentLabels.length > 0
          ? `You have ${formatList(unsentLabels)} not sent yet. Anything unsent stays on this phone until you sign in here again.`
          : 'Everything you entered has been sent. It will be here when you sign in again.'
      }
      confirmLabel="Sign out"
      isDestructive={unsentLabels.length > 0}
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
