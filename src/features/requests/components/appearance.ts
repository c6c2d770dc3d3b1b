import type { TintName } from '@/shared/theme';
import type { IconName } from '@/shared/ui';
import type { RequestStatus, RequestType } from '@domain/requests';

export const REQUEST_TYPE_ICONS: Record<RequestType, { name: IconName; tint: TintName }> = {
  insurance: { name: 'medkit', tint: 'green' },
  certificate: { name: 'document-text', tint: 'blue' },
};

export const STATUS_APPEARANCE: Record<RequestStatus, { icon: IconName; tint: TintName }> = {
  submitted: { icon: 'paper-plane', tint: 'blue' },
  in_progress: { icon: 'time', tint: 'amber' },
  ready: { icon: 'checkmark-circle', tint: 'green' },
  rejected: { icon: 'close-circle', tint: 'red' },
  cancelled: { icon: 'remove-circle', tint: 'gray' },
};
