import type { Deck } from '@wordwren/core';

import { IconTile, type TileColour } from '@/components/ui';

const COLOURS: TileColour[] = ['primary', 'green', 'amber', 'red'];

type Props = { deck: Deck };

/** The colour comes from the id, so a deck looks the same on every device. */
export function DeckTile({ deck }: Props) {
  return (
    <IconTile icon="albums" colour={COLOURS[parseInt(deck.id.slice(-1), 16) % COLOURS.length]} />
  );
}
