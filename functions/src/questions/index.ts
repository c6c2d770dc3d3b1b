import { answerQuestion } from './answerQuestion';
import { countUnansweredQuestions, getQuestion, listQuestions } from './questionInbox';
import { sendQuestion } from './sendQuestion';

export const questionCallables = {
  answerQuestion,
  countUnansweredQuestions,
  getQuestion,
  listQuestions,
  sendQuestion,
};
