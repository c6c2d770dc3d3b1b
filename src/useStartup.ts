import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { reportError } from '@/shared/errors';
import { startConnectionMonitor } from '@/shared/network';
import { startSessionListener } from '@/shared/session';
import { hydrateStores } from '@/shared/storage';
import { fontSources } from '@/shared/theme';

void SplashScreen.preventAutoHideAsync();

/** Loads fonts and stored data behind the splash screen, with no network request. Returns true when done. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fontsLoaded = loadFonts({ ...fontSources, ...Ionicons.font }).catch(reportError);
    void Promise.all([fontsLoaded, hydrateStores()]).then(() => setIsReady(true));
    return startConnectionMonitor();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return startSessionListener();
  }, [isReady]);

  return isReady;
}
