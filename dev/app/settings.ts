import { showToast } from '@/services/toast';

/** A page cannot open its browser's settings. */
export function explainBrowserSettings(): void {
  showToast({ message: 'In a browser, change this beside the address bar.' });
}
