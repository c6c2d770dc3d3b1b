import { useEffect } from 'react';

import { reportError } from '@/shared/errors';
import type { PostResponse } from '@domain/postResponses';

import { subscribeToOwnResponse } from '../api/responsesApi';
import { storeOwnResponse, useOwnResponsesStore } from '../store/ownResponsesStore';

export function useOwnResponse(postId: string): PostResponse | null {
  useEffect(
    () =>
      subscribeToOwnResponse(postId, {
        next: (response) => storeOwnResponse(postId, response),
        error: reportError,
      }),
    [postId],
  );
  return useOwnResponsesStore(
    ({ entries }) => entries.find((entry) => entry.postId === postId)?.response ?? null,
  );
}
