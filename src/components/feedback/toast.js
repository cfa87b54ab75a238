import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}
