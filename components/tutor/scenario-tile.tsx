import type { Scenario } from '@wordwren/core';

import { IconTile } from '@/components/ui';

const TILES = {
  cafe: { icon: 'cafe', colour: 'amber' },
  hotel: { icon: 'bed', colour: 'green' },
  'free-talk': { icon: 'chatbubbles', colour: 'primary' },
} as const;

type Props = { scenario: Scenario };

export function ScenarioTile({ scenario }: Props) {
  return <IconTile {...TILES[scenario]} />;
}
