import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { WordSheet } from '@/components/lookup/word-sheet';
import { SaveSheet } from '@/components/save/save-sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { PALETTES } from '@/constants/palette';
import { useSignInOnExpiry } from '@/hooks/account/use-sign-in-on-expiry';
import { useLibraryUpkeep } from '@/hooks/library/use-library-upkeep';
import { useNotifications } from '@/hooks/notifications/use-notifications';
import { useAudioAhead } from '@/hooks/review/use-audio-ahead';
import { PaletteContext } from '@/hooks/use-palette';

import { RootNavigator } from './root-navigator';
import { StartUp } from './start-up';
import { navigationTheme, paperTheme } from './themes';

export function Shell() {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  // Paper's portals sit inside the navigation container, so that a sheet can navigate.
  return (
    <PaletteContext value={palette}>
      <NavigationContainer theme={navigationTheme(palette)} documentTitle={{ enabled: false }}>
        <StatusBar style="auto" />
        <PaperProvider theme={paperTheme(palette)}>
          <StartUp>
            <RootNavigator />
            <WordSheet />
            <SaveSheet />
            <BackgroundWork />
          </StartUp>
        </PaperProvider>
        <ToastHost />
      </NavigationContainer>
    </PaletteContext>
  );
}

/** What goes on whichever screen shows. */
function BackgroundWork() {
  useLibraryUpkeep();
  useSignInOnExpiry();
  useNotifications();
  useAudioAhead();
  return null;
}
