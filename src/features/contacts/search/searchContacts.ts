import Fuse from 'fuse.js/basic';

import { normalizeText, type SearchQuery } from './searchQuery';

/** fuse.js is about 100 times slower per contact than a substring scan, so it orders one screenful. */
const FUSE_RESULT_COUNT = 12;

interface Searchable {
  fullName: string;
  position: string;
  department: string;
}

interface IndexEntry<T> {
  contact: T;
  /** Starts with a space, so that a space precedes every word. */
  name: string;
  allFields: string;
}

export type ContactIndex<T> = IndexEntry<T>[];

/** Normalizes each contact once, and sorts by name. */
export function createContactIndex<T extends Searchable>(contacts: T[]): ContactIndex<T> {
  const entries = contacts.map((contact) => {
    const allFields = normalizeText(
      ` ${contact.fullName} ${contact.position} ${contact.department}`,
    );
    return { contact, allFields, name: allFields.slice(0, contact.fullName.length + 1) };
  });
  // Code point order is alphabetical for normalized Russian and English; localeCompare is slow on Hermes.
  return entries.sort((first, second) => (first.name < second.name ? -1 : 1));
}

function partitionEntries<T>(
  entries: ContactIndex<T>,
  field: 'name' | 'allFields',
  words: string[],
) {
  const matching: ContactIndex<T> = [];
  const others: ContactIndex<T> = [];
  for (const entry of entries) {
    (containsAll(entry[field], words) ? matching : others).push(entry);
  }
  return [matching, others] as const;
}

function containsAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

/** Groups matches from best to worst: start of a name, inside a name, another field, another spelling. */
function groupByRelevance<T>(matches: ContactIndex<T>, words: string[]): ContactIndex<T>[] {
  const [literal, otherSpelling] = partitionEntries(matches, 'allFields', words);
  const [inName, inOtherField] = partitionEntries(literal, 'name', words);
  const [atNameStart, insideName] = partitionEntries(
    inName,
    'name',
    words.map((word) => ` ${word}`),
  );
  return [atNameStart, insideName, inOtherField, otherSpelling].filter((group) => group.length > 0);
}

function sortByNameSimilarity<T>(entries: ContactIndex<T>, queryText: string): ContactIndex<T> {
  const fuse = new Fuse(entries, { keys: ['name'], threshold: 1 });
  const ranked = fuse.search(queryText).map((result) => result.item);
  return [...new Set([...ranked, ...entries])];
}

/** Returns every contact that has each query word in its name, position or department. */
export function searchContacts<T>(index: ContactIndex<T>, query: SearchQuery): T[] {
  if (query.length === 0) return index.map((entry) => entry.contact);

  let matches = index;
  for (const { pattern } of query)
    matches = matches.filter((entry) => pattern.test(entry.allFields));

  const words = query.map((word) => word.text);
  const [bestGroup = [], ...otherGroups] = groupByRelevance(matches, words);
  return sortByNameSimilarity(bestGroup.slice(0, FUSE_RESULT_COUNT), words.join(' '))
    .concat(bestGroup.slice(FUSE_RESULT_COUNT), ...otherGroups)
    .map((entry) => entry.contact);
}
