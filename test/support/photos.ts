import sharp from 'sharp';

/** Where the sign is, in shares of the photo. */
export const SIGN = { left: 0.25, top: 0.2, right: 0.85, bottom: 0.6 };

/** A 4:3 picture of a slightly tilted sign on a tiled wall. */
export function photoOfSign(lines: string[], width = 1200) {
  const texts = lines.map((line, index) => `<text x="660" y="${340 + 95 * index}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900" width="${width}" height="${width * 0.75}">
    <pattern id="wall" width="120" height="60" patternUnits="userSpaceOnUse">
      <rect width="120" height="60" fill="#c9b79c" stroke="#a8977e" stroke-width="6"/>
    </pattern>
    <rect width="1200" height="900" fill="url(#wall)"/>
    <g transform="rotate(-2 660 360)" font-family="sans-serif" font-size="78" font-weight="bold" text-anchor="middle" fill="white">
      <rect x="300" y="180" width="720" height="360" rx="24" fill="#17603a"/>${texts.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
