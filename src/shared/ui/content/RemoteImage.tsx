import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useImageSource } from './useImageSource';
import { ANIMATION_DURATION_MS, createStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';

interface RemoteImageProps {
  path: string;
  /** Sets the size, so that the layout does not move when the image loads. */
  style: StyleProp<ViewStyle>;
}

/** A stored image with its placeholder and its retry state. */
export function RemoteImage({ path, style }: RemoteImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useImageSource(path);
  const [failedSource, setFailedSource] = useState<ImageSource | null>();

  return (
    <View style={[styles.frame, style]}>
      {failedSource === source ? (
        <IconButton
          icon="refresh"
          label={t('common.imageFailed')}
          variant="floating"
          onPress={() => setFailedSource(undefined)}
        />
      ) : (
        <>
          <Icon name="image-outline" size={28} />
          <Image
            source={source}
            recyclingKey={path}
            accessibilityLabel=""
            transition={ANIMATION_DURATION_MS}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedSource(source)}
          />
        </>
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
