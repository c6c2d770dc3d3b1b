import { format } from 'date-fns/format';
import { useState } from 'react';

import type { DateTimePickerProps } from '@/adapters/types';
import { radius, spacing, typography, useTheme } from '@/shared/theme';
import { PickerSheet } from '@/shared/ui';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const theme = useTheme();
  const [parts, setParts] = useState({
    date: format(initialValue, 'yyyy-MM-dd'),
    time: format(initialValue, 'HH:mm'),
  });

  return (
    <PickerSheet
      title={title}
      onConfirm={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
      onClose={onDismiss}
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        max="9999-12-31"
        style={{
          padding: spacing.lg,
          border: `1px solid ${theme.colors.border}`,
          borderRadius: radius.input,
          font: `${typography.title.fontSize}px ${typography.title.fontFamily}`,
          background: theme.colors.surface,
          colorScheme: theme.name,
        }}
        onChange={({ target }) => target.value && setParts({ ...parts, [mode]: target.value })}
      />
    </PickerSheet>
  );
}
