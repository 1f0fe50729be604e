import { Tabs } from 'expo-router';
import sum from 'lodash/sum';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR, tw } from '../../constants/theme';
import { TabExitGuardContext } from '../../context/tabExitGuard';
import { useUnreadCounts } from '../../hooks/useChat';
import { Icon } from '../ui';

const INACTIVE_COLOR = 'green-300';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'schedule', title: 'Schedule', icon: 'calendar' },
  { name: 'availability', title: 'Availability', icon: 'time' },
  { name: 'messages', title: 'Messages', icon: 'chatbubbles' },
  { name: 'profile', title: 'Profile', icon: 'person' },
];

const getBarOptions = (bottomInset) => ({
  headerShown: false,
  tabBarActiveTintColor: 'white',
  tabBarInactiveTintColor: tw.color(INACTIVE_COLOR),
  tabBarAllowFontScaling: false,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: tw`font-strong text-[11px] leading-[15px]`,
  tabBarBadgeStyle: tw`bg-red-600 font-heading text-[12px] text-white`,
  tabBarStyle: tw.style('absolute rounded-[26px] border-t-0 bg-green-900 pb-1 pt-1.5', {
    height: TAB_BAR.height,
    marginHorizontal: TAB_BAR.margin,
    bottom: bottomInset + TAB_BAR.margin,
  }),
});

const getTabOptions = ({ title, icon }, badgeCount) => ({
  title,
  tabBarBadge: badgeCount || undefined,
  tabBarAccessibilityLabel: badgeCount ? `${title}, ${badgeCount} unread` : title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      color={focused ? 'white' : INACTIVE_COLOR}
    />
  ),
});

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const unreadCount = sum(Object.values(useUnreadCounts()));
  const [exitGuard, setExitGuard] = useState(null);

  const getListeners = ({ navigation, route }) => ({
    tabPress(event) {
      if (!exitGuard || navigation.isFocused()) return;
      event.preventDefault();
      exitGuard.confirmExit(() => navigation.navigate(route.name));
    },
  });

  return (
    <TabExitGuardContext value={setExitGuard}>
      <Tabs screenOptions={getBarOptions(insets.bottom)} screenListeners={getListeners}>
        {TABS.map((tab) => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            options={getTabOptions(tab, tab.name === 'messages' ? unreadCount : 0)}
          />
        ))}
      </Tabs>
    </TabExitGuardContext>
  );
}
