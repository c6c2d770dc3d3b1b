import { TZDate } from '@date-fns/tz';
import { z } from 'zod';

import type { NotificationContent, NotificationType } from './notifications';

export const NOTIFICATION_KINDS = ['messages', 'requests', 'questions', 'greetings'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const quietHoursSchema = z.object({
  /** Minutes after midnight in `timeZone`. The range wraps when `endMinute` is the smaller. */
  startMinute: z.number(),
  endMinute: z.number(),
  timeZone: z.string(),
});
export type QuietHours = z.infer<typeof quietHoursSchema>;

/** The fields of `employees/{id}/private/profile` that decide whether a push is sent. */
export const notificationSettingsSchema = z.object({
  disabledNotificationKinds: z.array(z.enum(NOTIFICATION_KINDS)),
  quietHours: quietHoursSchema.nullable(),
  mutedChatIds: z.array(z.string()),
});
type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const KIND_BY_TYPE: Record<NotificationType, NotificationKind | null> = {
  chatMessage: 'messages',
  chatMention: 'messages',
  requestInProgress: 'requests',
  requestReady: 'requests',
  requestRejected: 'requests',
  requestCancelled: 'requests',
  questionAnswered: 'questions',
  greeting: 'greetings',
  accountApproved: null,
};

function isWithinQuietHours({ startMinute, endMinute, timeZone }: QuietHours, now: number) {
  const localTime = new TZDate(now, timeZone);
  const minute = localTime.getHours() * 60 + localTime.getMinutes();
  return startMinute <= endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

export function isPushAllowed(
  settings: NotificationSettings,
  { type, targetId }: NotificationContent,
  now: number,
): boolean {
  const kind = KIND_BY_TYPE[type];
  if (kind && settings.disabledNotificationKinds.includes(kind)) return false;
  if (type === 'chatMessage' && settings.mutedChatIds.includes(targetId)) return false;
  return !settings.quietHours || !isWithinQuietHours(settings.quietHours, now);
}
