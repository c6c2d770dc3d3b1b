import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addInboxNotification, sendNotification } from '@functions/notifications';
import { db, readDocument, services } from '@tests/support/backend';
import { createTestEmployee } from '@tests/support/employees';
import { device, pickDateTime, tapNotification } from '@tests/support/phone/device';
import { openTab, pressButton, pressControl, renderApp } from '@tests/support/phone/renderApp';

const GREETING = { type: 'greeting', targetId: 'greeting-1', actorName: 'Oliver' } as const;
const GREETING_PUSH = {
  type: 'greeting',
  targetId: 'greeting-1',
  title: 'Oliver wishes you a happy birthday',
} as const;

async function openHome() {
  const employee = await createTestEmployee();
  await db.runTransaction(async (transaction) =>
    addInboxNotification(db, transaction, employee.id, GREETING),
  );
  await renderApp(employee);
  await screen.findByRole('button', { name: 'Notifications, some unread' });
  return employee;
}

function findGreetingsScreen() {
  return screen.findByRole('heading', { name: 'Greetings' });
}

describe('push', () => {
  it('is shown on the device', async () => {
    const employee = await openHome();

    await sendNotification(services, [employee.id], GREETING);

    expect(device.shownNotifications).toEqual([GREETING_PUSH]);
  });

  it('opens its screen when tapped', async () => {
    await openHome();

    tapNotification(GREETING_PUSH);

    expect(await findGreetingsScreen()).toBeOnTheScreen();
  });

  it('opens its screen from a cold start', async () => {
    device.launchNotification = GREETING_PUSH;

    await renderApp(await createTestEmployee());

    expect(await findGreetingsScreen()).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  it('opens the screen of a notification', async () => {
    await openHome();

    await pressButton('Notifications, some unread');
    await pressButton(/^Unread, Oliver/);

    expect(await findGreetingsScreen()).toBeOnTheScreen();
  });

  it('marks one as read by the screen reader action', async () => {
    await openHome();
    await pressButton('Notifications, some unread');

    fireEvent(
      await screen.findByRole('button', { name: /^Unread, Oliver/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'markRead' } },
    );

    expect(await screen.findByLabelText(/^Oliver wishes/)).toBeOnTheScreen();
  });

  it('clears the mark on the bell when all are read', async () => {
    await openHome();
    await pressButton('Notifications, some unread');

    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested from the banner that explains it', async () => {
    device.notificationPermission = 'undetermined';
    await openHome();
    await openTab('Profile');

    await pressButton('Turn on notifications');

    expect(device.notificationPermission).toBe('granted');
  });

  it('opens system settings from Profile after a refusal', async () => {
    device.notificationPermission = 'denied';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openHome();
    await openTab('Profile');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('settings', () => {
  it.each([
    ['Greetings', { disabledNotificationKinds: ['greetings'] }],
    ['Quiet hours', { quietHours: { startMinute: 22 * 60, endMinute: 8 * 60 } }],
  ])('saves the switch %s', async (switchName, expectedFields) => {
    const { id } = await openHome();
    await openTab('Profile');
    await pressButton('Notifications');

    await pressControl('switch', switchName);

    await waitFor(async () =>
      expect(await readDocument(`employees/${id}/private/profile`)).toMatchObject(expectedFields),
    );
  });

  it('changes the start of quiet hours in the system picker', async () => {
    await openHome();
    await openTab('Profile');
    await pressButton('Notifications');
    await pressControl('switch', 'Quiet hours');

    await pressButton('Start');
    pickDateTime(new Date('2027-01-12T21:30'));

    expect(await screen.findByText('21:30')).toBeOnTheScreen();
  });
});
