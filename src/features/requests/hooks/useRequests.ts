import { useCallback } from 'react';

import {
  type Resource,
  useCachedItem,
  useCachedList,
  usePagedSubscription,
  useSubscription,
} from '@/shared/data';
import { useCurrentEmployee } from '@/shared/session';
import type { RequestEvent, ServiceRequest } from '@domain/requests';

import {
  subscribeToEmployeeRequests,
  subscribeToRequest,
  subscribeToRequestEvents,
} from '../api/requestsApi';
import { ownRequestsCache } from '../store/ownRequestsCache';

export function useEmployeeRequests(employeeId: string) {
  return usePagedSubscription<ServiceRequest>(
    useCallback(
      (limitCount, observer) => subscribeToEmployeeRequests(employeeId, limitCount, observer),
      [employeeId],
    ),
  );
}

export function useOwnRequests() {
  return useCachedList(ownRequestsCache, useEmployeeRequests(useCurrentEmployee().id));
}

/** An own request comes from the device's copy until the server answers. */
export function useRequest(requestId: string): Resource<ServiceRequest | null> {
  const resource = useSubscription<ServiceRequest | null>(
    useCallback((observer) => subscribeToRequest(requestId, observer), [requestId]),
  );
  return useCachedItem(ownRequestsCache, requestId, resource);
}

export function useRequestEvents(requestId: string) {
  return useSubscription<RequestEvent[]>(
    useCallback((observer) => subscribeToRequestEvents(requestId, observer), [requestId]),
  );
}
