import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { openMessageMenu, renderDirectChat } from '@tests/support/phone/chats';
import { setWindowSize } from '@tests/support/phone/device';

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe("Android's back button", () => {
  it('leaves a screen', async () => {
    await renderDirectChat([{}]);

    pressBackButton();

    expect(screen.queryByTestId('messageList')).not.toBeOnTheScreen();
  });

  it('closes a sheet and keeps the screen under it', async () => {
    await renderDirectChat([{ text: 'Hello' }]);
    await openMessageMenu('Hello');
    await screen.findByRole('button', { name: 'Copy' });

    pressBackButton();

    expect(screen.queryByRole('button', { name: 'Copy' })).not.toBeOnTheScreen();
    expect(screen.getByTestId('messageList')).toBeOnTheScreen();
  });

  it('returns to the list from a detail pane that fills a narrow window', async () => {
    setWindowSize(1133, 744);
    await renderDirectChat([{}]);
    setWindowSize(744, 1133);

    pressBackButton();

    expect(screen.getByTestId('chatList')).toBeOnTheScreen();
  });
});
