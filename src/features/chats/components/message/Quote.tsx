import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContact } from '@/features/contacts';
import { createStyles, spacing } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import type { Message } from '@domain/messages';

import { useMessage } from '../../hooks/useMessage';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useMessageSummary } from '../../hooks/useMessageSummary';

/** Always two lines high, so a row does not move when its original loads. */
export function Quote({ title, text }: { title: string; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="meta" weight="semibold" color="link" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="meta" color="muted" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

export function MessageQuote({ message }: { message: Message | undefined }) {
  const { t } = useTranslation();
  const sender = useContact(message?.senderId);
  const summary = useMessageSummary(message);
  return (
    <Quote
      title={sender?.fullName ?? t('chats.message.original')}
      text={summary || t('chats.message.notLoaded')}
    />
  );
}

interface ReplyQuoteProps {
  originalId: string;
  loadedOriginal: Message | undefined;
  onLongPress: () => void;
}

export function ReplyQuote({ originalId, loadedOriginal, onLongPress }: ReplyQuoteProps) {
  const styles = useStyles();
  const { chatId, showOriginal } = useMessageActions();
  const original = useMessage(chatId, originalId, loadedOriginal);
  return (
    <Touchable
      style={styles.target}
      onPress={() => original && showOriginal(original, original === loadedOriginal)}
      onLongPress={onLongPress}
    >
      <MessageQuote message={original} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.link },
  target: { paddingVertical: spacing.xs },
}));
