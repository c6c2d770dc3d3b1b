import type { StoreApi } from 'zustand';

import { runRequest } from './network';

/** Resolves when a listener has brought a write's result into `store`; rejects after the request timeout. */
export async function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  if (isExpected(store.getState())) return;
  let unsubscribe: (() => void) | undefined;
  const stateReached = new Promise<void>((resolve) => {
    unsubscribe = store.subscribe((state) => isExpected(state) && resolve());
  });
  await runRequest(() => stateReached).finally(unsubscribe);
}
