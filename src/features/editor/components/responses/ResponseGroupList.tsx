import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFetch, usePagedSubscription } from '@/shared/data';
import { EmptyState } from '@/shared/ui';
import type { PostResponse } from '@domain/postResponses';

import { RespondentList } from './RespondentList';
import { countResponses, type ResponseGroup, subscribeToResponses } from '../../api/responsesApi';

export function ResponseGroupList({ postId, group }: { postId: string; group: ResponseGroup }) {
  const { t } = useTranslation();
  const total = useFetch(useCallback(() => countResponses(postId, group), [postId, group]));
  const responses = usePagedSubscription<PostResponse>(
    useCallback(
      (limitCount, observer) => subscribeToResponses(postId, group, limitCount, observer),
      [postId, group],
    ),
  );
  const isComplete = !responses.loadMore && !responses.isLoadingMore;

  function refreshResponses() {
    total.refresh();
    responses.refresh();
  }

  return (
    <RespondentList
      resource={{ ...responses, refresh: refreshResponses }}
      count={isComplete ? responses.data?.length : total.data}
      empty={
        <EmptyState
          icon="people-outline"
          tint="violet"
          title={t('editor.responses.empty.title')}
          description={t('editor.responses.empty.description')}
        />
      }
    />
  );
}
