import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage, getErrorReason } from '@/shared/errors';
import { Banner, EmptyState, ErrorState, OfflineBanner } from '@/shared/ui';

import { MessageList, type MessageListProps } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';

/** The messages, or their loading, empty, offline or error state. */
export const ConversationBody = memo(function ConversationBody(props: MessageListProps) {
  const { t } = useTranslation();
  const { isLoading, error, refresh, firstUnreadId } = props.history;

  if (props.rows.length > 0) {
    return (
      <>
        <OfflineBanner style={styles.banner} />
        {!!error && getErrorReason(error) !== 'offline' && (
          <Banner
            icon="alert-circle"
            tint="red"
            title={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: refresh }}
            style={styles.banner}
          />
        )}
        {/* A list applies its initial position once, so the first unread message starts a new one. */}
        <MessageList key={firstUnreadId} {...props} />
      </>
    );
  }
  if (isLoading && !error) return <MessagesSkeleton />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {isLoading ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chats.conversation.empty.title')}
          description={t('chats.conversation.empty.description')}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ banner: { borderRadius: 0 }, state: { flexGrow: 1 } });
