import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage, reportError } from './errors';

export type ToastType = 'success' | 'error' | 'info';

/** Marks a send, a long press or a success. */
export function playHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(reportError);
}

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  if (type === 'success') playHaptic();
}

/** Tells the user why their action failed, and reports the error if it is unexpected. */
export function showError(error: unknown): void {
  reportError(error);
  showToast('error', getErrorMessage(error));
}
