import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { Header, IconBox, ListRow, RowGroup, Screen, ScrollContent, Section } from '@/shared/ui';

const PROTECTIONS = [
  { topic: 'transit', icon: 'swap-vertical' },
  { topic: 'device', icon: 'phone-portrait' },
  { topic: 'chats', icon: 'chatbubbles' },
] as const;

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('profile.security.title')} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconBox name="key" tint="amber" />}
            title={t('profile.changePassword.title')}
            subtitle={t('profile.changePassword.subtitle')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconBox name="trash" tint="red" />}
            title={t('profile.deleteAccount.title')}
            subtitle={t('profile.deleteAccount.subtitle')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Section title={t('profile.security.protections')}>
          <RowGroup>
            {PROTECTIONS.map(({ topic, icon }) => (
              <ListRow
                key={topic}
                leading={<IconBox name={icon} tint="green" />}
                title={t(`profile.security.${topic}.title`)}
                subtitle={t(`profile.security.${topic}.description`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
