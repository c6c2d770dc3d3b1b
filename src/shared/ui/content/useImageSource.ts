import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getFileUrl } from '../../files';
import { useIdTokenStore } from '../../session';

/**
 * Returns the authorized source of a stored image, or null while the token is unknown. It is
 * memoized because expo-image fetches again for each new source object with headers.
 */
export function useImageSource(path: string | null | undefined): ImageSource | null {
  const idToken = useIdTokenStore((state) => (path ? state.idToken : undefined));
  return useMemo(
    () =>
      path && idToken !== undefined
        ? { uri: getFileUrl(path), cacheKey: path, headers: { Authorization: `Bearer ${idToken}` } }
        : null,
    [path, idToken],
  );
}
