import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { Banner, Header, OfflineBanner, ResourceView, Screen, ScrollContent } from '@/shared/ui';

import { QuestionDetails } from '../components/QuestionDetails';
import { useOwnQuestion } from '../hooks/useOwnQuestions';

export function QuestionScreen({ route }: ScreenProps<'Question'>) {
  const { t } = useTranslation();
  const resource = useOwnQuestion(route.params.questionId);
  return (
    <Screen>
      <Header title={t('questions.title')} />
      <ResourceView resource={resource}>
        {(question) => (
          <ScrollContent>
            <OfflineBanner />
            <QuestionDetails question={question} />
            {question.status === 'sent' && (
              <Banner
                icon="hourglass"
                tint="blue"
                title={t('questions.own.waiting')}
                description={t('questions.success.description')}
              />
            )}
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}
