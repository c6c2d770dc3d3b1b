import { useRef, useState } from 'react';

import { getAccountSignal } from '../accountScope';
import { showError } from '../feedback';

/** Runs a user's asynchronous action: one call at a time, with a toast when it fails before sign-out. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [isRunning, setIsRunning] = useState(false);
  // The ref blocks a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    const accountSignal = getAccountSignal();
    void action(...args)
      .catch((error: unknown) => {
        if (!accountSignal.aborted) showError(error);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run: runAction, isRunning };
}
