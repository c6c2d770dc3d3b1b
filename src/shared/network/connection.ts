import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { DomainError } from '@domain/errors';

import { reportError } from '../errors';
import { getServices } from '../services';

export const useConnectionStore = create(() => ({ isOnline: true, isForeground: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}

export function assertOnline(): void {
  if (!useConnectionStore.getState().isOnline)
    throw new DomainError('offline', 'The device is offline');
}

/** Replaces Firestore's stream, which can be stalled or in a long backoff without reporting it. */
async function reconnectFirestore(): Promise<void> {
  const { db } = getServices();
  // Both enter the SDK's queue together: a read queued between them would fail as unavailable.
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}

/** Tracks connectivity and the app's state; returns the function that stops it. */
export function startConnectionMonitor(): () => void {
  // NetInfo's default reachability check requests a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ isOnline: isConnected !== false }),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    useConnectionStore.setState({ isForeground: appState !== 'background' }),
  );
  const unsubscribeFromStore = useConnectionStore.subscribe((current, previous) => {
    const hasResumed = current.isForeground && !previous.isForeground;
    const hasReconnected = current.isOnline && !previous.isOnline;
    if (hasResumed || hasReconnected) reconnectFirestore().catch(reportError);
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}
