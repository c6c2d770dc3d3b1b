import { localizePost, type PostContent } from './posts';

const POST: PostContent = {
  kind: 'event',
  title: 'Общая встреча',
  body: 'Подведём итоги.',
  place: 'Зал 3',
  eventStart: 1,
  eventEnd: 2,
  coverUrl: null,
  mustRead: false,
  translation: { locale: 'en', title: 'All-hands', body: 'The results.', place: '' },
};

describe('localizePost', () => {
  it("returns the translation in the reader's language", () => {
    expect(localizePost(POST, 'en')).toMatchObject({ title: 'All-hands', body: 'The results.' });
  });

  it('keeps the original place when it is not translated', () => {
    expect(localizePost(POST, 'en').place).toBe('Зал 3');
  });

  it('returns the original for the other language', () => {
    expect(localizePost(POST, 'ru')).toBe(POST);
  });

  it('returns the original when there is no translation', () => {
    expect(localizePost({ ...POST, translation: null }, 'en').title).toBe('Общая встреча');
  });
});
