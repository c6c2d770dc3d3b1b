import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@domain/push';

import { getDeviceTokensQuery } from './deviceTokens';
import { getEmployeeRef } from '../shared/employees';

/** Delivers a push by overwriting the document that a running app listens to. */
export function createFirestorePushSender(db: Firestore): PushSender {
  return {
    async send(employeeId, payload) {
      const deviceTokens = await getDeviceTokensQuery(db, employeeId).limit(1).get();
      if (deviceTokens.empty) return;
      await getEmployeeRef(db, employeeId)
        .collection('private')
        .doc('latestPush')
        .set({ pushId: randomUUID(), payload });
    },
  };
}
