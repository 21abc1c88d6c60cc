import type { Language } from '@wordwren/core';

import { PlayButton } from '@/components/audio/play-button';
import { useProfile } from '@/hooks/use-profile';

type Props = { text: string; lang: Language; bare?: boolean };

/** Plays the text, and also slowly unless it is in the user's own language. */
export function ListenButtons(props: Props) {
  const isForeign = props.lang !== useProfile().nativeLang;
  return (
    <>
      {isForeign && <PlayButton {...props} slow />}
      <PlayButton {...props} />
    </>
  );
}
