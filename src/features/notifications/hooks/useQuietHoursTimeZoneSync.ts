import { useEffect, useEffectEvent } from 'react';

import { reportError } from '@/shared/errors';
import { getDeviceTimeZone } from '@/shared/i18n';
import { useConnectionStore } from '@/shared/network';
import { updatePrivateProfile, usePrivateProfile } from '@/shared/session';

/** Moves quiet hours to the device's time zone on start and resume, for an employee who has travelled. */
export function useQuietHoursTimeZoneSync(): void {
  const storedTimeZone = usePrivateProfile()?.quietHours?.timeZone;
  const isForeground = useConnectionStore((state) => state.isForeground);

  // Not a reaction to storedTimeZone: two devices in different zones would overwrite each other endlessly.
  const syncTimeZone = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    if (!storedTimeZone || storedTimeZone === timeZone) return;
    updatePrivateProfile({ 'quietHours.timeZone': timeZone }).catch(reportError);
  });

  useEffect(() => {
    if (isForeground) syncTimeZone();
  }, [isForeground]);
}
