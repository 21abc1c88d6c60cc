import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DecksScreen } from '@/components/decks/decks-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { LeaguesScreen } from '@/components/leagues/leagues-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { TranslateScreen } from '@/components/translate/translate-screen';
import type { TabRoutes } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName={useHasAccount() ? 'Home' : 'Translate'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Translate" component={TranslateScreen} />
      <Tabs.Screen name="Decks" component={DecksScreen} />
      <Tabs.Screen name="Leagues" component={LeaguesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
