import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  countDocuments,
  createCallable,
  getCollectionRef,
  type Observer,
  subscribeToQuery,
} from '@/shared/firebase';
import { getCurrentUserId } from '@/shared/session';
import { type Greeting, greetingSchema, type SendGreetingInput } from '@domain/greetings';

export const sendGreeting = createCallable<SendGreetingInput>('sendGreeting');

function createReceivedQuery() {
  return query(getCollectionRef('greetings'), where('toId', '==', getCurrentUserId()));
}

export function countReceivedGreetings(): Promise<number> {
  return countDocuments(createReceivedQuery());
}

export function subscribeToReceivedGreetings(limitCount: number, observer: Observer<Greeting[]>) {
  const pageQuery = query(createReceivedQuery(), orderBy('createdAt', 'desc'), limit(limitCount));
  return subscribeToQuery(pageQuery, greetingSchema, observer);
}

export function subscribeToSentGreetings(birthdays: string[], observer: Observer<Greeting[]>) {
  const sentQuery = query(
    getCollectionRef('greetings'),
    where('fromId', '==', getCurrentUserId()),
    where('birthday', 'in', birthdays),
  );
  return subscribeToQuery(sentQuery, greetingSchema, observer);
}
