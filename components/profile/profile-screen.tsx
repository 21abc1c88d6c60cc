import { SubscriptionSection } from '@/components/pro/subscription-section';
import { Icon, IconTile, ListRow, Screen, TitleBar } from '@/components/ui';
import { useOpenPrivacyPage } from '@/hooks/account/use-open-privacy-page';
import { useUpdateProfile } from '@/hooks/library/use-update-profile';
import { useAppNavigation } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';
import { useText } from '@/hooks/use-text';

import { AccountSection } from './account-section';
import { IdentityPanel } from './identity-panel';
import { LearningSection } from './learning-section';
import { NotificationsSection } from './notifications-section';
import { Section } from './section';

export function ProfileScreen() {
  const { common, profile: text } = useText();
  const navigation = useAppNavigation();
  const hasAccount = useHasAccount();
  const updateProfile = useUpdateProfile();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Screen header={<TitleBar title={common.tabs.Profile} />}>
      <IdentityPanel />
      {hasAccount && (
        <ListRow
          leading={<IconTile icon="ribbon" colour="green" />}
          title={text.achievements}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('Achievements')}
        />
      )}
      <LearningSection onChange={updateProfile} />
      {hasAccount && <NotificationsSection onChange={updateProfile} />}
      {hasAccount && <SubscriptionSection />}
      <Section title={text.about}>
        <ListRow
          leading={<IconTile icon="heart" colour="wash" />}
          title={text.credits}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          leading={<IconTile icon="shield-checkmark" colour="wash" />}
          title={text.privacy}
          trailing={<Icon name="open-outline" />}
          onPress={openPrivacyPage}
        />
      </Section>
      {hasAccount && <AccountSection />}
    </Screen>
  );
}
