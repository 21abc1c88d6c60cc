import { StyleSheet } from 'react-native';

import { Button, Column, Eyebrow, IconTile, ListRow, Row } from '@/components/ui';
import { useEntitlement } from '@/hooks/pro/use-entitlement';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useSubscription } from '@/hooks/pro/use-subscription';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

export function SubscriptionSection() {
  const { pro } = useText();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const { hasBilling, restore, manage } = useSubscription();

  return (
    <Column>
      <Eyebrow>{pro.subscription}</Eyebrow>
      <PlanRow />
      <Row wrap>
        {!isPro && (
          <Button
            tone="reward"
            label={pro.seePro}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.action}
          />
        )}
        {hasBilling && isPro && (
          <Button
            tone="plain"
            label={pro.manage}
            busy={manage.isRunning}
            onPress={manage.run}
            style={styles.action}
          />
        )}
        {hasBilling && (
          <Button
            tone="plain"
            label={pro.restore}
            busy={restore.isRunning}
            onPress={restore.run}
            style={styles.action}
          />
        )}
      </Row>
    </Column>
  );
}

function PlanRow() {
  const { pro, common } = useText();
  const isPro = useIsPro();
  const proUntil = useEntitlement().data?.proUntil;
  const date =
    proUntil && new Date(proUntil).toLocaleDateString(common.locale, { dateStyle: 'long' });
  const describe = isPro ? pro.activeUntil : pro.endedOn;

  return (
    <ListRow
      title={isPro ? pro.name : pro.freePlan}
      subtitle={date ? describe(date) : pro.freeForGood}
      leading={<IconTile icon="sparkles" colour={isPro ? 'amber' : 'wash'} />}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
});
