import { build } from './build/all';
import { runChecks } from './support/checks';
import { ensureChromium } from './support/chromium';
import { appTool, tool } from './support/tools';

await runChecks({
  Lint: () => tool`npm run --silent lint`,
  Types: () => tool`npm run --silent types`,
  'Server, contract and connector tests (Vitest)': () => tool`vitest run`,
  'App tests for iOS and Android (Jest)': () => appTool`jest`,
  'Browser tests (Playwright)': async () => {
    await ensureChromium();
    await build();
    await tool`playwright test --project=app --forbid-only`;
  },
});
