import type { ScreenProps } from '@/shared/routes';

import { ChatPlaceholder } from '../components/conversation/ChatPlaceholder';
import { GroupInfo } from '../components/group/GroupInfo';
import { useChatResource } from '../hooks/useChatSync';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>) {
  const resource = useChatResource(route.params.chatId);
  return resource.data ? (
    <GroupInfo chat={resource.data} />
  ) : (
    <ChatPlaceholder resource={resource} />
  );
}
