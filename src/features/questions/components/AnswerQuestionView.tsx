import { useTranslation } from 'react-i18next';

import { Header, ResourceView, Screen } from '@/shared/ui';

import { AnswerForm } from './AnswerForm';
import { useInboxQuestion } from '../hooks/useQuestionInbox';

interface AnswerQuestionViewProps {
  questionId: string;
  onAnswered?: () => void;
}

/** A question as a manager answers it: a screen of its own on a phone, the detail pane on a tablet. */
export function AnswerQuestionView({ questionId, onAnswered }: AnswerQuestionViewProps) {
  const { t } = useTranslation();
  const resource = useInboxQuestion(questionId);

  function handleAnswered() {
    resource.refresh();
    onAnswered?.();
  }

  return (
    <Screen>
      <Header title={t('questions.title')} />
      <ResourceView resource={resource}>
        {(question) => <AnswerForm question={question} onAnswered={handleAnswered} />}
      </ResourceView>
    </Screen>
  );
}
