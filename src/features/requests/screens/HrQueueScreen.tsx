import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { EmptyState, SplitView, useSplitSelection } from '@/shared/ui';
import type { ServiceRequest } from '@domain/requests';

import { HrRequestView } from '../components/processing/HrRequestView';
import { QueueCard } from '../components/queue/QueueCard';
import { QueueList } from '../components/queue/QueueList';
import { QueueSearch } from '../components/queue/QueueSearch';
import { useHrQueue } from '../hooks/useHrQueue';

export function HrQueueScreen({ navigation }: ScreenProps<'HrQueue'>) {
  const { t } = useTranslation();
  const queue = useHrQueue();
  const [isSearching, setIsSearching] = useState(false);
  const selection = useSplitSelection(
    useCallback((requestId) => navigation.navigate('HrRequest', { requestId }), [navigation]),
  );

  function renderRequest(request: ServiceRequest) {
    return (
      <QueueCard
        request={request}
        isSelected={request.id === selection.selectedId}
        onPress={selection.selectItem}
      />
    );
  }

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="file-tray-full-outline"
          title={t('requests.queue.placeholder.title')}
          description={t('requests.queue.placeholder.description')}
        />
      }
      renderDetail={(requestId) => <HrRequestView requestId={requestId} />}
    >
      {isSearching ? (
        <QueueSearch renderRequest={renderRequest} onClose={() => setIsSearching(false)} />
      ) : (
        <QueueList
          queue={queue}
          renderRequest={renderRequest}
          onSearch={() => setIsSearching(true)}
        />
      )}
    </SplitView>
  );
}
