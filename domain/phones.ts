import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod';

import { withReason } from './errors';

/** A number without "+" is read as Russian, and failing that as international. */
function parsePhone(text: string): PhoneNumber | undefined {
  return [text, `+${text.replace(/^00/, '')}`]
    .map((candidate) => parsePhoneNumberFromString(candidate, 'RU'))
    .find((phone) => phone?.isValid());
}

/** Reads a phone number as people type it. Returns E.164, or null for an empty field. */
export const phoneSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : parsePhone(text)))
  .refine((phone) => phone !== undefined, withReason('phoneInvalid'))
  .refine((phone) => !phone?.ext, withReason('phoneHasExtension'))
  .transform((phone): string | null => phone?.number ?? null);

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
