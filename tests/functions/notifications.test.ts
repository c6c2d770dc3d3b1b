import type { AddressInfo } from 'node:net';

import * as logger from 'firebase-functions/logger';

import { sendNotification } from '@functions/notifications';
import { createFirestorePushSender } from '@functions/notifications/firestorePushSender';
import { registerDevice } from '@functions/notifications/registerDevice';
import { createSmtpMailer } from '@functions/shared/mailer';
import { db, pushGateway, readDocument, sentMails, services } from '@tests/support/backend';
import { callFunction } from '@tests/support/callFunction';
import { createTestEmployee } from '@tests/support/employees';

import { getSmtpUrl } from '../../dev/emulators';
import { startSmtpServer } from '../../dev/smtpServer';

jest.mock('firebase-functions/logger');

describe('sendNotification', () => {
  it("sends a type, an id and a title in the recipient's language", async () => {
    const { id } = await createTestEmployee({ locale: 'ru' });

    await sendNotification(services, [id], {
      type: 'chatMessage',
      targetId: 'chat-1',
      actorName: 'Emma $&',
    });

    expect(pushGateway.sentPushes).toEqual([
      {
        employeeId: id,
        payload: { type: 'chatMessage', targetId: 'chat-1', title: 'Emma $&: новое сообщение' },
      },
    ]);
  });

  it("applies the recipient's settings", async () => {
    const { id } = await createTestEmployee();
    await db
      .doc(`employees/${id}/private/profile`)
      .update({ disabledNotificationKinds: ['greetings'] });

    await sendNotification(services, [id], { type: 'greeting', targetId: '1' });

    expect(pushGateway.sentPushes).toEqual([]);
  });

  it('sends nothing to a deactivated employee', async () => {
    const { id } = await createTestEmployee({ deactivated: true });

    await sendNotification(services, [id], { type: 'requestReady', targetId: '1' });

    expect([...pushGateway.sentPushes, ...sentMails]).toEqual([]);
  });

  it.each([
    ['accountApproved', 1],
    ['requestReady', 1],
    ['requestRejected', 1],
    ['requestInProgress', 0],
    ['questionAnswered', 0],
  ] as const)('for %s sends %i mails', async (type, expectedCount) => {
    const { id } = await createTestEmployee();

    await sendNotification(services, [id], { type, targetId: '1' });

    expect(sentMails).toHaveLength(expectedCount);
  });

  it('resolves when the mail fails', async () => {
    const { id } = await createTestEmployee();
    jest.spyOn(services.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

    await expect(
      sendNotification(services, [id], { type: 'requestReady', targetId: '1' }),
    ).resolves.toBeUndefined();
  });

  it('still sends the mail when the push fails', async () => {
    const { id } = await createTestEmployee();
    jest.spyOn(pushGateway, 'send').mockRejectedValue(new Error('Gateway failure'));

    await sendNotification(services, [id], { type: 'requestReady', targetId: '1' });

    expect(sentMails).toHaveLength(1);
  });

  it("logs a failed push without the recipient's id", async () => {
    const { id } = await createTestEmployee();
    jest.spyOn(pushGateway, 'send').mockRejectedValue(new Error(`No endpoint for ${id}`));

    await sendNotification(services, [id], { type: 'questionAnswered', targetId: '1' });

    expect(logger.error).toHaveBeenLastCalledWith('Failed to send a notification', {
      channel: 'push',
      code: undefined,
    });
  });
});

describe('the Firestore push gateway', () => {
  const device = { token: 'installation-1', platform: 'ios' };
  const payload = {
    type: 'chatMessage',
    targetId: 'chat-1',
    title: 'Emma sent a message',
  } as const;

  it('writes the push for an employee with a device', async () => {
    const employee = await createTestEmployee();
    await callFunction(registerDevice, employee, device);

    await createFirestorePushSender(db).send(employee.id, payload);

    expect(await readDocument(`employees/${employee.id}/private/latestPush`)).toMatchObject({
      payload,
    });
  });

  it('sends nothing to a token that another employee has since registered', async () => {
    const previousOwner = await createTestEmployee();
    await callFunction(registerDevice, previousOwner, device);
    await callFunction(registerDevice, await createTestEmployee(), device);

    await createFirestorePushSender(db).send(previousOwner.id, payload);

    expect(await readDocument(`employees/${previousOwner.id}/private/latestPush`)).toBeUndefined();
  });
});

describe('the SMTP mailer', () => {
  const mail = {
    to: 'anna@example.com',
    subject: 'Код подтверждения',
    text: 'Ваш код: <b>123456</b>',
  };
  let server: Awaited<ReturnType<typeof startSmtpServer>>;
  let port: number;

  function createMailer(url: string) {
    return createSmtpMailer(() => ({ url, from: 'artel@example.com' }));
  }

  beforeAll(async () => {
    server = await startSmtpServer(0, (receivedMail) => sentMails.push(receivedMail));
    port = (server.server.address() as AddressInfo).port;
  });
  afterAll(() => server.close());

  it('delivers Cyrillic and markup as plain text', async () => {
    await createMailer(getSmtpUrl(port)).send(mail);

    expect(sentMails).toEqual([mail]);
  });

  it('refuses a server without TLS by default', async () => {
    await expect(createMailer(`smtp://127.0.0.1:${port}`).send(mail)).rejects.toMatchObject({
      code: 'ETLS',
    });
  });
});
