import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { Linking } from 'react-native';

import { db } from '@tests/support/backend';
import { createTestEmployee, updateEmployee } from '@tests/support/employees';
import { readDeviceStorage, setOnline, setWindowSize } from '@tests/support/phone/device';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@tests/support/phone/renderApp';

const SEARCH_LABEL = 'Name, position or department';

async function openContacts() {
  const colleague = await createTestEmployee({ fullName: 'Анна Орлова', phone: '+79001234567' });
  await renderApp(await createTestEmployee());
  await openTab('Contacts');
  await screen.findByText('2 colleagues');
  return colleague;
}

describe('contact list', () => {
  it('finds a colleague by part of the name', async () => {
    await openContacts();

    await fillField(SEARCH_LABEL, 'орл');

    expect(await screen.findByText('1 found')).toBeOnTheScreen();
    expect(screen.getByText('Анна Орлова')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openContacts();

    await fillField(SEARCH_LABEL, 'astronaut');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('adds a colleague on approval', async () => {
    const applicant = await createTestEmployee({ fullName: 'Tom Harris', approved: false });
    await openContacts();

    await updateEmployee(applicant, { approved: true });

    expect(await screen.findByText('Tom Harris')).toBeOnTheScreen();
  });

  it('removes a colleague on deactivation', async () => {
    const colleague = await openContacts();
    const removal = waitForElementToBeRemoved(() => screen.queryByText('Анна Орлова'));

    await updateEmployee(colleague, { deactivated: true });

    await removal;
    expect(screen.getByText('1 colleague')).toBeOnTheScreen();
  });

  it('shows the stored directory after a restart while offline', async () => {
    const colleague = await openContacts();
    setOnline(false);
    await db.doc(`employees/${colleague.id}`).delete();

    await restartApp();
    await openTab('Contacts');

    expect(await screen.findByText('Анна Орлова')).toBeOnTheScreen();
  });

  it('downloads the directory again when a stored shard is lost', async () => {
    const { id } = await createTestEmployee({
      fullName: 'Tom Harris',
      createdAt: Timestamp.fromMillis(1e12),
    });
    await createTestEmployee();
    await renderApp(await createTestEmployee());
    await openTab('Contacts');
    await screen.findByText('Tom Harris');
    await readDeviceStorage();
    await AsyncStorage.removeItem(`account.directory.${id[0]}`);

    await restartApp();
    await openTab('Contacts');

    expect(await screen.findByText('Tom Harris')).toBeOnTheScreen();
  });
});

describe('contact card', () => {
  it('calls the colleague', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openContacts();

    await pressButton('Анна Орлова');
    await pressButton('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+79001234567');
  });

  it('stays open when a rotation makes a tablet window narrow', async () => {
    setWindowSize(1133, 744);
    await openContacts();
    await pressButton('Анна Орлова');

    setWindowSize(744, 1133);

    expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(SEARCH_LABEL)).not.toBeOnTheScreen();
  });
});
