import type { ScreenProps } from '@/shared/routes';

import { ChatView } from '../components/conversation/ChatView';

export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>) {
  // A tapped notification can replace the parameters of the open screen.
  return <ChatView key={params.chatId} {...params} />;
}
