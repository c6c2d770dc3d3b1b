import { screen } from '@testing-library/react-native';

import { encryptedStorage } from '@/shared/storage/encryptedStorage';
import { GREETING_MAX_LENGTH } from '@domain/greetings';
import { readCollection } from '@tests/support/backend';
import { createTestEmployee } from '@tests/support/employees';
import { setAppState, setOnline } from '@tests/support/phone/device';
import { fillField, pressButton, renderApp, restartApp } from '@tests/support/phone/renderApp';

import { getBirthDate } from '../../../dev/seed/time';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

const LONGEST_TEXT = `${'я'.repeat(GREETING_MAX_LENGTH - 1)}🎂`;

beforeEach(async () => {
  await createTestEmployee({ fullName: 'Oliver Bennett', birthDate: getBirthDate(0) });
  await renderApp(await createTestEmployee());
});

describe('greeting form', () => {
  beforeEach(() => pressButton(/Oliver Bennett/));

  it('marks the birthday as greeted after a suggested text is sent', async () => {
    await pressButton(/Happy birthday, Oliver!/);
    await pressButton('Send greeting');
    await pressButton('Done');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('sends 499 letters and an emoji', async () => {
    await fillField('Your greeting', LONGEST_TEXT);

    await pressButton('Send greeting');

    await screen.findByText('Greeting sent');
    expect(await readCollection('greetings')).toMatchObject([{ text: LONGEST_TEXT }]);
  });

  it('refuses one character more', async () => {
    await fillField('Your greeting', `${LONGEST_TEXT}!`);

    await pressButton('Send greeting');

    expect(await screen.findByText('The text is too long')).toBeOnTheScreen();
  });
});

describe('birthday strip', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('is shown at start-up without the directory', async () => {
    await screen.findByText('Oliver Bennett');
    setOnline(false);
    await encryptedStorage.removeItem('account.directory');

    await restartApp();

    expect(await screen.findByText('Oliver Bennett')).toBeOnTheScreen();
  });

  it("follows the company's midnight on a device in Los Angeles", async () => {
    await createTestEmployee({ fullName: 'Nina Park', birthDate: '1990-03-15' });
    await screen.findByText('Oliver Bennett');
    const nextYear = new Date().getFullYear() + 1;
    setAppState('background');

    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${nextYear}-03-14T21:30:00Z`));
    setAppState('active');

    expect(await screen.findByText('Nina Park')).toBeOnTheScreen();
  });
});
