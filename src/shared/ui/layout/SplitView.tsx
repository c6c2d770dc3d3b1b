import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { DetailPaneContext, type SplitSelection } from './splitSelection';
import { createStyles } from '../../theme';
import { useBackButton } from '../overlays/useBackButton';

interface SplitViewProps extends PropsWithChildren {
  selection: SplitSelection;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
  renderDetail: (id: string) => ReactNode;
}

/**
 * Shows a list (`children`) beside its detail in a wide window. When a rotation makes the window
 * narrow, the open detail fills it; both panes stay mounted and keep their state.
 */
export function SplitView({ selection, placeholder, renderDetail, children }: SplitViewProps) {
  const styles = useStyles();
  const { selectedId, isBesideList, selectItem } = selection;
  const isListHidden = !isBesideList && selectedId !== undefined;
  useBackButton(useIsFocused() && isListHidden, () => selectItem(undefined));

  return (
    <View style={styles.row}>
      <View
        aria-hidden={isListHidden}
        style={[isBesideList ? styles.listPane : styles.pane, isListHidden && styles.hidden]}
      >
        {children}
      </View>
      {selectedId !== undefined && (
        <View key={selectedId} style={styles.pane}>
          <DetailPaneContext value={selection}>{renderDetail(selectedId)}</DetailPaneContext>
        </View>
      )}
      {selectedId === undefined && isBesideList && <View style={styles.pane}>{placeholder}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  listPane: { width: '45%', maxWidth: 380, borderRightWidth: 1, borderRightColor: colors.border },
  // Off screen, not `display: none`: without a layout FlashList would render every row.
  hidden: { position: 'absolute', top: 0, bottom: 0, right: '100%', width: '100%' },
}));
