import { StyleSheet } from 'react-native';

import { radius } from '@/shared/theme';
import { RemoteImage } from '@/shared/ui';

export const COVER_ASPECT_RATIO = 7 / 3;

export function PostCover({ path, isRounded = false }: { path: string; isRounded?: boolean }) {
  return <RemoteImage path={path} style={[styles.cover, isRounded && styles.rounded]} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  rounded: { borderRadius: radius.card },
});
