import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Feeds TanStack's `onlineManager` and `focusManager`, which the rest of the app listens to. */
export function watchDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const report = ({ isConnected }: NetworkState) => setOnline(isConnected !== false);
    const check = () => void getNetworkStateAsync().then(report);
    check();
    const subscription = addNetworkStateListener(report);
    // Android can cut off an app in the background, and sends no event when it lets it back on.
    const stopWatchingFocus = focusManager.subscribe((isFocused) => isFocused && check());
    return () => {
      subscription.remove();
      stopWatchingFocus();
    };
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
