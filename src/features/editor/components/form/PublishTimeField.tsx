import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { SegmentedControl } from '@/shared/ui';

import { getDefaultTime } from '../../postInput';

const MODES = ['now', 'custom'] as const;

interface PublishTimeFieldProps {
  /** Null means "now", by the server's clock. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function PublishTimeField({ value, onChange }: PublishTimeFieldProps) {
  const { t } = useTranslation();
  const currentMode = value === null ? 'now' : 'custom';
  return (
    <View style={styles.controls}>
      <SegmentedControl
        options={MODES.map((mode) => ({
          value: mode,
          label: t(`editor.form.publishTimes.${mode}`),
        }))}
        value={currentMode}
        onChange={(mode) => onChange(mode === 'now' ? null : (value ?? getDefaultTime()))}
      />
      {value !== null && (
        <DateTimeField label={t('editor.form.publishAt')} value={value} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
