import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';

import { createStyles, radius, size, spacing, useTheme } from '@/shared/theme';
import { Logo } from '@/shared/ui';

import { TabButtons } from './TabButtons';

const IS_BLURRED = Platform.OS === 'ios';

export function FloatingTabBar(props: BottomTabBarProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { background } = theme.colors;
  const bottom = Math.max(props.insets.bottom, spacing.md);
  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.7]}
        style={[styles.fade, { height: bottom + size.tabBar }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <View style={styles.barBackground}>
          {IS_BLURRED && (
            <BlurView tint={theme.name} intensity={80} style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.barFill} />
        </View>
        <TabButtons {...props} style={styles.barButtons} />
      </View>
    </>
  );
}

export function SideRail(props: BottomTabBarProps) {
  const styles = useStyles();
  const { top, bottom } = props.insets;
  return (
    <View style={[styles.rail, { paddingTop: top + spacing.sm, paddingBottom: bottom }]}>
      <View style={styles.logo}>
        <Logo size={30} />
      </View>
      <TabButtons {...props} style={styles.railButtons} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: size.tabBar,
    borderRadius: radius.sheet,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  barBackground: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
  },
  barFill: { flex: 1, opacity: IS_BLURRED ? 0.8 : 0.99, backgroundColor: colors.surface },
  barButtons: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  rail: {
    width: 88,
    gap: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: {
    alignSelf: 'center',
    padding: 7,
    borderRadius: radius.input,
    backgroundColor: colors.primary,
  },
  railButtons: { flex: 1, maxHeight: 350 },
}));
