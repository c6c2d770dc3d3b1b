import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { getDirectChatId } from '@domain/chats';

import { MemberPicker } from '../components/group/MemberPicker';
import { useShowNewChat } from '../hooks/useShowNewChat';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const userId = useCurrentEmployee().id;
  const showNewChat = useShowNewChat();

  function handleSubmit(memberIds: string[]) {
    const [peerId] = memberIds;
    if (memberIds.length > 1) navigation.navigate('NewGroup', { memberIds });
    else if (peerId) showNewChat({ chatId: getDirectChatId(userId, peerId), peerId });
  }

  return (
    <MemberPicker
      title={t('chats.picker.title')}
      hint={t('chats.picker.hint')}
      memberIds={[userId]}
      getSubmitLabel={(selectedCount) =>
        selectedCount > 1
          ? t('chats.picker.continueToGroup', { selectedCount })
          : t('chats.picker.openDirect')
      }
      onSubmit={handleSubmit}
    />
  );
}
