import { screen, waitFor } from '@testing-library/react-native';

import { reviewAccounts } from '@functions/admin/reviewAccounts';
import { db, getMailedCode, readCollection, sentMails } from '@tests/support/backend';
import { callFunction } from '@tests/support/callFunction';
import { createTestEmail, createTestEmployee, updateEmployee } from '@tests/support/employees';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { readDeviceStorage, setOnline } from '@tests/support/phone/device';
import { fillField, pressButton, renderApp, restartApp } from '@tests/support/phone/renderApp';

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

async function submitCredentials(email: string, password: string) {
  await fillField('Work e-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestCode(linkName: string, email: string) {
  await pressButton(linkName);
  await fillField('Work e-mail', email);
  await pressButton('Send code');
}

async function verifyEmail(linkName: string, email: string) {
  await requestCode(linkName, email);
  await screen.findByText('Check your e-mail');
  await fillField('Verification code', getMailedCode(email));
}

async function readAccountKeys() {
  return (await readDeviceStorage())
    .map(([key]) => key)
    .filter((key) => !key.startsWith('device.'));
}

describe('sign-in', () => {
  it('accepts an address typed with capitals and spaces', async () => {
    const { email, password } = await createTestEmployee();
    await renderApp();

    await submitCredentials(` ${email.toUpperCase()} `, password);

    expect(await findHomeTab()).toBeSelected();
  });

  it('reports a wrong password', async () => {
    const { email } = await createTestEmployee();
    await renderApp();

    await submitCredentials(email, 'another password');

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('switches the language', async () => {
    await renderApp();

    await pressButton(/Switch to Russian/);

    expect(await screen.findByRole('button', { name: 'Войти' })).toBeOnTheScreen();
  });

  it('persists across a restart while offline', async () => {
    await renderApp(await createTestEmployee());
    await findHomeTab();

    setOnline(false);
    await restartApp();

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it('ends when the password is changed on another device', async () => {
    const employee = await createTestEmployee();
    await renderApp(employee);
    await findHomeTab();

    await updateEmployee(employee, { tokensValidAfter: Math.ceil(Date.now() / 1000) + 1 });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('leads from the mailed code through approval to Home with no second sign-in', async () => {
    const admin = await createTestEmployee({ role: 'admin' });
    const email = createTestEmail();
    await renderApp();

    await verifyEmail('Register', email);
    await fillField('First and last name', 'Nina Park');
    await fillField('Position', 'Designer');
    await fillField('Department', 'IT');
    await fillField('Date of birth', '15031990');
    await fillField('Password', 'a long password');
    await pressButton('Create account');
    await screen.findByText('Pending approval');
    const { docs } = await db.collection('employees').where('email', '==', email).get();
    await callFunction(reviewAccounts, admin, { employeeIds: [docs[0]?.id], decision: 'approve' });

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it('refuses an address outside the company', async () => {
    await renderApp();

    await requestCode('Register', 'nina@elsewhere.test');

    expect(await screen.findByText('Use your work e-mail')).toBeOnTheScreen();
    expect(await readCollection('accounts')).toEqual([]);
  });

  it('shows a toast and keeps the address when the service is unreachable', async () => {
    unavailableFunctions.add('requestCode');
    await renderApp();

    await requestCode('Register', 'nina@example.com');

    expect(await screen.findByText(/server is not responding/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('nina@example.com');
  });

  it('counts down before it offers a new code', async () => {
    await renderApp();

    await requestCode('Register', createTestEmail());

    expect(await screen.findByText(/New code in \d+ s/)).toBeOnTheScreen();
    expect(sentMails).toHaveLength(1);
  });

  it('resumes at the profile step after a restart', async () => {
    await renderApp();
    await verifyEmail('Register', createTestEmail());
    await screen.findByText('Tell us about yourself');

    await restartApp();

    expect(await screen.findByText('Tell us about yourself')).toBeOnTheScreen();
  });
});

describe('forgotten password', () => {
  it('opens Home after the code and a new password', async () => {
    const { email } = await createTestEmployee();
    await renderApp();

    await verifyEmail('Forgot password?', email);
    await fillField('New password', 'a new password');
    await pressButton('Save password');

    expect(await findHomeTab()).toBeOnTheScreen();
  });
});

describe('account status', () => {
  it('shows a declined registration', async () => {
    await renderApp(await createTestEmployee({ approved: false, declined: true }));

    expect(await screen.findByText('Registration declined')).toBeOnTheScreen();
  });

  it('removes company data from the device on deactivation', async () => {
    const employee = await createTestEmployee();
    await renderApp(employee);
    await waitFor(async () => expect(await readAccountKeys()).toContain('account.directory'));

    await updateEmployee(employee, { deactivated: true });

    expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
    expect(await readAccountKeys()).toEqual([
      expect.stringContaining('firebase:authUser'),
      'account.session',
    ]);
  });

  it('leaves nothing of the account on the device after sign-out', async () => {
    await renderApp(await createTestEmployee({ approved: false }));

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readAccountKeys()).toEqual([]);
  });
});
