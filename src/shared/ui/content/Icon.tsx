import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import {
  type ForegroundColor,
  getForegroundColor,
  radius,
  type TintName,
  useTheme,
} from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** An icon is decorative: the control that contains it has the label. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(useTheme(), color)} />
  );
}

const BOX_SIZES = {
  small: { width: 32, borderRadius: radius.chip, iconSize: 18 },
  medium: { width: 40, borderRadius: radius.input, iconSize: 20 },
  large: { width: 48, borderRadius: radius.input, iconSize: 24 },
};

interface IconBoxProps {
  name: IconName;
  tint: TintName;
  size?: keyof typeof BOX_SIZES;
}

export function IconBox({ name, tint, size = 'medium' }: IconBoxProps) {
  const { width, borderRadius, iconSize } = BOX_SIZES[size];
  const backgroundColor = useTheme().tints[tint].fill;
  return (
    <View style={[styles.box, { width, height: width, borderRadius, backgroundColor }]}>
      <Icon name={name} size={iconSize} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
