import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { columnStyle, useBottomInset } from './layoutHooks';
import { createStyles, spacing } from '../../theme';

/** Holds a screen's main buttons above the keyboard and the home bar. */
export function Footer({ onLayout, children }: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View style={styles.content} onLayout={onLayout}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { ...columnStyle, gap: spacing.sm, paddingVertical: spacing.md },
}));
