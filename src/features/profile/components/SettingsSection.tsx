import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, setLocale, useLocale } from '@/shared/i18n';
import { themePreferenceSchema, usePreferencesStore } from '@/shared/preferences';
import { useAppNavigation } from '@/shared/routes';
import { IconBox, ListRow, RowGroup, Section } from '@/shared/ui';
import { localeSchema } from '@domain/employees';

import { ChoiceRow } from './ChoiceRow';

export function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const themePreference = usePreferencesStore((state) => state.theme);

  return (
    <Section title={t('profile.settings')}>
      <RowGroup>
        <ListRow
          leading={<IconBox name="notifications" tint="red" size="small" />}
          title={t('common.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ChoiceRow
          leading={<IconBox name="language" tint="cyan" size="small" />}
          title={t('profile.language')}
          options={localeSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={locale}
          onChange={setLocale}
        />
        <ChoiceRow
          leading={<IconBox name="moon" tint="violet" size="small" />}
          title={t('profile.theme')}
          options={themePreferenceSchema.options.map((value) => ({
            value,
            label: t(`profile.themes.${value}`),
          }))}
          value={themePreference}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
        <ListRow
          leading={<IconBox name="lock-closed" tint="amber" size="small" />}
          title={t('profile.security.title')}
          onPress={() => navigation.navigate('Security')}
        />
      </RowGroup>
    </Section>
  );
}
