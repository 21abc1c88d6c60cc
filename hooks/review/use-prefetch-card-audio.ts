import type { CardText } from '@wordwren/core';

export function usePrefetchCardAudio(): (cards: CardText[]) => void {
  return () => {};
}
