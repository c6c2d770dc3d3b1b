import { z } from 'zod';

import { createLineSchema, idSchema, newIdSchema } from './fields';
import { deriveId } from './ids';
import { instantSchema } from './instants';
import { type Message, messageSchema } from './messages';

export type ChatErrorReason =
  | 'editWindowExpired'
  | 'groupTooSmall'
  | 'groupTooLarge'
  | 'colleagueUnavailable'
  | 'messageQueueFull'
  | 'tooManyPinnedChats'
  | 'tooManyMutedChats';

export const GROUP_MIN_MEMBER_COUNT = 3;
export const GROUP_MAX_MEMBER_COUNT = 200;
export const GROUP_TITLE_MAX_LENGTH = 80;
export const MESSAGE_PREVIEW_MAX_LENGTH = 120;

const lastMessageSchema = messageSchema
  .pick({
    id: true,
    senderId: true,
    text: true,
    attachment: true,
    event: true,
    deleted: true,
    editedAt: true,
  })
  .extend({
    /** A member other than the sender has read it. */
    isRead: z.boolean(),
  });
export type LastMessage = z.infer<typeof lastMessageSchema>;

/** `chats/{id}`. */
export const chatSchema = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  createdBy: z.string(),
  /** In the order of joining, so the first is the longest-standing member. */
  memberIds: z.array(z.string()),
  lastMessage: lastMessageSchema.nullable(),
  /** The chat's creation time until it has a message. */
  lastMessageAt: instantSchema,
});
export type Chat = z.infer<typeof chatSchema>;

/** `chats/{chatId}/members/{employeeId}`. */
export const chatMemberSchema = z.object({
  chatId: z.string(),
  employeeId: z.string(),
  isAdmin: z.boolean(),
  joinedAt: instantSchema,
  /** The `createdAt` of the newest message shown to the member; 0 until they open the chat. */
  lastReadAt: instantSchema,
});
export type ChatMember = z.infer<typeof chatMemberSchema>;

const memberIdsSchema = z.array(idSchema).min(1).max(GROUP_MAX_MEMBER_COUNT);

export const openDirectChatSchema = z.object({ peerId: idSchema });
export const groupTitleSchema = z.object({ title: createLineSchema(GROUP_TITLE_MAX_LENGTH) });
/** `memberIds` are the members besides the caller. */
export const createGroupSchema = groupTitleSchema.extend({
  chatId: newIdSchema,
  memberIds: memberIdsSchema,
});
export const renameGroupSchema = groupTitleSchema.extend({ chatId: idSchema });
export const addGroupMembersSchema = z.object({ chatId: idSchema, memberIds: memberIdsSchema });
export const removeGroupMemberSchema = z.object({ chatId: idSchema, memberId: idSchema });
export const leaveGroupSchema = z.object({ chatId: idSchema });

export function getDirectChatId(firstEmployeeId: string, secondEmployeeId: string): string {
  return deriveId('directChat', ...[firstEmployeeId, secondEmployeeId].sort());
}

type ReadPosition = Pick<ChatMember, 'employeeId' | 'lastReadAt'>;

/** Returns the newest read position among the members other than `employeeId`. */
export function getOthersReadAt(members: ReadPosition[], employeeId: string): number {
  const otherMembers = members.filter((member) => member.employeeId !== employeeId);
  return Math.max(0, ...otherMembers.map((member) => member.lastReadAt));
}

export function createLastMessage(message: Message, members: ReadPosition[]): LastMessage {
  return lastMessageSchema.parse({
    ...message,
    text: Array.from(message.text).slice(0, MESSAGE_PREVIEW_MAX_LENGTH).join(''),
    isRead: getOthersReadAt(members, message.senderId) >= message.createdAt,
  });
}
