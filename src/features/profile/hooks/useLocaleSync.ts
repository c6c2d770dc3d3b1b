import { useEffect } from 'react';

import { reportError } from '@/shared/errors';
import { useIsOnline } from '@/shared/network';
import { usePreferencesStore } from '@/shared/preferences';
import type { Locale } from '@domain/employees';

import { updateOwnEmployee } from '../api/profileApi';

async function saveLocale(locale: Locale): Promise<void> {
  await updateOwnEmployee({ locale });
  usePreferencesStore.setState((state) => ({ isLocaleUnsaved: state.locale !== locale }));
}

/** Saves a language chosen on this device, also offline or before sign-in, for the server's mail and push. */
export function useLocaleSync(): void {
  const unsavedLocale = usePreferencesStore((state) =>
    state.isLocaleUnsaved ? state.locale : null,
  );
  const isOnline = useIsOnline();

  useEffect(() => {
    if (unsavedLocale && isOnline) saveLocale(unsavedLocale).catch(reportError);
  }, [unsavedLocale, isOnline]);
}
