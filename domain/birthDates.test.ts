import { birthDateSchema } from './birthDates';

describe('birthDateSchema', () => {
  it.each([
    '15.03.1990',
    ' 15.3.1990 ',
    '15/03/1990',
    '15-03-1990',
    '15 03 1990',
    '15,03,1990',
    '15031990',
    '15.03.1990 г.',
    '1990-03-15',
    '1990/3/15',
  ])('reads %j', (text) => {
    expect(birthDateSchema.parse(text)).toBe('1990-03-15');
  });

  it.each([
    ['', 'required'],
    ['01/02/1990', 'dateAmbiguous'],
    ['29.02.1991', 'dateInvalid'],
    ['15.03.90', 'dateInvalid'],
    ['03/15/1990', 'dateInvalid'],
    ['15.03.1899', 'birthDateOutOfRange'],
    ['15.03.2999', 'birthDateOutOfRange'],
  ])('rejects %j with %s', (text, expectedReason) => {
    expect(birthDateSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedReason);
  });
});
