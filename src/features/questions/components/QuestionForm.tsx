import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/features/notifications';
import { FieldMessage, FormContent, FormField, FormTextField, useAppForm } from '@/shared/forms';
import { useAppNavigation } from '@/shared/routes';
import { Button, IconBox, RowGroup, SuccessState, SwitchRow } from '@/shared/ui';
import {
  QUESTION_BODY_MAX_LENGTH,
  QUESTION_SUBJECT_MAX_LENGTH,
  sendQuestionSchema,
} from '@domain/questions';

import { sendQuestion } from '../api/questionsApi';

export function QuestionForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [questionId] = useState(randomUUID);
  const form = useAppForm({
    schema: sendQuestionSchema,
    defaultValues: { questionId, subject: '', body: '', anonymous: false },
    onSubmit: sendQuestion,
  });

  if (form.formState.isSubmitSuccessful) {
    return (
      <SuccessState
        icon="paper-plane"
        tint="violet"
        title={t('questions.success.title')}
        description={t('questions.success.description')}
        action={{
          label: t('questions.success.open'),
          onPress: () => navigation.replace('Question', { questionId }),
        }}
      >
        <NotificationPermissionBanner />
      </SuccessState>
    );
  }

  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button
          label={t('questions.form.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="subject"
        label={t('questions.form.subject')}
        labelVariant="overline"
        placeholder={t('questions.form.subjectPlaceholder')}
        maxLength={QUESTION_SUBJECT_MAX_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('questions.form.body')}
        labelVariant="overline"
        placeholder={t('questions.form.bodyPlaceholder')}
        maxLength={QUESTION_BODY_MAX_LENGTH}
        multiline
      />
      <FormField control={form.control} name="anonymous">
        {(field) => (
          <>
            <RowGroup>
              <SwitchRow
                {...field}
                leading={<IconBox name="eye-off" tint="violet" size="small" />}
                title={t('questions.form.anonymous')}
              />
            </RowGroup>
            <FieldMessage
              error={undefined}
              hint={t(field.value ? 'questions.form.anonymousHint' : 'questions.form.signedHint')}
            />
          </>
        )}
      </FormField>
    </FormContent>
  );
}
