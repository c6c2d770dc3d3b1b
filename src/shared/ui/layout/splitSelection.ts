import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';

import { useIsWide } from './layoutHooks';
import { confirmDiscard } from '../overlays/Dialog';

export interface SplitSelection {
  selectedId: string | undefined;
  isBesideList: boolean;
  /** Shows the detail of `id`, or closes the detail for undefined. Asks first if it has unsaved changes. */
  selectItem: (id: string | undefined) => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const DetailPaneContext = createContext<SplitSelection | null>(null);

/** Returns the selection of the enclosing `SplitView` inside its detail pane, and null elsewhere. */
export function useDetailPane(): SplitSelection | null {
  return useContext(DetailPaneContext);
}

/** Returns the function that leaves the current screen or closes the current detail pane. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const detailPane = useDetailPane();
  return () => {
    if (detailPane) detailPane.selectItem(undefined);
    // A save that finishes after the user has left must not close another screen.
    else if (navigation.isFocused()) navigation.goBack();
  };
}

/**
 * Holds the selection of a `SplitView`. In a narrow window, `selectItem` calls `openDetailScreen`
 * instead. Memoize that function to keep `selectItem` stable.
 */
export function useSplitSelection(openDetailScreen: (id: string) => void): SplitSelection {
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const hasUnsavedChangesRef = useRef(false);

  const setHasUnsavedChanges = useCallback((hasUnsavedChanges: boolean) => {
    hasUnsavedChangesRef.current = hasUnsavedChanges;
  }, []);

  const selectItem = useCallback(
    (id: string | undefined) => {
      if (id && !isWide) openDetailScreen(id);
      else if (hasUnsavedChangesRef.current) confirmDiscard(() => setSelectedId(id));
      else setSelectedId(id);
    },
    [isWide, openDetailScreen],
  );

  return useMemo(
    () => ({ selectedId, isBesideList: isWide, selectItem, setHasUnsavedChanges }),
    [selectedId, isWide, selectItem, setHasUnsavedChanges],
  );
}
