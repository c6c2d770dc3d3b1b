import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { showError } from '@/shared/feedback';
import { ActionSheet, confirmAction } from '@/shared/ui';

import { removeGroupMember } from '../../api/chatsApi';

interface MemberMenuProps {
  chatId: string;
  memberId: string;
  onOpenContact: () => void;
  onClose: () => void;
}

export function MemberMenu({ chatId, memberId, onOpenContact, onClose }: MemberMenuProps) {
  const { t } = useTranslation();
  const name = useContact(memberId)?.fullName ?? '';

  function confirmRemoval() {
    confirmAction({
      title: t('chats.group.removeTitle'),
      message: t('chats.group.removeMessage', { name }),
      confirmLabel: t('chats.group.removeConfirm'),
      onConfirm: () => void removeGroupMember({ chatId, memberId }).catch(showError),
    });
  }

  return (
    <ActionSheet
      title={name}
      actions={[
        { label: t('chats.group.openContact'), icon: 'person-outline', onPress: onOpenContact },
        {
          label: t('chats.group.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
      onClose={onClose}
    />
  );
}
