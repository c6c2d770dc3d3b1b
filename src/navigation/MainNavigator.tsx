import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { adminScreens } from '@/features/admin';
import { chatScreens, useChatSync } from '@/features/chats';
import { contactScreens, useDirectorySync } from '@/features/contacts';
import { editorScreens } from '@/features/editor';
import { feedScreens } from '@/features/feed';
import { greetingScreens } from '@/features/greetings';
import { notificationScreens } from '@/features/notifications';
import { profileScreens, useLocaleSync } from '@/features/profile';
import { questionScreens } from '@/features/questions';
import { requestScreens } from '@/features/requests';
import type { MainRoutes, ScreenComponents } from '@/shared/routes';
import { useAccountDocumentsSync } from '@/shared/session';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

const SCREENS: Partial<ScreenComponents> = {
  Tabs: TabNavigator,
  ...adminScreens,
  ...chatScreens,
  ...contactScreens,
  ...editorScreens,
  ...feedScreens,
  ...greetingScreens,
  ...notificationScreens,
  ...profileScreens,
  ...questionScreens,
  ...requestScreens,
};

/** The screens of an active employee, and the subscriptions that last as long as their sign-in. */
export function MainNavigator() {
  useAccountDocumentsSync();
  useChatSync();
  useDirectorySync();
  useLocaleSync();

  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof MainRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
