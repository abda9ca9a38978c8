import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

/** Only for success. A refusal stays on screen, in an `InlineRefusal`. */
export function announceSuccess(message: string): void {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}
