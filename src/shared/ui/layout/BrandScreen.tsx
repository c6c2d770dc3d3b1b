import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { BrandHeader, BrandSheet } from './BrandHeader';
import { columnStyle, useBottomInset } from './layoutHooks';
import { Screen } from './Screen';

/** Keeps the main button, which follows a form's last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

/** A screen whose gradient header scrolls away with its content. */
export function BrandScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.lg;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)}
      >
        <BrandHeader>{header}</BrandHeader>
        <BrandSheet style={styles.sheet}>
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </BrandSheet>
      </KeyboardAwareScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: top }]} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  sheet: { flexBasis: 'auto' },
  content: { ...columnStyle, flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: colors.primary },
}));
