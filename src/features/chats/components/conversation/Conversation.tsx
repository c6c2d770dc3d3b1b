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
      <ConversationHeader
        chat={chat}
        queryText={search.queryText}
        onQueryChange={search.setQueryText}
      />
      <ConversationBody
        rows={rows}
        history={history}
        query={search.query}
        matchIds={search.matchIds}
        matchTarget={search.scrollTarget}
        quoteTarget={quoteTarget}
      />
      <ConversationFooter chat={chat} rows={rows} search={search} />
      {overlay && <MessageOverlay {...overlay} chat={chat} rows={rows} onClose={closeOverlay} />}
    </MessageActionsContext>
  );
}
