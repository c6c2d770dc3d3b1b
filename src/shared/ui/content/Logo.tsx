import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The same drawing as assets/logo.svg. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        fill={colors.onPrimary}
        d="M34 6h28a28 28 0 0 1 28 28v28a28 28 0 0 1-28 28H11a5 5 0 0 1-5-5V34A28 28 0 0 1 34 6Z"
      />
      <Path
        fill="none"
        stroke={colors.logo}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M28 68 48 27l20 41"
      />
      <Circle cx={48} cy={63} r={6.5} fill={colors.logo} />
    </Svg>
  );
}
