import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { PALETTES } from '../constants/palette';
import { WREN } from '../constants/wren';

type Icon = { file: string; pixels: number; scale: number; ground?: string; tint?: string };

const ICONS: Icon[] = [
  { file: 'icon', pixels: 1024, scale: 0.72, ground: PALETTES.light.primary },
  // Android masks all but the middle of an adaptive icon and of the splash image.
  { file: 'adaptive-icon', pixels: 1024, scale: 0.5 },
  { file: 'notification-icon', pixels: 96, scale: 0.9, tint: 'white' },
  { file: 'favicon', pixels: 64, scale: 1 },
];

function toSvg({ pixels, scale, ground = 'none', tint }: Icon): string {
  const paths = WREN.shapes.map(({ d, fill }) => `<path d="${d}" fill="${tint ?? fill}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${WREN.viewBox}" width="${pixels}" height="${pixels}">
    <rect width="100%" height="100%" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke="${tint ?? WREN.stroke}"
      stroke-width="${WREN.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </svg>`;
}

mkdirSync('assets', { recursive: true });
for (const icon of ICONS) void sharp(Buffer.from(toSvg(icon))).toFile(`assets/${icon.file}.png`);
