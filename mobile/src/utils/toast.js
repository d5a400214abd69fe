import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

/** Shows translated text at the top of the screen. `tone` is 'success', 'warning' or 'error'. */
export function showToast({ tone, title, message }) {
  showMessage({ message: title, description: message, tone });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
