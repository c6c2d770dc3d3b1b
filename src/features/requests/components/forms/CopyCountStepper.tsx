import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { IconButton, ListRow, RowGroup, Text } from '@/shared/ui';
import { CERTIFICATE_MAX_COPIES, CERTIFICATE_MIN_COPIES } from '@domain/requests';

interface CopyCountStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function CopyCountStepper({ value, onChange }: CopyCountStepperProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t('requests.certificate.copies')}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              label={t('requests.certificate.fewerCopies')}
              variant="field"
              isDisabled={value <= CERTIFICATE_MIN_COPIES}
              onPress={() => onChange(value - 1)}
            />
            <Text aria-live="polite" variant="title" align="center" style={styles.value}>
              {value}
            </Text>
            <IconButton
              icon="add"
              label={t('requests.certificate.moreCopies')}
              variant="field"
              isDisabled={value >= CERTIFICATE_MAX_COPIES}
              onPress={() => onChange(value + 1)}
            />
          </View>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: spacing.xxxl },
});
