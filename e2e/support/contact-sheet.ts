import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';
import { ROOT } from '../../scripts/support/paths';
import { PHONE, WIDE } from './viewports';

const FOLDER = path.join(ROOT, '.cache/screenshots');
const GAP = 12;
const MAX_SHOTS = 8;

/** Shoots until two pictures agree. A spinner never settles, so the last picture then stands. */
async function settledShot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot();
  for (let shots = 1; shots < MAX_SHOTS; shots++) {
    const next = await page.screenshot();
    if (next.equals(previous)) break;
    previous = next;
  }
  return previous;
}

/** Saves the page at phone and wide sizes, light above dark, as .cache/screenshots/<name>.png. */
export async function contactSheet(page: Page, name: string): Promise<string> {
  const original = page.viewportSize() ?? PHONE;
  const tiles: OverlayOptions[] = [];
  let width = GAP;
  // The present size goes first, because a change of layout may close a sheet or a menu.
  for (const viewport of original.width < WIDE.width ? [PHONE, WIDE] : [WIDE, PHONE]) {
    await page.setViewportSize(viewport);
    for (const [row, colorScheme] of (['light', 'dark'] as const).entries()) {
      await page.emulateMedia({ colorScheme });
      tiles.push({ input: await settledShot(page), left: width, top: GAP + row * (PHONE.height + GAP) });
    }
    width += viewport.width + GAP;
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: 'light' });

  return save(name, tiles, width, 2 * PHONE.height + 3 * GAP);
}

/** Saves phone screenshots in two rows, as .cache/screenshots/<name>.png. */
export function phoneSheet(shots: Buffer[], name: string): Promise<string> {
  const columns = Math.ceil(shots.length / 2);
  const tiles = shots.map((input, index) => ({
    input,
    left: GAP + (index % columns) * (PHONE.width + GAP),
    top: GAP + Math.floor(index / columns) * (PHONE.height + GAP),
  }));
  return save(name, tiles, GAP + columns * (PHONE.width + GAP), 2 * PHONE.height + 3 * GAP);
}

async function save(name: string, tiles: OverlayOptions[], width: number, height: number): Promise<string> {
  const file = path.join(FOLDER, `${name}.png`);
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .composite(tiles)
    .toFile(file);
  console.log(`Saved ${file}`);
  return file;
}
