import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { GROUP_MAX_MEMBER_COUNT, GROUP_MIN_MEMBER_COUNT } from '@domain/chats';
import { chatCallables, leaveAllGroups } from '@functions/chats';
import { services } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import {
  createTestChat,
  createTestGroup,
  readChat,
  readMembers,
  readMessages,
} from '@tests/support/chats';
import { createTestEmployee } from '@tests/support/employees';

const { addGroupMembers, removeGroupMember, leaveGroup } = chatCallables;

async function readAdminIds(chatId: string) {
  const members = await readMembers(chatId);
  return members.filter((member) => member.isAdmin).map((member) => member.employeeId);
}

describe('addGroupMembers', () => {
  it('names only the new members in its event', async () => {
    const { chatId, admin, member } = await createTestGroup();
    const newMember = await createTestEmployee();

    await callFunction(addGroupMembers, admin, { chatId, memberIds: [member.id, newMember.id] });

    expect(await readMessages(chatId)).toMatchObject([
      { event: { type: 'added', employeeIds: [newMember.id] } },
    ]);
  });

  it('rejects a member over the limit', async () => {
    const [admin, newMember] = await Promise.all([createTestEmployee(), createTestEmployee()]);
    const members = Array.from({ length: GROUP_MAX_MEMBER_COUNT - 2 }, () => ({
      id: randomUUID(),
    }));
    const chatId = await createTestChat([admin, { id: randomUUID() }, ...members], {
      title: 'All',
    });

    const call = callFunction(addGroupMembers, admin, { chatId, memberIds: [newMember.id] });

    await expect(call).rejects.toMatchObject(matchReason('groupTooLarge'));
  });

  it('rejects an unknown employee', async () => {
    const { chatId, admin } = await createTestGroup();

    const call = callFunction(addGroupMembers, admin, { chatId, memberIds: [randomUUID()] });

    await expect(call).rejects.toMatchObject(matchReason('colleagueUnavailable'));
  });

  it('rejects a direct chat', async () => {
    const { admin, member, newestMember } = await createTestGroup();
    const chatId = await createTestChat([admin, member]);

    const call = callFunction(addGroupMembers, admin, { chatId, memberIds: [newestMember.id] });

    await expect(call).rejects.toMatchObject(matchReason('permissionDenied'));
  });
});

describe('removeGroupMember', () => {
  it('writes an event that names the member', async () => {
    const { chatId, admin, member } = await createTestGroup();
    const newMember = await createTestEmployee();
    await callFunction(addGroupMembers, admin, { chatId, memberIds: [newMember.id] });

    await callFunction(removeGroupMember, admin, { chatId, memberId: member.id });

    const messages = await readMessages(chatId);
    expect(messages.at(-1)?.event).toEqual({ type: 'removed', employeeIds: [member.id] });
  });

  it('rejects a removal that leaves two members', async () => {
    const { chatId, admin, member } = await createTestGroup();

    const call = callFunction(removeGroupMember, admin, { chatId, memberId: member.id });

    await expect(call).rejects.toMatchObject(matchReason('groupTooSmall'));
  });
});

describe('leaveGroup', () => {
  it('makes the longest-standing member the admin', async () => {
    const { chatId, admin, member } = await createTestGroup();

    await callFunction(leaveGroup, admin, { chatId });

    expect(await readAdminIds(chatId)).toEqual([member.id]);
    expect(await readMessages(chatId)).toMatchObject([
      { senderId: admin.id, event: { type: 'left', newAdminId: member.id } },
    ]);
  });

  it('keeps an admin when the admin and the successor leave at once', async () => {
    const { chatId, admin, member, newestMember } = await createTestGroup();

    await Promise.all([
      callFunction(leaveGroup, admin, { chatId }),
      callFunction(leaveGroup, member, { chatId }),
    ]);

    expect(await readAdminIds(chatId)).toEqual([newestMember.id]);
  });

  it('rejects a direct chat', async () => {
    const { admin, member } = await createTestGroup();
    const chatId = await createTestChat([admin, member]);

    const call = callFunction(leaveGroup, member, { chatId });

    await expect(call).rejects.toMatchObject(matchReason('invalidInput'));
  });
});

describe('leaveAllGroups', () => {
  it('leaves every group with admin succession', async () => {
    const { chatId, admin, member, newestMember } = await createTestGroup();
    const secondChatId = await createTestChat([admin, newestMember, member], { title: 'Sales' });

    await leaveAllGroups(services, admin.id);

    expect(await readAdminIds(chatId)).toEqual([member.id]);
    expect(await readAdminIds(secondChatId)).toEqual([newestMember.id]);
  });

  it('keeps direct chats', async () => {
    const { admin, member } = await createTestGroup();
    const chatId = await createTestChat([admin, member]);

    await leaveAllGroups(services, admin.id);

    expect(await readChat(chatId)).toMatchObject({ memberIds: [admin.id, member.id] });
  });
});

describe('any sequence of membership changes', () => {
  const CALLABLES = { add: addGroupMembers, remove: removeGroupMember, leave: leaveGroup };
  type Action = keyof typeof CALLABLES;

  /** The reference model: members in the order of joining, of whom the first is the admin. */
  function applyAction(memberIds: string[], action: Action, actorId: string, targetId: string) {
    if (action === 'leave') return memberIds.filter((id) => id !== actorId);
    if (actorId !== memberIds[0] || actorId === targetId) return memberIds;
    if (action === 'add') return [...new Set([...memberIds, targetId])];
    const remainingIds = memberIds.filter((id) => id !== targetId);
    return remainingIds.length < GROUP_MIN_MEMBER_COUNT ? memberIds : remainingIds;
  }

  it('leaves the members and the admin of the reference model', async () => {
    const { admin, member, newestMember } = await createTestGroup();
    const [fourthMember, nonMember] = await Promise.all([
      createTestEmployee(),
      createTestEmployee(),
    ]);
    const anyEmployee = fc.constantFrom(admin, member, newestMember, fourthMember, nonMember);
    const anyStep = fc.record({
      action: fc.constantFrom<Action>('add', 'remove', 'leave'),
      actor: fc.oneof(fc.constantFrom(admin, member), anyEmployee),
      target: anyEmployee,
    });

    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 4 }), async (steps) => {
      const chatId = await createTestChat([admin, member, newestMember, fourthMember], {
        title: 'Sales',
      });
      let expectedIds = (await readChat(chatId)).memberIds;

      for (const { action, actor, target } of steps) {
        const input = { chatId, memberId: target.id, memberIds: [target.id] };
        await Promise.allSettled([callFunction(CALLABLES[action], actor, input)]);
        expectedIds = applyAction(expectedIds, action, actor.id, target.id);
      }

      const memberDocumentIds = (await readMembers(chatId)).map(({ employeeId }) => employeeId);
      expect((await readChat(chatId)).memberIds).toEqual(expectedIds);
      expect(new Set(memberDocumentIds)).toEqual(new Set(expectedIds));
      expect(await readAdminIds(chatId)).toEqual(expectedIds.slice(0, 1));
    });

    await fc.assert(property, { seed: 2027, numRuns: 20 });
  });
});
