import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@domain/push';

import type { Mailer } from './mailer';

/** The external systems that a handler uses. An entry point or a test supplies them. */
export interface Services {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  pushGateway: PushSender;
}
