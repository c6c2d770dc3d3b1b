import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { add } from 'date-fns/add';
import { startOfDay } from 'date-fns/startOfDay';

import type { Rsvp } from '@domain/postResponses';
import type { SavePostInput } from '@domain/posts';
import { createPostDocument } from '@functions/posts/savePost';

import type { AdminServices } from '../adminServices';
import { COMPANY } from './config';
import { COVERS } from './covers';
import { renderPng, seedFile } from './files';
import { getSeedEmployeeId, PEOPLE_BY_DEPARTMENT } from './people';
import { POST_SAMPLES, type PostSample } from './postSamples';
import { getPastTimestamp } from './time';

const EDITOR_ID = getSeedEmployeeId('editor');
const RSVP_CYCLE: Rsvp[] = ['going', 'going', 'maybe', 'going', 'going', 'going', 'not_going'];

/** The first two of each department, who include every test login, have not responded. */
const RESPONDENT_IDS = Object.values(PEOPLE_BY_DEPARTMENT).flatMap((people) =>
  people.slice(2, -1).map(([login]) => getSeedEmployeeId(login)),
);

function getEventFields({ event, ru }: PostSample) {
  if (!event) return { kind: 'news', eventStart: null, eventEnd: null, place: null } as const;
  const today = startOfDay(TZDate.tz(COMPANY.timeZone));
  const start = add(today, { days: event.dayOffset, hours: event.startHour });
  return {
    kind: 'event',
    eventStart: start.getTime(),
    eventEnd: add(start, { hours: event.durationHours }).getTime(),
    place: ru.place ?? null,
  } as const;
}

function seedCover(services: AdminServices, parentId: string, cover: keyof typeof COVERS) {
  return seedFile(
    services,
    {
      purpose: 'cover',
      parentId,
      uploaderId: EDITOR_ID,
      name: 'cover.png',
      contentType: 'image/png',
    },
    renderPng(COVERS[cover]),
  );
}

async function seedPost(services: AdminServices, sample: PostSample): Promise<void> {
  const { ageHours, cover, event, ru, en, isDraft = false, mustRead = false } = sample;
  const postRef = services.db.collection('posts').doc(randomUUID());
  const input: SavePostInput = {
    ...ru,
    ...getEventFields(sample),
    postId: postRef.id,
    editId: randomUUID(),
    expectedRevision: 0,
    published: !isDraft,
    publishAt: getPastTimestamp({ hours: ageHours }).toMillis(),
    coverUrl: cover ? await seedCover(services, postRef.id, cover) : null,
    mustRead,
    translation: { locale: 'en', place: '', ...en },
  };

  const batch = services.db.batch().set(postRef, createPostDocument(input, EDITOR_ID, null));
  const respondentIds = event || mustRead ? RESPONDENT_IDS : [];
  respondentIds.forEach((employeeId, index) =>
    batch.set(postRef.collection('responses').doc(employeeId), {
      ...(event ? { rsvp: RSVP_CYCLE[index % RSVP_CYCLE.length] } : { acknowledged: true }),
      updatedAt: getPastTimestamp({ hours: ageHours / (index + 2) }),
    }),
  );
  await batch.commit();
}

export async function seedPosts(services: AdminServices): Promise<void> {
  await Promise.all(POST_SAMPLES.map((sample) => seedPost(services, sample)));
}
