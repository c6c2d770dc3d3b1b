import { Image } from 'expo-image';

import logoImage from '../../../../assets/splash-icon.png';

export function Logo({ size }: { size: number }) {
  return <Image source={logoImage} accessibilityLabel="" style={{ width: size, height: size }} />;
}
