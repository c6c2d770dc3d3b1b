import { useTranslation } from 'react-i18next';

import { Header, ResourceView, Screen } from '@/shared/ui';

import { RequestUpdateForm } from './RequestUpdateForm';
import { useRequest } from '../../hooks/useRequests';

/** A request as HR processes it: a screen of its own on a phone, the detail pane on a tablet. */
export function HrRequestView({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const resource = useRequest(requestId);
  return (
    <Screen>
      <Header title={t('requests.title')} />
      <ResourceView resource={resource}>
        {(request) => <RequestUpdateForm request={request} />}
      </ResourceView>
    </Screen>
  );
}
