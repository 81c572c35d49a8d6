import { type ReactNode, useEffect } from 'react';
import { useAccountEmail } from '../../hooks/account/useAccountEmail';
import { useSignInLink } from '../../hooks/account/useSignIn';
import { useAccount } from '../../hooks/common/useAccount';
import { AppText, Button, Sheet, useToast } from '../ui';

/** Handles a mailed link that arrives while an account is open. */
export function SignInLinkPrompt(): ReactNode {
  const { link, clearLink } = useSignInLink();
  const { endSession } = useAccount();
  const email = useAccountEmail();
  const showToast = useToast();
  const isRedundant = link?.purpose === 'signIn' && link.email === email;
  useEffect(() => {
    if (isRedundant) {
      clearLink();
      showToast("You're already signed in");
    }
  }, [isRedundant, clearLink, showToast]);

  if (!link || !email || isRedundant) {
    return null;
  }
  return (
    <Sheet title="Sign out to use this link?" onClose={clearLink}>
      <AppText color="textSecondary">
        The link is for {link.email}. You're signed in as {email}.
      </AppText>
      <Button label="Sign out and continue" onPress={() => endSession('signedOut')} />
      <Button variant="secondary" label="Stay signed in" onPress={clearLink} />
    </Sheet>
  );
}
