import { useTranslation } from 'react-i18next';

import { showError } from '@/shared/feedback';
import { updatePrivateProfile, usePrivateProfile } from '@/shared/session';
import type { IconName } from '@/shared/ui';
import { DomainError } from '@domain/errors';
import {
  MUTED_CHATS_MAX_COUNT,
  PINNED_CHATS_MAX_COUNT,
  type PrivateProfile,
} from '@domain/privateProfile';

import { useChatListStore } from '../store/chatListStore';

const LIMITS = {
  pinnedChatIds: { maxCount: PINNED_CHATS_MAX_COUNT, reason: 'tooManyPinnedChats' },
  mutedChatIds: { maxCount: MUTED_CHATS_MAX_COUNT, reason: 'tooManyMutedChats' },
} as const;

export interface ChatToggle {
  isOn: boolean;
  /** Names what `onPress` does. */
  label: string;
  icon: IconName;
  onPress: () => void;
}

async function toggleChatId(
  profile: PrivateProfile | null,
  field: keyof typeof LIMITS,
  chatId: string,
) {
  if (!profile) throw new DomainError('unreachable', 'The private profile has not loaded');
  // The id of a chat that the employee has left must not count against the limit.
  const { chatsById } = useChatListStore.getState();
  const otherIds = profile[field].filter((id) => id !== chatId && chatsById[id]);
  const chatIds = profile[field].includes(chatId) ? otherIds : [...otherIds, chatId];

  const { maxCount, reason } = LIMITS[field];
  if (chatIds.length > maxCount) {
    throw new DomainError(reason, `Too many ids: field=${field}, maxCount=${maxCount}`);
  }
  await updatePrivateProfile({ [field]: chatIds });
}

/** A chat's two settings, which only the employee sees. */
export function useChatSettings(chatId: string): Record<'pin' | 'mute', ChatToggle> {
  const { t } = useTranslation();
  const profile = usePrivateProfile();
  const isPinned = profile?.pinnedChatIds.includes(chatId) ?? false;
  const isMuted = profile?.mutedChatIds.includes(chatId) ?? false;

  return {
    pin: {
      isOn: isPinned,
      label: isPinned ? t('chats.settings.unpin') : t('chats.settings.pin'),
      icon: isPinned ? 'pin-outline' : 'pin',
      onPress: () => void toggleChatId(profile, 'pinnedChatIds', chatId).catch(showError),
    },
    mute: {
      isOn: isMuted,
      label: isMuted ? t('chats.settings.unmute') : t('chats.settings.mute'),
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: () => void toggleChatId(profile, 'mutedChatIds', chatId).catch(showError),
    },
  };
}
