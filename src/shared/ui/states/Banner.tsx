import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDateFormat } from '../../i18n';
import { useIsOnline } from '../../network';
import { radius, size, spacing, type TintName, useTheme } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

export interface BannerProps {
  icon: IconName;
  tint: TintName;
  title: string;
  /** A short text at the end of the title's line. */
  detail?: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, tint, title, detail, description, action, style }: BannerProps) {
  const backgroundColor = useTheme().tints[tint].fill;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} color={tint} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="label" color={tint}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="label" weight="medium" color={tint}>
              {detail}
            </Text>
          )}
        </View>
        {!!description && (
          <Text variant="label" weight="regular" color={tint}>
            {description}
          </Text>
        )}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="label" color={tint} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={tint} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Renders nothing while the device is online. `syncedAt` is when the shown data was loaded. */
export function OfflineBanner({
  syncedAt,
  style,
}: Pick<BannerProps, 'style'> & { syncedAt?: number }) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useDateFormat();
  if (useIsOnline()) return null;

  const time = syncedAt && (isToday(syncedAt) ? formatTime(syncedAt) : formatShortDate(syncedAt));
  return (
    <Banner
      icon="cloud-offline"
      tint="amber"
      title={t('common.offline')}
      detail={time ? t('common.updatedAt', { time }) : undefined}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
  content: { flex: 1, gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
});
