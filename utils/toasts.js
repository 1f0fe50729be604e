import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, text, visibilityTime) {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const showSuccessToast = (text) => showToast('success', text, 2500);

export const showErrorToast = (text) => showToast('error', text, 6000);
