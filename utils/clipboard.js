import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showSuccessToast } from './toasts';

export async function copyText(text) {
  if (await setStringAsync(text)) showSuccessToast('Copied');
  else showErrorToast('Couldn’t copy that. Try again.');
}
