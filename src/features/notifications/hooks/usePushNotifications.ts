import { useEffect, useEffectEvent } from 'react';

import { addAccountCleanupTask } from '@/shared/accountScope';
import { reportError } from '@/shared/errors';
import { useConnectionStore } from '@/shared/network';
import { getServices } from '@/shared/services';
import type { PushPayload } from '@domain/notifications';

import { useOpenNotification } from './useOpenNotification';
import { useQuietHoursTimeZoneSync } from './useQuietHoursTimeZoneSync';

addAccountCleanupTask(() => getServices().notifications.dismissAllNotifications());

/** Registers the device, displays each received push except the open chat's, and opens a tapped one. */
export function usePushNotifications(getOpenChatId: () => string | undefined): void {
  const openNotification = useOpenNotification();
  const canRegister = useConnectionStore((state) => state.isOnline && state.isForeground);
  useQuietHoursTimeZoneSync();

  const handlePush = useEffectEvent((payload: PushPayload) => {
    if (payload.targetId === getOpenChatId()) return;
    getServices().notifications.showNotification(payload).catch(reportError);
  });

  const handleTap = useEffectEvent((payload: PushPayload) => {
    if (payload.targetId !== getOpenChatId()) openNotification(payload);
  });

  // Registering is idempotent, so each resume and reconnect also retries a failed attempt.
  useEffect(() => {
    if (canRegister) getServices().pushGateway.register().catch(reportError);
  }, [canRegister]);

  useEffect(() => getServices().pushGateway.onReceive((payload) => handlePush(payload)), []);
  useEffect(() => getServices().notifications.subscribeToTaps((payload) => handleTap(payload)), []);
}
