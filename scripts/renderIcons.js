import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const TRANSPARENT = '#00000000';
const BRAND_GREEN = '#14532d';
const ACCENT_GREEN = '#4ade80';

const mark = await readFile('assets/mark.svg', 'utf8');

const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.66, background: BRAND_GREEN },
  // Launchers mask an adaptive icon to as little as its central 61%.
  { name: 'adaptive-icon', size: 1024, markScale: 0.48, background: TRANSPARENT },
  { name: 'splash', size: 1024, markScale: 0.8, background: TRANSPARENT },
  { name: 'favicon', size: 96, markScale: 0.82, background: BRAND_GREEN },
  // Android draws a notification icon from white on transparency.
  {
    name: 'notification-icon',
    size: 96,
    markScale: 0.9,
    background: TRANSPARENT,
    svg: mark.replace(ACCENT_GREEN, '#fff'),
  },
];

for (const { name, size, markScale, background, svg = mark } of ICONS) {
  const input = await sharp(Buffer.from(svg))
    .resize(Math.round(size * markScale))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input }])
    .toFile(`assets/${name}.png`);
}
