import { GREETING_MAX_LENGTH } from '@domain/greetings';
import { sendGreeting } from '@functions/greetings/sendGreeting';
import { pushGateway, readCollection } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';

const LONGEST_TEXT = `${'я'.repeat(GREETING_MAX_LENGTH - 1)}🎂`;

let sender: TestEmployee;
let recipient: TestEmployee;

function setMoscowTime(localTime: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${localTime}+03:00`));
}

beforeEach(async () => {
  sender = await createTestEmployee({ fullName: 'Emma Clarke' });
  recipient = await createTestEmployee({ birthDate: '1990-12-31' });
  setMoscowTime('2027-12-31T12:00');
});

function greetRecipient(text = 'Happy birthday!', caller = sender) {
  return callFunction(sendGreeting, caller, { toId: recipient.id, text });
}

describe('sendGreeting', () => {
  it.each(['2027-12-31T00:00', '2028-01-01T23:59'])(
    "counts a greeting at %s in the birthday's year",
    async (localTime) => {
      setMoscowTime(localTime);

      await greetRecipient();

      expect(await readCollection('greetings')).toMatchObject([
        { fromId: sender.id, toId: recipient.id, year: 2027 },
      ]);
    },
  );

  it.each(['2027-12-30T23:59', '2028-01-02T00:00'])(
    'refuses a greeting at %s',
    async (localTime) => {
      setMoscowTime(localTime);

      await expect(greetRecipient()).rejects.toMatchObject(matchReason('notBirthday'));
    },
  );

  it('notifies the recipient', async () => {
    await greetRecipient();

    expect(pushGateway.sentPushes).toMatchObject([
      { employeeId: recipient.id, payload: { title: 'Emma Clarke wishes you a happy birthday' } },
    ]);
    expect(await readCollection(`employees/${recipient.id}/notifications`)).toHaveLength(1);
  });

  it('refuses a second greeting for the same birthday', async () => {
    await greetRecipient();
    setMoscowTime('2028-01-01T12:00');

    await expect(greetRecipient()).rejects.toMatchObject(matchReason('alreadyCongratulated'));
  });

  it('stores and pushes one of several parallel greetings', async () => {
    await Promise.allSettled(['One', 'Two', 'Three'].map((text) => greetRecipient(text)));

    expect(await readCollection('greetings')).toHaveLength(1);
    expect(pushGateway.sentPushes).toHaveLength(1);
  });

  it('accepts another greeting the next year', async () => {
    await greetRecipient();
    setMoscowTime('2028-12-31T12:00');

    await greetRecipient();

    expect(await readCollection('greetings')).toHaveLength(2);
  });

  it('accepts a greeting from each sender', async () => {
    await greetRecipient();

    await greetRecipient('Cheers!', await createTestEmployee());

    expect(await readCollection('greetings')).toHaveLength(2);
  });

  it('refuses a greeting to oneself', async () => {
    await expect(greetRecipient('Cheers!', recipient)).rejects.toMatchObject(
      matchReason('selfGreeting'),
    );
  });

  it('refuses a deactivated recipient', async () => {
    await updateEmployee(recipient, { deactivated: true });

    await expect(greetRecipient()).rejects.toMatchObject(matchReason('notFound'));
  });

  it('accepts 499 letters and an emoji', async () => {
    await greetRecipient(LONGEST_TEXT);

    expect(await readCollection('greetings')).toMatchObject([{ text: LONGEST_TEXT }]);
  });

  it('refuses one character more', async () => {
    await expect(greetRecipient(`${LONGEST_TEXT}!`)).rejects.toMatchObject(
      matchReason('invalidInput'),
    );
  });
});
