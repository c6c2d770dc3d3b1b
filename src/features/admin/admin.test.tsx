import { screen } from '@testing-library/react-native';

import { readDocument } from '@tests/support/backend';
import { createTestEmployee } from '@tests/support/employees';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/phone/renderApp';

async function openAdminScreen(name: string) {
  await renderApp(await createTestEmployee({ fullName: 'Alex Morgan', role: 'admin' }));
  await openTab('Services');
  await pressButton('Administration');
  await pressButton(name);
}

describe('new accounts', () => {
  it('approves several together', async () => {
    await createTestEmployee({ approved: false });
    await createTestEmployee({ approved: false });
    await openAdminScreen('New accounts');

    await pressButton('Select all');
    await pressButton('Approve (2)');

    await screen.findByText('2 accounts approved');
    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it("records a refusal in the audit log under the applicant's name", async () => {
    await createTestEmployee({ fullName: 'Tom Harris', approved: false });
    await openAdminScreen('New accounts');

    await pressButton('Decline');
    await pressButton('Decline');
    await screen.findByText('1 account declined');
    await pressButton('Back');
    await pressButton('Audit log');

    expect(await screen.findByText('Account declined Tom Harris')).toBeOnTheScreen();
  });
});

describe('employees', () => {
  it('edits the position', async () => {
    await openAdminScreen('Employees');
    await pressButton('Alex Morgan');
    await pressButton('Edit details');

    await fillField('Position', 'Head of IT');
    await pressButton('Save');

    expect(await screen.findByText('Head of IT')).toBeOnTheScreen();
  });

  it('explains why the last admin keeps the role', async () => {
    await openAdminScreen('Employees');
    await pressControl('tab', 'With roles');
    await pressButton('Alex Morgan');

    await pressControl('switch', 'Administrator');
    await pressButton('Revoke role');

    expect(await screen.findByText(/last administrator/)).toBeOnTheScreen();
  });

  it('reactivates a former employee', async () => {
    await createTestEmployee({ fullName: 'Tom Harris', deactivated: true });
    await openAdminScreen('Employees');
    await pressControl('tab', 'Deactivated');
    await pressButton('Tom Harris');

    await pressButton('Reactivate');
    await pressButton('Reactivate');

    expect(
      await screen.findByRole('button', { name: 'Deactivate', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves the allowed domains', async () => {
    await openAdminScreen('Company');

    await fillField('Allowed e-mail domains', 'example.com\n@Example.org');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await readDocument('config/domains')).toEqual({
      domains: ['example.com', 'example.org'],
    });
  });

  it('renames an insurance program', async () => {
    await openAdminScreen('Insurance programs');
    await pressButton('Extended');

    await fillField('Name in English', 'Premium');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Premium' })).toBeOnTheScreen();
  });
});
