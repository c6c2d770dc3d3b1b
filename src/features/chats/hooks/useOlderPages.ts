import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '@/shared/data';
import { useIsOnline } from '@/shared/network';

import type { MessageHistory } from './useMessageHistory';

/** For 200 ms after scrolling to an index, FlashList does not keep its position when rows are prepended. */
const LOAD_DELAY_MS = 250;

/** Loads the previous page when the list nears its start. `loadPage` is undefined when none can load. */
export function useOlderPages({ pageCursor, loadPageBefore }: MessageHistory) {
  const { run, isRunning } = useAction(loadPageBefore);
  const loadPage = useIsOnline() && pageCursor ? () => run(pageCursor) : undefined;

  const [isRequested, setIsRequested] = useState(false);
  const shouldLoad = isRequested && loadPage !== undefined;
  const loadRequestedPage = useEffectEvent(() => {
    setIsRequested(false);
    loadPage?.();
  });
  useEffect(() => {
    if (!shouldLoad) return;
    const timer = setTimeout(() => loadRequestedPage(), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldLoad]);

  return { loadPage, isLoading: shouldLoad || isRunning, requestPage: () => setIsRequested(true) };
}
