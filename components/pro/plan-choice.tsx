import { useState } from 'react';

import { AppText, Button, Column, ListRow, Loaded, Notice } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useOffers } from '@/hooks/pro/use-offers';
import { useSubscription } from '@/hooks/pro/use-subscription';
import { useAppNavigation } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';
import type { Offer } from '@/services/pro/billing';

export function PlanChoice() {
  const { pro } = useText();
  const navigation = useAppNavigation();
  const hasAccount = useHasAccount();
  const isOnline = useOnline();
  const isPro = useIsPro();
  const offers = useOffers();
  const { hasBilling, purchase, restore } = useSubscription(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const signIn = () => navigation.navigate('SignIn');

  if (isPro) return <Notice message={pro.alreadyPro} />;
  if (!hasBilling || offers.data?.length === 0) return <Notice message={pro.noBilling} />;
  if (!isOnline) return <Notice tone="offline" message={pro.offline} />;
  return (
    <Column>
      <Loaded query={offers}>
        {(plans) => (
          <Plans
            offers={plans}
            buyLabel={hasAccount ? pro.subscribe : pro.signInToSubscribe}
            isBuying={purchase.isRunning}
            onBuy={hasAccount ? purchase.run : signIn}
          />
        )}
      </Loaded>
      <Button
        tone="plain"
        label={pro.restore}
        busy={restore.isRunning}
        onPress={hasAccount ? restore.run : signIn}
      />
      <AppText variant="caption" colour="muted" centred>
        {pro.terms}
      </AppText>
    </Column>
  );
}

type PlansProps = {
  offers: Offer[];
  buyLabel: string;
  isBuying: boolean;
  onBuy: (planId: string) => void;
};

function Plans({ offers, buyLabel, isBuying, onBuy }: PlansProps) {
  const { pro } = useText();
  const [chosenId, setChosenId] = useState(offers[0]?.planId);

  return (
    <>
      <Column role="radiogroup" aria-label={pro.plans}>
        {offers.map(({ planId, period, price }) => (
          <ListRow
            key={planId}
            title={pro.periods[period].name}
            subtitle={pro.periods[period].price(price)}
            selected={planId === chosenId}
            onPress={() => setChosenId(planId)}
          />
        ))}
      </Column>
      {chosenId && (
        <Button tone="reward" label={buyLabel} busy={isBuying} onPress={() => onBuy(chosenId)} />
      )}
    </>
  );
}
