import { useTranslation } from 'react-i18next';

import { showError } from '@/shared/feedback';
import { updatePrivateProfile, usePrivateProfile } from '@/shared/session';
import {
  Card,
  Header,
  IconBox,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SkeletonRows,
  SwitchRow,
} from '@/shared/ui';
import { NOTIFICATION_KINDS, type NotificationKind } from '@domain/notificationSettings';

import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { QuietHoursSection } from '../components/QuietHoursSection';

const KIND_ICONS = {
  messages: { name: 'chatbubbles', tint: 'blue' },
  requests: { name: 'document-text', tint: 'green' },
  questions: { name: 'chatbox-ellipses', tint: 'violet' },
  greetings: { name: 'gift', tint: 'pink' },
} as const;

function saveSettings(changes: Parameters<typeof updatePrivateProfile>[0]): void {
  updatePrivateProfile(changes).catch(showError);
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const profile = usePrivateProfile();
  const disabledKinds = profile?.disabledNotificationKinds ?? [];

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = disabledKinds.filter((disabledKind) => disabledKind !== kind);
    saveSettings({ disabledNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Screen>
      <Header title={t('common.notifications')} />
      <ScrollContent>
        <OfflineBanner />
        <NotificationPermissionBanner />
        {profile ? (
          <>
            <Section title={t('notifications.kindsSection')}>
              <RowGroup>
                {NOTIFICATION_KINDS.map((kind) => (
                  <SwitchRow
                    key={kind}
                    leading={<IconBox {...KIND_ICONS[kind]} />}
                    title={t(`notifications.kinds.${kind}.title`)}
                    subtitle={t(`notifications.kinds.${kind}.description`)}
                    value={!disabledKinds.includes(kind)}
                    onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
                  />
                ))}
              </RowGroup>
            </Section>
            <QuietHoursSection
              quietHours={profile.quietHours}
              onChange={(quietHours) => saveSettings({ quietHours })}
            />
          </>
        ) : (
          <Card padding="md">
            <SkeletonRows rowCount={NOTIFICATION_KINDS.length} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
