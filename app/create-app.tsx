import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/use-services';
import { watchDeviceState } from '@/services/device-state';
import { queryPersistence } from '@/services/query-client';
import { createServices, type DeviceServices } from '@/services/services';

import { Shell } from './shell';

export function createApp(device: DeviceServices): ComponentType {
  const services = createServices(device);
  watchDeviceState();
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <ServicesContext value={services}>
        <PersistQueryClientProvider client={services.queryClient} persistOptions={queryPersistence}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Shell />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ServicesContext>
    );
  };
}
