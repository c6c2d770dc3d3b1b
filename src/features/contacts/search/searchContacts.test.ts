import { createContactIndex, searchContacts } from './searchContacts';
import { parseQuery, splitByMatches } from './searchQuery';

const CONTACTS = [
  { fullName: 'Тимур Сафин', position: 'Кладовщик', department: 'Склад в Орле' },
  { fullName: 'Вера Горленко', position: 'Бухгалтер', department: 'Финансы' },
  { fullName: 'Анна Орлова', position: 'Ведущий логист', department: 'Logistics' },
  { fullName: 'Фёдор Ильин', position: 'Разработчик C++', department: 'IT (Казань)' },
  { fullName: 'Oliver Smith', position: 'Analyst', department: 'Finance' },
];

function searchNames(queryText: string, contacts = CONTACTS) {
  return searchContacts(createContactIndex(contacts), parseQuery(queryText)).map(
    (contact) => contact.fullName,
  );
}

describe('searchContacts', () => {
  it('lists every contact by name for an empty query', () => {
    expect(searchNames(' ')).toEqual([
      'Oliver Smith',
      'Анна Орлова',
      'Вера Горленко',
      'Тимур Сафин',
      'Фёдор Ильин',
    ]);
  });

  it('ranks the start of a name above its middle, and both above other fields', () => {
    expect(searchNames('орл')).toEqual(['Анна Орлова', 'Вера Горленко', 'Тимур Сафин']);
  });

  it.each([
    ['upper case', 'ОРЛ', 'Анна Орлова'],
    ['surrounding spaces', ' орл ', 'Анна Орлова'],
    ['one character', 'ф', 'Фёдор Ильин'],
    ['"е" for "ё"', 'федор', 'Фёдор Ильин'],
    ['a position', 'бухгал', 'Вера Горленко'],
    ['a department', 'gistic', 'Анна Орлова'],
    ['words in another order', 'логист орлова анна', 'Анна Орлова'],
    ['the Latin keyboard layout', 'jhk', 'Анна Орлова'],
    ['the Cyrillic keyboard layout', 'ыьшер', 'Oliver Smith'],
    ['a Latin spelling', 'orlova', 'Анна Орлова'],
    ['a Latin spelling without the soft sign', 'ilin', 'Фёдор Ильин'],
    ['a Cyrillic spelling', 'смит', 'Oliver Smith'],
  ])('matches %s', (_description, queryText, expectedName) => {
    expect(searchNames(queryText)[0]).toBe(expectedName);
  });

  it('ranks a literal match above a transliterated one', () => {
    const literalMatch = { fullName: 'Яна Ким', position: 'Assistant to Orlova', department: 'HR' };

    expect(searchNames('orlova', [...CONTACTS, literalMatch])).toEqual(['Яна Ким', 'Анна Орлова']);
  });

  it.each(['c++', '(казань)'])('matches the operator characters of %s as text', (queryText) => {
    expect(searchNames(queryText)).toEqual(['Фёдор Ильин']);
  });

  it.each(['.*', '.', '[', '\\', '^анна', '!анна', 'анна|вера', "'анна"])(
    'does not interpret %s as an operator',
    (queryText) => {
      expect(searchNames(queryText)).toEqual([]);
    },
  );

  it('requires every word to match', () => {
    expect(searchNames('анна бухгалтер')).toEqual([]);
  });

  it('lists every match, beyond those that fuse.js orders', () => {
    const contacts = Array.from({ length: 500 }, (_, index) => ({
      fullName: `Анна ${index}`,
      position: '',
      department: '',
    }));

    expect(new Set(searchNames('анна', contacts)).size).toBe(500);
  });
});

describe('splitByMatches', () => {
  it('marks a match in the original spelling', () => {
    expect(splitByMatches('Анна Орлова', parseQuery('jhk'))).toEqual([
      { text: 'Анна ', isMatch: false },
      { text: 'Орл', isMatch: true },
      { text: 'ова', isMatch: false },
    ]);
  });

  it('repeats no text when matches overlap', () => {
    const segments = splitByMatches('Орлова', parseQuery('лова орло л'));

    expect(segments.map((segment) => segment.text).join('')).toBe('Орлова');
  });
});
