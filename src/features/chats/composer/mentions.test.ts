import { completeMention, findMentionIds, findTypedMention, splitByMentions } from './mentions';

const MEMBERS = [
  { id: 'orlov', fullName: 'Саша Орлов' },
  { id: 'orlova', fullName: 'Саша Орлова' },
  { id: 'lee', fullName: 'Ann Lee' },
  { id: 'leeSmith', fullName: 'Ann Lee (Smith)' },
];

describe('findTypedMention', () => {
  it.each([
    ['@', ''],
    ['Привет, @Са', 'Са'],
    ['ann@example', undefined],
    ['@Ann Lee ', undefined],
  ])('in "%s" returns %j', (text, expectedQuery) => {
    expect(findTypedMention(text, text.length)).toBe(expectedQuery);
  });
});

describe('completeMention', () => {
  it.each([4, 6])('replaces only the word at cursor %i', (cursor) => {
    expect(completeMention('Hi @an see @this', cursor, 'Ann Lee')).toBe('Hi @Ann Lee see @this');
  });
});

describe('findMentionIds', () => {
  it.each([
    ['@Саша Орлова, привет', ['orlova']],
    ['@Саша Орлов и @Ann Lee', ['orlov', 'lee']],
    ['@Ann Lee (Smith)', ['leeSmith']],
    ['@Ann Leeds', []],
    ['mail@Ann Lee', []],
    ['Ann Lee', []],
  ])('in "%s" returns %j', (text, expectedIds) => {
    expect(findMentionIds(text, MEMBERS)).toEqual(expectedIds);
  });
});

describe('splitByMentions', () => {
  it('keeps all text around a mention', () => {
    expect(splitByMentions('@ Hi @Ann Lee!', MEMBERS)).toEqual([
      { text: '@ Hi ', isMention: false },
      { text: '@Ann Lee', isMention: true },
      { text: '!', isMention: false },
    ]);
  });
});
