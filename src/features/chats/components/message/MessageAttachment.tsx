import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { formatFileSize } from '@/shared/files';
import { radius, spacing } from '@/shared/theme';
import { IconBox, ProgressBar, RemoteImage, Text, Touchable } from '@/shared/ui';
import { getFilePath } from '@domain/files';
import type { Attachment, DocumentAttachment, PhotoAttachment } from '@domain/messages';

import { StoredImage } from './StoredImage';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useUploadProgressStore } from '../../queue/messageQueue';

const PHOTO_MIN_WIDTH = 180;
const PHOTO_MAX_WIDTH = 300;
const PHOTO_TARGET_HEIGHT = 320;

interface AttachmentProps<Kind extends Attachment> {
  messageId: string;
  attachment: Kind;
  /** Set while the message is queued. Its file is then not on the server, and cannot be opened. */
  storedFilePath: string | null;
  onOpenPhoto: () => void;
  onLongPress?: () => void;
}

/** Only a panorama or a long screenshot is cropped. */
function getPreviewAspectRatio({ width, height }: PhotoAttachment): number {
  return clamp(width / height, 0.45, 3);
}

export function getPhotoWidth(photo: PhotoAttachment): number {
  return clamp(
    PHOTO_TARGET_HEIGHT * getPreviewAspectRatio(photo),
    PHOTO_MIN_WIDTH,
    PHOTO_MAX_WIDTH,
  );
}

function UploadProgress({ messageId }: { messageId: string }) {
  const { t } = useTranslation();
  const progress = useUploadProgressStore((state) => state[messageId]);
  if (progress === undefined) return null;
  return <ProgressBar progress={progress} label={t('chats.message.uploading')} />;
}

function Photo({
  messageId,
  attachment,
  storedFilePath,
  onOpenPhoto,
  onLongPress,
}: AttachmentProps<PhotoAttachment>) {
  const { t } = useTranslation();
  const style = [styles.photo, { aspectRatio: getPreviewAspectRatio(attachment) }];

  if (storedFilePath) {
    return (
      <View>
        <StoredImage storedFilePath={storedFilePath} style={style} />
        <View style={styles.photoProgress}>
          <UploadProgress messageId={messageId} />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('chats.message.photo')}
      onPress={onOpenPhoto}
      onLongPress={onLongPress}
    >
      <RemoteImage path={getFilePath(messageId)} style={style} />
    </Touchable>
  );
}

function Document({
  messageId,
  attachment,
  storedFilePath,
  onLongPress,
}: AttachmentProps<DocumentAttachment>) {
  const { t } = useTranslation();
  const { openAttachment, progress } = useOpenAttachment(messageId, attachment);
  const summary = (
    <View style={styles.document}>
      <IconBox name="document-text" tint="red" />
      <View style={styles.documentTexts}>
        <Text weight="semibold" numberOfLines={2}>
          {attachment.name}
        </Text>
        <Text variant="meta" color="muted">
          {`PDF · ${formatFileSize(attachment.sizeBytes)}`}
        </Text>
      </View>
    </View>
  );

  return (
    <View>
      {storedFilePath ? (
        summary
      ) : (
        <Touchable onPress={openAttachment} onLongPress={onLongPress}>
          {summary}
        </Touchable>
      )}
      <View style={styles.documentProgress}>
        {!!storedFilePath && <UploadProgress messageId={messageId} />}
        {progress !== undefined && (
          <ProgressBar progress={progress} label={t('chats.message.downloading')} />
        )}
      </View>
    </View>
  );
}

export function MessageAttachment({ attachment, ...props }: AttachmentProps<Attachment>) {
  return attachment.kind === 'photo' ? (
    <Photo {...props} attachment={attachment} />
  ) : (
    <Document {...props} attachment={attachment} />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.button },
  photoProgress: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  documentTexts: { flexShrink: 1 },
  documentProgress: { height: spacing.xs },
});
