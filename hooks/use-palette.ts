import { createContext, use } from 'react';

import { PALETTES, type Palette } from '@/constants/palette';

/** The root alone follows the system's scheme, so that no part can miss a change. */
export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
