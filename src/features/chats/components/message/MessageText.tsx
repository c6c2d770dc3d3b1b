import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HighlightedText, type SearchQuery, useContactLookup } from '@/features/contacts';
import { spacing } from '@/shared/theme';
import { Icon, LinkedText, Text, TextSpan } from '@/shared/ui';
import type { Message } from '@domain/messages';

import { splitByMentions } from '../../composer/mentions';

function TextWithMentions({ message: { text, mentionIds } }: { message: Message }) {
  const findContact = useContactLookup();
  const mentionedContacts = mentionIds.flatMap((id) => findContact(id) ?? []);
  return splitByMentions(text, mentionedContacts).map((segment, index) =>
    segment.isMention ? (
      <TextSpan key={index} color="link" weight="medium">
        {segment.text}
      </TextSpan>
    ) : (
      <LinkedText key={index} text={segment.text} />
    ),
  );
}

function DeletionNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.deleted}>
      <Icon name="ban" size={15} />
      <Text color="muted" style={styles.text}>
        {t('chats.message.deleted')}
      </Text>
    </View>
  );
}

/** With a `query`, it marks the matches instead of the links and mentions. */
export const MessageText = memo(function MessageText({
  message,
  query,
}: {
  message: Message;
  query?: SearchQuery;
}) {
  if (message.deleted) return <DeletionNotice />;
  if (message.text === '') return null;
  return (
    <Text variant="reading" style={styles.text}>
      {query ? (
        <HighlightedText text={message.text} query={query} />
      ) : (
        <TextWithMentions message={message} />
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', lineHeight: 22 },
  deleted: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
