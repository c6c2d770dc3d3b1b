import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  type FontWeight,
  type ForegroundColor,
  getForegroundColor,
  type TextVariant,
  typography,
  useTheme,
} from '../../theme';

interface TextSpanProps extends NativeTextProps {
  color?: ForegroundColor;
  weight?: FontWeight;
}

interface TextProps extends TextSpanProps {
  variant?: TextVariant;
  align?: 'center' | 'right';
}

/** A run inside a `Text`. It inherits each style that it does not set. */
export function TextSpan({ color, weight, style, ...props }: TextSpanProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        style,
        color && { color: getForegroundColor(theme, color) },
        weight && { fontFamily: fontFamilies[weight] },
      ]}
    />
  );
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  return (
    <TextSpan
      // At twice the display size a long Russian word is wider than a phone.
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : 2}
      {...props}
      color={color}
      style={[typography[variant], align && { textAlign: align }, style]}
    />
  );
}
