import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactAvatar, useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Card, Icon, PersonLine, Text } from '@/shared/ui';
import type { ServiceRequest } from '@domain/requests';
import { isOpenStatus } from '@domain/requestTransitions';

import { AgeChip } from './AgeChip';
import { useRequestDescription } from '../../hooks/useRequestDescription';
import { REQUEST_TYPE_ICONS } from '../appearance';
import { RequestStatusChip } from '../RequestStatusChip';

interface QueueCardProps {
  request: ServiceRequest;
  isSelected: boolean;
  onPress: (requestId: string) => void;
}

export const QueueCard = memo(function QueueCard({ request, isSelected, onPress }: QueueCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useDateFormat();
  const employee = useContact(request.employeeId);
  const assignee = useContact(request.assigneeId);
  const { title, details } = useRequestDescription(request);
  const typeIcon = REQUEST_TYPE_ICONS[request.type];
  const isOpen = isOpenStatus(request.status);

  return (
    <Card padding="md" isSelected={isSelected} onPress={() => onPress(request.id)}>
      <PersonLine
        avatar={<ContactAvatar contact={employee} size={40} />}
        name={employee?.fullName}
        subtitle={isOpen ? employee?.department : formatDateTime(request.updatedAt)}
        trailing={
          isOpen ? (
            <AgeChip createdAt={request.createdAt} />
          ) : (
            <RequestStatusChip status={request.status} />
          )
        }
      />
      <View style={[styles.row, styles.description]}>
        <Icon name={typeIcon.name} size={16} color={typeIcon.tint} />
        <View style={styles.descriptionTexts}>
          <Text variant="label" weight="medium">
            {title}
          </Text>
          <Text variant="label" weight="regular" color="muted">
            {details}
          </Text>
        </View>
      </View>
      {assignee && (
        <View style={styles.row}>
          <ContactAvatar contact={assignee} size={24} />
          <Text variant="meta" color="muted" style={styles.text}>
            {t('requests.queue.assignee', { name: assignee.fullName })}
          </Text>
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  employee: { flex: 1, paddingLeft: spacing.xs },
  description: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  descriptionTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flex: 1 },
}));
