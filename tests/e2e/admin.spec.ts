import { expect, type Page } from '@playwright/test';

import { getMailedCode, services } from '@tests/support/backend';
import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';
import { createTestEmail, createTestEmployee, updateEmployee } from '@tests/support/employees';
import { fetchIdToken } from '@tests/support/idToken';

import { getEmulatorAddress, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulators';
import { seedFile } from '../../dev/seed/files';

async function openAdminScreen(page: Page, name: RegExp) {
  await openTab(page, 'Services');
  await getButton(page, /^Administration/).click();
  await getButton(page, name).click();
}

/** Returns the HTTP status of each kind of access with an ID token. */
async function requestEachResource(
  idToken: string | undefined,
  employeeId: string,
  filePath: string,
) {
  const { functionsUrl } = getEmulatorAddress(LOOPBACK_HOST);
  const documentsPath = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const firestoreUrl = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${documentsPath}`;
  const localeWrite = {
    update: {
      name: `${documentsPath}/employees/${employeeId}`,
      fields: { locale: { stringValue: 'en' } },
    },
    updateMask: { fieldPaths: ['locale'] },
    updateTransforms: [{ fieldPath: 'updatedAt', setToServerValue: 'REQUEST_TIME' }],
  };

  async function fetchStatus(url: string, body?: object) {
    const headers = {
      Authorization: `Bearer ${idToken}`,
      'Content-Type': 'application/json',
      Connection: 'close',
    };
    return (
      await fetch(url, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
    ).status;
  }

  return {
    read: await fetchStatus(`${firestoreUrl}/config/company`),
    write: await fetchStatus(`${firestoreUrl}:commit`, { writes: [localeWrite] }),
    call: await fetchStatus(`${functionsUrl}/registerDevice`, {
      data: { token: 'installation-1', platform: 'ios' },
    }),
    download: await fetchStatus(`${functionsUrl}/${filePath}`),
  };
}

test('a registration approved in the console opens Home', async ({ page, openApp }) => {
  const email = createTestEmail();
  await page.goto('/');
  await getButton(page, 'Register').click();
  await fillField(page, 'Work e-mail', email);
  await getButton(page, 'Send code').click();
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  await fillField(page, 'Verification code', getMailedCode(email));
  await fillField(page, 'First and last name', 'Nina Park');
  await fillField(page, 'Position', 'Designer');
  await fillField(page, 'Department', 'IT');
  await fillField(page, 'Date of birth', '15.03.1990');
  await fillField(page, 'Password', 'a long password');
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Pending approval')).toBeVisible();

  const adminPage = await openApp(await createTestEmployee({ role: 'admin' }));
  await openAdminScreen(adminPage, /^New accounts/);
  await getButton(adminPage, 'Approve').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a granted role appears with no new sign-in', async ({ openApp }) => {
  const employeePage = await openApp(await createTestEmployee({ fullName: 'Nina Park' }));
  await openTab(employeePage, 'Services');
  const adminPage = await openApp(await createTestEmployee({ role: 'admin' }));

  await openAdminScreen(adminPage, /^Employees/);
  await getButton(adminPage, /^Nina Park/).click();
  await adminPage.getByRole('switch', { name: 'HR officer' }).click();

  await expect(getButton(employeePage, /^HR queue/)).toBeVisible();
});

test('deactivation ends every kind of access for an issued token', async ({ openApp }) => {
  const employee = await createTestEmployee({ fullName: 'Nina Park' });
  const photoUrl = await seedFile(
    services,
    {
      purpose: 'photo',
      parentId: employee.id,
      uploaderId: employee.id,
      name: 'photo.jpg',
      contentType: 'image/jpeg',
    },
    Buffer.from('ffd8ff', 'hex'),
  );
  await updateEmployee(employee, { photoUrl });
  const idToken = await fetchIdToken(employee);
  const employeePage = await openApp(employee);
  const statusesBefore = await requestEachResource(idToken, employee.id, photoUrl);
  const adminPage = await openApp(await createTestEmployee({ role: 'admin' }));

  await openAdminScreen(adminPage, /^Employees/);
  await getButton(adminPage, /^Nina Park/).click();
  await getButton(adminPage, 'Deactivate').click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(getVisibleText(employeePage, 'Account deactivated')).toBeVisible();
  expect(statusesBefore).toEqual({ read: 200, write: 200, call: 200, download: 200 });
  expect(await requestEachResource(idToken, employee.id, photoUrl)).toEqual({
    read: 403,
    write: 403,
    call: 403,
    download: 403,
  });
});
