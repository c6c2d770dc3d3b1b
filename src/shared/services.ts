import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { Adapters } from '@/adapters/types';

interface ServiceOptions {
  firebaseOptions: FirebaseOptions;
  /** The address that a function's name is appended to. */
  functionsUrl: string;
  adapters: Adapters;
}

interface Services extends Adapters {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  functionsUrl: string;
}

let services: Services | undefined;

/** Each entry point calls this once, before it registers the root component. */
export function initializeServices({
  firebaseOptions,
  functionsUrl,
  adapters,
}: ServiceOptions): Services {
  const app = initializeApp(firebaseOptions);
  services = {
    ...adapters,
    auth: initializeAuth(app, { persistence: adapters.authPersistence }),
    // The default garbage collector keeps message text in memory after its listener is removed.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
  return services;
}

export function getServices(): Services {
  if (!services) throw new Error('getServices was called before initializeServices');
  return services;
}
