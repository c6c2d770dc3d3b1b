import { FieldValue } from 'firebase-admin/firestore';

import { deriveId } from '@domain/ids';
import { type RegisterDeviceResult, registerDeviceSchema } from '@domain/push';

import { defineCallable } from '../shared/callable';

/** The document id derives from the token, so registering it takes it from its previous owner. */
export const registerDevice = defineCallable(
  { role: 'employee', schema: registerDeviceSchema },
  async ({ db, caller }, { token, platform }): Promise<RegisterDeviceResult> => {
    const deviceTokenId = deriveId('deviceToken', token);
    await db.collection('deviceTokens').doc(deviceTokenId).set({
      employeeId: caller.id,
      platform,
      token,
      endpointId: deviceTokenId,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return { deviceTokenId };
  },
);
