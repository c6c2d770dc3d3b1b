import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFileSize } from '@/shared/files';
import { radius, size, spacing } from '@/shared/theme';
import { Icon, IconButton } from '@/shared/ui';
import type { Chat } from '@domain/chats';
import type { Message } from '@domain/messages';

import type { PickedFile } from '../../composer/attachments';
import { useMessage } from '../../hooks/useMessage';
import { type Draft, setDraftFile, updateDraft } from '../../store/draftStore';
import { MessageQuote, Quote } from '../message/Quote';
import { StoredImage } from '../message/StoredImage';

interface StripProps extends PropsWithChildren {
  leading: ReactNode;
  cancelLabel: string;
  onCancel: () => void;
}

function Strip({ leading, cancelLabel, onCancel, children }: StripProps) {
  return (
    <View style={styles.strip}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" label={cancelLabel} variant="muted" onPress={onCancel} />
    </View>
  );
}

function ReplyStrip({
  chat,
  loadedOriginal,
  replyToId,
}: {
  chat: Chat;
  loadedOriginal: Message | undefined;
  replyToId: string;
}) {
  const { t } = useTranslation();
  const original = useMessage(chat.id, replyToId, loadedOriginal);
  return (
    <Strip
      leading={<Icon name="arrow-undo" color="link" />}
      cancelLabel={t('chats.composer.cancelReply')}
      onCancel={() => updateDraft(chat, { replyToId: null })}
    >
      <MessageQuote message={original} />
    </Strip>
  );
}

function FileStrip({
  chat,
  file: { attachment, storedFilePath },
}: {
  chat: Chat;
  file: PickedFile;
}) {
  const { t } = useTranslation();
  const cancelProps = {
    cancelLabel: t('chats.composer.removeAttachment'),
    onCancel: () => setDraftFile(chat, null),
  };
  return attachment.kind === 'photo' ? (
    <Strip
      {...cancelProps}
      leading={<StoredImage storedFilePath={storedFilePath} style={styles.thumbnail} />}
    >
      <Quote title={t('chats.message.photo')} text={`${attachment.width} × ${attachment.height}`} />
    </Strip>
  ) : (
    <Strip {...cancelProps} leading={<Icon name="document-text" color="link" />}>
      <Quote title={attachment.name} text={formatFileSize(attachment.sizeBytes)} />
    </Strip>
  );
}

interface DraftStripsProps {
  chat: Chat;
  draft: Draft;
  loadedOriginal: Message | undefined;
}

/** Shows what the text belongs to: an edit, or a reply and an attachment. */
export function DraftStrips({
  chat,
  draft: { edit, replyToId, file },
  loadedOriginal,
}: DraftStripsProps) {
  const { t } = useTranslation();
  if (edit) {
    return (
      <Strip
        leading={<Icon name="create" color="link" />}
        cancelLabel={t('chats.composer.cancelEdit')}
        onCancel={() => updateDraft(chat, { edit: null })}
      >
        <Quote title={t('chats.composer.editing')} text={edit.originalText} />
      </Strip>
    );
  }
  return (
    <>
      {replyToId !== null && (
        <ReplyStrip chat={chat} loadedOriginal={loadedOriginal} replyToId={replyToId} />
      )}
      {file && <FileStrip chat={chat} file={file} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
  },
  leading: { width: size.touchTarget, alignItems: 'center' },
  content: { flex: 1, paddingLeft: spacing.xs },
  thumbnail: { width: 36, height: 36, borderRadius: radius.chip },
});
