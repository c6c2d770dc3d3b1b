import { serverTimestamp } from 'firebase/firestore';

import { createTestEmployee, updateEmployee } from '@tests/support/employees';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

describe('reading employees/{id}', () => {
  it('allows an employee to list approved colleagues', async () => {
    const db = getClientDb(await createTestEmployee());

    await expectAllowed(db.collection('employees').where('approved', '==', true).get());
  });

  it('denies an employee the unfiltered list', async () => {
    await expectDenied(
      getClientDb(await createTestEmployee())
        .collection('employees')
        .get(),
    );
  });

  it('allows an admin the unfiltered list', async () => {
    await expectAllowed(
      getClientDb(await createTestEmployee({ role: 'admin' }))
        .collection('employees')
        .get(),
    );
  });

  it.each(['employee', 'editor', 'hr', 'manager'] as const)(
    'denies the role %s a pending account',
    async (role) => {
      const applicant = await createTestEmployee({ approved: false });

      await expectDenied(
        getClientDb(await createTestEmployee({ role }))
          .doc(`employees/${applicant.id}`)
          .get(),
      );
    },
  );

  it.each([{ approved: false }, { deactivated: true }])(
    'allows an account with %j its own document',
    async (fields) => {
      const employee = await createTestEmployee(fields);

      await expectAllowed(getClientDb(employee).doc(`employees/${employee.id}`).get());
    },
  );

  it('denies a signed-out client', async () => {
    const employee = await createTestEmployee();

    await expectDenied(getClientDb(null).doc(`employees/${employee.id}`).get());
  });
});

describe('a token that differs from the employee document', () => {
  it.each([{ approved: false }, { deactivated: true }, { tokensValidAfter: 4e9 }])(
    'has no access once the document has %j',
    async (fields) => {
      const employee = await createTestEmployee();
      await updateEmployee(employee, fields);

      await expectDenied(getClientDb(employee).doc('config/company').get());
    },
  );

  it('has no access without the approved claim', async () => {
    const applicant = await createTestEmployee({ approved: false });
    await updateEmployee(applicant, { approved: true });

    await expectDenied(getClientDb(applicant).doc('config/company').get());
  });

  it('loses a role that the document no longer has', async () => {
    const admin = await createTestEmployee({ role: 'admin' });
    await updateEmployee(admin, { roles: ['employee'] });

    await expectDenied(getClientDb(admin).doc('config/domains').get());
  });

  it('lacks a role that only the document has', async () => {
    const employee = await createTestEmployee();
    await updateEmployee(employee, { roles: ['employee', 'admin'] });

    await expectDenied(getClientDb(employee).doc('config/domains').get());
  });
});

describe('writing employees/{id}', () => {
  async function updateOwnDocument(fields: object, accountFields = {}) {
    const employee = await createTestEmployee(accountFields);
    return getClientDb(employee)
      .doc(`employees/${employee.id}`)
      .update({ updatedAt: serverTimestamp(), ...fields });
  }

  it.each([{ phone: '+79001234567' }, { phone: null }, { locale: 'ru' }])(
    'allows the owner to set %j',
    async (fields) => {
      await expectAllowed(updateOwnDocument(fields));
    },
  );

  it.each([
    { phone: '8 900 123' },
    { locale: 'de' },
    { updatedAt: new Date(0) },
    { createdAt: new Date(0) },
    { roles: ['employee', 'admin'] },
    { approved: false },
    { declined: true },
    { deactivated: true },
    { deleted: true },
    { tokensValidAfter: 1 },
    { email: 'director@example.com' },
    { fullName: 'Another Name' },
    { position: 'Director' },
    { department: 'Management' },
    { birthMonthDay: '13-13' },
    { photoUrl: 'files/a' },
  ])('denies the owner setting %j', async (fields) => {
    await expectDenied(updateOwnDocument(fields));
  });

  it('denies a pending account approving itself', async () => {
    await expectDenied(updateOwnDocument({ approved: true }, { approved: false }));
  });

  it.each(['employee', 'editor', 'hr', 'manager', 'admin'] as const)(
    "denies the role %s another employee's phone",
    async (role) => {
      const owner = await createTestEmployee();
      const db = getClientDb(await createTestEmployee({ role }));

      await expectDenied(
        db
          .doc(`employees/${owner.id}`)
          .update({ phone: '+79001234567', updatedAt: serverTimestamp() }),
      );
    },
  );

  it('denies the owner deleting the document', async () => {
    const employee = await createTestEmployee();

    await expectDenied(getClientDb(employee).doc(`employees/${employee.id}`).delete());
  });
});
