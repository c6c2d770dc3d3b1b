import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Services } from '@functions/shared/services';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulators';

export type AdminServices = Pick<Services, 'db' | 'auth'>;

/** Connects the Admin SDK to the emulators. Auth stays on `PROJECT_ID`, the only one that clients can sign in to. */
export function createAdminServices(firestoreProjectId: string): AdminServices {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: PROJECT_ID });
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  return {
    auth: getAuth(initializeApp({ projectId: PROJECT_ID }, randomUUID())),
    db: getFirestore(initializeApp({ projectId: firestoreProjectId }, randomUUID())),
  };
}
