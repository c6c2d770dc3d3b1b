import { randomUUID } from 'node:crypto';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { serverTimestamp, Timestamp } from 'firebase/firestore';

import type { Employee } from '@domain/employees';
import { FILE_NAME_MAX_LENGTH } from '@domain/files';
import {
  EMPTY_MESSAGE_FIELDS,
  MESSAGE_EDIT_WINDOW_HOURS,
  MESSAGE_MAX_LENGTH,
} from '@domain/messages';
import { db } from '@tests/support/backend';
import {
  addTestMessage,
  createTestGroup,
  PDF_ATTACHMENT,
  uploadTestAttachment,
} from '@tests/support/chats';
import { createTestEmployee, updateEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

const EDIT_WINDOW_MS = MESSAGE_EDIT_WINDOW_HOURS * millisecondsInHour;
const DEVICE_TIME = Timestamp.fromMillis(Date.now() - 10 * millisecondsInMinute);

function createMessage(sender: Employee, chatId: string, fields = {}, id: string = randomUUID()) {
  return getClientDb(sender)
    .doc(`chats/${chatId}/messages/${id}`)
    .set({
      ...EMPTY_MESSAGE_FIELDS,
      senderId: sender.id,
      text: 'Hello',
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...fields,
    });
}

async function createSentMessage(ageMs = millisecondsInMinute) {
  const id = randomUUID();
  const group = await createTestGroup({ messages: [{ id, createdAt: Date.now() - ageMs }] });
  const path = `chats/${group.chatId}/messages/${id}`;
  return { ...group, path, senderRef: getClientDb(group.admin).doc(path) };
}

describe('creating a message', () => {
  it.each([
    ['text', {}],
    ['the longest text in emoji', { text: '🎂'.repeat(MESSAGE_MAX_LENGTH) }],
    ['a reply', { replyToId: randomUUID() }],
    ['a mention', { mentionIds: [randomUUID()] }],
  ])('allows a member %s', async (_name, fields) => {
    const { chatId, member } = await createTestGroup();

    await expectAllowed(createMessage(member, chatId, fields));
  });

  it.each([
    ['one emoji over the limit', { text: '🎂'.repeat(MESSAGE_MAX_LENGTH + 1) }],
    ['blank text', { text: ' \n' }],
    ['text that is not a string', { text: 1 }],
    ["another sender's id", { senderId: randomUUID() }],
    ["createdAt by the device's clock", { createdAt: DEVICE_TIME }],
    ["updatedAt by the device's clock", { updatedAt: DEVICE_TIME }],
    ['a reaction', { reactions: { [randomUUID()]: '👍' } }],
    ['a group event', { event: { type: 'left', newAdminId: null } }],
    ['the deleted flag', { deleted: true }],
    ['editedAt', { editedAt: serverTimestamp() }],
    ['a malformed replyToId', { replyToId: 'a/b' }],
    ['malformed mentionIds', { mentionIds: ['all'] }],
    ['an unknown field', { isPinned: true }],
  ])('denies a member %s', async (_name, fields) => {
    const { chatId, member } = await createTestGroup();

    await expectDenied(createMessage(member, chatId, fields));
  });

  it.each([{ text: 'Hello' }, { text: '', deleted: true }])(
    'denies a repeated write over a message with %j',
    async (fields) => {
      const { chatId, member } = await createTestGroup();
      const id = await addTestMessage(chatId, member, fields);

      await expectDenied(createMessage(member, chatId, {}, id));
    },
  );

  it('denies an id that is not a UUID v4', async () => {
    const { chatId, member } = await createTestGroup();

    await expectDenied(createMessage(member, chatId, {}, 'first'));
  });

  it('denies a non-member', async () => {
    const { chatId } = await createTestGroup();

    await expectDenied(createMessage(await createTestEmployee(), chatId));
  });

  it('denies a deactivated member', async () => {
    const { chatId, member } = await createTestGroup();
    await updateEmployee(member, { deactivated: true });

    await expectDenied(createMessage(member, chatId));
  });
});

describe('creating a message with an attachment', () => {
  async function createUpload() {
    const group = await createTestGroup();
    const id = await uploadTestAttachment({ parentId: group.chatId, uploaderId: group.member.id });
    return { ...group, id };
  }

  it('allows the uploader, without a caption', async () => {
    const { chatId, member, id } = await createUpload();

    await expectAllowed(
      createMessage(member, chatId, { text: '', attachment: PDF_ATTACHMENT }, id),
    );
  });

  it.each([
    { uploaderId: 'other' },
    { parentId: 'other' },
    { purpose: 'document' },
    { isComplete: false },
  ])('denies a file with %j', async (fileFields) => {
    const { chatId, member, id } = await createUpload();
    await db.doc(`files/${id}`).update(fileFields);

    await expectDenied(createMessage(member, chatId, { attachment: PDF_ATTACHMENT }, id));
  });

  it.each([
    ['another size', { sizeBytes: 1 }],
    ['another content type', { contentType: 'image/png' }],
    ['another kind', { kind: 'photo' }],
    ['a name over the limit', { name: 'a'.repeat(FILE_NAME_MAX_LENGTH + 1) }],
  ])('denies %s', async (_name, fields) => {
    const { chatId, member, id } = await createUpload();
    const attachment = { ...PDF_ATTACHMENT, ...fields };

    await expectDenied(createMessage(member, chatId, { attachment }, id));
  });

  it.each([
    ['allows', 600, expectAllowed],
    ['denies', 0, expectDenied],
  ])('%s a photo of height %i', async (_verb, height, expectResult) => {
    const { chatId, member, id } = await createUpload();
    await db.doc(`files/${id}`).update({ contentType: 'image/png' });
    const attachment = { kind: 'photo', name: 'a.png', contentType: 'image/png', width: 8, height };

    await expectResult(createMessage(member, chatId, { attachment }, id));
  });
});

describe('editing a message', () => {
  const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };

  it('allows the sender until the edit window ends', async () => {
    const { senderRef } = await createSentMessage(EDIT_WINDOW_MS - millisecondsInMinute);

    await expectAllowed(senderRef.update(edit));
  });

  it('denies the sender after the edit window', async () => {
    const { senderRef } = await createSentMessage(EDIT_WINDOW_MS);

    await expectDenied(senderRef.update(edit));
  });

  it('denies a non-sender', async () => {
    const { member, path } = await createSentMessage();

    await expectDenied(getClientDb(member).doc(path).update(edit));
  });

  it('denies a sender who is no longer a member', async () => {
    const { chatId, admin, senderRef } = await createSentMessage();
    await db.doc(`chats/${chatId}/members/${admin.id}`).delete();

    await expectDenied(senderRef.update(edit));
  });

  it('denies editing a deleted message', async () => {
    const { path, senderRef } = await createSentMessage();
    await db.doc(path).update({ deleted: true });

    await expectDenied(senderRef.update(edit));
  });

  it.each([
    ['no editedAt', { editedAt: null }],
    ['empty text', { text: '' }],
    ['text over the limit', { text: 'a'.repeat(MESSAGE_MAX_LENGTH + 1) }],
    ['a new createdAt', { createdAt: serverTimestamp() }],
    ["updatedAt by the device's clock", { updatedAt: DEVICE_TIME }],
    ['a reaction', { reactions: { [randomUUID()]: '👍' } }],
    ['an attachment', { attachment: PDF_ATTACHMENT }],
  ])('denies an edit with %s', async (_name, fields) => {
    const { senderRef } = await createSentMessage();

    await expectDenied(senderRef.update({ ...edit, ...fields }));
  });
});

describe('deleting a message', () => {
  const deletion = { ...EMPTY_MESSAGE_FIELDS, deleted: true, updatedAt: serverTimestamp() };

  it('allows the sender at any age', async () => {
    const { senderRef } = await createSentMessage(10 * EDIT_WINDOW_MS);

    await expectAllowed(senderRef.update(deletion));
  });

  it('denies a deletion that keeps the text', async () => {
    const { senderRef } = await createSentMessage();

    await expectDenied(senderRef.update({ ...deletion, text: 'Hello' }));
  });

  it('denies a non-sender', async () => {
    const { member, path } = await createSentMessage();

    await expectDenied(getClientDb(member).doc(path).update(deletion));
  });

  it('denies deleting a group event', async () => {
    const { path, senderRef } = await createSentMessage();
    await db.doc(path).update({ event: { type: 'renamed', title: 'Sales' } });

    await expectDenied(senderRef.update(deletion));
  });

  it('denies removing the document', async () => {
    const { senderRef } = await createSentMessage();

    await expectDenied(senderRef.delete());
  });
});
