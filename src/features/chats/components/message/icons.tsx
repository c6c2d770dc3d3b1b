import type { ForegroundColor } from '@/shared/theme';
import { Icon, type IconName } from '@/shared/ui';
import type { Attachment } from '@domain/messages';

import type { MessageStatus } from '../../history/messageRows';

export const ATTACHMENT_ICONS: Record<Attachment['kind'], IconName> = {
  photo: 'image-outline',
  document: 'document-text-outline',
};

const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: ForegroundColor }> = {
  pending: { name: 'time-outline', color: 'muted' },
  failed: { name: 'alert-circle', color: 'accent' },
  sent: { name: 'checkmark', color: 'muted' },
  read: { name: 'checkmark-done', color: 'link' },
};

export function StatusIcon({ status, size }: { status: MessageStatus; size: number }) {
  return <Icon {...STATUS_ICONS[status]} size={size} />;
}
