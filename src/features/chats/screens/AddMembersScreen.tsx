import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import type { ScreenProps } from '@/shared/routes';

import { addGroupMembers } from '../api/chatsApi';
import { ChatPlaceholder } from '../components/conversation/ChatPlaceholder';
import { MemberPicker } from '../components/group/MemberPicker';
import { useChatResource } from '../hooks/useChatSync';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>) {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const resource = useChatResource(chatId);
  const addition = useAction(async (memberIds: string[]) => {
    await addGroupMembers({ chatId, memberIds });
    if (navigation.isFocused()) navigation.goBack();
  });

  if (!resource.data) return <ChatPlaceholder resource={resource} />;
  return (
    <MemberPicker
      title={t('chats.group.addMembers')}
      hint={t('chats.group.addHint')}
      memberIds={resource.data.memberIds}
      getSubmitLabel={(selectedCount) => t('chats.group.addSelected', { selectedCount })}
      isSubmitting={addition.isRunning}
      onSubmit={addition.run}
    />
  );
}
