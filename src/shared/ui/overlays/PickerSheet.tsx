import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from './Sheet';
import { Button } from '../controls/Button';

/** A sheet that holds an inline picker above a "Done" button. */
export function PickerSheet({
  onConfirm,
  children,
  ...sheetProps
}: SheetProps & { onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button label={t('common.done')} onPress={onConfirm} />
    </Sheet>
  );
}
