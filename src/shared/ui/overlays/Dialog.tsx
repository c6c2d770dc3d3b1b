import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Overlay } from './Overlay';
import { addAccountCleanupTask } from '../../accountScope';
import { i18n } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

const useDialogStore = create<{ dialog: DialogOptions | null }>(() => ({ dialog: null }));

function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

addAccountCleanupTask(closeDialog);

/** Asks a question in the app's dialog, and calls `onConfirm` if the user agrees. */
export function confirmAction(dialog: DialogOptions): void {
  useDialogStore.setState({ dialog });
}

export function confirmDiscard(onConfirm: () => void): void {
  confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    onConfirm,
  });
}

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  return (
    <Overlay label={dialog.title} onClose={closeDialog}>
      <View style={styles.container}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title" align="center">
            {dialog.title}
          </Text>
          <Text color="muted" align="center" style={styles.message}>
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel}
            onPress={() => {
              closeDialog();
              dialog.onConfirm();
            }}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={closeDialog}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  message: { marginBottom: spacing.md },
}));
