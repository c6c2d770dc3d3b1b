import type { Chat } from '@domain/chats';

import { MessageMenu } from './MessageMenu';
import { OriginalMessageSheet, ReactionsSheet, ReadersSheet } from './MessageSheets';
import { PhotoViewer } from './PhotoViewer';
import type { MessageRowData } from '../../history/messageRows';
import { useMessage } from '../../hooks/useMessage';
import type { MessageOverlayState } from '../../hooks/useMessageActions';

interface MessageOverlayProps extends MessageOverlayState {
  chat: Chat;
  rows: MessageRowData[];
  onClose: () => void;
}

/** Looks the message up on each render, so an open overlay follows its edit or deletion. */
export function MessageOverlay({ kind, messageId, chat, rows, onClose }: MessageOverlayProps) {
  const row = rows.find(({ message }) => message.id === messageId);
  const message = useMessage(chat.id, messageId, row?.message);
  if (!message) return null;

  switch (kind) {
    case 'menu':
      return <MessageMenu chat={chat} message={message} status={row?.status} onClose={onClose} />;
    case 'original':
      return <OriginalMessageSheet message={message} onClose={onClose} />;
    case 'reactions':
      return <ReactionsSheet message={message} onClose={onClose} />;
    case 'readers':
      return <ReadersSheet message={message} onClose={onClose} />;
    case 'photo':
      return (
        message.attachment?.kind === 'photo' && (
          <PhotoViewer message={message} photo={message.attachment} onClose={onClose} />
        )
      );
  }
}
