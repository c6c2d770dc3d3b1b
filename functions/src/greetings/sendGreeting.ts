import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getAccountStatus } from '@domain/access';
import { findGreetableBirthday } from '@domain/birthdays';
import { getCalendarDate } from '@domain/calendarDates';
import { getGreetingId, sendGreetingSchema } from '@domain/greetings';

import { addInboxNotification, sendNotification } from '../notifications';
import { defineCallable } from '../shared/callable';
import { readCompany } from '../shared/company';
import { findEmployee } from '../shared/employees';
import { createError, createNotFoundError } from '../shared/errors';

async function requireGreetableBirthday(db: Firestore, toId: string): Promise<string> {
  const [recipient, { timeZone }] = await Promise.all([findEmployee(db, toId), readCompany(db)]);
  if (!recipient || getAccountStatus(recipient) !== 'active') {
    throw createNotFoundError(`employees/${toId}`);
  }
  const today = getCalendarDate(Date.now(), timeZone);
  const birthday = findGreetableBirthday(recipient.birthMonthDay, today);
  if (!birthday) {
    const message = `Birthday is neither today nor yesterday: toId=${toId}, today=${today}`;
    throw createError('failed-precondition', 'notBirthday', message);
  }
  return birthday;
}

export const sendGreeting = defineCallable(
  { role: 'employee', schema: sendGreetingSchema },
  async (context, { toId, text }) => {
    const { db, caller } = context;
    if (toId === caller.id) {
      throw createError('invalid-argument', 'selfGreeting', "toId is the caller's id");
    }

    const birthday = await requireGreetableBirthday(db, toId);
    const greeting = { fromId: caller.id, toId, text, birthday, year: parseInt(birthday, 10) };
    const greetingRef = db.collection('greetings').doc(getGreetingId(greeting));
    const notification = {
      type: 'greeting',
      targetId: greetingRef.id,
      actorName: caller.fullName,
    } as const;

    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(greetingRef)).exists) {
        const message = `Greeting already exists: toId=${toId}, year=${greeting.year}`;
        throw createError('already-exists', 'alreadyCongratulated', message);
      }
      transaction.create(greetingRef, { ...greeting, createdAt: FieldValue.serverTimestamp() });
      addInboxNotification(db, transaction, toId, notification);
    });

    await sendNotification(context, [toId], notification);
  },
);
