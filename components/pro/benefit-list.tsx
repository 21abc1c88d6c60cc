import { AppText, Column, IconTile, Row } from '@/components/ui';
import { useText } from '@/hooks/use-text';

const BENEFITS = [
  { name: 'tutor', icon: 'chatbubbles', colour: 'primary' },
  { name: 'scan', icon: 'camera', colour: 'green' },
  { name: 'pronunciation', icon: 'mic', colour: 'amber' },
  { name: 'stories', icon: 'book', colour: 'red' },
  { name: 'noAds', icon: 'eye-off', colour: 'wash' },
] as const;

export function BenefitList() {
  const { benefits } = useText().pro;
  return (
    <Column role="list">
      {BENEFITS.map(({ name, icon, colour }) => (
        <Row key={name} role="listitem">
          <IconTile icon={icon} colour={colour} />
          <Column grow gap="none">
            <AppText variant="strong">{benefits[name].title}</AppText>
            <AppText variant="caption" colour="muted">
              {benefits[name].detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
