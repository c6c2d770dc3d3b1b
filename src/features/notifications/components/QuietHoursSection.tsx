import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceTimeZone, useDateFormat } from '@/shared/i18n';
import { getServices } from '@/shared/services';
import { IconBox, ListRow, RowGroup, Section, SwitchRow } from '@/shared/ui';
import type { QuietHours } from '@domain/notificationSettings';

const DEFAULT_RANGE = { startMinute: 22 * 60, endMinute: 8 * 60 };
const BOUNDS = ['startMinute', 'endMinute'] as const;

interface QuietHoursSectionProps {
  quietHours: QuietHours | null;
  onChange: (quietHours: QuietHours | null) => void;
}

function createTimeToday(minuteOfDay: number): Date {
  return set(Date.now(), { hours: Math.floor(minuteOfDay / 60), minutes: minuteOfDay % 60 });
}

export function QuietHoursSection({ quietHours, onChange }: QuietHoursSectionProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { DateTimePicker } = getServices();
  const [editedBound, setEditedBound] = useState<(typeof BOUNDS)[number]>();

  return (
    <Section title={t('notifications.quietHours.section')}>
      <RowGroup>
        <SwitchRow
          leading={<IconBox name="moon" tint="cyan" />}
          title={t('notifications.quietHours.title')}
          subtitle={t('notifications.quietHours.description')}
          value={quietHours !== null}
          onChange={(isEnabled) =>
            onChange(isEnabled ? { ...DEFAULT_RANGE, timeZone: getDeviceTimeZone() } : null)
          }
        />
        {quietHours &&
          BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              title={t(`notifications.quietHours.${bound}`)}
              value={formatTime(createTimeToday(quietHours[bound]))}
              onPress={() => setEditedBound(bound)}
            />
          ))}
      </RowGroup>
      {quietHours && editedBound && (
        <DateTimePicker
          mode="time"
          title={t(`notifications.quietHours.${editedBound}`)}
          initialValue={createTimeToday(quietHours[editedBound])}
          onConfirm={(time) => {
            setEditedBound(undefined);
            onChange({ ...quietHours, [editedBound]: time.getHours() * 60 + time.getMinutes() });
          }}
          onDismiss={() => setEditedBound(undefined)}
        />
      )}
    </Section>
  );
}
