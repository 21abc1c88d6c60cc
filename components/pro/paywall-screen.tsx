import { AppText, Panel, Row, Screen, TitleBar, Wren } from '@/components/ui';
import { useText } from '@/hooks/use-text';

import { BenefitList } from './benefit-list';
import { PlanChoice } from './plan-choice';

export function PaywallScreen() {
  const { pro } = useText();
  return (
    <Screen header={<TitleBar title={pro.name} exit="close" />}>
      <Panel fill="primary">
        <Row gap="lg">
          <Wren size={64} />
          <AppText variant="title" colour="onFill">
            {pro.pitch}
          </AppText>
        </Row>
      </Panel>
      <BenefitList />
      <PlanChoice />
    </Screen>
  );
}
