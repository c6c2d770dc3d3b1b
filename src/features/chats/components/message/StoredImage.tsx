import { Image } from 'expo-image';
import { useCallback } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFetch } from '@/shared/data';
import { getServices } from '@/shared/services';
import { createStyles } from '@/shared/theme';

interface StoredImageProps {
  storedFilePath: string;
  style: StyleProp<ViewStyle>;
}

/** A picked photo that is not on the server yet. */
export function StoredImage({ storedFilePath, style }: StoredImageProps) {
  const styles = useStyles();
  const { data: uri } = useFetch(
    useCallback(() => getServices().files.getStoredFileUri(storedFilePath), [storedFilePath]),
  );
  return (
    <View style={[styles.frame, style]}>
      <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
}));
