import { useEffect } from 'react';
import { create } from 'zustand';

import type { PermissionStatus } from '@/adapters/types';
import { reportError } from '@/shared/errors';
import { useConnectionStore } from '@/shared/network';
import { getServices } from '@/shared/services';

const usePermissionStore = create<{ status?: PermissionStatus }>(() => ({}));

async function refreshPermission(): Promise<void> {
  usePermissionStore.setState({ status: await getServices().notifications.getPermission() });
}

export async function requestNotificationPermission(): Promise<void> {
  usePermissionStore.setState({ status: await getServices().notifications.requestPermission() });
}

/** Undefined until first read. It is read again on resume, when the user returns from system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const isForeground = useConnectionStore((state) => state.isForeground);
  useEffect(() => {
    if (isForeground) refreshPermission().catch(reportError);
  }, [isForeground]);
  return usePermissionStore((state) => state.status);
}
