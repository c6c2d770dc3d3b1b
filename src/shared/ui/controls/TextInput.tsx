import type { ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createStyles, typography, useTheme } from '../../theme';

/** The themed input without a frame. Fields and the composer draw their own. */
export function TextInput({ style, ...props }: ComponentPropsWithRef<typeof NativeTextInput>) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      keyboardAppearance={theme.name}
      placeholderTextColor={theme.colors.muted}
      cursorColor={theme.colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: typography.reading.fontSize,
    fontFamily: typography.reading.fontFamily,
    color: colors.text,
  },
}));
