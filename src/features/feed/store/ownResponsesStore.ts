import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';
import { type PostResponse, postResponseSchema } from '@domain/postResponses';

const MAX_STORED_RESPONSES = 100;

/** The device's copy of the employee's responses, most recently loaded first. */
export const useOwnResponsesStore = createPersistedStore({
  name: 'postResponses',
  version: 1,
  schema: z.object({
    entries: z.array(z.object({ postId: z.string(), response: postResponseSchema.nullable() })),
  }),
  initialState: { entries: [] },
  limitState: ({ entries }) => ({ entries: entries.slice(0, MAX_STORED_RESPONSES) }),
});

export function storeOwnResponse(postId: string, response: PostResponse | null): void {
  useOwnResponsesStore.setState(({ entries }) => ({
    entries: [{ postId, response }, ...entries.filter((entry) => entry.postId !== postId)],
  }));
}
