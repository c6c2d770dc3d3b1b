import { PROGRAMS_MAX_COUNT } from '@domain/admin';
import { adminCallables } from '@functions/admin';
import { registerDevice } from '@functions/notifications/registerDevice';
import { configureCompany, promoteAdmin } from '@functions/operator/commands';
import {
  auth,
  db,
  readCollection,
  readDocument,
  sentMails,
  services,
} from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';

import { COMPANY } from '../../dev/seed/config';

const {
  deleteInsuranceProgram,
  getEmployeeDetails,
  reviewAccounts,
  saveInsuranceProgram,
  setDeactivated,
  setRole,
  updateCompanySettings,
  updateEmployee,
} = adminCallables;

let admin: TestEmployee;

async function readClaims(employee: TestEmployee) {
  return (await auth.getUser(employee.id)).customClaims;
}

beforeEach(async () => {
  admin = await createTestEmployee({ role: 'admin' });
});

describe('reviewAccounts', () => {
  it('sets the claims of each approved account', async () => {
    const applicants = await Promise.all([
      createTestEmployee({ approved: false }),
      createTestEmployee({ approved: false, declined: true }),
    ]);

    await callFunction(reviewAccounts, admin, {
      employeeIds: applicants.map(({ id }) => id),
      decision: 'approve',
    });

    const expectedClaims = { approved: true, roles: ['employee'] };
    expect(await Promise.all(applicants.map(readClaims))).toEqual([expectedClaims, expectedClaims]);
  });

  it('mails and records one approval when it is retried', async () => {
    const { id, email } = await createTestEmployee({ approved: false });

    await callFunction(reviewAccounts, admin, { employeeIds: [id], decision: 'approve' });
    await callFunction(reviewAccounts, admin, { employeeIds: [id], decision: 'approve' });

    expect(sentMails).toMatchObject([{ to: email }]);
    expect(await readCollection('auditEvents')).toMatchObject([
      { action: 'approve', actorId: admin.id, employeeId: id },
    ]);
  });

  it('does not decline an approved account', async () => {
    await callFunction(reviewAccounts, admin, { employeeIds: [admin.id], decision: 'decline' });

    expect(await readDocument(`employees/${admin.id}`)).toMatchObject({
      approved: true,
      declined: false,
    });
  });
});

describe('setRole', () => {
  it('adds a granted role to the claims', async () => {
    const employee = await createTestEmployee();

    await callFunction(setRole, admin, { employeeId: employee.id, role: 'hr', isGranted: true });

    expect(await readClaims(employee)).toEqual({ approved: true, roles: ['employee', 'hr'] });
  });

  it('removes a revoked role from the claims', async () => {
    const officer = await createTestEmployee({ role: 'hr' });

    await callFunction(setRole, admin, { employeeId: officer.id, role: 'hr', isGranted: false });

    expect(await readClaims(officer)).toEqual({ approved: true, roles: ['employee'] });
  });

  it('does not count a deactivated admin when it protects the last one', async () => {
    await createTestEmployee({ role: 'admin', deactivated: true });

    await expect(
      callFunction(setRole, admin, { employeeId: admin.id, role: 'admin', isGranted: false }),
    ).rejects.toMatchObject(matchReason('lastAdmin'));
  });

  it('leaves one admin when two revoke each other at once', async () => {
    const otherAdmin = await createTestEmployee({ role: 'admin' });

    await Promise.allSettled([
      callFunction(setRole, admin, { employeeId: otherAdmin.id, role: 'admin', isGranted: false }),
      callFunction(setRole, otherAdmin, { employeeId: admin.id, role: 'admin', isGranted: false }),
    ]);

    expect(
      (await db.collection('employees').where('roles', 'array-contains', 'admin').get()).size,
    ).toBe(1);
  });
});

describe('setDeactivated', () => {
  it('deletes the device tokens', async () => {
    const employee = await createTestEmployee();
    await callFunction(registerDevice, employee, { token: 'installation-1', platform: 'ios' });

    await callFunction(setDeactivated, admin, { employeeId: employee.id, deactivated: true });

    expect(await readCollection('deviceTokens')).toEqual([]);
  });

  it('restores the roles on reactivation', async () => {
    const editor = await createTestEmployee({ role: 'editor', deactivated: true });

    await callFunction(setDeactivated, admin, { employeeId: editor.id, deactivated: false });

    expect(await readClaims(editor)).toEqual({ approved: true, roles: ['employee', 'editor'] });
  });

  it('rejects the last admin', async () => {
    await expect(
      callFunction(setDeactivated, admin, { employeeId: admin.id, deactivated: true }),
    ).rejects.toMatchObject(matchReason('lastAdmin'));
  });
});

describe('updateEmployee', () => {
  const details = {
    fullName: 'Анна Орлова',
    position: 'Логист',
    department: 'Logistics',
    birthDate: '15.03.1990',
  };

  it('stores details that getEmployeeDetails returns', async () => {
    await callFunction(updateEmployee, admin, { employeeId: admin.id, ...details });

    expect(await callFunction(getEmployeeDetails, admin, { employeeId: admin.id })).toEqual({
      ...details,
      birthDate: '1990-03-15',
    });
  });

  it('moves the birthday that colleagues see', async () => {
    await callFunction(updateEmployee, admin, { employeeId: admin.id, ...details });

    expect(await readDocument(`employees/${admin.id}`)).toMatchObject({ birthMonthDay: '03-15' });
  });

  it('rejects a deleted account', async () => {
    const { id } = await createTestEmployee({ deactivated: true, deleted: true });

    await expect(
      callFunction(updateEmployee, admin, { employeeId: id, ...details }),
    ).rejects.toMatchObject(matchReason('notFound'));
  });
});

describe('updateCompanySettings', () => {
  it('stores the normalized domains and records only what changed', async () => {
    await callFunction(updateCompanySettings, admin, {
      ...COMPANY,
      domains: 'Example.com, @example.org',
    });

    expect(await readDocument('config/domains')).toEqual({
      domains: ['example.com', 'example.org'],
    });
    expect(await readCollection('auditEvents')).toMatchObject([{ action: 'updateDomains' }]);
  });

  it('keeps the insurance programs', async () => {
    await callFunction(updateCompanySettings, admin, {
      ...COMPANY,
      name: 'Vostok',
      domains: 'example.com',
    });

    expect(await readDocument('config/company')).toEqual({ ...COMPANY, name: 'Vostok' });
  });
});

describe('insurance programs', () => {
  const texts = {
    name: { ru: 'Премиум', en: 'Premium' },
    description: { ru: 'Всё включено', en: 'All included' },
  };

  async function readProgramNames() {
    const company = (await readDocument('config/company')) as typeof COMPANY;
    return company.insurancePrograms.map((program) => program.name.en);
  }

  it('appends a new program', async () => {
    await callFunction(saveInsuranceProgram, admin, { id: 'premium', ...texts });

    expect(await readProgramNames()).toEqual(['Standard', 'Extended', 'Family', 'Premium']);
  });

  it('replaces an existing program at its index', async () => {
    await callFunction(saveInsuranceProgram, admin, { id: 'extended', ...texts });

    expect(await readProgramNames()).toEqual(['Standard', 'Premium', 'Family']);
  });

  it('deletes a program', async () => {
    await callFunction(deleteInsuranceProgram, admin, { id: 'extended' });

    expect(await readProgramNames()).toEqual(['Standard', 'Family']);
  });

  it('rejects a program over the limit', async () => {
    const insurancePrograms = Array.from({ length: PROGRAMS_MAX_COUNT }, (_, index) => ({
      id: `${index}`,
      ...texts,
    }));
    await db.doc('config/company').update({ insurancePrograms });

    await expect(
      callFunction(saveInsuranceProgram, admin, { id: 'premium', ...texts }),
    ).rejects.toMatchObject(matchReason('tooManyPrograms'));
  });
});

describe('operator commands', () => {
  it('configures an empty project', async () => {
    await db.recursiveDelete(db.collection('config'));

    await configureCompany(services, {
      name: 'Vostok',
      timeZone: 'Asia/Omsk',
      domains: 'example.org',
    });

    expect(await readCollection('config')).toEqual([
      { name: 'Vostok', timeZone: 'Asia/Omsk', insurancePrograms: [] },
      { domains: ['example.org'] },
    ]);
  });

  it('promotes a pending registration to admin', async () => {
    const applicant = await createTestEmployee({ approved: false });

    await promoteAdmin(services, { email: applicant.email.toUpperCase() });

    expect(await readClaims(applicant)).toEqual({ approved: true, roles: ['employee', 'admin'] });
  });

  it('names an address that has not registered', async () => {
    await expect(promoteAdmin(services, { email: 'nobody@example.com' })).rejects.toThrow(
      'email=nobody@example.com',
    );
  });
});
