import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';
import { postContentSchema, type SavePostInput } from '@domain/posts';

/** The shape of `SavePostInput` without its limits: unfinished input must survive too. */
const unsavedPostSchema = postContentSchema.extend({
  postId: z.string(),
  editId: z.string(),
  expectedRevision: z.number(),
  published: z.boolean(),
  publishAt: z.number().nullable(),
});

/** The input of each open post form, by form key: a post's id, or the kind of a new post. */
export const useUnsavedPostsStore = createPersistedStore({
  name: 'unsavedPosts',
  version: 1,
  schema: z.object({ inputsByFormKey: z.record(z.string(), unsavedPostSchema) }),
  initialState: { inputsByFormKey: {} },
});

export function storeUnsavedPost(formKey: string, input: SavePostInput): void {
  useUnsavedPostsStore.setState(({ inputsByFormKey }) => ({
    inputsByFormKey: { ...inputsByFormKey, [formKey]: input },
  }));
}

export function deleteUnsavedPost(formKey: string): void {
  useUnsavedPostsStore.setState((state) => {
    const { [formKey]: deletedInput, ...inputsByFormKey } = state.inputsByFormKey;
    return { inputsByFormKey };
  });
}
