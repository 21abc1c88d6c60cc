import { StyleSheet } from 'react-native';

import { Notice, Row, Screen, TextLink, TitleBar } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useOpenPrivacyPage } from '@/hooks/account/use-open-privacy-page';
import type { ScreenProps } from '@/hooks/routes';
import { useLeaveSignIn } from '@/hooks/sign-in/use-leave-sign-in';
import { useSignInMethods } from '@/hooks/sign-in/use-sign-in-methods';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';

import { PasswordForm } from './password-form';
import { PlatformButton } from './platform-button';
import { WrenGreeting } from './wren-greeting';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { signIn: text, profile } = useText();
  const { emailCode, providers } = useSignInMethods();
  const { skip } = useLeaveSignIn();
  const openPrivacyPage = useOpenPrivacyPage();
  const isOnline = useOnline();
  const reason = route.params?.reason ?? 'welcome';

  const links = (
    <Row wrap gap="none" style={styles.links}>
      <TextLink label={profile.privacy} onPress={openPrivacyPage} />
      <TextLink label={reason === 'expired' ? text.later : text.asGuest} onPress={skip} />
    </Row>
  );

  return (
    <Screen header={<TitleBar title={text.title} exit="back" />} footer={links}>
      <WrenGreeting compact {...text.reasons[reason]} />
      {!isOnline && <Notice tone="offline" message={text.offline} />}
      <PasswordForm offersCode={emailCode} />
      {providers.map((provider) => (
        <PlatformButton key={provider} provider={provider} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACE.sm, justifyContent: 'space-between' },
});
