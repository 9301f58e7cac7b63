import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

/** Shows a short message at the top of the screen, and reads it to screen reader users. */
export function showToast(message: string, type: 'info' | 'danger' = 'info'): void {
  showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
}
