import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../theme';

/** With less room for the texts at the default font scale, `trailing` moves to its own line. */
const TEXTS_MIN_WIDTH = 80;

interface PersonLineProps {
  avatar: ReactNode;
  name: string | undefined;
  subtitle: string | undefined;
  trailing?: ReactNode;
}

/** The first line of a card: whose it is, and its status. */
export function PersonLine({ avatar, name, subtitle, trailing }: PersonLineProps) {
  const flexBasis = TEXTS_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {avatar}
      <View style={[styles.texts, { flexBasis }]}>
        <Text weight="semibold">{name}</Text>
        <Text variant="meta" color="muted">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1 },
});
