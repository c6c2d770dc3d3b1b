import { companySettingsSchema, splitDomains } from './admin';

const SETTINGS = { name: 'Meridian', timeZone: 'Europe/Moscow', domains: 'example.com' };

describe('splitDomains', () => {
  it('reads a list with mixed separators, capitals, addresses and duplicates', () => {
    expect(splitDomains(' Example.com;\n@example.org, anna@example.net example.com ')).toEqual([
      'example.com',
      'example.org',
      'example.net',
    ]);
  });
});

describe('companySettingsSchema', () => {
  it('corrects the case and spaces of a time zone', () => {
    expect(
      companySettingsSchema.parse({ ...SETTINGS, timeZone: ' america/new york ' }).timeZone,
    ).toBe('America/New_York');
  });

  it.each([
    [{ timeZone: 'Moscow time' }, 'timeZoneInvalid'],
    [{ domains: 'example' }, 'domainInvalid'],
    [{ domains: ',' }, 'domainInvalid'],
  ])('rejects %j with %s', (fields, expectedReason) => {
    expect(
      companySettingsSchema.safeParse({ ...SETTINGS, ...fields }).error?.issues[0]?.message,
    ).toBe(expectedReason);
  });
});
