import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { BrandCardScreen, BrandScreen, OfflineBanner, useIsWide } from '@/shared/ui';

export function AuthLayout({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const Layout = useIsWide() ? BrandCardScreen : BrandScreen;
  return (
    <Layout header={<View style={styles.column}>{header}</View>}>
      <View style={[styles.column, styles.form]}>
        <OfflineBanner />
        {children}
      </View>
    </Layout>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.sm },
});
