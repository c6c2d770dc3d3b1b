import { randomUUID } from 'node:crypto';

import type { Employee } from '@domain/employees';
import type { SendQuestionInput } from '@domain/questions';
import { sendQuestion } from '@functions/questions/sendQuestion';

import { callFunction } from './callFunction';

/** Sends a question and returns its id. */
export async function createTestQuestion(
  author: Employee,
  fields: Partial<SendQuestionInput> = {},
): Promise<string> {
  const input = {
    questionId: randomUUID(),
    subject: 'Bicycle parking',
    body: 'Could we have a covered rack?',
    anonymous: false,
    ...fields,
  };
  await callFunction(sendQuestion, author, input);
  return input.questionId;
}
