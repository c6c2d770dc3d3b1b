import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** A row highlights when pressed; anything else fades. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every pressable control. */
export function Touchable({ feedback = 'fade', style, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      onPress={onPress && (() => onPress())}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.7 },
  highlight: { backgroundColor: colors.field },
}));
