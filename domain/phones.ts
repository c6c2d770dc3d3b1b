import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { withReason } from './errors';

/** A number without "+" is read as Russian, and failing that as international. */
function convertToE164(text: string): string | undefined {
  return [text, `+${text.replace(/^00/, '')}`]
    .map((candidate) => parsePhoneNumberFromString(candidate, 'RU'))
    .find((phoneNumber) => phoneNumber?.isValid() && !phoneNumber.ext)?.number;
}

/** Reads a phone number as people type it. Returns E.164, or null for an empty field. */
export const phoneSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : convertToE164(text)))
  .pipe(z.string(withReason('phoneInvalid')).nullable());

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
