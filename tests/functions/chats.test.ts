import { randomUUID } from 'node:crypto';

import { getDirectChatId, GROUP_MAX_MEMBER_COUNT, GROUP_TITLE_MAX_LENGTH } from '@domain/chats';
import { chatCallables } from '@functions/chats';
import { db, readCollection, readDocument } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import {
  addTestMessage,
  createTestChat,
  createTestGroup,
  readChat,
  readMembers,
  readMessages,
} from '@tests/support/chats';
import { createTestEmployee, updateEmployee } from '@tests/support/employees';

const { openDirectChat, createGroup, renameGroup, setReaction } = chatCallables;

describe('openDirectChat', () => {
  it('creates one chat when both employees open it at once', async () => {
    const [first, second] = await Promise.all([createTestEmployee(), createTestEmployee()]);

    await Promise.all([
      callFunction(openDirectChat, first, { peerId: second.id }),
      callFunction(openDirectChat, second, { peerId: first.id }),
    ]);

    expect(await readCollection('chats')).toHaveLength(1);
    expect(await readMembers(getDirectChatId(first.id, second.id))).toMatchObject([
      { isAdmin: false },
      { isAdmin: false },
    ]);
  });

  it('leaves an existing chat unchanged', async () => {
    const [first, second] = await Promise.all([createTestEmployee(), createTestEmployee()]);
    const chatId = await createTestChat([first, second], { messages: [{ text: 'Hello' }] });
    const expectedChat = await readChat(chatId);

    await callFunction(openDirectChat, second, { peerId: first.id });

    expect(await readChat(chatId)).toEqual(expectedChat);
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'rejects a peer with %j',
    async (fields) => {
      const peer = await createTestEmployee(fields);

      const call = callFunction(openDirectChat, await createTestEmployee(), { peerId: peer.id });

      await expect(call).rejects.toMatchObject(matchReason('colleagueUnavailable'));
    },
  );

  it("rejects the caller's own id", async () => {
    const employee = await createTestEmployee();

    const call = callFunction(openDirectChat, employee, { peerId: employee.id });

    await expect(call).rejects.toMatchObject(matchReason('invalidInput'));
  });
});

describe('createGroup', () => {
  async function createInput(memberCount = 3) {
    const creator = await createTestEmployee();
    const employeeFields = await readDocument(`employees/${creator.id}`);
    const memberIds = Array.from({ length: memberCount - 1 }, () => randomUUID());
    const batch = db.batch();
    memberIds.forEach((id) => batch.set(db.doc(`employees/${id}`), { ...employeeFields }));
    await batch.commit();
    return { creator, input: { chatId: randomUUID(), title: 'Logistics', memberIds } };
  }

  it.each([3, GROUP_MAX_MEMBER_COUNT])('creates a group of %i members', async (memberCount) => {
    const { creator, input } = await createInput(memberCount);

    await callFunction(createGroup, creator, input);

    const members = await readMembers(input.chatId);
    expect(members).toHaveLength(memberCount);
    expect(members.filter((member) => member.isAdmin)).toMatchObject([{ employeeId: creator.id }]);
  });

  it.each([
    [2, 'groupTooSmall'],
    [GROUP_MAX_MEMBER_COUNT + 1, 'groupTooLarge'],
  ] as const)('rejects %i members', async (memberCount, reason) => {
    const { creator, input } = await createInput(memberCount);

    const call = callFunction(createGroup, creator, input);

    await expect(call).rejects.toMatchObject(matchReason(reason));
  });

  it('counts a repeated id once', async () => {
    const { creator, input } = await createInput(2);
    const memberIds = [...input.memberIds, ...input.memberIds, creator.id];

    const call = callFunction(createGroup, creator, { ...input, memberIds });

    await expect(call).rejects.toMatchObject(matchReason('groupTooSmall'));
  });

  it('writes one event for a repeated call', async () => {
    const { creator, input } = await createInput();
    await callFunction(createGroup, creator, input);

    await callFunction(createGroup, creator, input);

    expect(await readMessages(input.chatId)).toMatchObject([
      { senderId: creator.id, event: { type: 'created', title: 'Logistics' } },
    ]);
  });

  it("rejects the id of another creator's group", async () => {
    const { creator, input } = await createInput();
    await callFunction(createGroup, creator, input);

    const call = callFunction(createGroup, await createTestEmployee(), input);

    await expect(call).rejects.toMatchObject(matchReason('permissionDenied'));
  });

  it('rejects a deactivated member', async () => {
    const { admin, member, newestMember } = await createTestGroup();
    await updateEmployee(member, { deactivated: true });
    const input = { chatId: randomUUID(), title: 'Sales', memberIds: [member.id, newestMember.id] };

    const call = callFunction(createGroup, admin, input);

    await expect(call).rejects.toMatchObject(matchReason('colleagueUnavailable'));
  });

  it.each([
    ["a direct chat's id", { chatId: getDirectChatId(randomUUID(), randomUUID()) }],
    ['a blank title', { title: ' ' }],
    ['a title over the limit', { title: 'a'.repeat(GROUP_TITLE_MAX_LENGTH + 1) }],
  ])('rejects %s', async (_name, fields) => {
    const { creator, input } = await createInput();

    const call = callFunction(createGroup, creator, { ...input, ...fields });

    await expect(call).rejects.toMatchObject(matchReason('invalidInput'));
  });
});

describe('renameGroup', () => {
  it('sets the title and writes an event', async () => {
    const { chatId, admin } = await createTestGroup();

    await callFunction(renameGroup, admin, { chatId, title: ' Kazan  hub ' });

    expect(await readChat(chatId)).toMatchObject({ title: 'Kazan hub' });
    expect(await readMessages(chatId)).toMatchObject([
      { event: { type: 'renamed', title: 'Kazan hub' } },
    ]);
  });

  it('rejects a member who is not the admin', async () => {
    const { chatId, member } = await createTestGroup();

    const call = callFunction(renameGroup, member, { chatId, title: 'Sales' });

    await expect(call).rejects.toMatchObject(matchReason('permissionDenied'));
  });
});

describe('setReaction', () => {
  async function createTarget(messageFields = {}) {
    const group = await createTestGroup();
    const messageId = await addTestMessage(group.chatId, group.admin, messageFields);
    return { ...group, target: { chatId: group.chatId, messageId } };
  }

  it('keeps the reactions of two members who react at once', async () => {
    const { chatId, admin, member, target } = await createTarget();

    await Promise.all([
      callFunction(setReaction, admin, { ...target, reaction: '👍' }),
      callFunction(setReaction, member, { ...target, reaction: '🔥' }),
    ]);

    const [message] = await readMessages(chatId);
    expect(message?.reactions).toEqual({ [admin.id]: '👍', [member.id]: '🔥' });
  });

  it.each([
    ['🔥', ['🔥']],
    [null, []],
  ])("replaces the caller's reaction with %s", async (reaction, expectedReactions) => {
    const { chatId, member, target } = await createTarget();
    await callFunction(setReaction, member, { ...target, reaction: '👍' });

    await callFunction(setReaction, member, { ...target, reaction });

    const messages = await readMessages(chatId);
    expect(messages.map(({ reactions }) => Object.values(reactions))).toEqual([expectedReactions]);
  });

  it('rejects a non-member', async () => {
    const { target } = await createTarget();
    const nonMember = await createTestEmployee();

    const call = callFunction(setReaction, nonMember, { ...target, reaction: '👍' });

    await expect(call).rejects.toMatchObject(matchReason('permissionDenied'));
  });

  it('rejects a deleted message', async () => {
    const { member, target } = await createTarget({ deleted: true });

    const call = callFunction(setReaction, member, { ...target, reaction: '👍' });

    await expect(call).rejects.toMatchObject(matchReason('notFound'));
  });

  it('rejects an emoji outside the set', async () => {
    const { member, target } = await createTarget();

    const call = callFunction(setReaction, member, { ...target, reaction: '🦄' });

    await expect(call).rejects.toMatchObject(matchReason('invalidInput'));
  });
});
