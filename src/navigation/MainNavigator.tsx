import type { ReactNode } from 'react';
import { useAccessCleanup, useTimeZoneSync } from '../hooks/common/useAccountMaintenance';
import { FEATURES } from './features';
import { RoleTabs } from './RoleTabs';
import { renderFeatureScreens, Stack, STACK_PROPS } from './stack';

function AccountMaintenance(): null {
  useAccessCleanup();
  useTimeZoneSync();
  return null;
}

/** Tab screens are registered here too, so that a full screen can open one. */
export function MainNavigator(): ReactNode {
  return (
    <>
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {renderFeatureScreens('fullScreens')}
        {renderFeatureScreens('screens')}
      </Stack.Navigator>
      <AccountMaintenance />
      {FEATURES.map(
        ({ BackgroundTask }, index) => BackgroundTask && <BackgroundTask key={index} />,
      )}
    </>
  );
}
