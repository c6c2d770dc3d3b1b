import { randomUUID } from 'expo-crypto';
import { deleteDoc } from 'firebase/firestore';
import { Platform } from 'react-native';
import { z } from 'zod';

import { reportError } from '@/shared/errors';
import { createCallable, getDocumentRef, subscribeToDocument } from '@/shared/firebase';
import { getCurrentUserId } from '@/shared/session';
import { createPersistedStore } from '@/shared/storage';
import { pushPayloadSchema } from '@domain/notifications';
import type { PushReceiver, RegisterDeviceInput, RegisterDeviceResult } from '@domain/push';

const latestPushSchema = z.object({ pushId: z.string(), payload: pushPayloadSchema });

const installationStore = createPersistedStore({
  name: 'installation',
  version: 1,
  scope: 'device',
  schema: z.object({ token: z.string().nullable(), deviceTokenId: z.string().nullable() }),
  initialState: { token: null, deviceTokenId: null },
});

const registerDevice = createCallable<RegisterDeviceInput, RegisterDeviceResult>('registerDevice');

/** Receives a push by listening to a Firestore document, so it reaches a running app only. */
export const firestorePushReceiver: PushReceiver = {
  async register() {
    const token = installationStore.getState().token ?? randomUUID();
    installationStore.setState({ token });
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    installationStore.setState(await registerDevice({ token, platform }));
  },

  async unregister() {
    const { deviceTokenId } = installationStore.getState();
    if (deviceTokenId) await deleteDoc(getDocumentRef(`deviceTokens/${deviceTokenId}`));
  },

  onReceive(callback) {
    const latestPushRef = getDocumentRef(`employees/${getCurrentUserId()}/private/latestPush`);
    // Undefined until the first snapshot, which holds a push from before this subscription.
    let previousPushId: string | null | undefined;
    return subscribeToDocument(latestPushRef, latestPushSchema, {
      next(push) {
        if (push && previousPushId !== undefined && push.pushId !== previousPushId)
          callback(push.payload);
        previousPushId = push?.pushId ?? null;
      },
      error: reportError,
    });
  },
};
