import { TextLink } from '@/components/sign-in/text-link';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

export function SourcesLink() {
  const navigation = useAppNavigation();
  return (
    <TextLink label={useText().translate.sources} onPress={() => navigation.navigate('Credits')} />
  );
}
