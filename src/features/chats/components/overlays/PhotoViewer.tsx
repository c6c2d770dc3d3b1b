import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/shared/theme';
import { IconButton, Overlay, ProgressBar, RemoteImage, Text } from '@/shared/ui';
import { getFilePath } from '@domain/files';
import type { Message, PhotoAttachment } from '@domain/messages';

import { useMessageTitle } from '../../hooks/useMessageTitle';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';

interface PhotoViewerProps {
  message: Message;
  photo: PhotoAttachment;
  onClose: () => void;
}

function ViewerContent({ message, photo, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { senderName, sentAt } = useMessageTitle(message);
  const { openAttachment, progress } = useOpenAttachment(message.id, photo);

  const windowSize = useWindowDimensions();
  const fitRatio = Math.min(windowSize.width / photo.width, windowSize.height / photo.height);
  const photoSize = { width: photo.width * fitRatio, height: photo.height * fitRatio };
  const { gesture, zoomStyle, isZoomed, toggleZoom } = usePhotoZoom(photoSize, windowSize);

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <Animated.View style={zoomStyle}>
            <RemoteImage path={getFilePath(message.id)} style={photoSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.bar, styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            variant="onBrand"
            onPress={onClose}
          />
          <View style={styles.title}>
            <Text variant="headline" color="onPrimary" numberOfLines={1}>
              {senderName}
            </Text>
            <Text variant="meta" color="onPrimary" numberOfLines={1}>
              {sentAt}
            </Text>
          </View>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? t('chats.viewer.zoomOut') : t('chats.viewer.zoomIn')}
            variant="onBrand"
            onPress={toggleZoom}
          />
          <IconButton
            icon="share-outline"
            label={t('chats.viewer.share')}
            variant="onBrand"
            onPress={openAttachment}
          />
        </View>
        {progress !== undefined && (
          <ProgressBar progress={progress} label={t('chats.message.downloading')} />
        )}
      </View>
      {message.text !== '' && !isZoomed && (
        <View style={[styles.bar, styles.caption, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text color="onPrimary" numberOfLines={4}>
            {message.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={t('chats.message.photo')} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerBackground },
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.backdrop },
  topBar: { top: 0, gap: spacing.sm, padding: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  caption: { bottom: 0, padding: spacing.lg },
}));
