import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { TextSpan } from './Text';
import { useImageSource } from './useImageSource';
import { getIdentityTint, useTheme } from '../../theme';

const INITIALS_SIZE_RATIO = 0.36;
const GROUP_RADIUS_RATIO = 0.3;

interface AvatarProps {
  /** The employee's or group's id, which selects the tint. */
  id: string;
  name: string;
  photoUrl?: string | null;
  size?: number;
  isGroup?: boolean;
}

function getInitials(name: string): string {
  const words = name
    .replace(/[«»"“”()·—–-]/g, '')
    .split(' ')
    .filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The initials stay visible while the photo loads and when it fails. */
export function Avatar({ id, name, photoUrl, size = 48, isGroup = false }: AvatarProps) {
  const tint = getIdentityTint(id);
  const backgroundColor = useTheme().tints[tint].fill;
  const source = useImageSource(photoUrl);
  const borderRadius = isGroup ? size * GROUP_RADIUS_RATIO : size / 2;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <TextSpan
        color={tint}
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * INITIALS_SIZE_RATIO }}
      >
        {getInitials(name)}
      </TextSpan>
      {source && (
        <Image
          source={source}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
