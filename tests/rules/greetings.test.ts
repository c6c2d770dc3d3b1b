import { db } from '@tests/support/backend';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

const GREETING_PATH = 'greetings/stored';

let sender: TestEmployee;
let recipient: TestEmployee;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createTestEmployee(), createTestEmployee()]);
  await db.doc(GREETING_PATH).set({ fromId: sender.id, toId: recipient.id, text: 'Cheers!' });
});

function getGreetingsRef(client: TestEmployee) {
  return getClientDb(client).collection('greetings');
}

describe('reading greetings/{id}', () => {
  it('allows the sender', async () => {
    await expectAllowed(getGreetingsRef(sender).where('fromId', '==', sender.id).get());
  });

  it('allows the recipient', async () => {
    await expectAllowed(getGreetingsRef(recipient).where('toId', '==', recipient.id).get());
  });

  it.each(['employee', 'editor', 'hr', 'manager', 'admin'] as const)(
    'denies another %s',
    async (role) => {
      const clientDb = getClientDb(await createTestEmployee({ role }));

      await expectDenied(clientDb.doc(GREETING_PATH).get());
    },
  );

  it.each([{ approved: false }, { deactivated: true }])(
    'denies a recipient with %j',
    async (fields) => {
      await updateEmployee(recipient, fields);

      await expectDenied(getClientDb(recipient).doc(GREETING_PATH).get());
    },
  );

  it('denies a signed-out client', async () => {
    await expectDenied(getClientDb(null).doc(GREETING_PATH).get());
  });
});

describe('writing greetings/{id}', () => {
  it('denies the sender a create', async () => {
    await expectDenied(getGreetingsRef(sender).add({ fromId: sender.id, toId: recipient.id }));
  });

  it('denies the sender an edit', async () => {
    await expectDenied(getClientDb(sender).doc(GREETING_PATH).update({ text: 'Edited' }));
  });

  it('denies the sender a delete, which would permit a second greeting', async () => {
    await expectDenied(getClientDb(sender).doc(GREETING_PATH).delete());
  });
});
