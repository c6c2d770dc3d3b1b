import { StyleSheet } from 'react-native';

import { radius } from '@/shared/theme';
import { RemoteImage } from '@/shared/ui';

export function PostCover({ path, isRounded = false }: { path: string; isRounded?: boolean }) {
  return <RemoteImage path={path} style={[styles.cover, isRounded && styles.rounded]} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 7 / 3 },
  rounded: { borderRadius: radius.card },
});
