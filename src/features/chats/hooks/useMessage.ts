import { useEffect, useState } from 'react';

import { reportError } from '@/shared/errors';
import type { Message } from '@domain/messages';

import { subscribeToMessage } from '../api/messagesApi';

/** Returns `loadedMessage`, or listens to the message when it is outside the loaded range. */
export function useMessage(
  chatId: string,
  messageId: string,
  loadedMessage: Message | undefined,
): Message | undefined {
  const [fetchedMessage, setFetchedMessage] = useState<Message | null>(null);
  const isLoaded = loadedMessage !== undefined;

  useEffect(() => {
    if (isLoaded) return;
    return subscribeToMessage(chatId, messageId, { next: setFetchedMessage, error: reportError });
  }, [chatId, messageId, isLoaded]);

  // A recycled row still holds the message that it fetched for its previous item.
  return loadedMessage ?? (fetchedMessage?.id === messageId ? fetchedMessage : undefined);
}
