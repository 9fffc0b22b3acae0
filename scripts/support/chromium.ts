import { chromium } from '@playwright/test';
import { execa } from 'execa';
import which from 'which';
import { aptInstall, hasApt, isRoot } from './debian';
import { tool } from './tools';

const USUAL_PLACES = [
  'chromium',
  'google-chrome',
  'chromium-browser',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** CHROMIUM_PATH, else an installed Chromium or Chrome, else Playwright's own download. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return [...USUAL_PLACES, chromium.executablePath()]
    .map((place) => which.sync(place, { nothrow: true }))
    .find((found) => found !== null);
}

/** Each Debian package, and a pattern that finds a font like its own. */
const FONTS = { 'fonts-noto-cjk': ':lang=ja:lang=ko:lang=zh-cn', 'fonts-noto-color-emoji': ':color=true' };

async function hasFont(pattern: string): Promise<boolean> {
  const { stdout } = await execa({ reject: false })`fc-list ${pattern}`;
  return Boolean(stdout);
}

export async function ensureChromium(): Promise<void> {
  if (!findChromium()) {
    await (hasApt && isRoot ? aptInstall('chromium') : tool`playwright install --with-deps chromium`);
  }
  // macOS and Windows come with these fonts.
  if (!hasApt) return;
  for (const [name, pattern] of Object.entries(FONTS))
    if (!(await hasFont(pattern))) await aptInstall('fontconfig', name);
}
