import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components';
import { ChatScreen } from '../features/chat/ChatScreen';
import { useUnreadChatCount } from '../features/chat/queries';
import { PortalScreen } from '../features/portal/PortalScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { usePendingApprovalCount } from '../features/workflow/queries';
import { RequestsScreen } from '../features/workflow/RequestsScreen';
import { FONTS, useTheme } from '../theme';
import type { TabParams } from './types';

interface TabDefinition {
  name: keyof TabParams;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

const TABS: TabDefinition[] = [
  { name: 'Portal', component: PortalScreen, icon: 'home-outline', activeIcon: 'home' },
  {
    name: 'Requests',
    component: RequestsScreen,
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  { name: 'Chat', component: ChatScreen, icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function getBadgeOptions(name: string, count = 0) {
  if (count === 0) return { tabBarAccessibilityLabel: name };
  return {
    tabBarAccessibilityLabel: `${name}, ${count} waiting`,
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
  };
}

const Tab = createBottomTabNavigator<TabParams>();

/** The bottom tabs, which are the first screen of the signed-in stack. */
export function Tabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const counts: Partial<Record<keyof TabParams, number>> = {
    Requests: usePendingApprovalCount(),
    Chat: useUnreadChatCount(),
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.blue,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: { fontFamily: FONTS.semibold, fontSize: 11 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, component, icon, activeIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            ...getBadgeOptions(name, counts[name]),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? activeIcon : icon}
                size={24}
                color={focused ? 'blue' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
