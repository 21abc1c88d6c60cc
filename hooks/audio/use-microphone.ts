import { focusManager } from '@tanstack/react-query';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect } from 'react';

import { useMicrophoneStore } from '@/stores/microphone-store';

async function request(): Promise<boolean> {
  // On Android, asking sends the app to the background for a moment, even once it is allowed.
  const known = await getRecordingPermissionsAsync();
  const { granted } = known.granted ? known : await requestRecordingPermissionsAsync();
  useMicrophoneStore.setState({ isDenied: !granted });
  return granted;
}

async function checkAgain(): Promise<void> {
  const { status } = await getRecordingPermissionsAsync();
  useMicrophoneStore.setState({ isDenied: status === 'denied' });
}

/** A refusal is remembered, and checked again whenever the user may be back from Settings. */
export function useMicrophone(): { isDenied: boolean; request(): Promise<boolean> } {
  const { isDenied } = useMicrophoneStore();

  useEffect(() => {
    const checkIfDenied = () => {
      if (useMicrophoneStore.getState().isDenied) void checkAgain();
    };
    checkIfDenied();
    return focusManager.subscribe(checkIfDenied);
  }, []);

  return { isDenied, request };
}
