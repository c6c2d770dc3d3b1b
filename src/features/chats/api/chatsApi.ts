import { collectionGroup, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';
import type { z } from 'zod';

import {
  createCallable,
  createTimestamp,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToQuery,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getServices } from '@/shared/services';
import { getCurrentUserId } from '@/shared/session';
import {
  type addGroupMembersSchema,
  type Chat,
  type ChatMember,
  chatMemberSchema,
  chatSchema,
  type createGroupSchema,
  type leaveGroupSchema,
  type openDirectChatSchema,
  type removeGroupMemberSchema,
  type renameGroupSchema,
} from '@domain/chats';

export const openDirectChat =
  createCallable<z.input<typeof openDirectChatSchema>>('openDirectChat');
export const createGroup = createCallable<z.input<typeof createGroupSchema>>('createGroup');
export const renameGroup = createCallable<z.input<typeof renameGroupSchema>>('renameGroup');
export const addGroupMembers =
  createCallable<z.input<typeof addGroupMembersSchema>>('addGroupMembers');
export const removeGroupMember =
  createCallable<z.input<typeof removeGroupMemberSchema>>('removeGroupMember');
export const leaveGroup = createCallable<z.input<typeof leaveGroupSchema>>('leaveGroup');

function getMembersRef(chatId: string) {
  return getCollectionRef(`chats/${chatId}/members`);
}

export function subscribeToChats(observer: Observer<Chat[]>) {
  const isMember = where('memberIds', 'array-contains', getCurrentUserId());
  return subscribeToQuery(query(getCollectionRef('chats'), isMember), chatSchema, observer);
}

export function subscribeToOwnMemberships(observer: Observer<ChatMember[]>) {
  const membershipsQuery = query(
    collectionGroup(getServices().db, 'members'),
    where('employeeId', '==', getCurrentUserId()),
  );
  return subscribeToQuery(membershipsQuery, chatMemberSchema, observer);
}

export function subscribeToAdmins(chatId: string, observer: Observer<ChatMember[]>) {
  const adminsQuery = query(getMembersRef(chatId), where('isAdmin', '==', true));
  return subscribeToQuery(adminsQuery, chatMemberSchema, observer);
}

/** Emits the two members who have read the furthest. At least one of them is another employee. */
export function subscribeToLatestReaders(chatId: string, observer: Observer<ChatMember[]>) {
  const readersQuery = query(getMembersRef(chatId), orderBy('lastReadAt', 'desc'), limit(2));
  return subscribeToQuery(readersQuery, chatMemberSchema, observer);
}

/** Emits every member who has read the message that was created at `createdAt`. */
export function subscribeToReaders(
  chatId: string,
  createdAt: number,
  observer: Observer<ChatMember[]>,
) {
  const hasRead = where('lastReadAt', '>=', createTimestamp(createdAt));
  return subscribeToQuery(query(getMembersRef(chatId), hasRead), chatMemberSchema, observer);
}

export function saveReadPosition(chatId: string, lastReadAt: number): Promise<void> {
  const memberRef = getDocumentRef(`chats/${chatId}/members/${getCurrentUserId()}`);
  return runRequest(() => updateDoc(memberRef, { lastReadAt: createTimestamp(lastReadAt) }));
}
