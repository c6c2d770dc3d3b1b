import { AddMembersScreen } from './screens/AddMembersScreen';
import { ChatScreen } from './screens/ChatScreen';
import { GroupInfoScreen } from './screens/GroupInfoScreen';
import { NewChatScreen } from './screens/NewChatScreen';
import { NewGroupScreen } from './screens/NewGroupScreen';

export { useChatSync } from './hooks/useChatSync';
export { getOpenChatId } from './hooks/useOpenChat';
export { useTotalUnreadCount } from './hooks/useUnreadCount';
export { getUnsentMessageCount } from './queue/messageQueue';
export { ChatListScreen } from './screens/ChatListScreen';

export const chatScreens = {
  Chat: ChatScreen,
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,
  GroupInfo: GroupInfoScreen,
  AddMembers: AddMembersScreen,
};
