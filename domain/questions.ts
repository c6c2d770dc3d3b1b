export type QuestionErrorReason = 'questionAlreadyAnswered';
