import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '@/shared/data';
import { Card, ErrorState, RowGroup, Sheet, SkeletonRows, Text } from '@/shared/ui';
import type { ChatMember } from '@domain/chats';
import type { Message } from '@domain/messages';

import { subscribeToReaders } from '../../api/chatsApi';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useMessageTitle } from '../../hooks/useMessageTitle';
import { MemberRow } from '../group/MemberRow';
import { StatusIcon } from '../message/icons';
import { MessageAttachment } from '../message/MessageAttachment';
import { MessageText } from '../message/MessageText';

interface MessageSheetProps {
  message: Message;
  onClose: () => void;
}

/** Shows the original of a quote that is too far back to scroll to. */
export function OriginalMessageSheet({ message, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const { openOverlay } = useMessageActions();
  const { senderName, sentAt } = useMessageTitle(message);
  return (
    <Sheet title={t('chats.message.original')} onClose={onClose}>
      <Card>
        <Text variant="meta" color="muted">{`${senderName} · ${sentAt}`}</Text>
        {message.attachment && (
          <MessageAttachment
            messageId={message.id}
            attachment={message.attachment}
            storedFilePath={null}
            onOpenPhoto={() => openOverlay({ kind: 'photo', messageId: message.id })}
          />
        )}
        <MessageText message={message} />
      </Card>
    </Sheet>
  );
}

export function ReactionsSheet({ message, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('chats.menu.reactions')} onClose={onClose}>
      <RowGroup>
        {Object.entries(message.reactions).map(([employeeId, reaction]) => (
          <MemberRow
            key={employeeId}
            employeeId={employeeId}
            trailing={<Text variant="title">{reaction}</Text>}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function ReadersSheet({ message: { senderId, createdAt }, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const { chatId } = useMessageActions();
  const { data, error, refresh } = useSubscription<ChatMember[]>(
    useCallback((observer) => subscribeToReaders(chatId, createdAt, observer), [chatId, createdAt]),
  );
  const readers = data?.filter((member) => member.employeeId !== senderId);

  function renderReaders() {
    if (!readers)
      return error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonRows rowCount={3} />;
    if (readers.length === 0) {
      return (
        <Card>
          <Text color="muted">{t('chats.menu.noReaders')}</Text>
        </Card>
      );
    }
    return (
      <RowGroup>
        {readers.map(({ employeeId }) => (
          <MemberRow
            key={employeeId}
            employeeId={employeeId}
            trailing={<StatusIcon status="read" size={20} />}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title={t('chats.menu.readers')} onClose={onClose}>
      {renderReaders()}
    </Sheet>
  );
}
