import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/shared/forms';
import { Button, Sheet } from '@/shared/ui';
import { type Chat, groupTitleSchema } from '@domain/chats';

import { GroupTitleField } from './GroupTitleField';
import { renameGroup } from '../../api/chatsApi';

interface RenameGroupProps {
  chat: Chat;
  onClose: () => void;
}

function RenameGroupForm({ chat, onClose }: RenameGroupProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: groupTitleSchema,
    defaultValues: { title: chat.title ?? '' },
    async onSubmit({ title }) {
      await renameGroup({ chatId: chat.id, title });
      onClose();
    },
  });

  return (
    <>
      <GroupTitleField control={form.control} onSubmit={form.submit} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function RenameGroupSheet(props: RenameGroupProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('chats.group.rename')} onClose={props.onClose}>
      <RenameGroupForm {...props} />
    </Sheet>
  );
}
