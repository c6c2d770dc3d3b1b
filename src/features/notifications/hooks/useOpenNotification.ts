import { useAppNavigation } from '@/shared/routes';
import type { NotificationContent } from '@domain/notifications';

/** Returns the function that opens the screen a notification reports on. */
export function useOpenNotification(): (notification: NotificationContent) => void {
  const navigation = useAppNavigation();

  return ({ type, targetId }) => {
    switch (type) {
      case 'chatMessage':
      case 'chatMention':
        return navigation.push('Chat', { chatId: targetId });
      case 'requestInProgress':
      case 'requestReady':
      case 'requestRejected':
      case 'requestCancelled':
        return navigation.push('Request', { requestId: targetId });
      case 'questionAnswered':
        return navigation.push('Question', { questionId: targetId });
      case 'greeting':
        return navigation.navigate('Greetings');
      case 'accountApproved':
        return navigation.popTo('Tabs', { screen: 'Profile' });
    }
  };
}
