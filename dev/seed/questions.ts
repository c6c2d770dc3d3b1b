import { randomUUID } from 'node:crypto';

import { getCalendarDate } from '@domain/calendarDates';

import type { AdminServices } from '../adminServices';
import { COMPANY } from './config';
import { getSeedEmployeeId, type Login } from './people';
import { getPastTimestamp } from './time';

interface QuestionSample {
  author: Login;
  anonymous: boolean;
  ageHours: number;
  subject: string;
  body: string;
  reply?: { manager: Login; text: string };
}

const QUESTION_SAMPLES: QuestionSample[] = [
  {
    author: 'employee',
    anonymous: true,
    ageHours: 50,
    subject: 'Will salaries be reviewed this year?',
    body: 'Prices have risen a lot since the last review. Is an adjustment planned, and when will we hear about it?',
  },
  {
    author: 'colleague',
    anonymous: false,
    ageHours: 26,
    subject: 'Развозка после вечерней смены',
    body: 'Смена на складе заканчивается в 23:00, а последний автобус уходит в 22:40. Можно ли организовать развозку до метро?',
  },
  {
    author: 'd.chen',
    anonymous: false,
    ageHours: 3,
    subject: 'A budget for conferences',
    body: 'Could each team get a small yearly budget for conferences and courses? Today every ticket needs a separate approval.',
  },
  {
    author: 'employee',
    anonymous: false,
    ageHours: 290,
    subject: 'Covered bicycle parking',
    body: 'About twenty of us cycle to work, and the rack by the entrance is open to the rain. Could we have a covered one?',
    reply: {
      manager: 'manager',
      text: 'Yes. Two spaces in the underground car park will become a rack for 24 bicycles next month. Thank you for raising it.',
    },
  },
  {
    author: 'colleague',
    anonymous: true,
    ageHours: 400,
    subject: 'Сохранится ли гибридный график?',
    body: 'Ходят слухи, что после переезда всех вернут в офис на пять дней. Это правда?',
    reply: {
      manager: 'v.gromov',
      text: 'Нет, таких планов нет. Два дня в неделю из дома остаются у всех, чья работа это позволяет.',
    },
  },
];

export async function seedQuestions({ db }: AdminServices): Promise<void> {
  const batch = db.batch();
  for (const { author, ageHours, reply, ...content } of QUESTION_SAMPLES) {
    const createdAt = getPastTimestamp({ hours: ageHours });
    batch.set(db.collection('questions').doc(randomUUID()), {
      ...content,
      authorId: getSeedEmployeeId(author),
      status: reply ? 'answered' : 'sent',
      answer: reply?.text ?? null,
      answeredBy: reply ? getSeedEmployeeId(reply.manager) : null,
      answeredAt: reply ? getPastTimestamp({ hours: ageHours / 2 }) : null,
      createdOn: getCalendarDate(createdAt.toMillis(), COMPANY.timeZone),
      createdAt,
    });
  }
  await batch.commit();
}
