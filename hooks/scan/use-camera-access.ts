import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';

/** Asks once, and looks again whenever the user may be back from Settings. Undefined until they answer. */
export function useCameraAccess(): boolean | undefined {
  const { data, isError } = useQuery({
    queryKey: ['camera-access'],
    gcTime: 0,
    async queryFn({ client, queryKey }) {
      const hasAsked = client.getQueryData(queryKey) !== undefined;
      const check = hasAsked
        ? Camera.getCameraPermissionsAsync
        : Camera.requestCameraPermissionsAsync;
      return (await check()).granted;
    },
  });
  return isError ? false : data;
}
