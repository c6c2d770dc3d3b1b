import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { Chip, IconBox, LinkedText, ListRow, RowGroup } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import type { EventDetails } from '@domain/posts';

import { useEventSchedule } from '../../hooks/useEventSchedule';

export function EventTimingChip({ event }: { event: EventDetails }) {
  const { t } = useTranslation();
  const now = useNow();
  const hasEnded = event.end <= now;

  function formatTiming(): string {
    if (hasEnded) return t('feed.timing.ended');
    if (event.start <= now) return t('feed.timing.ongoing');
    const count = differenceInCalendarDays(event.start, now);
    if (count === 0) return t('feed.timing.today');
    return count === 1 ? t('feed.timing.tomorrow') : t('feed.timing.inDays', { count });
  }

  return (
    <Chip tint={hasEnded ? 'gray' : 'blue'} label={`${t('feed.kind.event')} · ${formatTiming()}`} />
  );
}

export function EventInfoCard({ event }: { event: EventDetails }) {
  const { dates, times } = useEventSchedule(event);
  return (
    <RowGroup>
      <ListRow leading={<IconBox name="calendar" tint="blue" />} title={dates} subtitle={times} />
      <ListRow
        leading={<IconBox name="location" tint="green" />}
        title={<LinkedText text={event.place} />}
      />
    </RowGroup>
  );
}
