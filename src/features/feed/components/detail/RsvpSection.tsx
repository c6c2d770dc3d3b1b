import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFetch } from '@/shared/data';
import { playHaptic, showError } from '@/shared/feedback';
import { Section, SegmentedControl, Text } from '@/shared/ui';
import { type Rsvp, rsvpSchema } from '@domain/postResponses';

import { getRsvpCounts, saveOwnResponse } from '../../api/responsesApi';
import { useOwnResponse } from '../../hooks/useOwnResponse';

export function RsvpSection({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const response = useOwnResponse(postId);
  const counts = useFetch(useCallback(() => getRsvpCounts({ postId }), [postId]));
  const count = counts.data?.going;

  // Not `useAction`, which would drop a second choice made while the first is being saved.
  function selectRsvp(rsvp: Rsvp) {
    playHaptic();
    saveOwnResponse(postId, { rsvp }).then(counts.refresh, showError);
  }

  return (
    <Section
      title={t('feed.rsvp.title')}
      trailing={
        <Text variant="chip" weight="medium" color="muted">
          {count === 0 && t('feed.rsvp.nobodyGoing')}
          {!!count && t('feed.rsvp.goingCount', { count })}
        </Text>
      }
    >
      <SegmentedControl
        options={rsvpSchema.options.map((value) => ({
          value,
          label: t(`feed.rsvp.options.${value}`),
        }))}
        value={response?.rsvp}
        onChange={selectRsvp}
      />
    </Section>
  );
}
