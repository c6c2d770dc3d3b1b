import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '../../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}

/** The height at the bottom of the screen that the home bar and the floating tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  return isTabScreen && !isWide ? Math.max(bottom, spacing.md) + size.tabBar : bottom;
}

/** The style of a centred column inside the screen's margins. */
export const columnStyle = {
  width: '100%',
  maxWidth: size.column + 2 * spacing.lg,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} satisfies ViewStyle;
