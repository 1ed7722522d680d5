import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useUnreadAlertCount } from '@/api/alerts';
import { TabBar } from '@/components/navigation/tab-bar';
import { Icon } from '@/components/ui/icon';

const MAX_BADGE_COUNT = 99;

type TabIconName = 'search' | 'bookmark' | 'notifications' | 'business' | 'settings';

function buildTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'accent' : 'textTertiary'}
      />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const unreadCount = useUnreadAlertCount();
  const tabBarBadge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={buildTabOptions('Search', 'search')} />
      <Tabs.Screen name="watchlist" options={buildTabOptions('Watchlist', 'bookmark')} />
      <Tabs.Screen
        name="alerts"
        options={{ ...buildTabOptions('Alerts', 'notifications'), tabBarBadge }}
      />
      <Tabs.Screen name="formation" options={buildTabOptions('Formation', 'business')} />
      <Tabs.Screen name="settings" options={buildTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
