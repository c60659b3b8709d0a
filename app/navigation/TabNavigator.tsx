import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BrowseScreen } from '@/app/browse/BrowseScreen';
import { MessagesScreen } from '@/app/chat/MessagesScreen';
import type { TabParamList } from '@/app/navigation/routes';
import { TabBar } from '@/app/navigation/TabBar';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { SellScreen } from '@/app/sell/SellScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="Sell" component={SellScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
