import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/shared/theme';
import { BrandHeader, BrandSheet, OfflineBanner, Screen, useBottomInset } from '@/shared/ui';

/** Keeps the main button, which follows the last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

export function AuthLayout({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <Screen>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <BrandHeader>
          <View style={styles.column}>{header}</View>
        </BrandHeader>
        <BrandSheet style={styles.sheet}>
          <View style={[styles.column, styles.form, { paddingBottom }]}>
            <OfflineBanner />
            {children}
          </View>
        </BrandSheet>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  sheet: { flexBasis: 'auto', paddingHorizontal: spacing.lg },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  form: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.xxl },
});
