import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PasswordNoticeSheet } from '../components/account/PasswordNoticeSheet';
import { SignInLinkPrompt } from '../components/account/SignInLinkPrompt';
import { RecoveryBoundary, useToast } from '../components/ui';
import {
  useIsDeletionInProgress,
  useRemoteDeletionCleanup,
} from '../hooks/account/useAccountDeletion';
import { useRevocationSignOut } from '../hooks/account/useEmailVerification';
import { useCodeRequestCleanup } from '../hooks/account/useSignIn';
import { useAccount } from '../hooks/common/useAccount';
import { CurrentUserProvider, useUser } from '../hooks/common/useUser';
import { useHealthCleanup } from '../hooks/health/useHealthCleanup';
import { useClipCleanup } from '../hooks/video/useClipCleanup';
import { AccountUnavailableScreen } from '../screens/account/AccountUnavailableScreen';
import { DeletionProgressScreen } from '../screens/account/DeletionProgressScreen';
import { SplashScreen } from '../screens/account/SplashScreen';
import { colors } from '../theme';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

const CONTAINER_PROPS = { theme: NAVIGATION_THEME, documentTitle: { enabled: false } };

/** A constant element, so that an edit of the user does not render the root stack again. */
const MAIN_NAVIGATOR = <MainNavigator />;

/** Stays mounted through onboarding and deletion, when no background task is. */
function SessionMonitor(): null {
  const showToast = useToast();
  useClipCleanup();
  useHealthCleanup();
  useCodeRequestCleanup();
  useRemoteDeletionCleanup();
  useRevocationSignOut(() => showToast('Signed out: an email code was used on another phone'));
  return null;
}

function SignedInNavigator(): ReactNode {
  const { record: user, status } = useUser(useAccount().userId);
  if (useIsDeletionInProgress()) {
    return <DeletionProgressScreen />;
  }
  if (status !== 'ready') {
    return status === 'loading' ? <SplashScreen /> : <AccountUnavailableScreen status={status} />;
  }
  const isOnboarded = user?.onboardingStep === 'done';
  return (
    <CurrentUserProvider value={user}>
      <NavigationContainer key={String(isOnboarded)} {...CONTAINER_PROPS}>
        {isOnboarded ? MAIN_NAVIGATOR : <OnboardingNavigator user={user} />}
        <PasswordNoticeSheet user={user} />
        <SignInLinkPrompt />
      </NavigationContainer>
    </CurrentUserProvider>
  );
}

export function AppNavigator({
  authStatus,
}: {
  authStatus: 'loading' | 'signedOut' | 'signedIn';
}): ReactNode {
  return (
    <RecoveryBoundary>
      {authStatus === 'loading' && <SplashScreen />}
      {authStatus === 'signedOut' && (
        <NavigationContainer {...CONTAINER_PROPS}>
          <SignedOutNavigator />
        </NavigationContainer>
      )}
      {authStatus === 'signedIn' && (
        <>
          <SignedInNavigator />
          <SessionMonitor />
        </>
      )}
    </RecoveryBoundary>
  );
}
