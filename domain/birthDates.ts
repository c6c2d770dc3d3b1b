import { z } from 'zod';

import { withReason } from './errors';

const MIN_BIRTH_DATE = '1900-01-01';
const YEAR_FIRST_PATTERN = /^(\d{4})[-./ ]+(\d{1,2})[-./ ]+(\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(\d{1,2})[-.,/ ]+(\d{1,2})[-.,/ ]+(\d{4})(?: ?г\.?)?$/;
const DIGITS_ONLY_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;
const SLASH_PATTERN = /^(\d{1,2})\/(\d{1,2})\/\d{4}$/;

/** "01/02/1990" is 1 February in Russia and 2 January in the United States. */
function isAmbiguousDate(text: string): boolean {
  const [, first, second] = (SLASH_PATTERN.exec(text) ?? []).map(Number);
  return (
    first !== undefined && second !== undefined && first !== second && first <= 12 && second <= 12
  );
}

function convertToIsoDate(text: string): string {
  return text
    .replace(YEAR_FIRST_PATTERN, '$1-$2-$3')
    .replace(DAY_FIRST_PATTERN, '$3-$2-$1')
    .replace(DIGITS_ONLY_PATTERN, '$3-$2-$1')
    .replace(/\b\d\b/g, '0$&');
}

/** Reads a date of birth as people type it, day first or ISO, and returns `YYYY-MM-DD`. */
export const birthDateSchema = z
  .string()
  .trim()
  .min(1, withReason('required'))
  .refine((text) => !isAmbiguousDate(text), withReason('dateAmbiguous'))
  .transform(convertToIsoDate)
  .pipe(z.iso.date(withReason('dateInvalid')))
  .refine(
    (isoDate) => isoDate >= MIN_BIRTH_DATE && Date.parse(isoDate) <= Date.now(),
    withReason('birthDateOutOfRange'),
  );

/** Formats `YYYY-MM-DD` as `DD.MM.YYYY`, the spelling of the app's date fields. */
export function formatBirthDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('.');
}

/** Returns `MM-DD`, the part of a date of birth that colleagues see. */
export function getMonthDay(isoDate: string): string {
  return isoDate.slice(5);
}
