import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { QueryState, RecoveryBoundary, Screen } from '../components/ui';
import { useAccount } from '../hooks/common/useAccount';
import { usePlayerSummary } from '../hooks/common/usePlayers';
import type { AppRoutes } from '../routes';
import { FEATURES } from './features';

export const Stack = createNativeStackNavigator<AppRoutes>();

/** Unmounts a screen about `playerId` as soon as the signed-in user stops being their viewer. */
function PlayerAccessGuard({
  playerId,
  children,
}: {
  playerId: string;
  children: ReactNode;
}): ReactNode {
  const { userId } = useAccount();
  const { record, status } = usePlayerSummary(playerId);
  if (record || playerId === userId) {
    return children;
  }
  return (
    <Screen title="Player">
      <QueryState status={status === 'ready' ? 'refused' : status} />
    </Screen>
  );
}

function renderScreenLayout({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}): ReactElement {
  const { playerId } = (route.params ?? {}) as { playerId?: string };
  return (
    <RecoveryBoundary>
      {playerId ? <PlayerAccessGuard playerId={playerId}>{children}</PlayerAccessGuard> : children}
    </RecoveryBoundary>
  );
}

export const STACK_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
};

export function renderFeatureScreens(kind: 'screens' | 'fullScreens'): ReactElement[] {
  return FEATURES.flatMap(feature => Object.entries(feature[kind] ?? {})).map(
    ([name, component]) => (
      <Stack.Screen
        key={name}
        name={name as keyof AppRoutes}
        component={component as ComponentType}
      />
    ),
  );
}
