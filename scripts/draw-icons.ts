// Draws the app's icons into app/assets: `npx tsx scripts/draw-icons.ts`.
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './support/paths';

const ground = (cornerRadius: number): string => `
  <linearGradient id="blue" x2="1" y2="1"><stop stop-color="#1A85FF"/><stop offset="1" stop-color="#0052B4"/></linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`;

/** A speech bubble that holds a dot for a person and a spark for an agent. */
const mark = (scale: number): string => `
  <path fill="#FFFFFF" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -51)" d="
    M36 25h28a18 18 0 0 1 18 18v8a18 18 0 0 1-18 18H45L33.2 79.2A2 2 0 0 1 30 77.7V68A18 18 0 0 1 18 51v-8a18 18 0 0 1 18-18z
    M37 39.5a7.5 7.5 0 1 0 0 15a7.5 7.5 0 1 0 0-15z
    M61 35.5q1.8 9.7 11.5 11.5q-9.7 1.8-11.5 11.5q-1.8-9.7-11.5-11.5q9.7-1.8 11.5-11.5z"/>`;

const icons = [
  { name: 'icon', pixels: 1024, drawing: ground(0) + mark(1) },
  // Android crops this layer to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, drawing: mark(0.68) },
  { name: 'logo', pixels: 288, drawing: ground(23) + mark(1) },
];

for (const { name, pixels, drawing } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT, 'app/assets', `${name}.png`));
}
