import { createTestEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

const ADMIN_PATHS = ['config/domains', 'auditEvents/1'];
const SERVER_ONLY_PATHS = [
  'verificationCodes/1',
  'accounts/1',
  'rateLimits/1',
  'files/1',
  'files/1/chunks/0',
];

async function createClientDb(fields: Parameters<typeof createTestEmployee>[0]) {
  return getClientDb(await createTestEmployee(fields));
}

describe('config/company', () => {
  it('allows an employee to read', async () => {
    await expectAllowed((await createClientDb({})).doc('config/company').get());
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies a read by an account with %j',
    async (fields) => {
      await expectDenied((await createClientDb(fields)).doc('config/company').get());
    },
  );

  it('denies a read by a signed-out client', async () => {
    await expectDenied(getClientDb(null).doc('config/company').get());
  });
});

describe.each(ADMIN_PATHS)('%s', (path) => {
  it('allows an admin to read', async () => {
    await expectAllowed((await createClientDb({ role: 'admin' })).doc(path).get());
  });

  it('denies a read by an employee with every other role', async () => {
    await expectDenied(
      (await createClientDb({ roles: ['employee', 'editor', 'hr', 'manager'] })).doc(path).get(),
    );
  });
});

it.each(SERVER_ONLY_PATHS)('denies an admin reading %s', async (path) => {
  await expectDenied((await createClientDb({ role: 'admin' })).doc(path).get());
});

it.each(['config/company', 'employees/1', ...ADMIN_PATHS, ...SERVER_ONLY_PATHS])(
  'denies an admin writing %s',
  async (path) => {
    await expectDenied((await createClientDb({ role: 'admin' })).doc(path).set({ name: 'a' }));
  },
);
