import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  countDocuments,
  getCollectionRef,
  type Observer,
  subscribeToQuery,
} from '@/shared/firebase';
import { getCurrentUserId } from '@/shared/session';
import {
  requestSchema,
  type RequestStatus,
  type RequestType,
  type ServiceRequest,
} from '@domain/requests';
import { isOpenStatus } from '@domain/requestTransitions';

/** Firestore bills a count of up to 1,000 documents as one read. */
export const QUEUE_MAX_COUNT = 1000;

/** `assigned` selects the requests that the current officer took. */
export type QueueFilter = 'all' | RequestType | 'assigned';

/** Open requests are ordered oldest first, closed ones by their last change. */
function createQueueQuery(status: RequestStatus, filter: QueueFilter, limitCount: number) {
  const statusQuery = query(
    getCollectionRef('requests'),
    where('status', '==', status),
    isOpenStatus(status) ? orderBy('createdAt') : orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
  if (filter === 'all') return statusQuery;
  return query(
    statusQuery,
    filter === 'assigned'
      ? where('assigneeId', '==', getCurrentUserId())
      : where('type', '==', filter),
  );
}

export function subscribeToQueue(
  status: RequestStatus,
  filter: QueueFilter,
  limitCount: number,
  observer: Observer<ServiceRequest[]>,
) {
  return subscribeToQuery(createQueueQuery(status, filter, limitCount), requestSchema, observer);
}

function countRequests(status: RequestStatus, filter: QueueFilter): Promise<number> {
  return countDocuments(createQueueQuery(status, filter, QUEUE_MAX_COUNT));
}

export function countSubmittedRequests(): Promise<number> {
  return countRequests('submitted', 'all');
}

export type QueueCounts = Partial<Record<RequestStatus, number>>;

export async function countOpenRequests(filter: QueueFilter): Promise<QueueCounts> {
  const [submittedCount, inProgressCount] = await Promise.all([
    countRequests('submitted', filter),
    countRequests('in_progress', filter),
  ]);
  return { submitted: submittedCount, in_progress: inProgressCount };
}
