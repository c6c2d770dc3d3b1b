import { useTranslation } from 'react-i18next';

import type { Resource } from '@/shared/data';
import { EmptyState, ErrorState, Header, Screen } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { MessagesSkeleton } from './MessagesSkeleton';

/** The screen of a chat that is not in the employee's list: still loading, failed, or without access. */
export function ChatPlaceholder({ resource }: { resource: Resource<Chat | null> }) {
  const { t } = useTranslation();
  const { data, error, refresh } = resource;

  function renderState() {
    if (data === undefined) {
      return error ? <ErrorState error={error} onRetry={refresh} /> : <MessagesSkeleton />;
    }
    return (
      <EmptyState
        icon="lock-closed-outline"
        tint="blue"
        title={t('chats.conversation.unavailable.title')}
        description={t('chats.conversation.unavailable.description')}
      />
    );
  }

  return (
    <Screen background="chatBackground">
      <Header title={t('chats.conversation.title')} />
      {renderState()}
    </Screen>
  );
}
