import { AccessibilityInfo, Keyboard } from 'react-native';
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
  // A success closes its sheet. Anything else must not cover the sheet that stays.
  const isOverSheet = content.tone !== 'success' && useSheetStore.getState().open.length > 0;
  Toast.show({
    type: 'outlined',
    props: content,
    // On Android the keyboard would cover it.
    position: isOverSheet || Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: content.action ? ACTING_MS : READING_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
