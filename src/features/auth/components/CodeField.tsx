import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ControlledFieldProps, FieldMessage } from '@/shared/forms';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Text, TextInput } from '@/shared/ui';
import { CODE_LENGTH, normalizeCode, type VerifyCodeInput } from '@domain/accounts';

interface CodeFieldProps extends ControlledFieldProps<VerifyCodeInput> {
  onComplete: () => void;
}

/** One invisible input over the digit cells, so that paste and one-time-code autofill work. */
export function CodeField({ control, name, onComplete }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function handleChangeText(text: string) {
    const code = normalizeCode(text);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <View>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === value.length && styles.activeCell,
                fieldState.invalid && styles.invalidCell,
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('auth.verifyCode.code')}
          value={value}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          style={styles.input}
          onChangeText={handleChangeText}
        />
      </View>
      <FieldMessage error={fieldState.error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.text },
  invalidCell: { borderColor: colors.accent },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
