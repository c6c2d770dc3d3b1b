import { useCallback, useMemo, useRef, useState } from 'react';

import { playHaptic, showError } from '@/shared/feedback';
import { useCurrentEmployee } from '@/shared/session';
import { type Message, type Reaction, replaceReaction } from '@domain/messages';

import { setReaction } from '../api/messageWritesApi';
import type { MessageRowData } from '../history/messageRows';

interface OptimisticReaction {
  reaction: Reaction | null;
  /** The message's `updatedAt` at the time of the tap. */
  baseUpdatedAt: number;
  status: 'saving' | 'saved' | 'failed';
}

/** A saved reaction still applies until the listener delivers a newer version of its message. */
function isApplicable({ status, baseUpdatedAt }: OptimisticReaction, message: Message): boolean {
  return status === 'saving' || (status === 'saved' && message.updatedAt === baseUpdatedAt);
}

/** Returns `storedRows` with the employee's reactions shown before the server has them. */
export function useReactions(chatId: string, storedRows: MessageRowData[]) {
  const userId = useCurrentEmployee().id;
  const [reactionsByMessageId, setReactionsByMessageId] = useState<
    Record<string, OptimisticReaction>
  >({});
  // Calls run one after another, so the last tap is also the last write.
  const lastCallRef = useRef(Promise.resolve());

  const toggleReaction = useCallback(
    ({ id, reactions, updatedAt }: Message, tappedReaction: Reaction) => {
      const reaction = reactions[userId] === tappedReaction ? null : tappedReaction;
      const optimistic: OptimisticReaction = {
        reaction,
        baseUpdatedAt: updatedAt,
        status: 'saving',
      };

      function setStatus(status: OptimisticReaction['status']) {
        setReactionsByMessageId((current) =>
          current[id] === optimistic ? { ...current, [id]: { ...optimistic, status } } : current,
        );
      }

      async function saveReaction() {
        try {
          await setReaction({ chatId, messageId: id, reaction });
          setStatus('saved');
        } catch (error) {
          setStatus('failed');
          showError(error);
        }
      }

      playHaptic();
      setReactionsByMessageId((current) => ({ ...current, [id]: optimistic }));
      lastCallRef.current = lastCallRef.current.then(saveReaction);
    },
    [chatId, userId],
  );

  const rows = useMemo(
    () =>
      storedRows.map((row) => {
        const optimistic = reactionsByMessageId[row.message.id];
        if (!optimistic || !isApplicable(optimistic, row.message)) return row;
        const reactions = replaceReaction(row.message.reactions, userId, optimistic.reaction);
        return { ...row, message: { ...row.message, reactions } };
      }),
    [storedRows, reactionsByMessageId, userId],
  );

  return { rows, toggleReaction };
}
