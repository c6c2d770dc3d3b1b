import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { idSchema } from './fields';
import { instantSchema } from './instants';

export const MESSAGE_MAX_LENGTH = 4000;
export const MESSAGE_EDIT_WINDOW_HOURS = 24;

export const REACTIONS = ['👍', '❤️', '😂', '😮', '🙏', '🔥'] as const;
const reactionSchema = z.enum(REACTIONS);
export type Reaction = z.infer<typeof reactionSchema>;

const fileFields = { name: z.string(), contentType: z.string() };

/** An attachment's file has the id of its message. */
export const attachmentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo'), ...fileFields, width: z.number(), height: z.number() }),
  z.object({ kind: z.literal('document'), ...fileFields, sizeBytes: z.number() }),
]);
export type Attachment = z.infer<typeof attachmentSchema>;
export type PhotoAttachment = Extract<Attachment, { kind: 'photo' }>;
export type DocumentAttachment = Extract<Attachment, { kind: 'document' }>;

const groupEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['created', 'renamed']), title: z.string() }),
  z.object({ type: z.enum(['added', 'removed']), employeeIds: z.array(z.string()) }),
  z.object({ type: z.literal('left'), newAdminId: z.string().nullable() }),
]);
export type GroupEvent = z.infer<typeof groupEventSchema>;

/** `chats/{chatId}/messages/{id}`. The id is the sender's `clientId`. */
export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  /** Plain text; the caption when there is an attachment. */
  text: z.string(),
  attachment: attachmentSchema.nullable(),
  /** A quote stores no text, so it follows the original's edit or deletion. */
  replyToId: z.string().nullable(),
  mentionIds: z.array(z.string()),
  /** By employee id. Written only by the server. */
  reactions: z.record(z.string(), reactionSchema),
  /** A change that `senderId` made to the group. Written only by the server. */
  event: groupEventSchema.nullable(),
  deleted: z.boolean(),
  editedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The defaults of a new message, and with `deleted: true` all that remains of a deleted one. */
export const EMPTY_MESSAGE_FIELDS = {
  text: '',
  attachment: null,
  replyToId: null,
  mentionIds: [],
  reactions: {},
  event: null,
  deleted: false,
  editedAt: null,
} satisfies Partial<Message>;

export const setReactionSchema = z.object({
  chatId: idSchema,
  messageId: idSchema,
  /** Null removes the caller's reaction. */
  reaction: reactionSchema.nullable(),
});
export type SetReactionInput = z.infer<typeof setReactionSchema>;

export function isWithinEditWindow({ createdAt }: Message, now: number): boolean {
  return now - createdAt < MESSAGE_EDIT_WINDOW_HOURS * millisecondsInHour;
}

/** Returns `reactions` with the one of `employeeId` replaced, or removed for null. */
export function replaceReaction(
  reactions: Message['reactions'],
  employeeId: string,
  reaction: Reaction | null,
): Message['reactions'] {
  const { [employeeId]: _previous, ...otherReactions } = reactions;
  return reaction ? { ...otherReactions, [employeeId]: reaction } : otherReactions;
}
