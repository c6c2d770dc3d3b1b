import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GreetingsRow } from '@/features/greetings';
import { NotificationPermissionBanner } from '@/features/notifications';
import { useDateFormat } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/routes';
import { useCompany, useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { BrandScreen, IconBox, ListRow, OfflineBanner, RowGroup, Text } from '@/shared/ui';
import { formatPhone } from '@domain/phones';

import { ProfilePhoto } from '../components/ProfilePhoto';
import { SettingsSection } from '../components/SettingsSection';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonthDay } = useDateFormat();
  const { fullName, position, department, email, phone, birthMonthDay } = useCurrentEmployee();
  const companyName = useCompany()?.name;

  return (
    <BrandScreen
      header={
        <View style={styles.identity}>
          <ProfilePhoto />
          <Text role="heading" variant="display" color="onPrimary" align="center">
            {fullName}
          </Text>
          <Text color="onPrimary" align="center">{`${position} · ${department}`}</Text>
        </View>
      }
    >
      <OfflineBanner />
      <NotificationPermissionBanner />
      <RowGroup>
        <ListRow
          leading={<IconBox name="mail" tint="blue" size="small" />}
          title={t('contacts.card.email')}
          value={email}
        />
        <ListRow
          leading={<IconBox name="calendar" tint="amber" size="small" />}
          title={t('contacts.card.birthday')}
          value={formatMonthDay(birthMonthDay)}
        />
        <ListRow
          leading={<IconBox name="call" tint="green" size="small" />}
          title={t('profile.phone.title')}
          value={phone ? formatPhone(phone) : t('profile.phone.add')}
          onPress={() => navigation.navigate('EditPhone')}
        />
        <GreetingsRow />
      </RowGroup>
      <SettingsSection />
      <SignOutButton />
      <Text variant="meta" color="muted" align="center">
        {[companyName, t('profile.version', { version: Constants.expoConfig?.version })]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
});
