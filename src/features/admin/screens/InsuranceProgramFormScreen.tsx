import { randomUUID } from 'expo-crypto';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { FormTextField, SaveFormContent, useSaveForm } from '@/shared/forms';
import type { ScreenProps } from '@/shared/routes';
import { useCompany } from '@/shared/session';
import { confirmAction, Header, IconButton, Screen, useGoBack } from '@/shared/ui';
import {
  PROGRAM_DESCRIPTION_MAX_LENGTH,
  PROGRAM_NAME_MAX_LENGTH,
  saveInsuranceProgramSchema,
} from '@domain/admin';
import { localeSchema } from '@domain/employees';

import { deleteInsuranceProgram, saveInsuranceProgram } from '../api/companyApi';

export function InsuranceProgramFormScreen({ route }: ScreenProps<'InsuranceProgramForm'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const program = useCompany()?.insurancePrograms.find(({ id }) => id === route.params.programId);
  const form = useSaveForm({
    schema: saveInsuranceProgramSchema,
    defaultValues: program ?? {
      id: randomUUID(),
      name: { ru: '', en: '' },
      description: { ru: '', en: '' },
    },
    onSubmit: saveInsuranceProgram,
  });

  const deleteProgram = useAction(async (id: string) => {
    await deleteInsuranceProgram({ id });
    goBack();
  });

  function confirmDeletion(id: string) {
    confirmAction({
      title: t('admin.programs.deleteTitle'),
      message: t('admin.programs.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteProgram.run(id),
    });
  }

  return (
    <Screen>
      <Header
        title={t('admin.programs.formTitle')}
        actions={
          program && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              isDisabled={deleteProgram.isRunning}
              onPress={() => confirmDeletion(program.id)}
            />
          )
        }
      />
      <SaveFormContent
        form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !deleteProgram.isRunning }}
      >
        {localeSchema.options.map((locale) => (
          <Fragment key={locale}>
            <FormTextField
              control={form.control}
              name={`name.${locale}`}
              label={t(`admin.programs.name.${locale}`)}
              maxLength={PROGRAM_NAME_MAX_LENGTH}
            />
            <FormTextField
              control={form.control}
              name={`description.${locale}`}
              label={t(`admin.programs.description.${locale}`)}
              maxLength={PROGRAM_DESCRIPTION_MAX_LENGTH}
              multiline
            />
          </Fragment>
        ))}
      </SaveFormContent>
    </Screen>
  );
}
