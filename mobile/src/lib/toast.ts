import Toast from 'react-native-toast-message';
import { describeError } from './errors';

const TOAST_DURATION_MS = 5000;

export function showToast(message: string, onPress?: () => void) {
  Toast.show({
    type: 'info',
    text1: message,
    visibilityTime: TOAST_DURATION_MS,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showErrorToast(error: unknown) {
  showToast(describeError(error));
}
