import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { Timestamp } from 'firebase/firestore';

import { db as adminDb } from '@tests/support/backend';
import { createTestGroup } from '@tests/support/chats';
import { createTestEmployee, updateEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

type ClientDb = ReturnType<typeof getClientDb>;

describe.each([
  ['a chat', (db: ClientDb, chatId: string) => db.doc(`chats/${chatId}`).get()],
  ['members', (db: ClientDb, chatId: string) => db.collection(`chats/${chatId}/members`).get()],
  ['messages', (db: ClientDb, chatId: string) => db.collection(`chats/${chatId}/messages`).get()],
])('reading %s', (_name, readTarget) => {
  it('allows a member', async () => {
    const { chatId, member } = await createTestGroup();

    await expectAllowed(readTarget(getClientDb(member), chatId));
  });

  it('denies a non-member who has every role', async () => {
    const { chatId } = await createTestGroup();
    const nonMember = await createTestEmployee({
      roles: ['employee', 'editor', 'hr', 'manager', 'admin'],
    });

    await expectDenied(readTarget(getClientDb(nonMember), chatId));
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies a member with %j',
    async (fields) => {
      const { chatId, member } = await createTestGroup();
      await updateEmployee(member, fields);

      await expectDenied(readTarget(getClientDb(member), chatId));
    },
  );

  it('denies a signed-out client', async () => {
    const { chatId } = await createTestGroup();

    await expectDenied(readTarget(getClientDb(null), chatId));
  });
});

describe.each([
  [
    'chats',
    (db: ClientDb, id: string) => db.collection('chats').where('memberIds', 'array-contains', id),
  ],
  [
    'memberships',
    (db: ClientDb, id: string) => db.collectionGroup('members').where('employeeId', '==', id),
  ],
])('listing the %s of an employee', (_name, createQuery) => {
  it('allows that employee', async () => {
    const { member } = await createTestGroup();

    await expectAllowed(createQuery(getClientDb(member), member.id).get());
  });

  it('denies another employee', async () => {
    const { admin, member } = await createTestGroup();

    await expectDenied(createQuery(getClientDb(admin), member.id).get());
  });
});

describe('writing chats/{id}', () => {
  it('denies creating a chat', async () => {
    const employee = await createTestEmployee();
    const chatRef = getClientDb(employee).doc(`chats/${randomUUID()}`);

    await expectDenied(chatRef.set({ kind: 'group', memberIds: [employee.id] }));
  });

  it("denies an update from the group's admin", async () => {
    const { chatId, admin } = await createTestGroup();

    await expectDenied(getClientDb(admin).doc(`chats/${chatId}`).update({ title: 'Sales' }));
  });

  it('denies creating a push receipt', async () => {
    const { chatId, admin } = await createTestGroup();

    await expectDenied(getClientDb(admin).collection(`chats/${chatId}/pushReceipts`).add({}));
  });
});

describe('writing chats/{id}/members/{employeeId}', () => {
  async function createMembership() {
    const { chatId, admin, member } = await createTestGroup({ messages: [{ text: 'Hello' }] });
    const path = `chats/${chatId}/members/${member.id}`;
    return { admin, path, ownRef: getClientDb(member).doc(path) };
  }

  function createReadPosition(offsetMs = -1000) {
    return { lastReadAt: Timestamp.fromMillis(Date.now() + offsetMs) };
  }

  it('allows the owner to move lastReadAt forward', async () => {
    const { ownRef } = await createMembership();

    await expectAllowed(ownRef.update(createReadPosition()));
  });

  it.each([
    ['backward', -millisecondsInHour],
    ['into the future', millisecondsInHour],
  ])('denies moving lastReadAt %s', async (_direction, offsetMs) => {
    const { ownRef } = await createMembership();

    await expectDenied(ownRef.update(createReadPosition(offsetMs)));
  });

  it('denies another member', async () => {
    const { admin, path } = await createMembership();

    await expectDenied(getClientDb(admin).doc(path).update(createReadPosition()));
  });

  it.each([
    { isAdmin: true },
    { joinedAt: Timestamp.fromMillis(0) },
    { employeeId: 'other' },
    { chatId: 'other' },
  ])('denies the owner %j', async (fields) => {
    const { ownRef } = await createMembership();

    await expectDenied(ownRef.update({ ...createReadPosition(), ...fields }));
  });

  it('denies deleting the own membership', async () => {
    const { ownRef } = await createMembership();

    await expectDenied(ownRef.delete());
  });

  it('denies a removed member creating it again', async () => {
    const { ownRef, path } = await createMembership();
    await adminDb.doc(path).delete();

    await expectDenied(ownRef.set(createReadPosition()));
  });
});
