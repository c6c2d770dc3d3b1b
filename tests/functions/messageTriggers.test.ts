import { FieldValue } from 'firebase-admin/firestore';

import { MESSAGE_PREVIEW_MAX_LENGTH } from '@domain/chats';
import { EMPTY_MESSAGE_FIELDS } from '@domain/messages';
import { handleMemberUpdate, handleMessageWrite } from '@functions/chats/triggers';
import { createTimestamp } from '@functions/shared/timestamps';
import { db, pushGateway, readCollection, readDocument, services } from '@tests/support/backend';
import {
  addTestMessage,
  createTestGroup,
  PDF_ATTACHMENT,
  readChat,
  readMessages,
  uploadTestAttachment,
} from '@tests/support/chats';

function deliverCreation(chatId: string, messageId: string) {
  return handleMessageWrite(services, { chatId, messageId, isCreated: true });
}

async function updateMessage(chatId: string, messageId: string, fields: object) {
  await db.doc(`chats/${chatId}/messages/${messageId}`).update({ ...fields });
  await handleMessageWrite(services, { chatId, messageId, isCreated: false });
}

function deleteMessage(chatId: string, messageId: string) {
  return updateMessage(chatId, messageId, { ...EMPTY_MESSAGE_FIELDS, deleted: true });
}

function getPushTypes(employeeId: string) {
  return pushGateway.sentPushes
    .filter((push) => push.employeeId === employeeId)
    .map((push) => push.payload.type);
}

describe('lastMessage', () => {
  it('is the newest message when events arrive in reverse order', async () => {
    const { chatId, admin } = await createTestGroup();
    const firstId = await addTestMessage(chatId, admin, { text: 'First' });
    const secondId = await addTestMessage(chatId, admin, { text: 'Second' });

    await deliverCreation(chatId, secondId);
    await deliverCreation(chatId, firstId);

    expect(await readChat(chatId)).toMatchObject({
      lastMessage: { id: secondId, text: 'Second' },
      lastMessageAt: (await readMessages(chatId))[1]?.createdAt,
    });
  });

  it('is the newest message after concurrent sends', async () => {
    const { chatId, admin } = await createTestGroup();

    await Promise.all(
      ['A', 'B', 'C', 'D', 'E', 'F'].map(async (text) =>
        deliverCreation(chatId, await addTestMessage(chatId, admin, { text })),
      ),
    );

    expect((await readChat(chatId)).lastMessage?.id).toBe((await readMessages(chatId))[5]?.id);
  });

  it('follows an edit', async () => {
    const { chatId, admin } = await createTestGroup();
    const messageId = await addTestMessage(chatId, admin, { text: 'At 14:00' });
    await deliverCreation(chatId, messageId);

    await updateMessage(chatId, messageId, {
      text: 'At 15:00',
      editedAt: FieldValue.serverTimestamp(),
    });

    expect((await readChat(chatId)).lastMessage?.text).toBe('At 15:00');
  });

  it('keeps no deleted text when the creation is delivered again', async () => {
    const { chatId, admin } = await createTestGroup();
    const messageId = await addTestMessage(chatId, admin, { text: 'Secret' });
    await deliverCreation(chatId, messageId);
    await deleteMessage(chatId, messageId);

    await deliverCreation(chatId, messageId);

    expect((await readChat(chatId)).lastMessage).toMatchObject({ text: '', deleted: true });
  });

  it('truncates the text between code points', async () => {
    const { chatId, admin } = await createTestGroup();

    await deliverCreation(chatId, await addTestMessage(chatId, admin, { text: '🎂'.repeat(500) }));

    const { lastMessage } = await readChat(chatId);
    expect(lastMessage?.text).toBe('🎂'.repeat(MESSAGE_PREVIEW_MAX_LENGTH));
  });

  it.each([
    ['member', true],
    ['admin', false],
  ] as const)('of the admin, once read by the %s, has isRead=%s', async (readerKey, isRead) => {
    const group = await createTestGroup();
    const { chatId, admin } = group;
    await deliverCreation(chatId, await addTestMessage(chatId, admin, { text: 'Hello' }));
    const lastReadAt = (await readChat(chatId)).lastMessageAt;
    const readerRef = db.doc(`chats/${chatId}/members/${group[readerKey].id}`);
    await readerRef.update({ lastReadAt: createTimestamp(lastReadAt) });

    await handleMemberUpdate(services, { chatId, lastReadAt });

    expect((await readChat(chatId)).lastMessage).toMatchObject({ isRead });
  });
});

describe('the push of a new message', () => {
  it("reaches the other members with the sender's name and no text", async () => {
    const { chatId, admin, member, newestMember } = await createTestGroup();

    await deliverCreation(chatId, await addTestMessage(chatId, admin, { text: 'Secret' }));

    const payload = { type: 'chatMessage', targetId: chatId, title: 'Emma Clarke sent a message' };
    expect(new Set(pushGateway.sentPushes)).toEqual(
      new Set([member, newestMember].map(({ id }) => ({ employeeId: id, payload }))),
    );
  });

  it('is sent once when the event is delivered twice', async () => {
    const { chatId, admin, member } = await createTestGroup();
    const messageId = await addTestMessage(chatId, admin, { text: 'Hello' });

    await Promise.all([deliverCreation(chatId, messageId), deliverCreation(chatId, messageId)]);

    expect(getPushTypes(member.id)).toEqual(['chatMessage']);
  });

  it('is sent after lastMessage is written', async () => {
    const { chatId, admin } = await createTestGroup();
    const textsAtPush: unknown[] = [];
    jest.spyOn(pushGateway, 'send').mockImplementation(async () => {
      textsAtPush.push((await readChat(chatId)).lastMessage?.text);
    });

    await deliverCreation(chatId, await addTestMessage(chatId, admin, { text: 'Hello' }));

    expect(textsAtPush).toEqual(['Hello', 'Hello']);
  });

  it.each([
    ['a group event', { event: { type: 'renamed', title: 'Sales' } }],
    ['a message that is already deleted', { deleted: true }],
  ] as const)('is not sent for %s', async (_name, fields) => {
    const { chatId, admin } = await createTestGroup();

    await deliverCreation(chatId, await addTestMessage(chatId, admin, fields));

    expect(pushGateway.sentPushes).toEqual([]);
  });

  it('reaches a muted chat only as a mention', async () => {
    const { chatId, admin, member } = await createTestGroup();
    await db.doc(`employees/${member.id}/private/profile`).update({ mutedChatIds: [chatId] });

    await deliverCreation(chatId, await addTestMessage(chatId, admin, { text: 'Hello' }));
    await deliverCreation(chatId, await addTestMessage(chatId, admin, { mentionIds: [member.id] }));

    expect(getPushTypes(member.id)).toEqual(['chatMention']);
  });

  it('is not sent for a mention in quiet hours', async () => {
    const { chatId, admin, member } = await createTestGroup();
    const quietHours = { startMinute: 0, endMinute: 24 * 60, timeZone: 'UTC' };
    await db.doc(`employees/${member.id}/private/profile`).update({ quietHours });

    await deliverCreation(chatId, await addTestMessage(chatId, admin, { mentionIds: [member.id] }));

    expect(getPushTypes(member.id)).toEqual([]);
  });

  it('is not sent to a mentioned non-member', async () => {
    const { chatId, admin } = await createTestGroup();
    const nonMemberId = (await createTestGroup()).member.id;

    await deliverCreation(
      chatId,
      await addTestMessage(chatId, admin, { mentionIds: [nonMemberId] }),
    );

    expect(getPushTypes(nonMemberId)).toEqual([]);
  });
});

describe("an attachment's file", () => {
  async function sendAttachment() {
    const { chatId, admin } = await createTestGroup();
    const id = await uploadTestAttachment({ parentId: chatId, uploaderId: admin.id });
    await addTestMessage(chatId, admin, { id, attachment: PDF_ATTACHMENT });
    return { chatId, id };
  }

  it('stops expiring once its message exists', async () => {
    const { chatId, id } = await sendAttachment();

    await deliverCreation(chatId, id);

    expect(await readDocument(`files/${id}`)).toMatchObject({ unreferencedSince: null });
  });

  it('is deleted with its message, also when the creation is delivered last', async () => {
    const { chatId, id } = await sendAttachment();

    await deleteMessage(chatId, id);
    await deliverCreation(chatId, id);

    expect(await readDocument(`files/${id}`)).toBeUndefined();
    expect(await readCollection(`files/${id}/chunks`)).toEqual([]);
  });

  it('survives the deletion of a message with the same id in another chat', async () => {
    const { id } = await sendAttachment();
    const { chatId, admin } = await createTestGroup();
    await addTestMessage(chatId, admin, { id, text: 'Hello' });

    await deleteMessage(chatId, id);

    expect(await readDocument(`files/${id}`)).toMatchObject({ isComplete: true });
  });
});
