import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useImageSource } from './useImageSource';
import { useConnectionStore } from '../../network';
import { ANIMATION_DURATION_MS, createStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';

interface RemoteImageProps {
  path: string;
  /** Sets the size, so that the layout does not move when the image loads. */
  style: StyleProp<ViewStyle>;
  /** False inside another control, where a screen reader cannot reach a button. */
  hasRetryButton?: boolean;
}

/** A stored image with its placeholder. A failed one loads again when the connection returns. */
export function RemoteImage({ path, style, hasRetryButton = true }: RemoteImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useImageSource(path);
  const [failedSource, setFailedSource] = useState<ImageSource | null>();
  const hasFailed = failedSource === source;

  useEffect(() => {
    if (!hasFailed) return;
    return useConnectionStore.subscribe(({ isOnline }) => {
      if (isOnline) setFailedSource(undefined);
    });
  }, [hasFailed]);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed && hasRetryButton ? (
        <IconButton
          icon="refresh"
          label={t('common.imageFailed')}
          variant="floating"
          onPress={() => setFailedSource(undefined)}
        />
      ) : (
        <Icon name="image-outline" size={28} />
      )}
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={path}
          accessibilityLabel=""
          transition={ANIMATION_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedSource(source)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
