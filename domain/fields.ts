import { z } from 'zod';

import { withReason } from './errors';

export type FieldErrorReason =
  | 'required'
  | 'tooLong'
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'phoneHasExtension'
  | 'dateInvalid'
  | 'dateAmbiguous'
  | 'birthDateOutOfRange';

const EMAIL_MAX_LENGTH = 254;

/** Every length limit counts code points, so an emoji outside the BMP counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, withReason('tooLong'));
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, withReason('required'));
}

/** Required single-line text: each run of whitespace becomes one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .transform((text) => text.replace(/\s+/g, ' '))
    .pipe(createRequiredTextSchema(maxLength));
}

/** The id of an existing document. */
export const idSchema = z.uuid();

/** The id that a client generates for a new document. Derived ids are v5, so they cannot collide. */
export const newIdSchema = z.uuidv4();

export const emailSchema = z
  .string()
  .toLowerCase()
  .pipe(createRequiredTextSchema(EMAIL_MAX_LENGTH))
  .pipe(z.email(withReason('emailInvalid')));
