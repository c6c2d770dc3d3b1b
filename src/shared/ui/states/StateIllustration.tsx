import { StyleSheet, View } from 'react-native';

import { radius, spacing, type TintName, useTheme } from '../../theme';
import { Icon, type IconName } from '../content/Icon';

interface StateIllustrationProps {
  icon: IconName;
  tint: TintName;
  iconSize: number;
}

/** An icon inside two tinted circles. */
export function StateIllustration({ icon, tint, iconSize }: StateIllustrationProps) {
  const backgroundColor = useTheme().tints[tint].fill;
  const diameter = iconSize + 2 * spacing.xxl;
  return (
    <View style={styles.illustration}>
      <View style={[styles.outerCircle, { backgroundColor }]} />
      <View style={[styles.innerCircle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} size={iconSize} color={tint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: 14 },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: 0.45 },
  innerCircle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
