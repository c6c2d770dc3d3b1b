import { Touchable } from './Touchable';
import { createStyles, type ForegroundColor, radius, size } from '../../theme';
import { Icon, type IconName } from '../content/Icon';

const ICON_COLORS = {
  accent: 'accent',
  muted: 'muted',
  primary: 'onPrimary',
  /** On the header gradient. */
  onBrand: 'onPrimary',
  /** Over a picture or a list. */
  floating: 'text',
  field: 'text',
} satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'accent',
  isDisabled = false,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  accent: {},
  muted: {},
  primary: { backgroundColor: colors.primary },
  onBrand: { backgroundColor: colors.onPrimaryFill },
  floating: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  field: { borderRadius: radius.input, backgroundColor: colors.field },
  disabled: { opacity: 0.4 },
}));
