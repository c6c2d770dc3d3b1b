import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { Header, OfflineBanner, ResourceView, Screen, ScrollContent } from '@/shared/ui';

import { CancelRequestButton } from '../components/detail/CancelRequestButton';
import { RequestDetails } from '../components/detail/RequestDetails';
import { RequestHistory } from '../components/detail/RequestHistory';
import { useRequest } from '../hooks/useRequests';

export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  const resource = useRequest(route.params.requestId);
  return (
    <Screen>
      <Header title={t('requests.title')} />
      <ResourceView resource={resource}>
        {(request) => (
          <ScrollContent>
            <OfflineBanner />
            <RequestDetails request={request} />
            <RequestHistory request={request} />
            {request.status === 'submitted' && <CancelRequestButton requestId={request.id} />}
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}
