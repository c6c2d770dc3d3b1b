import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { Timestamp } from 'firebase-admin/firestore';

import { isBirthday } from '@domain/birthdays';
import { addCalendarDays, getCalendarDate } from '@domain/calendarDates';
import { getGreetingId } from '@domain/greetings';
import { findEmployee } from '@functions/shared/employees';

import type { AdminServices } from '../adminServices';
import { COMPANY } from './config';
import { getSeedEmployeeId, type Login } from './people';

const WORKDAY_END_HOUR = 18;

const GREETING_SAMPLES: [sender: Login, recipient: Login, text: string][] = [
  [
    'd.morozov',
    'colleague',
    'Анна, с днём рождения! Спасибо, что у нас всё приезжает вовремя. Пусть и мечты сбываются точно по графику 🎂',
  ],
  ['a.okafor', 'colleague', 'Happy birthday, Anna! There is cake waiting in the kitchen.'],
  ['t.safin', 'colleague', 'Весь орловский склад поздравляет! Здоровья и лёгких маршрутов 🎉'],
  [
    'o.bennett',
    'employee',
    'Happy birthday, Emma! Your forecasts are the only ones I trust, so tell me it will be a great year 🎉',
  ],
  ['colleague', 'employee', 'Emma, happy birthday! It is a joy to work with you.'],
  ['manager', 'employee', 'Many happy returns, Emma, and thank you for the Kazan launch.'],
  ['employee', 'e.kim', 'Happy birthday, Elena! Have a wonderful day 🎂'],
  ['colleague', 'e.kim', 'Лена, с днём рождения! Сговорчивых поставщиков и длинного отпуска.'],
  ['l.carter', 'editor', 'Happy birthday, Sophie! Today you are the headline.'],
  ['c.evans', 'hr', 'Happy birthday, Maria! Leave the queue to us today.'],
  [
    'h.lindqvist',
    'manager',
    'Happy birthday, James! No meetings after four, and that is legal advice.',
  ],
  ['m.fischer', 'admin', 'Happy birthday, Alex! Wishing you another year of perfect uptime.'],
];

function findLatestBirthday(birthMonthDay: string): string {
  let isoDate = getCalendarDate(Date.now(), COMPANY.timeZone);
  while (!isBirthday(birthMonthDay, isoDate)) isoDate = addCalendarDays(isoDate, -1);
  return isoDate;
}

/** Returns the instant at `fraction` of the birthday's time up to the workday's end or now. */
function getSendTime(birthday: string, fraction: number): Timestamp {
  const dayStart = startOfDay(new TZDate(`${birthday}T12:00:00Z`, COMPANY.timeZone)).getTime();
  const latestTime = Math.min(Date.now(), addHours(dayStart, WORKDAY_END_HOUR).getTime());
  return Timestamp.fromMillis(dayStart + (latestTime - dayStart) * fraction);
}

export async function seedGreetings({ db }: AdminServices): Promise<void> {
  const batch = db.batch();
  for (const [index, [senderLogin, recipientLogin, text]] of GREETING_SAMPLES.entries()) {
    const recipient = await findEmployee(db, getSeedEmployeeId(recipientLogin));
    if (!recipient) throw new Error(`Recipient is not seeded: login=${recipientLogin}`);

    const birthday = findLatestBirthday(recipient.birthMonthDay);
    const greeting = {
      fromId: getSeedEmployeeId(senderLogin),
      toId: recipient.id,
      text,
      birthday,
      year: parseInt(birthday, 10),
      createdAt: getSendTime(birthday, 0.95 - index * 0.04),
    };
    batch.set(db.collection('greetings').doc(getGreetingId(greeting)), greeting);
  }
  await batch.commit();
}
