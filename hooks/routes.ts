import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { InputMode, Language, Scenario } from '@wordwren/core';

/** Text that another screen sends to Translate. */
export type TranslateRequest = {
  text: string;
  sourceLang: Language;
  targetLang: Language;
  inputMode: InputMode;
};

export type TabRoutes = {
  Home: undefined;
  Translate: TranslateRequest | undefined;
  Decks: undefined;
  Leagues: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  SignIn: { reason: 'save' | 'expired' } | undefined;
  EmailCode: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  History: undefined;
  Scan: { sourceLang: Language; targetLang: Language };
  /** `cardId` opens that card. */
  Deck: { deckId: string; cardId?: string };
  AddCard: { deckId: string };
  EditCard: { cardId: string };
  /** Every deck, unless one is named. */
  Review: { deckId: string } | undefined;
  Tutor: undefined;
  Conversation: { conversationId: string; scenario: Scenario };
  Listening: undefined;
  Stories: undefined;
  Story: { storyId: string };
  Pronunciation: undefined;
  Paywall: undefined;
  Achievements: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Closes whatever covers the tabs, and shows one of them. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useAppNavigation();
  return (tab) => navigation.navigate('Tabs', tab, { pop: true });
}
