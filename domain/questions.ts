import { z } from 'zod';

import { createLineSchema, createRequiredTextSchema, idSchema, newIdSchema } from './fields';
import { instantSchema } from './instants';

export type QuestionErrorReason = 'questionAlreadySent' | 'questionAlreadyAnswered';

export const QUESTION_SUBJECT_MAX_LENGTH = 120;
export const QUESTION_BODY_MAX_LENGTH = 2000;
export const ANSWER_MAX_LENGTH = 4000;
export const QUESTION_MAX_SENDS_PER_DAY = 20;
export const QUESTION_LIST_MAX_COUNT = 1000;

export const questionStatusSchema = z.enum(['sent', 'answered']);
export type QuestionStatus = z.infer<typeof questionStatusSchema>;

/** What a manager receives: no time of day, and no `authorId` for an anonymous question. */
export const inboxQuestionSchema = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  anonymous: z.boolean(),
  subject: z.string(),
  body: z.string(),
  status: questionStatusSchema,
  /** `YYYY-MM-DD` in the company's time zone. */
  createdOn: z.string(),
  answer: z.string().nullable(),
  answeredBy: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
});
export type InboxQuestion = z.infer<typeof inboxQuestionSchema>;

/** `questions/{id}`, which only its author reads. */
export const questionSchema = inboxQuestionSchema.extend({
  authorId: z.string(),
  createdAt: instantSchema,
});
export type Question = z.infer<typeof questionSchema>;

export const sendQuestionSchema = z.object({
  questionId: newIdSchema,
  subject: createLineSchema(QUESTION_SUBJECT_MAX_LENGTH),
  body: createRequiredTextSchema(QUESTION_BODY_MAX_LENGTH),
  anonymous: z.boolean(),
});
export type SendQuestionInput = z.infer<typeof sendQuestionSchema>;

export const listQuestionsSchema = z.object({
  status: questionStatusSchema,
  limitCount: z.int().min(1).max(QUESTION_LIST_MAX_COUNT),
});
export type ListQuestionsInput = z.infer<typeof listQuestionsSchema>;

export const getQuestionSchema = z.object({ questionId: idSchema });
export type GetQuestionInput = z.infer<typeof getQuestionSchema>;

export const answerQuestionSchema = getQuestionSchema.extend({
  answer: createRequiredTextSchema(ANSWER_MAX_LENGTH),
});
export type AnswerQuestionInput = z.infer<typeof answerQuestionSchema>;
