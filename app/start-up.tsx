import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { FONTS } from '@/constants/tokens';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';

const FONT_FILES = {
  [FONTS[600]]: Nunito_600SemiBold,
  [FONTS[700]]: Nunito_700Bold,
  [FONTS[800]]: Nunito_800ExtraBold,
  [FONTS[900]]: Nunito_900Black,
  ...Ionicons.font,
};

type Props = { children: ReactNode };

/** Holds the splash screen until the fonts are loaded and the user's cards are open. */
export function StartUp({ children }: Props) {
  const { account } = useServices();
  const { common } = useText();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const {
    mutate: restore,
    isSuccess,
    isError,
  } = useMutation({ mutationFn: () => account.restore() });
  const isSettled = (hasFonts || fontError !== null) && (isSuccess || isError);

  useEffect(() => restore(), [restore]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (isSuccess) return children;
  return (
    <Screen>
      <EmptyState title={common.couldNotStart} message={common.couldNotStartAdvice}>
        <Button label={common.retry} onPress={() => restore()} />
      </EmptyState>
    </Screen>
  );
}
