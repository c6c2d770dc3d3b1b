import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refreshes a fetched resource each time the user returns to the screen. */
export function useRefreshOnFocus(refresh: () => void): void {
  const hasBeenFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) refresh();
      hasBeenFocusedRef.current = true;
    }, [refresh]),
  );
}
