import { screen } from '@testing-library/react-native';

import { QUESTION_SUBJECT_MAX_LENGTH } from '@domain/questions';
import { answerQuestion } from '@functions/questions/answerQuestion';
import { readCollection } from '@tests/support/backend';
import { callFunction } from '@tests/support/callFunction';
import { createTestEmployee } from '@tests/support/employees';
import { device, setWindowSize } from '@tests/support/phone/device';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/phone/renderApp';
import { createTestQuestion } from '@tests/support/questions';

describe('question form', () => {
  beforeEach(async () => {
    await renderApp(await createTestEmployee());
    await openTab('Services');
    await pressButton(/Ask management/);
    await fillField('Subject', 'Bicycle parking');
    await fillField('Your question', 'Could we have a covered rack?');
  });

  it('sends an anonymous question', async () => {
    await pressControl('switch', 'Ask anonymously');

    await pressButton('Send question');

    expect(await screen.findByText('Question sent')).toBeOnTheScreen();
    expect(await readCollection('questions')).toMatchObject([{ anonymous: true }]);
  });

  it('offers notifications once the question is sent', async () => {
    device.notificationPermission = 'undetermined';

    await pressButton('Send question');

    expect(await screen.findByText('Turn on notifications')).toBeOnTheScreen();
  });

  it('refuses a subject over the limit', async () => {
    await fillField('Subject', 'a'.repeat(QUESTION_SUBJECT_MAX_LENGTH + 1));

    await pressButton('Send question');

    expect(await screen.findByText('The text is too long')).toBeOnTheScreen();
  });

  it('asks before discarding the text', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('questions inbox', () => {
  async function typeAnswer() {
    const questionId = await createTestQuestion(await createTestEmployee());
    await renderApp(await createTestEmployee({ role: 'manager' }));
    await openTab('Services');
    await pressButton(/Questions inbox/);
    await pressButton(/Bicycle parking/);
    await fillField('Your answer', 'Yes, next month.');
    return questionId;
  }

  it.each([
    { device: 'phone', width: 390 },
    { device: 'tablet', width: 1180 },
  ])('removes an answered question from the list on a $device', async ({ width }) => {
    setWindowSize(width, 820);
    await typeAnswer();

    await pressButton('Send answer');

    expect(await screen.findByText('All questions answered')).toBeOnTheScreen();
  });

  it('shows the answer that came first and keeps the typed one', async () => {
    const questionId = await typeAnswer();
    const otherManager = await createTestEmployee({ role: 'manager' });
    await callFunction(answerQuestion, otherManager, { questionId, answer: 'Already ordered.' });

    await pressButton('Send answer');

    expect(await screen.findByText('Already ordered.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Yes, next month.');
  });
});
