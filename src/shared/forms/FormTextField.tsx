import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { countCodePoints } from '@domain/fields';

import { createStyles, radius, size, spacing } from '../theme';
import { Text, TextInput } from '../ui';
import { FieldMessage } from './FieldMessage';
import type { ControlledFieldProps } from './FormField';

/** A single-line field shows its counter from this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

export interface FormTextFieldProps<Values extends FieldValues>
  extends ControlledFieldProps<Values>, Omit<TextInputProps, 'value' | 'style'> {
  label: string;
  /** `overline` matches the section titles of a form that has other controls. */
  labelVariant?: 'meta' | 'overline';
  hint?: string;
  /** Shown as a counter. Longer text is kept, and the schema refuses it. */
  maxLength?: number;
  trailing?: ReactNode;
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  labelVariant = 'meta',
  hint,
  maxLength,
  trailing,
  formatText = (text) => text,
  multiline,
  ...inputProps
}: FormTextFieldProps<Values>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  const length = countCodePoints(value);
  const hasCounter =
    maxLength !== undefined && (multiline || length >= maxLength * COUNTER_THRESHOLD);

  return (
    <View>
      <Text aria-hidden variant={labelVariant} color="muted" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          fieldState.invalid && styles.invalidFrame,
        ]}
      >
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          multiline={multiline}
          style={[styles.input, multiline && styles.multilineInput]}
          onChangeText={(text) => onChange(formatText(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {trailing}
      </View>
      <FieldMessage
        error={fieldState.error}
        hint={hint}
        counter={hasCounter ? { length, maxLength } : undefined}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { marginBottom: spacing.sm },
  // The padding gives way to the thicker border of the focused state, so the text does not move.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { padding: 0, borderWidth: 2, borderColor: colors.text },
  invalidFrame: { borderColor: colors.accent },
  input: { flex: 1, minHeight: size.control - 4, paddingHorizontal: 14 },
  multilineInput: {
    minHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
