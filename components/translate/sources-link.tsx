import { TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

export function SourcesLink() {
  const navigation = useAppNavigation();
  return (
    <TextLink label={useText().translate.sources} onPress={() => navigation.navigate('Credits')} />
  );
}
