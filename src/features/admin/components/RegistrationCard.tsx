import { StyleSheet, View } from 'react-native';

import { ContactRow } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Card, Chip } from '@/shared/ui';
import type { Employee } from '@domain/employees';

import { ReviewButtons } from './ReviewButtons';

interface RegistrationCardProps {
  applicant: Employee;
  isChecked: boolean;
  hasButtons: boolean;
  onToggle: (employeeId: string) => void;
}

export function RegistrationCard({
  applicant,
  isChecked,
  hasButtons,
  onToggle,
}: RegistrationCardProps) {
  const { formatDateTime } = useDateFormat();
  return (
    <Card padding="none">
      <ContactRow contact={applicant} isChecked={isChecked} onPress={onToggle} />
      <View style={styles.body}>
        <View style={styles.facts}>
          <Chip icon="mail" tint="blue" label={applicant.email} />
          <Chip icon="time-outline" tint="gray" label={formatDateTime(applicant.createdAt)} />
        </View>
        {hasButtons && (
          <ReviewButtons
            key={applicant.id}
            employeeIds={[applicant.id]}
            canDecline={!applicant.declined}
            isCompact
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
