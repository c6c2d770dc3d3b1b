import { z } from 'zod';

import { notificationSettingsSchema } from './notificationSettings';

export const PINNED_CHATS_MAX_COUNT = 10;
export const MUTED_CHATS_MAX_COUNT = 1000;

/** `employees/{id}/private/profile`: what only its owner reads. */
export const privateProfileSchema = notificationSettingsSchema.extend({
  birthDate: z.string(),
  pinnedChatIds: z.array(z.string()),
});
export type PrivateProfile = z.infer<typeof privateProfileSchema>;

export function createPrivateProfile(birthDate: string): PrivateProfile {
  return {
    birthDate,
    disabledNotificationKinds: [],
    quietHours: null,
    mutedChatIds: [],
    pinnedChatIds: [],
  };
}
