import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from './Banner';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';
import type { Resource } from '../../data';
import { getErrorReason } from '../../errors';
import { Card } from '../content/Card';
import { ScrollContent } from '../layout/Screen';

interface ResourceViewProps<T> {
  /** Null data means that the document does not exist. */
  resource: Resource<T | null>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

export function DetailSkeleton() {
  return (
    <ScrollContent>
      <OfflineBanner />
      <Card>
        <SkeletonRows rowCount={3} />
      </Card>
    </ScrollContent>
  );
}

/** Renders a detail's content, or its loading, removed, offline or error state. */
export function ResourceView<T>({
  resource,
  skeleton = <DetailSkeleton />,
  children,
}: ResourceViewProps<T>) {
  const { t } = useTranslation();
  const { data, error, refresh } = resource;

  if (data === null || ['permissionDenied', 'notFound'].includes(getErrorReason(error))) {
    return (
      <ScrollContent>
        <EmptyState
          icon="eye-off-outline"
          tint="blue"
          title={t('common.unavailable.title')}
          description={t('common.unavailable.description')}
        />
      </ScrollContent>
    );
  }
  if (data !== undefined) return children(data);
  if (!error) return skeleton;
  return (
    <ScrollContent>
      <ErrorState error={error} onRetry={refresh} />
    </ScrollContent>
  );
}
