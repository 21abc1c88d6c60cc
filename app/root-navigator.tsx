import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AchievementsScreen } from '@/components/achievements/achievements-screen';
import { AddCardScreen } from '@/components/card-editor/add-card-screen';
import { EditCardScreen } from '@/components/card-editor/edit-card-screen';
import { DeckScreen } from '@/components/decks/deck-screen';
import { HistoryScreen } from '@/components/history/history-screen';
import { ListeningScreen } from '@/components/listening/listening-screen';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { PaywallScreen } from '@/components/pro/paywall-screen';
import { CreditsScreen } from '@/components/profile/credits-screen';
import { PronunciationScreen } from '@/components/pronunciation/pronunciation-screen';
import { ReviewScreen } from '@/components/review/review-screen';
import { ScanScreen } from '@/components/scan/scan-screen';
import { EmailCodeScreen } from '@/components/sign-in/email-code-screen';
import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { StoriesScreen } from '@/components/stories/stories-screen';
import { StoryScreen } from '@/components/stories/story-screen';
import { ConversationScreen } from '@/components/tutor/conversation-screen';
import { TutorScreen } from '@/components/tutor/tutor-screen';
import { Column } from '@/components/ui';
import type { StackRoutes } from '@/hooks/routes';
import { useSettingsStore } from '@/stores/settings-store';
import { useSheetStore } from '@/stores/sheet-store';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** No screen is a native modal, because one would cover the sheets and toasts. */
export function RootNavigator() {
  const hasOnboarded = useSettingsStore((settings) => settings.hasOnboarded);
  const isUnderSheet = useSheetStore(({ open }) => open.length > 0);
  const animation = useReducedMotion() ? 'none' : 'default';

  // A view that could collapse would make a phone move the whole stack each time a sheet opens.
  return (
    <Column grow collapsable={false} aria-hidden={isUnderSheet}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="Deck" component={DeckScreen} />
            <Stack.Screen name="AddCard" component={AddCardScreen} />
            <Stack.Screen name="EditCard" component={EditCardScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Tutor" component={TutorScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="Listening" component={ListeningScreen} />
            <Stack.Screen name="Stories" component={StoriesScreen} />
            <Stack.Screen name="Story" component={StoryScreen} />
            <Stack.Screen name="Pronunciation" component={PronunciationScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Achievements" component={AchievementsScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these when onboarding ends. */}
        <Stack.Group navigationKey={String(hasOnboarded)}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </Column>
  );
}
