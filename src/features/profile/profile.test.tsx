import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pushGateway, readDocument } from '@tests/support/backend';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { fetchIdToken } from '@tests/support/idToken';
import { setOnline } from '@tests/support/phone/device';
import { addDeviceFile, deviceFiles } from '@tests/support/phone/fakeFiles';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/phone/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function openProfile() {
  const employee = await createTestEmployee();
  await renderApp(employee);
  await openTab('Profile');
  return employee;
}

function expectEmployeeFields({ id }: TestEmployee, expectedFields: object) {
  return waitFor(async () =>
    expect(await readDocument(`employees/${id}`)).toMatchObject(expectedFields),
  );
}

describe('phone', () => {
  it('is saved from a national spelling', async () => {
    const employee = await openProfile();

    await pressButton('Phone');
    await fillField('Phone number', '8 (900) 123-45-67');
    await pressButton('Save');

    expect(await screen.findByText('+7 900 123 45 67')).toBeOnTheScreen();
    await expectEmployeeFields(employee, { phone: '+79001234567' });
  });

  it('asks before a changed number is discarded', async () => {
    await openProfile();
    await pressButton('Phone');
    await fillField('Phone number', '8 900');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('8 900');
  });
});

describe('photo', () => {
  it('is resized and uploaded', async () => {
    const resize = jest.fn();
    const savedImage = {
      uri: addDeviceFile(Buffer.from('ffd8ff', 'hex')),
      width: 512,
      height: 512,
    };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///original', width: 3000, height: 3000 }],
    });
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({
      resize,
      renderAsync: async () => ({ saveAsync: async () => savedImage }),
    } as never);
    const employee = await openProfile();

    await pressButton('Change photo');
    await pressButton('Choose a photo');

    await expectEmployeeFields(employee, { photoUrl: expect.stringMatching(/^files\//) });
    expect(resize).toHaveBeenCalledWith({ height: 512 });
  });
});

describe('language', () => {
  it('changes offline and reaches the server on reconnect', async () => {
    const employee = await openProfile();
    setOnline(false);

    await pressButton('Language');
    await pressControl('radio', 'Русский');
    expect(await screen.findByRole('tab', { name: 'Профиль' })).toBeOnTheScreen();
    setOnline(true);

    await expectEmployeeFields(employee, { locale: 'ru' });
  });
});

describe('security', () => {
  async function submitPasswordChange(currentPassword: string) {
    await pressButton('Security');
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  }

  it('changes the password and stays signed in', async () => {
    const { email, password } = await openProfile();

    await submitPasswordChange(password);

    await screen.findByText('Password changed');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(await fetchIdToken({ email, password: 'a new password' })).toBeDefined();
  });

  it('refuses a wrong current password', async () => {
    await openProfile();

    await submitPasswordChange('another password');

    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  });

  it('deletes the account and returns to sign-in', async () => {
    const employee = await openProfile();
    await pressButton('Security');
    await pressButton('Delete account');

    await fillField('Current password', employee.password);
    await pressButton('Delete account');
    await pressButton('Delete');

    await screen.findByText('Your account was deleted');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expectEmployeeFields(employee, { deleted: true });
  });

  it('deletes an account that awaits approval', async () => {
    const employee = await createTestEmployee({ approved: false });
    await renderApp(employee);
    await pressButton('Delete account');

    await fillField('Current password', employee.password);
    await pressButton('Delete account');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expectEmployeeFields(employee, { deleted: true });
  });
});

describe('sign-out', () => {
  it('removes the device token and the files', async () => {
    await openProfile();
    addDeviceFile(Buffer.from('%PDF-'));

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(pushGateway.isRegistered).toBe(false);
    expect(deviceFiles.size).toBe(0);
  });
});
