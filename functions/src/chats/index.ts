import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import { chatMemberSchema } from '@domain/chats';

import { leaveGroup } from './leaveGroup';
import { addGroupMembers, createGroup, removeGroupMember, renameGroup } from './manageGroup';
import { openDirectChat } from './openDirectChat';
import { setReaction } from './setReaction';
import { handleMemberUpdate, handleMessageWrite } from './triggers';
import type { Services } from '../shared/services';

export { leaveAllGroups } from './leaveGroup';

export const chatCallables = {
  openDirectChat,
  createGroup,
  renameGroup,
  addGroupMembers,
  removeGroupMember,
  leaveGroup,
  setReaction,
};

export function createChatFunctions(services: Services) {
  return {
    handleMessageWrite: onDocumentWritten(
      { document: 'chats/{chatId}/messages/{messageId}', retry: true },
      ({ params, data }) =>
        handleMessageWrite(services, { ...params, isCreated: !data?.before.exists }),
    ),
    handleMemberUpdate: onDocumentUpdated(
      { document: 'chats/{chatId}/members/{employeeId}', retry: true },
      ({ data }) => handleMemberUpdate(services, chatMemberSchema.parse(data?.after.data())),
    ),
  };
}
