import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import {
  EmptyState,
  FilterChips,
  Header,
  IconButton,
  ResourceList,
  Screen,
  Tabs,
} from '@/shared/ui';
import { requestStatusSchema, type ServiceRequest } from '@domain/requests';

import { QUEUE_MAX_COUNT, type QueueFilter } from '../../api/queueApi';
import type { HrQueue } from '../../hooks/useHrQueue';

const FILTERS: QueueFilter[] = ['all', 'certificate', 'insurance', 'assigned'];

interface QueueListProps {
  queue: HrQueue;
  renderRequest: (request: ServiceRequest) => ReactElement;
  onSearch: () => void;
}

function appendCount(label: string, count: number | undefined): string {
  if (!count) return label;
  return count < QUEUE_MAX_COUNT ? `${label} ${count}` : `${label} ${QUEUE_MAX_COUNT}+`;
}

export function QueueList({ queue, renderRequest, onSearch }: QueueListProps) {
  const { t } = useTranslation();
  const { status, filter, counts } = queue;
  const emptyKey = status === 'submitted' && filter === 'all' ? 'allDone' : 'empty';

  return (
    <Screen>
      <Header
        title={t('requests.queue.title')}
        actions={<IconButton icon="search" label={t('common.search')} onPress={onSearch} />}
      >
        <Tabs
          options={requestStatusSchema.options.map((value) => ({
            value,
            label: appendCount(t(`requests.statusGroup.${value}`), counts?.[value]),
          }))}
          value={status}
          onChange={queue.selectStatus}
        />
      </Header>
      <ResourceList
        testID="hrQueue"
        resource={queue.requests}
        scrollResetKey={`${status}:${filter}`}
        header={
          <View style={styles.filters}>
            <FilterChips
              options={FILTERS.map((value) => ({
                value,
                label: t(`requests.queue.filters.${value}`),
              }))}
              value={filter}
              onChange={queue.selectFilter}
            />
          </View>
        }
        empty={
          <EmptyState
            icon="file-tray-outline"
            tint={emptyKey === 'allDone' ? 'green' : 'blue'}
            title={t(`requests.queue.${emptyKey}.title`)}
            description={t(`requests.queue.${emptyKey}.description`)}
          />
        }
        renderItem={renderRequest}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
