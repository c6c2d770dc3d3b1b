import { type FirebaseOptions, initializeApp, setLogLevel } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import {
  type Firestore as LiteFirestore,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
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
  /** Sends each operation as one HTTP request, with no cache and no queue of its own. */
  liteDb: LiteFirestore;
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
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
  // Firestore logs a failed request as a warning, with its body, which can hold message text.
  // The level applies only to the loggers that exist, so it is set last.
  setLogLevel('error');
  return services;
}

export function getServices(): Services {
  if (!services) throw new Error('getServices was called before initializeServices');
  return services;
}
