import { randomUUID } from 'node:crypto';

import {
  QUESTION_BODY_MAX_LENGTH,
  QUESTION_MAX_SENDS_PER_DAY,
  QUESTION_SUBJECT_MAX_LENGTH,
  type QuestionStatus,
} from '@domain/questions';
import { questionCallables } from '@functions/questions';
import { db, pushGateway, readCollection, readDocument } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { createTestQuestion } from '@tests/support/questions';

const { answerQuestion, countUnansweredQuestions, getQuestion, listQuestions } = questionCallables;

let author: TestEmployee;
let manager: TestEmployee;

beforeEach(async () => {
  author = await createTestEmployee();
  manager = await createTestEmployee({ role: 'manager' });
});

function listInbox(status: QuestionStatus = 'sent') {
  return callFunction(listQuestions, manager, { status, limitCount: 20 });
}

function sendAnswer(questionId: string, answer = 'Yes, next month.', caller = manager) {
  return callFunction(answerQuestion, caller, { questionId, answer });
}

describe('sendQuestion', () => {
  it('accepts a subject and a body at their limits', async () => {
    const subject = '🚲'.repeat(QUESTION_SUBJECT_MAX_LENGTH);
    const body = '🚲'.repeat(QUESTION_BODY_MAX_LENGTH);

    await createTestQuestion(author, { subject, body });

    expect(await readCollection('questions')).toMatchObject([{ subject, body, status: 'sent' }]);
  });

  it.each([
    ['a blank subject', { subject: ' ' }],
    ['a subject over the limit', { subject: 'a'.repeat(QUESTION_SUBJECT_MAX_LENGTH + 1) }],
    ['a body over the limit', { body: 'a'.repeat(QUESTION_BODY_MAX_LENGTH + 1) }],
  ])('refuses %s', async (_description, fields) => {
    await expect(createTestQuestion(author, fields)).rejects.toMatchObject(
      matchReason('invalidInput'),
    );
  });

  it('creates one question for a retry', async () => {
    const questionId = await createTestQuestion(author);

    await createTestQuestion(author, { questionId });

    expect(await readCollection('questions')).toHaveLength(1);
  });

  it('refuses an anonymous retry of a question that was stored signed', async () => {
    const questionId = await createTestQuestion(author);

    await expect(createTestQuestion(author, { questionId, anonymous: true })).rejects.toMatchObject(
      matchReason('questionAlreadySent'),
    );
  });

  it("refuses the id of another employee's question", async () => {
    const questionId = await createTestQuestion(author);

    await expect(createTestQuestion(manager, { questionId })).rejects.toMatchObject(
      matchReason('permissionDenied'),
    );
  });

  it('refuses a question past the daily limit', async () => {
    for (let count = 0; count < QUESTION_MAX_SENDS_PER_DAY; count++)
      await createTestQuestion(author);

    await expect(createTestQuestion(author)).rejects.toMatchObject(matchReason('rateLimited'));
  });
});

describe('the inbox', () => {
  it('names the author of a signed question', async () => {
    await createTestQuestion(author);

    expect(await listInbox()).toMatchObject([{ authorId: author.id }]);
  });

  it('returns an anonymous question without its author and time of day', async () => {
    const questionId = await createTestQuestion(author, { anonymous: true });
    const expectedQuestion = {
      id: questionId,
      authorId: null,
      anonymous: true,
      subject: 'Bicycle parking',
      body: 'Could we have a covered rack?',
      status: 'sent',
      createdOn: expect.stringMatching(/^\d{4}-\d{2}-\d{2}$/),
      answer: null,
      answeredBy: null,
      answeredAt: null,
    };

    expect(await listInbox()).toEqual([expectedQuestion]);
    expect(await callFunction(getQuestion, manager, { questionId })).toEqual(expectedQuestion);
  });

  it('orders the questions of one day by id, not by time', async () => {
    const sortedIds = [randomUUID(), randomUUID(), randomUUID()].sort();
    for (const questionId of sortedIds.toReversed())
      await createTestQuestion(author, { questionId });

    expect((await listInbox()).map(({ id }) => id)).toEqual(sortedIds);
  });

  it('lists the oldest day first', async () => {
    const newerId = await createTestQuestion(author);
    const olderId = await createTestQuestion(author);
    await db.doc(`questions/${olderId}`).update({ createdOn: '2020-01-01' });

    expect(await listInbox()).toMatchObject([{ id: olderId }, { id: newerId }]);
  });

  it('counts only unanswered questions', async () => {
    await createTestQuestion(author);
    await sendAnswer(await createTestQuestion(author));

    expect(await callFunction(countUnansweredQuestions, manager, null)).toBe(1);
  });
});

describe('answerQuestion', () => {
  it('moves the question to the answered list', async () => {
    await sendAnswer(await createTestQuestion(author));

    expect(await listInbox('sent')).toEqual([]);
    expect(await listInbox('answered')).toMatchObject([
      { answer: 'Yes, next month.', answeredBy: manager.id },
    ]);
  });

  it('notifies an anonymous author once, also when retried', async () => {
    const questionId = await createTestQuestion(author, { anonymous: true });

    await sendAnswer(questionId);
    await sendAnswer(questionId);

    expect(pushGateway.sentPushes).toMatchObject([
      { employeeId: author.id, payload: { type: 'questionAnswered', targetId: questionId } },
    ]);
  });

  it('stores one of two simultaneous answers and refuses the other', async () => {
    const questionId = await createTestQuestion(author);
    const otherManager = await createTestEmployee({ role: 'manager' });

    const results = await Promise.allSettled([
      sendAnswer(questionId, 'Yes'),
      sendAnswer(questionId, 'No', otherManager),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: matchReason('questionAlreadyAnswered') },
    ]);
    expect(await readDocument(`questions/${questionId}`)).toMatchObject({
      answer: results[0].status === 'fulfilled' ? 'Yes' : 'No',
    });
  });

  it('reports an unknown question', async () => {
    await expect(sendAnswer(randomUUID())).rejects.toMatchObject(matchReason('notFound'));
  });
});
