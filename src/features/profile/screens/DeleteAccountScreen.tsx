import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { FormContent, FormPasswordField, useAppForm } from '@/shared/forms';
import { useCurrentEmployee } from '@/shared/session';
import { Button, confirmAction, Header, IconBox, ListRow, RowGroup, Screen } from '@/shared/ui';
import { currentPasswordSchema } from '@domain/accounts';

import { deleteAccount } from '../api/accountApi';

const deleteAccountSchema = z.object({ password: currentPasswordSchema });

const CONSEQUENCES = [
  { topic: 'erased', name: 'trash', tint: 'red' },
  { topic: 'hrRecords', name: 'folder', tint: 'blue' },
  { topic: 'messages', name: 'chatbubbles', tint: 'violet' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { approved } = useCurrentEmployee();
  // An unapproved account has no requests or messages.
  const consequences = CONSEQUENCES.filter(({ topic }) => approved || topic === 'erased');
  const form = useAppForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    errorFields: { passwordIncorrect: 'password' },
    async onSubmit({ password }) {
      await deleteAccount(password);
      showToast('success', t('profile.deleteAccount.deleted'));
    },
  });

  const { run: confirmDeletion } = useAction(async () => {
    if (!(await form.trigger('password', { shouldFocus: true }))) return;
    confirmAction({
      title: t('profile.deleteAccount.confirmTitle'),
      message: t('profile.deleteAccount.confirmMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: form.submit,
    });
  });

  return (
    <Screen>
      <Header title={t('profile.deleteAccount.title')} />
      <FormContent
        hasUnsavedChanges={false}
        footer={
          <Button
            label={t('profile.deleteAccount.title')}
            isLoading={form.isSubmitting}
            onPress={confirmDeletion}
          />
        }
      >
        <RowGroup>
          {consequences.map(({ topic, ...icon }) => (
            <ListRow
              key={topic}
              leading={<IconBox {...icon} />}
              title={t(`profile.deleteAccount.${topic}.title`)}
              subtitle={t(`profile.deleteAccount.${topic}.description`)}
            />
          ))}
        </RowGroup>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('profile.currentPassword')}
          onSubmitEditing={confirmDeletion}
        />
      </FormContent>
    </Screen>
  );
}
