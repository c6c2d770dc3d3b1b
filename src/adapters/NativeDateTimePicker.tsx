import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { useTheme } from '@/shared/theme';
import { PickerSheet } from '@/shared/ui';

import type { DateTimePickerProps } from './types';

function IosDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  const locale = useLocale();
  const theme = useTheme();

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(value)} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={value}
        locale={locale === 'ru' ? 'ru-RU' : 'en-GB'}
        themeVariant={theme.name}
        style={styles.spinner}
        onValueChange={(_event, date) => setValue(date)}
      />
    </PickerSheet>
  );
}

function AndroidDateTimePicker({ mode, initialValue, onConfirm, onDismiss }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
