import { AnswerQuestionScreen } from './screens/AnswerQuestionScreen';
import { MyQuestionsScreen } from './screens/MyQuestionsScreen';
import { QuestionFormScreen } from './screens/QuestionFormScreen';
import { QuestionInboxScreen } from './screens/QuestionInboxScreen';
import { QuestionScreen } from './screens/QuestionScreen';

export { QuestionInboxRow } from './components/QuestionInboxRow';

export const questionScreens = {
  AnswerQuestion: AnswerQuestionScreen,
  MyQuestions: MyQuestionsScreen,
  Question: QuestionScreen,
  QuestionForm: QuestionFormScreen,
  QuestionInbox: QuestionInboxScreen,
};
