import { useEffect, useMemo, useState } from 'react';

import { reportError } from '@/shared/errors';
import { useCurrentEmployee } from '@/shared/session';
import { getOthersReadAt } from '@domain/chats';

import { type MessageHistory, useIsChatMember } from './useMessageHistory';
import { subscribeToLatestReaders } from '../api/chatsApi';
import { createMessageRows, type MessageRowData } from '../history/messageRows';
import { useQueueEntries } from '../queue/messageQueue';

/** Not `useDeferredValue`: FlashList mutates its state while rendering, so its render must not be interrupted. */
function useValueInNextTask<T>(value: T): T {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}

function useOthersReadAt(chatId: string, userId: string): number {
  const isMember = useIsChatMember(chatId);
  const [othersReadAt, setOthersReadAt] = useState(0);

  useEffect(() => {
    if (!isMember) return;
    return subscribeToLatestReaders(chatId, {
      next: (members) => setOthersReadAt(getOthersReadAt(members, userId)),
      error: reportError,
    });
  }, [chatId, userId, isMember]);

  return othersReadAt;
}

export function useMessageRows(
  chatId: string,
  { messages, hasOlder, firstUnreadId }: MessageHistory,
): MessageRowData[] {
  const userId = useCurrentEmployee().id;
  // Delayed, so that a new entry's request starts before its row renders.
  const queueEntries = useValueInNextTask(useQueueEntries(chatId));
  const othersReadAt = useOthersReadAt(chatId, userId);
  return useMemo(
    () =>
      createMessageRows({ messages, hasOlder, firstUnreadId, queueEntries, userId, othersReadAt }),
    [messages, hasOlder, firstUnreadId, queueEntries, userId, othersReadAt],
  );
}
