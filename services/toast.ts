import Toast from 'react-native-toast-message';

import { useSheetStore } from '@/stores/sheet-store';

const READING_MS = 3500;
const ACTING_MS = 7000;

export type ToastContent = {
  message: string;
  /** A second, quieter line. */
  detail?: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
};

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'outlined',
    props: content,
    position: useSheetStore.getState().open.length > 0 ? 'top' : 'bottom',
    visibilityTime: content.action ? ACTING_MS : READING_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
