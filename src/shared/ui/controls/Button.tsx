import { ActivityIndicator } from 'react-native';

import { Touchable } from './Touchable';
import {
  createStyles,
  type ForegroundColor,
  getForegroundColor,
  radius,
  size,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'red',
  positive: 'green',
  neutral: 'text',
  outline: 'accent',
  text: 'accent',
} satisfies Record<string, ForegroundColor>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  onPress,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && styles.disabled,
      ]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'headline'}
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.5 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: tints.red.fill },
  positive: { backgroundColor: tints.green.fill },
  neutral: { backgroundColor: colors.field },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  text: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
