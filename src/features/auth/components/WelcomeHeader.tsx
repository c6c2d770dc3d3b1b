import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LANGUAGE_NAMES, setLocale, useLocale } from '@/shared/i18n';
import { createStyles, radius, size, spacing } from '@/shared/theme';
import { Icon, Logo, Text, Touchable } from '@/shared/ui';

/** Below this window height the logo shrinks, so that the form stays on the first screen. */
const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={isCompact && styles.compactHeader}>
      <Touchable
        aria-label={t('auth.switchLanguage')}
        style={styles.languageSwitch}
        onPress={() => setLocale(locale === 'ru' ? 'en' : 'ru')}
      >
        <Icon name="globe-outline" color="onPrimary" />
        <Text variant="label" color="onPrimary">
          {LANGUAGE_NAMES[locale]}
        </Text>
      </Touchable>
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 44 : 96} />
        <Text
          role="heading"
          variant={isCompact ? 'display' : 'brand'}
          color="onPrimary"
          allowFontScaling={false}
        >
          {t('common.appName')}
        </Text>
        {!isCompact && (
          <Text color="onPrimary" align="center">
            {t('auth.tagline')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  compactHeader: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    paddingVertical: spacing.lg,
  },
  languageSwitch: {
    minHeight: size.touchTarget,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimaryFill,
  },
  brand: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 56 },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
}));
