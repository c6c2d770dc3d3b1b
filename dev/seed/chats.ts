import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';

import { TZDate } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { FieldValue } from 'firebase-admin/firestore';

import { findMentionIds } from '@/features/chats/composer/mentions';
import { getDirectChatId } from '@domain/chats';
import { deriveId } from '@domain/ids';
import { attachmentSchema, EMPTY_MESSAGE_FIELDS, type Message, REACTIONS } from '@domain/messages';
import { getPrivateProfileRef } from '@functions/shared/employees';

import type { AdminServices } from '../adminServices';
import { createCertificatePdf } from './certificatePdf';
import type { ChatScript, ScriptExchange, ScriptFile, ScriptMessage } from './chatScript';
import { ENGLISH_CHATS } from './chatsInEnglish';
import { RUSSIAN_CHATS } from './chatsInRussian';
import { writeChat } from './chatWriter';
import { COMPANY } from './config';
import { renderPng, seedFile } from './files';
import { getSeedEmployeeId, getSeedEmployeeName, type Login } from './people';

const MESSAGE_INTERVAL_MS = 3 * millisecondsInMinute;
const CHAT_START = { daysAgo: 30, hour: 10 };

function getStartInstant(start: ScriptExchange['start']): number {
  if ('minutesAgo' in start) return Date.now() - start.minutesAgo * millisecondsInMinute;
  return setHours(subDays(TZDate.tz(COMPANY.timeZone), start.daysAgo), start.hour).getTime();
}

/** Stores the file, and returns the fields that tie a message to it. */
async function seedAttachment(
  services: AdminServices,
  parentId: string,
  uploaderId: string,
  file: ScriptFile,
) {
  const { content, ...metadata } =
    file.kind === 'photo'
      ? ({ name: 'photo.png', contentType: 'image/png', content: renderPng(file.svg) } as const)
      : ({
          name: file.name,
          contentType: 'application/pdf',
          content: createCertificatePdf(file.title, file.lines),
        } as const);
  const path = await seedFile(
    services,
    { ...metadata, purpose: 'attachment', parentId, uploaderId },
    content,
  );
  return {
    id: basename(path),
    attachment: attachmentSchema.parse({ ...file, ...metadata, sizeBytes: content.length }),
  };
}

function createMessage(
  [sender, text, options = {}]: ScriptMessage,
  createdAt: number,
  members: Login[],
  earlierMessages: Message[],
): Message {
  const { replyOffset, reactions = {}, event = null, isEdited, deleted = false } = options;
  const people = members.map((login) => ({
    id: getSeedEmployeeId(login),
    fullName: getSeedEmployeeName(login),
  }));
  const reactionEntries = REACTIONS.flatMap((reaction) =>
    (reactions[reaction] ?? []).map((login) => [getSeedEmployeeId(login), reaction] as const),
  );
  return {
    ...EMPTY_MESSAGE_FIELDS,
    id: randomUUID(),
    senderId: getSeedEmployeeId(sender),
    text,
    event,
    deleted,
    replyToId: replyOffset ? (earlierMessages.at(-replyOffset)?.id ?? null) : null,
    mentionIds: findMentionIds(text, people),
    reactions: Object.fromEntries(reactionEntries),
    editedAt: isEdited ? createdAt : null,
    createdAt,
    updatedAt: createdAt,
  };
}

function getExchanges({ title, members, exchanges }: ChatScript): ScriptExchange[] {
  if (!title) return exchanges;
  const creation: ScriptMessage = [members[0], '', { event: { type: 'created', title } }];
  return [{ start: CHAT_START, messages: [creation] }, ...exchanges];
}

async function seedMessages(services: AdminServices, chatId: string, script: ChatScript) {
  const messages: Message[] = [];
  for (const exchange of getExchanges(script)) {
    for (const [index, scriptMessage] of exchange.messages.entries()) {
      const createdAt = getStartInstant(exchange.start) + index * MESSAGE_INTERVAL_MS;
      const message = createMessage(scriptMessage, createdAt, script.members, messages);
      const file = scriptMessage[2]?.file;
      const fileFields = file && (await seedAttachment(services, chatId, message.senderId, file));
      messages.push({ ...message, ...fileFields });
    }
  }
  return messages;
}

async function seedChat(services: AdminServices, script: ChatScript): Promise<void> {
  const { title = null, members, unreadCounts = {}, pinnedBy = [], mutedBy = [] } = script;
  const id = title
    ? deriveId('seedGroup', title)
    : getDirectChatId(getSeedEmployeeId(members[0]), getSeedEmployeeId(members[1]));

  await writeChat(services.db, {
    id,
    title,
    memberIds: members.map(getSeedEmployeeId),
    createdAt: getStartInstant(CHAT_START),
    messages: await seedMessages(services, id, script),
    unreadCounts: Object.fromEntries(
      members.map((login) => [getSeedEmployeeId(login), unreadCounts[login] ?? 0]),
    ),
  });

  for (const [field, logins] of Object.entries({
    pinnedChatIds: pinnedBy,
    mutedChatIds: mutedBy,
  })) {
    for (const login of logins) {
      await getPrivateProfileRef(services.db, getSeedEmployeeId(login)).update({
        [field]: FieldValue.arrayUnion(id),
      });
    }
  }
}

export async function seedChats(services: AdminServices): Promise<void> {
  await Promise.all(
    [...ENGLISH_CHATS, ...RUSSIAN_CHATS].map((script) => seedChat(services, script)),
  );
}
