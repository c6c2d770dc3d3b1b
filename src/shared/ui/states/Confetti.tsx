import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';

/** `left` and `top` are positions in a square parent. A piece of 6 points is a dot. */
const PIECES = [
  { tint: 'blue', left: '12%', top: '24%', width: 16, rotate: '40deg' },
  { tint: 'violet', left: '35%', top: '7%', width: 16, rotate: '78deg' },
  { tint: 'cyan', left: '56%', top: '5%', width: 6, rotate: '0deg' },
  { tint: 'pink', left: '70%', top: '14%', width: 16, rotate: '120deg' },
  { tint: 'cyan', left: '87%', top: '24%', width: 6, rotate: '0deg' },
  { tint: 'violet', left: '89%', top: '41%', width: 16, rotate: '168deg' },
  { tint: 'blue', left: '87%', top: '69%', width: 6, rotate: '0deg' },
  { tint: 'cyan', left: '73%', top: '82%', width: 16, rotate: '50deg' },
  { tint: 'blue', left: '58%', top: '94%', width: 6, rotate: '0deg' },
  { tint: 'pink', left: '27%', top: '88%', width: 16, rotate: '116deg' },
  { tint: 'violet', left: '11%', top: '76%', width: 6, rotate: '0deg' },
  { tint: 'pink', left: '6%', top: '55%', width: 6, rotate: '0deg' },
] as const;

export function Confetti() {
  const { tints } = useTheme();
  return PIECES.map(({ tint, rotate, ...layout }, index) => (
    <View
      key={index}
      style={[styles.piece, layout, { backgroundColor: tints[tint].text, transform: [{ rotate }] }]}
    />
  ));
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', height: 6, borderRadius: radius.full, opacity: 0.7 },
});
