import { useCallback, useState } from 'react';

import { subscribeToPromise, usePagedSubscription, useSubscription } from '@/shared/data';
import type { RequestStatus, ServiceRequest } from '@domain/requests';

import {
  countOpenRequests,
  type QueueCounts,
  type QueueFilter,
  subscribeToQueue,
} from '../api/queueApi';

export type HrQueue = ReturnType<typeof useHrQueue>;

export function useHrQueue() {
  const [status, setStatus] = useState<RequestStatus>('submitted');
  const [filter, setFilter] = useState<QueueFilter>('all');

  const requests = usePagedSubscription<ServiceRequest>(
    useCallback(
      (limitCount, observer) => subscribeToQueue(status, filter, limitCount, observer),
      [status, filter],
    ),
  );

  // A count has no listener, so it is fetched again whenever the live page changes.
  const { data: counts } = useSubscription<QueueCounts>(
    useCallback(
      (observer) =>
        requests.data ? subscribeToPromise(countOpenRequests(filter), observer) : () => undefined,
      [filter, requests.data],
    ),
    'queueCounts',
  );

  // A submitted request has no assignee, so that combination would always be empty.
  function selectStatus(nextStatus: RequestStatus) {
    setStatus(nextStatus);
    if (nextStatus === 'submitted' && filter === 'assigned') setFilter('all');
  }

  function selectFilter(nextFilter: QueueFilter) {
    setFilter(nextFilter);
    if (nextFilter === 'assigned' && status === 'submitted') setStatus('in_progress');
  }

  return { status, filter, requests, counts, selectStatus, selectFilter };
}
