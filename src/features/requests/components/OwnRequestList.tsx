import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import {
  Chip,
  EmptyState,
  IconBox,
  ListRow,
  ResourceList,
  RowGroupItem,
  SectionTitle,
} from '@/shared/ui';
import { requestStatusSchema, type ServiceRequest } from '@domain/requests';

import { REQUEST_TYPE_ICONS } from './appearance';
import { useRequestDescription } from '../hooks/useRequestDescription';
import { useOwnRequests } from '../hooks/useRequests';

interface GroupedRequest {
  id: string;
  request: ServiceRequest;
  indexInGroup: number;
  groupSize: number;
}

function groupByStatus(requests: readonly ServiceRequest[]): GroupedRequest[] {
  return requestStatusSchema.options.flatMap((status) =>
    requests
      .filter((request) => request.status === status)
      .map((request, indexInGroup, group) => ({
        id: request.id,
        request,
        indexInGroup,
        groupSize: group.length,
      })),
  );
}

function OwnRequestRow({ request, indexInGroup, groupSize }: GroupedRequest) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormat();
  const { title, details } = useRequestDescription(request);
  const isFirst = indexInGroup === 0;
  const isLast = indexInGroup === groupSize - 1;

  return (
    <View style={isLast && styles.lastRow}>
      {isFirst && (
        <SectionTitle title={`${t(`requests.statusGroup.${request.status}`)} · ${groupSize}`} />
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<IconBox {...REQUEST_TYPE_ICONS[request.type]} />}
          title={title}
          subtitle={`${details} · ${formatShortDate(request.createdAt)}`}
          trailing={
            request.documentUrl ? (
              <Chip label="PDF" tint="green" icon="download-outline" />
            ) : undefined
          }
          onPress={() => navigation.navigate('Request', { requestId: request.id })}
        />
      </RowGroupItem>
    </View>
  );
}

/** The employee's requests, grouped by status, under `header`. */
export function OwnRequestList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { data: requests, ...resource } = useOwnRequests();
  const data = useMemo(() => requests && groupByStatus(requests), [requests]);

  return (
    <ResourceList
      resource={{ ...resource, data }}
      layout="grouped"
      header={header}
      empty={
        <EmptyState
          icon="documents-outline"
          tint="blue"
          title={t('requests.empty.title')}
          description={t('requests.empty.description')}
        />
      }
      renderItem={(groupedRequest) => <OwnRequestRow {...groupedRequest} />}
    />
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.lg } });
