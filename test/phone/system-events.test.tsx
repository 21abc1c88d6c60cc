import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { watchDeviceState } from '@/services/device-state';
import { showToast } from '@/services/toast';

test('a return to the app finds a connection that came back with no event', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  watchDeviceState();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  focusManager.setFocused(true);
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test.each([
  [false, 'bottom'],
  [true, 'top'],
])('with the keyboard showing: %s, a toast is at the %s and is read out', (isVisible, position) => {
  const message = `At the ${position}`;
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
  const show = jest.spyOn(Toast, 'show');

  showToast({ message });
  expect(show).toHaveBeenLastCalledWith(expect.objectContaining({ position }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
});
