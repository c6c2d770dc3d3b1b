import { screen } from '@testing-library/react-native';

import { addTestMessage } from '@tests/support/chats';
import { findMessage, renderDirectChat } from '@tests/support/phone/chats';
import { user } from '@tests/support/phone/renderApp';

// An element gets a new props object each time that its component renders.
describe('an open chat', () => {
  it('renders no unchanged row for a new message', async () => {
    const { colleague, chatId } = await renderDirectChat([{ text: 'First' }, { isOwn: true }]);
    await screen.findByLabelText(/^Read, /);
    const expectedProps = screen.getByLabelText(/^Read, /).props;

    await addTestMessage(chatId, colleague, { text: 'Third' });
    await findMessage('Third');

    expect(screen.getByLabelText(/^Read, /).props === expectedProps).toBe(true);
  });

  it('renders no row for a keystroke', async () => {
    await renderDirectChat([{ isOwn: true }]);
    const expectedProps = (await screen.findByLabelText(/^Read, /)).props;

    await user.type(screen.getByLabelText('Message'), 'Hi');

    expect(screen.getByLabelText(/^Read, /).props === expectedProps).toBe(true);
  });
});
