import { StackActions } from '@react-navigation/native';

import { type MainRoutes, useAppNavigation } from '@/shared/routes';
import { useIsWide } from '@/shared/ui';

/** Returns the function that replaces the screens of the new-chat flow with the chat. */
export function useShowNewChat() {
  const navigation = useAppNavigation();
  const isWide = useIsWide();

  return (params: MainRoutes['Chat']) => {
    navigation.popTo('Tabs', { screen: 'Chats', params: isWide ? params : undefined });
    if (!isWide) navigation.dispatch(StackActions.push('Chat', params));
  };
}
