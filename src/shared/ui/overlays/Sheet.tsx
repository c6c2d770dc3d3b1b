import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { ANIMATION_DURATION_MS, createStyles, radius, spacing } from '../../theme';
import { Text } from '../content/Text';
import { useIsWide } from '../layout/layoutHooks';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet, or a centred card in a wide window. It is open while it is mounted. Keep an
 * input's state in a component inside it.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const bottom = isWide ? 0 : insets.bottom;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, isWide && styles.wideContainer]}
      >
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            { marginTop: insets.top + spacing.xxxl },
          ]}
        >
          <View style={styles.titleRow}>
            <Text role="heading" variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // In the dark theme only this outline separates the sheet from the backdrop.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  wideContainer: { justifyContent: 'center' },
  wideSheet: { marginBottom: spacing.xxxl, borderRadius: radius.sheet },
  titleRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
