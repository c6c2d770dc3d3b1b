import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import {
  EmptyState,
  Header,
  ResourceList,
  Screen,
  SplitView,
  Tabs,
  useSplitSelection,
} from '@/shared/ui';
import { type QuestionStatus, questionStatusSchema } from '@domain/questions';

import { AnswerQuestionView } from '../components/AnswerQuestionView';
import { QuestionCard } from '../components/QuestionCard';
import { useQuestionInbox } from '../hooks/useQuestionInbox';

export function QuestionInboxScreen({ navigation }: ScreenProps<'QuestionInbox'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QuestionStatus>('sent');
  const questions = useQuestionInbox(status);
  const selection = useSplitSelection(
    useCallback(
      (questionId) => navigation.navigate('AnswerQuestion', { questionId }),
      [navigation],
    ),
  );

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="mail-open-outline"
          tint="violet"
          title={t('questions.inbox.placeholder.title')}
          description={t('questions.inbox.placeholder.description')}
        />
      }
      renderDetail={(questionId) => (
        <AnswerQuestionView questionId={questionId} onAnswered={questions.refresh} />
      )}
    >
      <Screen>
        <Header title={t('questions.inbox.title')}>
          <Tabs
            options={questionStatusSchema.options.map((value) => ({
              value,
              label: t(`questions.inbox.tabs.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </Header>
        <ResourceList
          resource={questions}
          scrollResetKey={status}
          empty={
            <EmptyState
              icon="checkmark-done-outline"
              tint="green"
              title={t(`questions.inbox.empty.${status}.title`)}
              description={t(`questions.inbox.empty.${status}.description`)}
            />
          }
          renderItem={(question) => (
            <QuestionCard
              question={question}
              isSelected={question.id === selection.selectedId}
              onPress={selection.selectItem}
            />
          )}
        />
      </Screen>
    </SplitView>
  );
}
