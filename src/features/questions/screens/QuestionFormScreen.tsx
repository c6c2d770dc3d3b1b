import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/shared/ui';

import { QuestionForm } from '../components/QuestionForm';

export function QuestionFormScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('services.question.title')} />
      <QuestionForm />
    </Screen>
  );
}
