import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactSearch } from '@/features/contacts';
import { useSubscription } from '@/shared/data';
import { EmptyState } from '@/shared/ui';
import type { PostResponse } from '@domain/postResponses';

import { RespondentList } from './RespondentList';
import { subscribeToAllAcknowledgements } from '../../api/responsesApi';

/** The current employees who have not confirmed a must-read post, by name. */
export function UnacknowledgedList({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { data: contacts } = useContactSearch('');
  const { data: acknowledgements, ...resource } = useSubscription<PostResponse[]>(
    useCallback((observer) => subscribeToAllAcknowledgements(postId, observer), [postId]),
  );
  const data = useMemo(() => {
    const acknowledgedIds = new Set(acknowledgements?.map(({ id }) => id));
    return acknowledgements && contacts?.filter(({ id }) => !acknowledgedIds.has(id));
  }, [acknowledgements, contacts]);

  return (
    <RespondentList
      resource={{ ...resource, data }}
      count={data?.length}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tint="green"
          title={t('editor.responses.allConfirmed.title')}
          description={t('editor.responses.allConfirmed.description')}
        />
      }
    />
  );
}
