import { ActionSheet } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatSettings } from '../../hooks/useChatSettings';

export function ChatMenu({ chat, onClose }: { chat: Chat; onClose: () => void }) {
  const { title } = useChatIdentity(chat);
  const { pin, mute } = useChatSettings(chat.id);
  return <ActionSheet title={title} actions={[pin, mute]} onClose={onClose} />;
}
