import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { getAccountSignal } from '../accountScope';
import { createPersistedStore } from '../storage';
import type { ListResource } from './usePagedSubscription';
import type { Resource } from './useSubscription';

interface ListCacheOptions<T> {
  name: string;
  version: number;
  itemSchema: z.ZodType<T>;
  maxItemCount: number;
}

/** Creates the device's copy of a list, shown at start-up and offline. */
export function createListCache<T>({
  name,
  version,
  itemSchema,
  maxItemCount,
}: ListCacheOptions<T>) {
  return createPersistedStore({
    name,
    version,
    schema: z.object({
      items: z.array(itemSchema).readonly().optional(),
      syncedAt: z.number().optional(),
    }),
    initialState: {},
    limitState: (state) => ({ ...state, items: state.items?.slice(0, maxItemCount) }),
  });
}

type ListCache<T> = ReturnType<typeof createListCache<T>>;

/** Mirrors `resource` into `cache`, and returns the cached items until the server answers. */
export function useCachedList<T>(
  cache: ListCache<T>,
  resource: ListResource<T>,
): ListResource<T> & { syncedAt: number | undefined } {
  const { items, syncedAt } = useStore(cache);
  const [accountSignal] = useState(getAccountSignal);
  const { data } = resource;

  useEffect(() => {
    if (data && !accountSignal.aborted) cache.setState({ items: data, syncedAt: Date.now() });
  }, [cache, data, accountSignal]);

  return { ...resource, data: data ?? items, syncedAt };
}

/** Returns the item of a cached list until the server answers with the document itself. */
export function useCachedItem<T extends { id: string }>(
  cache: ListCache<T>,
  id: string,
  { data, ...resource }: Resource<T | null>,
): Resource<T | null> {
  const cachedItem = useStore(cache, ({ items }) => items?.find((item) => item.id === id));
  return { ...resource, data: data === undefined ? cachedItem : data };
}
