import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { Header, IconButton, ResourceList, Screen } from '@/shared/ui';
import type { Chat, ChatMember } from '@domain/chats';

import { GroupSummary } from './GroupSummary';
import { MemberMenu } from './MemberMenu';
import { AdminChip, MemberRow } from './MemberRow';
import { RenameGroupSheet } from './RenameGroupSheet';
import { subscribeToAdmins } from '../../api/chatsApi';
import { useChatListStore } from '../../store/chatListStore';

export function GroupInfo({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentEmployee().id;
  const isAdmin = useChatListStore((state) => state.membershipsByChatId[chat.id]?.isAdmin ?? false);
  const admins = useSubscription<ChatMember[]>(
    useCallback((observer) => subscribeToAdmins(chat.id, observer), [chat.id]),
  );
  const members = useMemo(() => chat.memberIds.map((id) => ({ id })), [chat.memberIds]);
  const [isRenaming, setIsRenaming] = useState(false);
  const [menuMemberId, setMenuMemberId] = useState<string>();

  function openContact(employeeId: string) {
    navigation.navigate('Contact', { employeeId });
  }

  return (
    <Screen>
      <Header
        title={t('chats.group.infoTitle')}
        actions={
          isAdmin && (
            <IconButton
              icon="create-outline"
              label={t('chats.group.rename')}
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      <ResourceList
        resource={{ ...admins, data: members }}
        layout="rows"
        header={<GroupSummary chat={chat} isAdmin={isAdmin} />}
        empty={<></>}
        renderItem={({ id }) => (
          <MemberRow
            employeeId={id}
            trailing={admins.data?.some((admin) => admin.employeeId === id) && <AdminChip />}
            onPress={() => (isAdmin && id !== userId ? setMenuMemberId(id) : openContact(id))}
          />
        )}
      />
      {isRenaming && <RenameGroupSheet chat={chat} onClose={() => setIsRenaming(false)} />}
      {menuMemberId !== undefined && (
        <MemberMenu
          chatId={chat.id}
          memberId={menuMemberId}
          onOpenContact={() => openContact(menuMemberId)}
          onClose={() => setMenuMemberId(undefined)}
        />
      )}
    </Screen>
  );
}
