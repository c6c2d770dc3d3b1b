import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';

import type { Adapters } from '@/adapters/types';
import { initializeServices } from '@/shared/services';

import { type BackendAddress, PORTS } from './emulators';

export function connectToEmulators(
  { host, projectId, firestorePort, functionsUrl }: BackendAddress,
  adapters: Adapters,
): void {
  const { auth, db, liteDb } = initializeServices({
    firebaseOptions: { apiKey: 'emulator', projectId },
    functionsUrl,
    adapters,
  });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, firestorePort);
  connectLiteEmulator(liteDb, host, firestorePort);
}
