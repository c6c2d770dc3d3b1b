import { deleteField, serverTimestamp } from 'firebase/firestore';

import { rsvpSchema } from '@domain/postResponses';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { createTestPost, createTestResponse, TEST_EVENT } from '@tests/support/posts';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

let owner: TestEmployee;
let postId: string;

beforeEach(async () => {
  owner = await createTestEmployee();
  postId = await createTestPost({ ...TEST_EVENT, mustRead: true });
});

function getResponseRef(client: TestEmployee | null) {
  return getClientDb(client).doc(`posts/${postId}/responses/${owner.id}`);
}

function writeResponse(fields: object, writer: TestEmployee | null = owner) {
  return getResponseRef(writer).set({ updatedAt: serverTimestamp(), ...fields }, { merge: true });
}

describe('creating a response', () => {
  it.each(rsvpSchema.options)('allows the owner the reply %s', async (rsvp) => {
    await expectAllowed(writeResponse({ rsvp }));
  });

  it('allows the owner to confirm a must-read post', async () => {
    await expectAllowed(writeResponse({ acknowledged: true }));
  });

  it.each([
    ['an unknown reply', { rsvp: 'late' }],
    ['an additional field', { rsvp: 'going', guestCount: 3 }],
    ["the device's time", { rsvp: 'going', updatedAt: new Date(0) }],
  ])('denies %s', async (_description, fields) => {
    await expectDenied(writeResponse(fields));
  });

  it.each([{ rsvp: 'going' }, { acknowledged: true }])(
    'denies %j on plain news',
    async (fields) => {
      postId = await createTestPost();

      await expectDenied(writeResponse(fields));
    },
  );

  it('denies a reply to a draft', async () => {
    postId = await createTestPost({ ...TEST_EVENT, published: false });

    await expectDenied(writeResponse({ rsvp: 'going' }));
  });

  it.each(['employee', 'editor', 'admin'] as const)('denies another %s', async (role) => {
    await expectDenied(writeResponse({ rsvp: 'going' }, await createTestEmployee({ role })));
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies an owner with %j',
    async (fields) => {
      await updateEmployee(owner, fields);

      await expectDenied(writeResponse({ rsvp: 'going' }));
    },
  );

  it('denies a signed-out client', async () => {
    await expectDenied(writeResponse({ rsvp: 'going' }, null));
  });
});

describe('a stored response', () => {
  beforeEach(() => createTestResponse(postId, owner.id, { rsvp: 'going', acknowledged: true }));

  it('lets the owner change the reply', async () => {
    await expectAllowed(writeResponse({ rsvp: 'maybe' }));
  });

  it('denies another employee a change', async () => {
    await expectDenied(writeResponse({ rsvp: 'maybe' }, await createTestEmployee()));
  });

  it.each([
    ['false', false],
    ['a deletion', deleteField()],
  ])('denies withdrawing the confirmation with %s', async (_description, acknowledged) => {
    await expectDenied(writeResponse({ acknowledged }));
  });

  it('cannot be deleted', async () => {
    await expectDenied(getResponseRef(owner).delete());
  });

  it('is readable by the owner', async () => {
    await expectAllowed(getResponseRef(owner).get());
  });

  it('is listed for an editor', async () => {
    await expectAllowed(getResponseRef(await createTestEmployee({ role: 'editor' })).parent.get());
  });

  it.each(['employee', 'hr', 'manager', 'admin'] as const)(
    'is hidden from another %s',
    async (role) => {
      await expectDenied(getResponseRef(await createTestEmployee({ role })).get());
    },
  );
});
