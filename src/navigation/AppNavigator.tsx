import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryState, RecoveryBoundary, Screen, Shimmer } from '../components/ui';
import { useAccount } from '../hooks/common/useAccount';
import { CurrentUserProvider, useUser } from '../hooks/common/useUser';
import { colors } from '../theme';
import { MainNavigator } from './MainNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

function SignedInNavigator(): ReactNode {
  const { record: user, status } = useUser(useAccount().userId);
  if (!user) {
    return (
      <Screen title="Rallyform">
        <QueryState status={status} />
      </Screen>
    );
  }
  return (
    <CurrentUserProvider value={user}>
      <MainNavigator />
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
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        {authStatus === 'signedIn' ? (
          <SignedInNavigator />
        ) : (
          <Screen title="Rallyform">
            <Shimmer />
          </Screen>
        )}
      </NavigationContainer>
    </RecoveryBoundary>
  );
}
