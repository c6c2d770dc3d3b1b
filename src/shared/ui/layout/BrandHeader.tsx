import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle } from './layoutHooks';
import { createStyles, radius, spacing, useTheme } from '../../theme';

type StyledProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** The patterned gradient. It extends under the status bar, and makes that light. */
export function BrandGradient({ style, children }: StyledProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.primary, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.ring, styles.upperRing]} />
      <View style={[styles.ring, styles.lowerRing]} />
      {children}
    </LinearGradient>
  );
}

/** The gradient header. A `BrandSheet` follows it and overlaps its lower edge. */
export function BrandHeader({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <BrandGradient style={[styles.header, { paddingTop: top }]}>
      <View style={styles.content}>{children}</View>
    </BrandGradient>
  );
}

export function BrandSheet({ style, children }: StyledProps) {
  const styles = useStyles();
  return <View style={[styles.sheet, style]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  gradient: { overflow: 'hidden' },
  header: { paddingBottom: radius.sheet },
  content: { ...columnStyle, paddingVertical: spacing.lg },
  ring: {
    position: 'absolute',
    width: 400,
    height: 400,
    borderRadius: 200,
    borderWidth: 44,
    borderColor: colors.onPrimaryPattern,
  },
  upperRing: { top: -130, right: -120 },
  lowerRing: { bottom: -200, left: -165 },
  sheet: {
    flexGrow: 1,
    flexBasis: 0,
    overflow: 'hidden',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
