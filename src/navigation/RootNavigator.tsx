import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  getSessionStatus,
  usePasswordChangeStore,
  useSessionStore,
  useTokenMaintenance,
} from '@/shared/session';
import { createStyles, useTheme } from '@/shared/theme';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  const { name: themeName, colors } = useTheme();
  const styles = useStyles();
  const status = useSessionStore((state) => getSessionStatus(state.session));
  const passwordChangeCount = usePasswordChangeStore((state) => state.completedCount);
  useTokenMaintenance();

  const navigationTheme = useMemo(() => {
    const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [themeName, colors]);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {/* The key restarts every listener after a password change: a denied listener never recovers. */}
      <NavigationContainer
        key={`${status}-${passwordChangeCount}`}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        {status === 'active' ? <MainNavigator /> : <AuthNavigator status={status} />}
      </NavigationContainer>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
