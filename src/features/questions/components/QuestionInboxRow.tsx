import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { CountRow, IconBox } from '@/shared/ui';

import { countUnansweredQuestions } from '../api/questionsApi';

export function QuestionInboxRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CountRow
      leading={<IconBox name="mail-unread" tint="violet" />}
      title={t('questions.inbox.title')}
      subtitle={t('questions.inbox.subtitle')}
      fetchCount={countUnansweredQuestions}
      onPress={() => navigation.navigate('QuestionInbox')}
    />
  );
}
