import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  createCallable,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
} from '@/shared/firebase';
import {
  type CancelRequestInput,
  type RequestEvent,
  requestEventSchema,
  requestSchema,
  type ServiceRequest,
  type SubmitRequestInput,
  type UpdateRequestInput,
} from '@domain/requests';

export const submitRequest = createCallable<SubmitRequestInput>('submitRequest');
export const cancelRequest = createCallable<CancelRequestInput>('cancelRequest');
export const updateRequest = createCallable<UpdateRequestInput>('updateRequest');

export function subscribeToEmployeeRequests(
  employeeId: string,
  limitCount: number,
  observer: Observer<ServiceRequest[]>,
) {
  const requestsQuery = query(
    getCollectionRef('requests'),
    where('employeeId', '==', employeeId),
    orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
  return subscribeToQuery(requestsQuery, requestSchema, observer);
}

export function subscribeToRequest(requestId: string, observer: Observer<ServiceRequest | null>) {
  return subscribeToDocument(getDocumentRef(`requests/${requestId}`), requestSchema, observer);
}

export function subscribeToRequestEvents(requestId: string, observer: Observer<RequestEvent[]>) {
  const eventsRef = getCollectionRef(`requests/${requestId}/events`);
  return subscribeToQuery(
    query(eventsRef, orderBy('sequenceNumber')),
    requestEventSchema,
    observer,
  );
}
