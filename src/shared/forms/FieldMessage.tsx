import { useEffect } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { isErrorReason } from '../errors';
import { spacing } from '../theme';
import { Icon, Text } from '../ui';

interface FieldMessageProps {
  error: FieldError | undefined;
  hint?: string;
  counter?: { length: number; maxLength: number };
}

/** The line under a field: its error or hint, and its length counter. */
export function FieldMessage({ error, hint, counter }: FieldMessageProps) {
  const { t } = useTranslation();
  const errorMessage =
    error && t(`errors.${isErrorReason(error.message) ? error.message : 'invalidInput'}`);

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  if (!errorMessage && !hint && !counter) return null;
  return (
    <View style={styles.row}>
      {!!errorMessage && <Icon name="alert-circle" size={16} color="accent" />}
      <Text
        role={errorMessage ? 'alert' : undefined}
        variant="meta"
        color={errorMessage ? 'accent' : 'muted'}
        style={styles.message}
      >
        {errorMessage ?? hint}
      </Text>
      {counter && (
        <Text variant="meta" color={counter.length > counter.maxLength ? 'accent' : 'muted'}>
          {`${counter.length} / ${counter.maxLength}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
  message: { flex: 1 },
});
