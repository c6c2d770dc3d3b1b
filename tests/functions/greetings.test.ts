import { addCalendarDays, getCalendarDate } from '@domain/calendarDates';
import { getGreetingId, GREETING_MAX_LENGTH } from '@domain/greetings';
import { sendGreeting } from '@functions/greetings/sendGreeting';
import { db, pushGateway, readCollection } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';

import { COMPANY } from '../../dev/seed/config';
import { getBirthDate } from '../../dev/seed/time';

const LONGEST_TEXT = `${'я'.repeat(GREETING_MAX_LENGTH - 1)}🎂`;

let sender: TestEmployee;
let recipient: TestEmployee;

beforeEach(async () => {
  sender = await createTestEmployee({ fullName: 'Emma Clarke' });
  recipient = await createTestEmployee({ birthDate: getBirthDate(0) });
});

function getCompanyDate() {
  return getCalendarDate(Date.now(), COMPANY.timeZone);
}

function greetRecipient(text = 'Happy birthday!', caller = sender) {
  return callFunction(sendGreeting, caller, { toId: recipient.id, text });
}

describe('sendGreeting', () => {
  it.each([
    ['today', 0],
    ['yesterday', -1],
  ])('stores a greeting for a birthday that is %s', async (_day, dayOffset) => {
    recipient = await createTestEmployee({ birthDate: getBirthDate(dayOffset) });
    const birthday = addCalendarDays(getCompanyDate(), dayOffset);

    await greetRecipient();

    expect(await readCollection('greetings')).toMatchObject([
      { fromId: sender.id, toId: recipient.id, birthday, year: Number(birthday.slice(0, 4)) },
    ]);
  });

  it.each([
    ['tomorrow', 1],
    ['two days ago', -2],
  ])('refuses a birthday that is %s', async (_day, dayOffset) => {
    recipient = await createTestEmployee({ birthDate: getBirthDate(dayOffset) });

    await expect(greetRecipient()).rejects.toMatchObject(matchReason('notBirthday'));
  });

  it('notifies the recipient', async () => {
    await greetRecipient();

    expect(pushGateway.sentPushes).toMatchObject([
      { employeeId: recipient.id, payload: { title: 'Emma Clarke wishes you a happy birthday' } },
    ]);
    expect(await readCollection(`employees/${recipient.id}/notifications`)).toHaveLength(1);
  });

  it('refuses a second greeting for the same birthday', async () => {
    await greetRecipient();

    await expect(greetRecipient()).rejects.toMatchObject(matchReason('alreadyCongratulated'));
  });

  it('stores and pushes one of several parallel greetings', async () => {
    await Promise.allSettled(['One', 'Two', 'Three'].map((text) => greetRecipient(text)));

    expect(await readCollection('greetings')).toHaveLength(1);
    expect(pushGateway.sentPushes).toHaveLength(1);
  });

  it("accepts a greeting although last year's is stored", async () => {
    const year = Number(getCompanyDate().slice(0, 4)) - 1;
    const greeting = { fromId: sender.id, toId: recipient.id, year };
    await db.doc(`greetings/${getGreetingId(greeting)}`).set(greeting);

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
