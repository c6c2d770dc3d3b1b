import { findGreetableBirthday, isBirthday } from './birthdays';
import { getCalendarDate } from './calendarDates';

describe('isBirthday', () => {
  it.each([
    ['2027-03-14T20:59:59Z', false],
    ['2027-03-14T21:00:00Z', true],
    ['2027-03-14T21:30:00Z', true],
    ['2027-03-15T21:00:00Z', false],
  ])('for 15 March at %s in a Moscow company is %s', (time, expected) => {
    const today = getCalendarDate(Date.parse(time), 'Europe/Moscow');

    expect(isBirthday('03-15', today)).toBe(expected);
  });

  it.each([
    ['2027-02-28', true],
    ['2027-03-01', false],
    ['2028-02-28', false],
    ['2028-02-29', true],
  ])('for 29 February on %s is %s', (today, expected) => {
    expect(isBirthday('02-29', today)).toBe(expected);
  });
});

describe('findGreetableBirthday', () => {
  it.each([
    ['03-15', '2027-03-14', undefined],
    ['03-15', '2027-03-15', '2027-03-15'],
    ['03-15', '2027-03-16', '2027-03-15'],
    ['03-15', '2027-03-17', undefined],
    ['12-31', '2028-01-01', '2027-12-31'],
    ['02-29', '2027-03-01', '2027-02-28'],
  ])('for %s on %s returns %s', (birthMonthDay, today, expected) => {
    expect(findGreetableBirthday(birthMonthDay, today)).toBe(expected);
  });
});
