import { useTranslation } from 'react-i18next';

import { getErrorReason } from '@/shared/errors';
import { showToast } from '@/shared/feedback';
import { FormContent, FormTextField, useAppForm } from '@/shared/forms';
import { Button, useGoBack } from '@/shared/ui';
import { ANSWER_MAX_LENGTH, answerQuestionSchema, type InboxQuestion } from '@domain/questions';

import { QuestionDetails } from './QuestionDetails';
import { answerQuestion } from '../api/questionsApi';

interface AnswerFormProps {
  question: InboxQuestion;
  /** Runs once the question has an answer: this manager's, or another's that came first. */
  onAnswered: () => void;
}

export function AnswerForm({ question, onAnswered }: AnswerFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useAppForm({
    schema: answerQuestionSchema,
    defaultValues: { questionId: question.id, answer: '' },
    async onSubmit(input) {
      await answerQuestion(input).catch((error: unknown) => {
        if (getErrorReason(error) === 'questionAlreadyAnswered') onAnswered();
        throw error;
      });
      showToast('success', t('questions.answer.sent'));
      onAnswered();
      goBack();
    },
  });
  const isUnanswered = question.status === 'sent';

  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        isUnanswered ? (
          <Button
            label={t('questions.answer.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        ) : (
          <Button label={t('common.close')} variant="neutral" onPress={goBack} />
        )
      }
    >
      <QuestionDetails question={question} />
      {(isUnanswered || form.formState.isDirty) && (
        <FormTextField
          control={form.control}
          name="answer"
          label={t('questions.answer.label')}
          labelVariant="overline"
          hint={t(isUnanswered ? 'questions.answer.hint' : 'errors.questionAlreadyAnswered')}
          maxLength={ANSWER_MAX_LENGTH}
          multiline
        />
      )}
    </FormContent>
  );
}
