import { createTransliterationPattern, escapeRegExp, swapKeyboardLayout } from './spellings';

/** No searched field is longer, and the limit bounds the size of the patterns. */
const QUERY_MAX_LENGTH = 200;

interface QueryWord {
  text: string;
  /** Matches the word as typed, in the other keyboard layout, and transliterated. */
  pattern: RegExp;
}

export type SearchQuery = QueryWord[];

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Keeps the length of `text`, so that a match's offsets also apply to the original. */
export function normalizeText(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase().replaceAll('ё', 'е');
}

function createWordPattern(word: string): RegExp {
  const hasLetter = /[a-zа-я]/.test(word);
  const otherSpellings = hasLetter
    ? [escapeRegExp(swapKeyboardLayout(word)), createTransliterationPattern(word)]
    : [];
  return new RegExp([escapeRegExp(word), ...otherSpellings].filter(Boolean).join('|'));
}

export function parseQuery(queryText: string): SearchQuery {
  const words = normalizeText(queryText.slice(0, QUERY_MAX_LENGTH).normalize()).match(/\S+/g) ?? [];
  return words.map((text) => ({ text, pattern: createWordPattern(text) }));
}

/** True when `text` contains every word of `query`, in any order and any of its spellings. */
export function matchesQuery(text: string, query: SearchQuery): boolean {
  const normalizedText = normalizeText(text);
  return query.every(({ pattern }) => pattern.test(normalizedText));
}

/** Splits `text` around the first match of each query word. */
export function splitByMatches(text: string, query: SearchQuery): TextSegment[] {
  const normalizedText = normalizeText(text);
  const matches = query
    .map(({ pattern }) => pattern.exec(normalizedText))
    .filter((match) => match !== null)
    .sort((first, second) => first.index - second.index);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const start = Math.max(offset, match.index);
    const end = Math.max(offset, match.index + match[0].length);
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
