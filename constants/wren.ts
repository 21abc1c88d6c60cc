/** The mark, drawn by the `Wren` component and by `npm run icons`. */
export const WREN = {
  viewBox: '0 0 100 100',
  stroke: '#171A26',
  strokeWidth: 3.5,
  shapes: [
    { name: 'tail', fill: '#8A5430', d: 'M22 46 4 17Q14 7 25 11L37 40Z' },
    { name: 'legs', fill: 'none', d: 'M41 79V89M35 89H45M56 79V89M51 89H61' },
    { name: 'beak', fill: '#FFB938', d: 'M82 28 96 34 82 39Z' },
    {
      name: 'body',
      fill: '#C27C4A',
      d: 'M42 37C43 24 52 15 63 15 75 15 82 24 82 36 83 60 71 80 48 80 31 80 19 69 19 55 19 43 29 38 42 37Z',
    },
    { name: 'breast', fill: '#FFE8C9', d: 'M81 43C61 45 56 70 39 78 60 84 78 71 81 43Z' },
    { name: 'wing', fill: '#8A5430', d: 'M29 53Q42 45 55 53C51 67 34 67 29 53Z' },
    { name: 'eye', fill: '#171A26', d: 'M65.5 31a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0' },
  ],
} as const;
