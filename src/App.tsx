import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '@/navigation/RootNavigator';
import { ThemeProvider } from '@/shared/theme';
import { DialogHost, ErrorBoundary, OverlayHost, ToastHost } from '@/shared/ui';

import { useStartup } from './useStartup';

export function App() {
  const isReady = useStartup();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              <OverlayHost>{isReady && <RootNavigator />}</OverlayHost>
              <DialogHost />
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
