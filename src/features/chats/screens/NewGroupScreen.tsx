import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, useAppForm } from '@/shared/forms';
import type { ScreenProps } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { Button, Header, RowGroup, Screen, Section } from '@/shared/ui';
import { groupTitleSchema } from '@domain/chats';

import { createGroup } from '../api/chatsApi';
import { GroupTitleField } from '../components/group/GroupTitleField';
import { AdminChip, MemberRow } from '../components/group/MemberRow';
import { useShowNewChat } from '../hooks/useShowNewChat';
import { waitForChat } from '../store/chatListStore';

export function NewGroupScreen({ navigation, route }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const { memberIds } = route.params;
  const userId = useCurrentEmployee().id;
  const [chatId] = useState(randomUUID);
  const showNewChat = useShowNewChat();
  const form = useAppForm({
    schema: groupTitleSchema,
    defaultValues: { title: '' },
    async onSubmit({ title }) {
      await createGroup({ chatId, title, memberIds });
      await waitForChat(chatId);
      if (navigation.isFocused()) showNewChat({ chatId });
    },
  });

  return (
    <Screen>
      <Header title={t('chats.group.newTitle')} />
      <FormContent
        hasUnsavedChanges={form.hasUnsavedChanges}
        footer={
          <Button
            label={t('chats.group.create')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        <GroupTitleField control={form.control} onSubmit={form.submit} />
        <Section title={t('chats.memberCount', { count: memberIds.length + 1 })}>
          <RowGroup>
            <MemberRow employeeId={userId} trailing={<AdminChip />} />
            {memberIds.map((employeeId) => (
              <MemberRow key={employeeId} employeeId={employeeId} />
            ))}
          </RowGroup>
        </Section>
      </FormContent>
    </Screen>
  );
}
