import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient, BrandHeader, BrandSheet } from './BrandHeader';
import { columnStyle, useBottomInset } from './layoutHooks';
import { Screen } from './Screen';
import { createStyles, radius, spacing } from '../../theme';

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

/** The wide counterpart of `BrandScreen` for a short form: a card centred on the gradient. */
export function BrandCardScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <BrandGradient style={[styles.fill, { paddingTop: top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom }]}
      >
        <View style={styles.cardColumn}>
          {header}
          <View style={styles.card}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </BrandGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  sheet: { flexBasis: 'auto' },
  content: { ...columnStyle, flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  fill: { flex: 1 },
  cardColumn: {
    flexGrow: 1,
    width: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  card: { padding: spacing.xl, borderRadius: radius.sheet, backgroundColor: colors.background },
  statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: colors.primary },
}));
