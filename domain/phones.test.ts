import { phoneSchema } from './phones';

describe('phoneSchema', () => {
  it.each([
    '+7 900 123-45-67',
    '8 (900) 123 45 67',
    '79001234567',
    '9001234567',
    ' +7(900)123–45–67 ',
    '\u202a+7\u00a0900\u00a0123‑45‑67\u202c',
  ])('reads the Russian number %j', (text) => {
    expect(phoneSchema.parse(text)).toBe('+79001234567');
  });

  it.each(['+44 20 7946 0958', '0044 20 7946 0958', '44 20 7946 0958'])(
    'reads the British number %j',
    (text) => {
      expect(phoneSchema.parse(text)).toBe('+442079460958');
    },
  );

  it('reads a blank field as no phone', () => {
    expect(phoneSchema.parse(' ')).toBeNull();
  });

  it.each(['123-45-67', 'call me'])('rejects %j', (text) => {
    expect(phoneSchema.safeParse(text).error?.issues[0]?.message).toBe('phoneInvalid');
  });

  it('rejects an extension instead of dropping it', () => {
    expect(phoneSchema.safeParse('+7 495 123-45-67 доб. 214').error?.issues[0]?.message).toBe(
      'phoneHasExtension',
    );
  });
});
