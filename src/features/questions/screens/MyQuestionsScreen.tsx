import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import { EmptyState, Header, IconButton, ResourceList, Screen } from '@/shared/ui';

import { QuestionCard } from '../components/QuestionCard';
import { useOwnQuestions } from '../hooks/useOwnQuestions';

export function MyQuestionsScreen({ navigation }: ScreenProps<'MyQuestions'>) {
  const { t } = useTranslation();
  const questions = useOwnQuestions();
  const askAction = {
    label: t('questions.own.ask'),
    onPress: () => navigation.navigate('QuestionForm'),
  };

  return (
    <Screen>
      <Header title={t('questions.own.title')} actions={<IconButton icon="add" {...askAction} />} />
      <ResourceList
        resource={questions}
        empty={
          <EmptyState
            icon="chatbox-ellipses-outline"
            tint="violet"
            title={t('questions.own.empty.title')}
            description={t('questions.own.empty.description')}
            action={askAction}
          />
        }
        renderItem={(question) => (
          <QuestionCard
            question={question}
            onPress={(questionId) => navigation.navigate('Question', { questionId })}
          />
        )}
      />
    </Screen>
  );
}
