import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { NOTIFICATION_KINDS } from '@domain/notificationSettings';
import { MUTED_CHATS_MAX_COUNT, PINNED_CHATS_MAX_COUNT } from '@domain/privateProfile';
import { db } from '@tests/support/backend';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

const QUIET_HOURS = { startMinute: 1439, endMinute: 0, timeZone: 'Europe/Moscow' };

let owner: TestEmployee;

function getOwnerDocument(reader: TestEmployee | null, path: string) {
  return getClientDb(reader).doc(path.replace('{id}', owner.id));
}

function createIds(count: number) {
  return Array.from({ length: count }, () => randomUUID());
}

beforeEach(async () => {
  owner = await createTestEmployee();
  await db.doc(`employees/${owner.id}/notifications/1`).set({ type: 'greeting', readAt: null });
  await db.doc('deviceTokens/1').set({ employeeId: owner.id });
});

describe.each([
  'employees/{id}/private/profile',
  'employees/{id}/private/latestPush',
  'employees/{id}/notifications/1',
  'deviceTokens/1',
])('%s', (path) => {
  it('allows the owner to read', async () => {
    await expectAllowed(getOwnerDocument(owner, path).get());
  });

  it('denies a read by another employee who has every role', async () => {
    const colleague = await createTestEmployee({
      roles: ['employee', 'editor', 'hr', 'manager', 'admin'],
    });

    await expectDenied(getOwnerDocument(colleague, path).get());
  });

  it('denies a read by the deactivated owner', async () => {
    await updateEmployee(owner, { deactivated: true });

    await expectDenied(getOwnerDocument(owner, path).get());
  });

  it('denies a read by a signed-out client', async () => {
    await expectDenied(getOwnerDocument(null, path).get());
  });

  it('denies the owner replacing it', async () => {
    await expectDenied(getOwnerDocument(owner, path).set({ employeeId: owner.id, token: 'a' }));
  });
});

describe('updating the private profile', () => {
  const path = 'employees/{id}/private/profile';

  it.each([
    ['every notification kind', { disabledNotificationKinds: NOTIFICATION_KINDS }],
    ['quiet hours', { quietHours: QUIET_HOURS }],
    ['the maximum of pinned chats', { pinnedChatIds: createIds(PINNED_CHATS_MAX_COUNT) }],
    ['the maximum of muted chats', { mutedChatIds: createIds(MUTED_CHATS_MAX_COUNT) }],
  ])('allows the owner to set %s', async (_description, fields) => {
    await expectAllowed(getOwnerDocument(owner, path).update(fields));
  });

  it.each([
    ['birthDate', { birthDate: '2000-01-01' }],
    ['an unknown kind', { disabledNotificationKinds: ['news'] }],
    ['a minute past the end of the day', { quietHours: { ...QUIET_HOURS, startMinute: 1440 } }],
    ['an unknown field of quiet hours', { quietHours: { ...QUIET_HOURS, note: 'a' } }],
    ['too many pinned chats', { pinnedChatIds: createIds(PINNED_CHATS_MAX_COUNT + 1) }],
    ['too many muted chats', { mutedChatIds: createIds(MUTED_CHATS_MAX_COUNT + 1) }],
    ['a chat id that is not a UUID', { mutedChatIds: ['a'.repeat(500)] }],
  ])('denies the owner setting %s', async (_description, fields) => {
    await expectDenied(getOwnerDocument(owner, path).update(fields));
  });

  it('denies an admin', async () => {
    await expectDenied(
      getOwnerDocument(await createTestEmployee({ role: 'admin' }), path).update({
        quietHours: QUIET_HOURS,
      }),
    );
  });
});

describe('updating a notification', () => {
  const path = 'employees/{id}/notifications/1';

  it('allows the owner to set readAt to the server time', async () => {
    await expectAllowed(getOwnerDocument(owner, path).update({ readAt: serverTimestamp() }));
  });

  it('denies a readAt from the device clock', async () => {
    await expectDenied(getOwnerDocument(owner, path).update({ readAt: new Date(0) }));
  });

  it('denies a change of another field', async () => {
    await expectDenied(
      getOwnerDocument(owner, path).update({ readAt: serverTimestamp(), type: 'requestReady' }),
    );
  });

  it('denies another employee', async () => {
    await expectDenied(
      getOwnerDocument(await createTestEmployee(), path).update({ readAt: serverTimestamp() }),
    );
  });
});

describe('deleting a device token', () => {
  it('allows the owner', async () => {
    await expectAllowed(getOwnerDocument(owner, 'deviceTokens/1').delete());
  });

  it('denies another employee', async () => {
    await expectDenied(getOwnerDocument(await createTestEmployee(), 'deviceTokens/1').delete());
  });
});
