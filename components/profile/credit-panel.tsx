import type { DataCredit } from '@wordwren/core';
import { Linking } from 'react-native';

import { ListRow, Pill, Row } from '@/components/ui';
import { useAction } from '@/hooks/use-action';

type Props = Omit<DataCredit, 'id'> & { purpose: string };

export function CreditPanel({ purpose, name, authors, url, licence, licenceUrl }: Props) {
  const open = useAction((address: string) => Linking.openURL(address)).run;
  return (
    <ListRow title={purpose} subtitle={authors}>
      <Row wrap gap="xs">
        <Pill label={name} icon="open-outline" onPress={() => open(url)} />
        <Pill label={licence} icon="document-text-outline" onPress={() => open(licenceUrl)} />
      </Row>
    </ListRow>
  );
}
