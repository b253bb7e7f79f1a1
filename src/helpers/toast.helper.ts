import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { CapacityError } from './error.helper';
import { createId } from './id.helper';

export const TOAST_TYPE = 'app';
export const TOAST_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  kind?: 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => unknown };
}

/** Replaces the toast that is showing, and announces the message to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: TOAST_TYPE,
    visibilityTime: TOAST_DURATION_MS,
    props: { ...content, id: createId() },
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** For a change that was refused before it reached the state. */
export function showChangeFailedToast(error: unknown): void {
  showToast({
    kind: 'error',
    message:
      error instanceof CapacityError
        ? 'That is more than this phone can store, so nothing was changed.'
        : 'That didn’t work, and nothing was changed. Please try again.',
  });
}
