import { useTranslation } from 'react-i18next';

import { usePagedSubscription } from '@/shared/data';
import { EmptyState, Header, ResourceList, Screen } from '@/shared/ui';

import { subscribeToAuditEvents } from '../api/companyApi';
import { AuditEventRow } from '../components/AuditEventRow';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const events = usePagedSubscription(subscribeToAuditEvents);

  return (
    <Screen>
      <Header title={t('admin.audit.title')} />
      <ResourceList
        resource={events}
        layout="rows"
        empty={
          <EmptyState
            icon="list-outline"
            tint="cyan"
            title={t('admin.audit.empty.title')}
            description={t('admin.audit.empty.description')}
          />
        }
        renderItem={(event) => <AuditEventRow event={event} />}
      />
    </Screen>
  );
}
