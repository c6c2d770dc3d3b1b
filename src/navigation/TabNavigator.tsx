import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChatListScreen, getOpenChatId } from '@/features/chats';
import { ContactListScreen } from '@/features/contacts';
import { HomeScreen } from '@/features/feed';
import { usePushNotifications } from '@/features/notifications';
import { ProfileScreen } from '@/features/profile';
import { ServicesScreen } from '@/features/services';
import type { TabRoutes } from '@/shared/routes';
import { useIsWide } from '@/shared/ui';

import { FloatingTabBar, SideRail } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const isWide = useIsWide();
  // Here, not in MainNavigator: opening a tapped notification needs the stack's navigation object.
  usePushNotifications(getOpenChatId);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => (isWide ? <SideRail {...props} /> : <FloatingTabBar {...props} />)}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Services" component={ServicesScreen} />
      <Tab.Screen name="Chats" component={ChatListScreen} />
      <Tab.Screen name="Contacts" component={ContactListScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
