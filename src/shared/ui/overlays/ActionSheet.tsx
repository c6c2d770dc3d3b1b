import { Sheet, type SheetProps } from './Sheet';
import { RowGroup } from '../content/Card';
import { Icon, type IconName } from '../content/Icon';
import { ListRow } from '../content/ListRow';

interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  /** A false entry is skipped, for an action that does not apply. */
  actions: (SheetAction | false)[];
}

/** A menu that closes when an action is chosen. `children` go above the actions. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'accent' : 'text'}
              leading={<Icon name={icon} size={22} color={isDestructive ? 'accent' : 'muted'} />}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
