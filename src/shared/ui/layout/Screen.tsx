import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { columnStyle, useBottomInset } from './layoutHooks';
import { spacing, useTheme } from '../../theme';

interface ScreenProps extends PropsWithChildren {
  background?: 'background' | 'surface' | 'chatBackground';
}

export function Screen({ background = 'background', children }: ScreenProps) {
  const backgroundColor = useTheme().colors[background];
  return <View style={[styles.screen, { backgroundColor }]}>{children}</View>;
}

/** A scrolling column of sections that ends clear of the home bar and the tab bar. */
export function ScrollContent({ children }: PropsWithChildren) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...columnStyle, flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
});
