const light = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  wash: '#EEF4FF',
  outline: '#171A26',
  divider: '#D5DAE8',
  scrim: '#171A26',

  // Each of these reads as text on the background, a surface and the wash.
  text: '#171A26',
  muted: '#5A6178',
  accent: '#2F62D6',
  good: '#1B7F4B',
  hard: '#9A5B00',
  again: '#C93A2E',

  // Each of these is a fill under `onFill`.
  primary: '#2F62D6',
  primaryEdge: '#1E429A',
  green: '#1B7F4B',
  amber: '#9A5B00',
  red: '#C93A2E',
  onFill: '#FFFFFF',

  fillEdge: '#171A26',
  reward: '#FFB938',
  onReward: '#171A26',
  success: '#3EC47C',
  flame: '#E8710A',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  background: '#10131F',
  surface: '#1A1F31',
  wash: '#222D4F',
  outline: '#7480A8',
  divider: '#363E5A',
  scrim: '#000000',
  text: '#F2F5FF',
  muted: '#AAB2CD',
  accent: '#93B4FF',
  good: '#5FD698',
  hard: '#F2B04D',
  again: '#FF9086',
  primary: '#2A57C0',
  fillEdge: '#4B5578',
};

export const PALETTES = { light, dark };
