import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '@/shared/theme';
import { useBottomInset } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { ConversationBody } from './ConversationBody';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { MessageActionsContext, useMessageActionsState } from '../../hooks/useMessageActions';
import { useMessageHistory } from '../../hooks/useMessageHistory';
import { useMessageRows } from '../../hooks/useMessageRows';
import { useMessageSearch } from '../../hooks/useMessageSearch';
import { useOpenChat } from '../../hooks/useOpenChat';
import { useReactions } from '../../hooks/useReactions';
import { MessageOverlay } from '../overlays/MessageOverlay';

export function Conversation({ chat }: { chat: Chat }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const history = useMessageHistory(chat.id);
  const search = useMessageSearch(history);
  const { rows, toggleReaction } = useReactions(chat.id, useMessageRows(chat.id, history));
  const { actions, quoteTarget, overlay, closeOverlay } = useMessageActionsState(
    chat,
    history,
    toggleReaction,
  );
  useOpenChat(chat.id, history.messages.at(-1)?.createdAt);

  return (
    <MessageActionsContext value={actions}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}
      >
        <ConversationHeader chat={chat} search={search} />
        <ConversationBody rows={rows} history={history} search={search} quoteTarget={quoteTarget} />
        <ConversationFooter chat={chat} rows={rows} search={search} />
      </KeyboardAvoidingView>
      {overlay && <MessageOverlay {...overlay} chat={chat} rows={rows} onClose={closeOverlay} />}
    </MessageActionsContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.chatBackground },
}));
