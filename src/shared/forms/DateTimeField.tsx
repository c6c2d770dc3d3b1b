import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/types';

import { useDateFormat } from '../i18n';
import { getServices } from '../services';
import { createStyles, radius, size, spacing } from '../theme';
import { Icon, Text, Touchable } from '../ui';

interface DateTimeFieldProps {
  /** Names the picker and the two buttons for a screen reader. */
  label: string;
  /** An instant. */
  value: number;
  onChange: (value: number) => void;
}

/** A date button and a time button that open the system's pickers. */
export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useDateFormat();
  const { DateTimePicker } = getServices();
  const [openMode, setOpenMode] = useState<DateTimePickerProps['mode']>();

  const buttons = [
    { mode: 'date', icon: 'calendar-outline', text: formatDay(value) },
    { mode: 'time', icon: 'time-outline', text: formatTime(value) },
  ] as const;

  return (
    <View style={styles.row}>
      {buttons.map(({ mode, icon, text }) => (
        <Touchable
          key={mode}
          aria-label={`${label}, ${t(`common.${mode}`)}: ${text}`}
          style={[styles.button, styles[mode]]}
          onPress={() => setOpenMode(mode)}
        >
          <Icon name={icon} />
          <Text variant="reading">{text}</Text>
        </Touchable>
      ))}
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={label}
          initialValue={new Date(value)}
          onConfirm={(date) => {
            setOpenMode(undefined);
            onChange(startOfMinute(date).getTime());
          }}
          onDismiss={() => setOpenMode(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  date: { flexGrow: 3 },
  time: { flexGrow: 1 },
}));
