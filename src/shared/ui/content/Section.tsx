import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../theme';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps) {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <View>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
});
