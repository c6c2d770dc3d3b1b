import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from '../content/Card';

const PULSE_DURATION_MS = 800;
const CARD_COUNT = 3;
const ROW_LINE_WIDTHS = [
  ['50%', '80%'],
  ['40%', '68%'],
  ['58%', '88%'],
  ['44%', '74%'],
  ['54%', '64%'],
  ['36%', '82%'],
] as const;

/** The pulsing container of a loading placeholder. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radius.full,
}: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>) {
  const backgroundColor = useTheme().colors.skeleton;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

function SkeletonRow({
  titleWidth,
  subtitleWidth,
}: Record<'titleWidth' | 'subtitleWidth', ViewStyle['width']>) {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={48} height={48} />
      <View style={styles.lines}>
        <SkeletonBlock width={titleWidth} />
        <SkeletonBlock width={subtitleWidth} />
      </View>
    </View>
  );
}

/** The placeholder of a list whose rows have an avatar or an icon and two lines. */
export function SkeletonRows({ rowCount = ROW_LINE_WIDTHS.length }: { rowCount?: number }) {
  return (
    <Skeleton>
      {ROW_LINE_WIDTHS.slice(0, rowCount).map(([titleWidth, subtitleWidth]) => (
        <SkeletonRow key={titleWidth} titleWidth={titleWidth} subtitleWidth={subtitleWidth} />
      ))}
    </Skeleton>
  );
}

/** The placeholder of a list whose cards have a person and a text. */
export function SkeletonCards() {
  return (
    <View style={styles.skeleton}>
      {ROW_LINE_WIDTHS.slice(0, CARD_COUNT).map(([, textWidth]) => (
        <Card key={textWidth} padding="md">
          <Skeleton>
            <SkeletonRow titleWidth="50%" subtitleWidth="30%" />
            <SkeletonBlock />
            <SkeletonBlock width={textWidth} />
          </Skeleton>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.md },
});
