import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from './fields';
import { deriveId } from './ids';
import { instantSchema } from './instants';

export type GreetingErrorReason = 'alreadyCongratulated' | 'notBirthday' | 'selfGreeting';

export const GREETING_MAX_LENGTH = 500;

/** `greetings/{id}`. */
export const greetingSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  text: z.string(),
  /** The `YYYY-MM-DD` of the greeted birthday, and its year. */
  birthday: z.string(),
  year: z.number(),
  createdAt: instantSchema,
});
export type Greeting = z.infer<typeof greetingSchema>;

export const sendGreetingSchema = z.object({
  toId: idSchema,
  text: createRequiredTextSchema(GREETING_MAX_LENGTH),
});
export type SendGreetingInput = z.infer<typeof sendGreetingSchema>;

export function getGreetingId({ fromId, toId, year }: Pick<Greeting, 'fromId' | 'toId' | 'year'>) {
  return deriveId('greeting', fromId, toId, year);
}
