import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../i18n';

function presentToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message);
}

/** Explains anything thrown, by its error code. */
export function showErrorToast(error: unknown): void {
  presentToast('error', getErrorMessage(error));
}
