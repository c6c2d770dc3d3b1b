import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { confirmDiscard, useDetailPane } from '../ui';

/** Asks before the screen, or the detail pane, closes with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const setHasUnsavedChanges = useDetailPane()?.setHasUnsavedChanges;

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    }),
  );

  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [setHasUnsavedChanges, hasUnsavedChanges]);
}
