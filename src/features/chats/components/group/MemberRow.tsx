import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactAvatar, useContact } from '@/features/contacts';
import { Chip, ListRow } from '@/shared/ui';

interface MemberRowProps {
  employeeId: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function MemberRow({ employeeId, trailing, onPress }: MemberRowProps) {
  const contact = useContact(employeeId);
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} size={40} />}
      title={contact?.fullName ?? '…'}
      subtitle={contact?.position}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

export function AdminChip() {
  const { t } = useTranslation();
  return <Chip label={t('chats.group.admin')} tint="violet" />;
}
