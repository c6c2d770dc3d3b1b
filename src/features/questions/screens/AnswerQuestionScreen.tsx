import type { ScreenProps } from '@/shared/routes';

import { AnswerQuestionView } from '../components/AnswerQuestionView';

export function AnswerQuestionScreen({ route }: ScreenProps<'AnswerQuestion'>) {
  return <AnswerQuestionView questionId={route.params.questionId} />;
}
