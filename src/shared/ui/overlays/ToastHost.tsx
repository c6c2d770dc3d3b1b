import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastType } from '../../feedback';
import { createStyles, type ForegroundColor, radius, size, spacing } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

const ICONS: Record<ToastType, { name: IconName; color: ForegroundColor }> = {
  success: { name: 'checkmark-circle', color: 'onToastSuccess' },
  error: { name: 'alert-circle', color: 'onToastError' },
  info: { name: 'information-circle', color: 'onPrimary' },
};

function ToastCard({ type, message }: { type: ToastType; message: string | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View accessible role="alert" style={styles.card}>
        <Icon {...ICONS[type]} size={22} />
        <Text weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard type="info" message={text1} />,
};

/** Shows toasts above the keyboard, the tab bar and a form's main button. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(bottom, keyboardHeight) + size.tabBar + spacing.xxl;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { width: '100%', maxWidth: 520, paddingHorizontal: spacing.lg },
  card: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
