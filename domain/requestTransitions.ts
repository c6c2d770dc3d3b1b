import type {
  RequestErrorReason,
  RequestEvent,
  RequestStatus,
  RequestUpdate,
  ServiceRequest,
} from './requests';

export type RequestStep = Pick<RequestEvent, 'sequenceNumber' | 'fromStatus' | 'toStatus'>;

/** Each status has one predecessor, so a status determines the request's whole history. */
const PREVIOUS_STATUS: Record<RequestStatus, RequestStatus | null> = {
  submitted: null,
  in_progress: 'submitted',
  cancelled: 'submitted',
  ready: 'in_progress',
  rejected: 'in_progress',
};

/** Returns every step from the submission to `toStatus`. */
export function getHistorySteps(toStatus: RequestStatus): RequestStep[] {
  const fromStatus = PREVIOUS_STATUS[toStatus];
  const earlierSteps = fromStatus ? getHistorySteps(fromStatus) : [];
  return [...earlierSteps, { sequenceNumber: earlierSteps.length, fromStatus, toStatus }];
}

/** Returns the steps between two statuses: none when they are equal, and null when no path exists. */
export function getTransitionSteps(
  fromStatus: RequestStatus,
  toStatus: RequestStatus,
): RequestStep[] | null {
  const steps = getHistorySteps(toStatus);
  const fromIndex = steps.findIndex((step) => step.toStatus === fromStatus);
  return fromIndex === -1 ? null : steps.slice(fromIndex + 1);
}

export function isOpenStatus(status: RequestStatus): boolean {
  return status === 'submitted' || status === 'in_progress';
}

/** Returns why `update` cannot be applied to `request`, or null when it can. */
export function findUpdateError(
  request: ServiceRequest,
  { status, comment, documentUrl }: RequestUpdate,
): RequestErrorReason | null {
  if (!getTransitionSteps(request.status, status)) return 'requestChanged';

  const isRejection = status === 'rejected' && request.status !== 'rejected';
  if (isRejection && comment === '') return 'rejectionCommentRequired';

  const isScan = request.type === 'certificate' && request.payload.delivery === 'scan';
  const hasDocument = (documentUrl ?? request.documentUrl) !== null;
  return status === 'ready' && isScan && !hasDocument ? 'documentRequired' : null;
}
