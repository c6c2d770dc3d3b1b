import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { matchesQuery, parseQuery, type SearchQuery } from '@/features/contacts';
import { useFetch } from '@/shared/data';
import type { Message } from '@domain/messages';

import type { MessageHistory } from './useMessageHistory';

/** Firestore has no text search, so the device loads and scans this many of the newest messages. */
export const SEARCH_MAX_DEPTH = 1000;
const SEARCH_PAGE_SIZE = 240;
/** One array, so that a new message does not change the list's `renderItem`. */
const NO_MATCH_IDS: string[] = [];

/** Newest first. */
function findMatchIds(messages: Message[], query: SearchQuery): string[] {
  if (query.length === 0) return NO_MATCH_IDS;
  return messages
    .slice(-SEARCH_MAX_DEPTH)
    .filter(({ text, attachment }) =>
      matchesQuery(attachment?.kind === 'document' ? `${text} ${attachment.name}` : text, query),
    )
    .map((message) => message.id)
    .reverse();
}

/** Loads pages while `isEnabled`, until the history starts or has `SEARCH_MAX_DEPTH` messages. */
function useHistoryScan(history: MessageHistory, isEnabled: boolean) {
  const { messages, hasOlder, pageCursor, loadPageBefore } = history;
  const isIncomplete = isEnabled && hasOlder && messages.length < SEARCH_MAX_DEPTH;
  const { error } = useFetch(
    useCallback(async () => {
      if (isIncomplete && pageCursor) await loadPageBefore(pageCursor, SEARCH_PAGE_SIZE);
    }, [isIncomplete, pageCursor, loadPageBefore]),
  );
  const hasFailed = isIncomplete && !!(error ?? history.error);
  return {
    hasFailed,
    isScanning: isIncomplete && !hasFailed,
    progress: messages.length / SEARCH_MAX_DEPTH,
  };
}

export function useMessageSearch(history: MessageHistory) {
  const [queryText, setQueryText] = useState<string>();
  const deferredText = useDeferredValue(queryText ?? '');
  const query = useMemo(() => parseQuery(deferredText), [deferredText]);
  const scan = useHistoryScan(history, query.length > 0);
  const matchIds = useMemo(() => findMatchIds(history.messages, query), [history.messages, query]);

  const [selection, setSelection] = useState<{ query: SearchQuery; messageId: string }>();
  const matchIndex =
    selection?.query === query ? Math.max(0, matchIds.indexOf(selection.messageId)) : 0;
  const messageId = matchIds[matchIndex];

  function createMatchSelector(index: number) {
    const matchId = matchIds[index];
    return matchId ? () => setSelection({ query, messageId: matchId }) : undefined;
  }

  // The pages of a scan move the match, so the end of the scan requests the scroll again.
  const { isScanning } = scan;
  const scrollTarget = useMemo(
    () => (messageId ? { messageId, isScanning } : undefined),
    [messageId, isScanning],
  );

  return {
    ...scan,
    /** Undefined while the search is closed. */
    queryText,
    setQueryText,
    query,
    matchIds,
    matchIndex,
    scrollTarget,
    selectOlderMatch: createMatchSelector(matchIndex + 1),
    selectNewerMatch: createMatchSelector(matchIndex - 1),
  };
}

export type MessageSearch = ReturnType<typeof useMessageSearch>;
