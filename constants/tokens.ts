export const SPACE = { xs: 4, sm: 8, md: 10, lg: 14, xl: 20, xxl: 32 } as const;
export const RADIUS = { surface: 8, button: 12, sheet: 20, round: 999 } as const;
export const BORDER = { outline: 2, rule: 3, edge: 5 } as const;
export const SIZE = {
  touch: 44,
  button: 50,
  row: 64,
  tile: 40,
  titleBar: 56,
  column: 560,
} as const;
export const DURATION = { normal: 240, slow: 420 } as const;
export const DISABLED_OPACITY = 0.45;
export const MAX_FONT_SCALE = 2;

/** The names under which Nunito's weights are loaded. */
export const FONTS = {
  600: 'Nunito-SemiBold',
  700: 'Nunito-Bold',
  800: 'Nunito-ExtraBold',
  900: 'Nunito-Black',
} as const;

export const TYPE = {
  display: { size: 40, lineHeight: 50, weight: 900 },
  headline: { size: 28, lineHeight: 36, weight: 900 },
  title: { size: 21, lineHeight: 28, weight: 800 },
  passage: { size: 20, lineHeight: 29, weight: 600 },
  button: { size: 16, lineHeight: 21, weight: 800 },
  strong: { size: 16, lineHeight: 22, weight: 700 },
  body: { size: 16, lineHeight: 22, weight: 600 },
  label: { size: 14, lineHeight: 19, weight: 800 },
  caption: { size: 14, lineHeight: 19, weight: 600 },
  small: { size: 12, lineHeight: 16, weight: 800 },
} as const;

export type TextVariant = keyof typeof TYPE;
