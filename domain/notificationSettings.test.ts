import { isPushAllowed } from './notificationSettings';
import { createPrivateProfile } from './privateProfile';

const DEFAULTS = createPrivateProfile('1990-03-15');
const MESSAGE = { type: 'chatMessage', targetId: 'chat-1' } as const;
const MENTION = { type: 'chatMention', targetId: 'chat-1' } as const;

describe('isPushAllowed', () => {
  it('blocks a disabled kind', () => {
    expect(
      isPushAllowed({ ...DEFAULTS, disabledNotificationKinds: ['messages'] }, MESSAGE, 0),
    ).toBe(false);
  });

  it('allows a kind while another is disabled', () => {
    expect(
      isPushAllowed({ ...DEFAULTS, disabledNotificationKinds: ['requests'] }, MESSAGE, 0),
    ).toBe(true);
  });

  it('blocks a message in a muted chat', () => {
    expect(isPushAllowed({ ...DEFAULTS, mutedChatIds: ['chat-1'] }, MESSAGE, 0)).toBe(false);
  });

  it('allows a mention in a muted chat', () => {
    expect(isPushAllowed({ ...DEFAULTS, mutedChatIds: ['chat-1'] }, MENTION, 0)).toBe(true);
  });

  it.each([
    ['21:59', true],
    ['22:00', false],
    ['07:59', false],
    ['08:00', true],
  ])(
    'at %s local time, with quiet hours from 22:00 to 08:00, returns %s for a mention',
    (time, expected) => {
      const quietHours = {
        startMinute: 22 * 60,
        endMinute: 8 * 60,
        timeZone: 'Asia/Yekaterinburg',
      };

      expect(
        isPushAllowed({ ...DEFAULTS, quietHours }, MENTION, Date.parse(`2027-01-12T${time}+05:00`)),
      ).toBe(expected);
    },
  );

  it.each([
    ['13:30', false],
    ['14:30', true],
  ])('at %s, with quiet hours from 13:00 to 14:00, returns %s', (time, expected) => {
    const quietHours = { startMinute: 13 * 60, endMinute: 14 * 60, timeZone: 'UTC' };

    expect(
      isPushAllowed({ ...DEFAULTS, quietHours }, MESSAGE, Date.parse(`2027-01-12T${time}Z`)),
    ).toBe(expected);
  });
});
