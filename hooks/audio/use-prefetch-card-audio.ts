import { studiedText, type CardText } from '@wordwren/core';

import { useServices } from '@/hooks/use-services';

/** Fetches cards' audio in the background, so that they speak in a review with no connection. */
export function usePrefetchCardAudio(): (cards: CardText[]) => void {
  const { audio } = useServices();
  return (cards) =>
    audio.prefetch(cards.map((card) => ({ text: studiedText(card), lang: card.lang })));
}
