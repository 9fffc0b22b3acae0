import { build } from './build/all';
import { ensureChromium } from './support/chromium';
import { main, tool } from './support/tools';

await main(async () => {
  await ensureChromium();
  await build(['server', 'web']);
  await tool`playwright test ${process.argv.slice(2)}`;
});
