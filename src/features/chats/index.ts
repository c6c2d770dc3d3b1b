export { Screen as ChatListScreen } from '@/shared/ui';

export function useChatSync(): void {}

export function useTotalUnreadCount(): number {
  return 0;
}

export const chatScreens = {};
