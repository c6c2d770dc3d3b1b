import { StyleSheet } from 'react-native';

import { radius } from '@/shared/theme';
import { RemoteImage } from '@/shared/ui';

export const COVER_ASPECT_RATIO = 7 / 3;

interface PostCoverProps {
  path: string;
  isRounded?: boolean;
  hasRetryButton?: boolean;
}

export function PostCover({ isRounded = false, ...imageProps }: PostCoverProps) {
  return <RemoteImage {...imageProps} style={[styles.cover, isRounded && styles.rounded]} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  rounded: { borderRadius: radius.card },
});
