import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useConnectionStore } from './network';

/** Returns the current time. It updates at each multiple of `intervalMs` and on resume. */
export function useNow(intervalMs = millisecondsInMinute): number {
  const [now, setNow] = useState(Date.now);
  const isForeground = useConnectionStore((state) => state.isForeground);

  useEffect(() => {
    if (!isForeground) return;
    const nextTickAt = now - (now % intervalMs) + intervalMs;
    const timer = setTimeout(
      () => setNow(Math.max(Date.now(), nextTickAt)),
      nextTickAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [now, intervalMs, isForeground]);

  return now;
}
