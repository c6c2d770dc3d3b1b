import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactAvatar, useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { createStyles, radius } from '@/shared/theme';
import { Chip, Icon, PersonLine } from '@/shared/ui';
import { getLocalNoon } from '@domain/calendarDates';
import type { InboxQuestion } from '@domain/questions';

const AVATAR_SIZE = 40;

const STATUS_APPEARANCE = {
  sent: { icon: 'paper-plane', tint: 'blue' },
  answered: { icon: 'checkmark-circle', tint: 'green' },
} as const;

interface BylineProps {
  /** Null shows "Anonymous". */
  employeeId: string | null;
  dateText: string;
  trailing?: ReactNode;
}

export function Byline({ employeeId, dateText, trailing }: BylineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contact = useContact(employeeId);
  return (
    <PersonLine
      avatar={
        employeeId ? (
          <ContactAvatar contact={contact} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.anonymousAvatar}>
            <Icon name="eye-off" />
          </View>
        )
      }
      name={employeeId ? contact?.fullName : t('questions.anonymous')}
      subtitle={dateText}
      trailing={trailing}
    />
  );
}

export function QuestionByline({ question }: { question: InboxQuestion }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { anonymous, authorId, createdOn, status } = question;
  return (
    <Byline
      employeeId={anonymous ? null : authorId}
      dateText={formatDay(getLocalNoon(createdOn))}
      trailing={<Chip {...STATUS_APPEARANCE[status]} label={t(`questions.status.${status}`)} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  anonymousAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
}));
