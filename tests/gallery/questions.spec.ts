import { expect } from '@playwright/test';

import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { openService } from '@tests/support/browser/services';
import { unavailableFunctions } from '@tests/support/functionsServer';

const SAMPLE_QUESTIONS = {
  en: ['A quiet room', 'Could one meeting room be kept for focused work?'],
  ru: ['Тихая комната', 'Можно ли выделить одну переговорную для работы в тишине?'],
} as const;

test('own questions', async ({ page, locale, texts, signInAs, captureScreen }) => {
  const { common, questions } = texts;
  const [subject, body] = SAMPLE_QUESTIONS[locale === 'ru' ? 'ru' : 'en'];
  await signInAs();
  await openService(page, questions.own.title, common.tabs.Services);
  await captureScreen('questions-own');

  await getButton(page, new RegExp(questions.status.answered)).click();
  await captureScreen('question-answered');

  await getButton(page, common.back).click();
  await getButton(page, questions.own.ask).click();
  await fillField(page, questions.form.subject, subject);
  await fillField(page, questions.form.body, body);
  await page.getByRole('switch').click();
  await captureScreen('question-form');

  await getButton(page, questions.form.submit).click();
  await expect(getVisibleText(page, questions.success.title)).toBeVisible();
  await captureScreen('question-success');

  await getButton(page, questions.success.open).click();
  await captureScreen('question-waiting');
});

test('questions inbox', async ({ page, texts: { common, questions }, signInAs, captureScreen }) => {
  await signInAs('manager');
  await openService(page, questions.inbox.title, common.tabs.Services);
  await expect(getButton(page, /Will salaries/)).toBeVisible();
  await captureScreen('questions-inbox');

  await getButton(page, /Will salaries/).click();
  await expect(getButton(page, questions.answer.submit)).toBeVisible();
  await captureScreen('question-answer-form');
});

test('questions @state', async ({ page, signInAs, captureScreen }) => {
  await signInAs('manager');
  await openService(page, 'Questions inbox');
  await openTab(page, 'Unanswered');
  unavailableFunctions.add('listQuestions');
  await page.getByRole('tab', { name: 'Answered', exact: true }).click();
  await captureScreen('questions-inbox-error');

  unavailableFunctions.clear();
  await getButton(page, 'Try again').click();
  await captureScreen('questions-inbox-answered');

  await getButton(page, 'Back').click();
  await getButton(page, 'My questions').click();
  await captureScreen('questions-own-empty');

  await getButton(page, 'Ask a question').last().click();
  await fillField(page, 'Subject', 'A subject that goes on and on. '.repeat(4));
  await getButton(page, 'Send question').click();
  await captureScreen('question-form-errors');
});
