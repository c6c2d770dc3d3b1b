import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NotificationBell } from '@/features/notifications';
import { useDateFormat } from '@/shared/i18n';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { BrandHeader, Text } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import { getFirstName } from '@domain/employees';

/** In a narrower window the salutation would wrap at the display size. */
const DISPLAY_TEXT_MIN_WIDTH = 360;

function getDayPeriod(instant: number) {
  const hour = new Date(instant).getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormat();
  const name = getFirstName(useCurrentEmployee().fullName);
  const now = useNow();
  const { width } = useWindowDimensions();

  return (
    <BrandHeader>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="meta" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {formatFullDate(now)}
          </Text>
          <Text
            role="heading"
            variant={width < DISPLAY_TEXT_MIN_WIDTH ? 'title' : 'display'}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {t(`feed.salutation.${getDayPeriod(now)}`, { name })}
          </Text>
        </View>
        <NotificationBell />
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
