import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, type IconSource } from '../components/ui';
import type { Role } from '../domain/account/user';
import { useCurrentUser } from '../hooks/common/useUser';
import type { TabRootName } from '../routes';
import { colors, type ColorToken, spacing } from '../theme';

import { renderFeatureScreens, Stack, STACK_PROPS } from './stack';

const TAB_BAR_HEIGHT = 60;
const STAFF_TABS: TabRootName[] = ['Dashboard', 'Roster', 'Video', 'Ask', 'Profile'];

const TABS_BY_ROLE: Record<Role, TabRootName[]> = {
  player: ['Today', 'Training', 'Video', 'Ask', 'Profile'],
  parent: ['Child', 'Assessments', 'Ask', 'Profile'],
  coach: STAFF_TABS,
  director: STAFF_TABS,
};

const TAB_ICONS: Record<TabRootName, IconSource> = {
  Today: 'gauge',
  Training: 'calendar',
  Video: 'video',
  Ask: 'chat',
  Profile: 'person',
  Dashboard: 'dashboard',
  Roster: 'people',
  Child: 'heart',
  Assessments: 'clipboard',
};

const Tabs = createBottomTabNavigator();

function getTabColor(isFocused: boolean): ColorToken {
  return isFocused ? 'accent' : 'textMuted';
}

function getTabOptions(name: TabRootName): BottomTabNavigationOptions {
  return {
    tabBarLabel: ({ focused }) => (
      <AppText variant="micro" color={getTabColor(focused)} allowFontScaling={false}>
        {name}
      </AppText>
    ),
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon icon={TAB_ICONS[name]} size={24} color={getTabColor(focused)} />
    ),
  };
}

/** Memoized, so that a change to the user's details does not render every tab again. */
const TabNavigator = memo(({ role }: { role: Role }): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS_BY_ROLE[role].map(name => (
        <Tabs.Screen key={name} name={`${name}Tab`} options={getTabOptions(name)}>
          {() => (
            <Stack.Navigator {...STACK_PROPS} initialRouteName={name}>
              {renderFeatureScreens('screens')}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});

export function RoleTabs(): ReactNode {
  return <TabNavigator role={useCurrentUser().role} />;
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: spacing.xs,
    backgroundColor: colors.background,
    borderTopColor: colors.borderStrong,
  },
});
