import { readFileSync } from 'node:fs';
import { Language } from '@aiteam/contract/languages';
import type { Page } from '@playwright/test';
import { globSync } from 'tinyglobby';
import config from '../playwright.config';
import { readTexts, SERVER_TEXTS } from '../scripts/support/texts';
import { expect, PHONE, test } from './support';
import { phoneSheet } from './support/contact-sheet';
import { layoutFaults, scaleText } from './support/layout-faults';
import { textCheck } from './support/text-faults';
import {
  CALL_BANNER,
  CALL_STOPS,
  makeCrowdedWorkspace,
  STOPS,
  Tour,
  TYPED,
  VISITOR_STOPS,
} from './support/tour';

const USUAL = { name: '390px', width: PHONE.width, scale: 1 };
const NARROW = { name: '320px', width: 320, scale: 1 };
const LARGE = { name: 'large-text', width: PHONE.width, scale: 1.5 };
/** German and Russian have the longest words, and Japanese the widest letters. */
const HARDER = { en: [LARGE], de: [NARROW, LARGE], ru: [NARROW, LARGE], ja: [LARGE] };
const SHOTS_PER_SHEET = 14;

const { launchOptions } = config.use!;
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions!.args!, '--use-fake-device-for-media-stream'] },
});
test.describe.configure({ mode: 'parallel' });

/** What a row may cut short: what people typed, and what is shown whole once it is opened. */
function previewsIn(language: Language) {
  const summaries = [...readTexts(SERVER_TEXTS, language)].filter(([key]) =>
    /description|role|NeedsModel/.test(key),
  );
  return [...Object.values(TYPED), ...summaries.map(([, text]) => text), 'You are the team'].map((text) =>
    text.slice(0, 40),
  );
}

async function reshape(tour: Tour, { width, scale }: typeof USUAL) {
  await tour.page.setViewportSize({ ...PHONE, width });
  await scaleText(tour.page, scale);
  await tour.settle();
}

test('the tour stops at every route', () => {
  const declared = globSync('app/src/screens/*/routes.ts').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bpath: '(.+?)'/g)].map(([, path]) => path),
  );
  const toured = Object.values({ ...STOPS, ...VISITOR_STOPS }).map(([path]) => path);
  expect(declared).toContain('workspaces');
  expect(
    declared.filter((path) => !toured.includes(path)),
    'Add these to e2e/support/tour-stops.ts',
  ).toEqual([]);
});

test('the checks notice a raw key, English and text that is cut off', async ({ page }) => {
  await page.setContent(`<p>tasks.dueDay</p><p>Try again</p>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Einstellungen</p>`);
  expect(await textCheck('de')(page)).toEqual(['Raw key: tasks.dueDay', 'Not translated (try): Try again']);
  expect(await layoutFaults(page, [])).toEqual(['Clipped: Einstellungen']);
});

for (const language of Language.options) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('every screen is translated, and its text fits', async ({ person, page: visitor, server }) => {
      test.setTimeout(600_000);
      const admin = await person(TYPED.admin, { language, permissions: ['microphone'] });
      const places = await makeCrowdedWorkspace(server.url, admin);
      const layouts = [USUAL, ...(HARDER[language] ?? [])];
      const [textFaults, previews] = [textCheck(language), previewsIn(language)];
      const faults: string[] = [];
      const shots = new Map(layouts.map(({ name }) => [name, [] as Buffer[]]));

      async function walk(page: Page, stops: typeof STOPS) {
        const tour = new Tour(page, places, language);
        for (const [name, stop] of Object.entries(stops)) {
          await test.step(name, () => tour.visit(stop));
          faults.push(...(await textFaults(page)).map((fault) => `${name}: ${fault}`));
          for (const layout of layouts) {
            if (layout !== USUAL) await reshape(tour, layout);
            faults.push(
              ...(await layoutFaults(page, previews)).map((fault) => `${name}, ${layout.name}: ${fault}`),
            );
            if (process.env.SCREENSHOTS) shots.get(layout.name)!.push(await page.screenshot());
          }
          if (layouts.length > 1) await reshape(tour, USUAL);
        }
        await expect(page.locator('html')).toHaveAttribute('lang', language);
      }

      await walk(admin.page, { ...STOPS, ...CALL_STOPS });
      await walk(await admin.page.context().newPage(), { 'call banner': CALL_BANNER });
      await walk(visitor, VISITOR_STOPS);

      for (const [layout, all] of shots)
        for (let sheet = 1; all.length > 0; sheet++)
          await phoneSheet(all.splice(0, SHOTS_PER_SHEET), `tour-${language}-${layout}-${sheet}`);
      expect(faults).toEqual([]);
    });
  });
}
