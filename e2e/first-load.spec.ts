import { brotliCompressSync, constants } from 'node:zlib';
import { HOME_IS_USABLE, scriptsOf } from '../scripts/support/first-load';
import { button, channelPath, composer, expect, makeWorkspace, test } from './support';

const BUDGET_BYTES = 550_000;

/** The app fetches ahead of need on a long timer, which a slow machine could reach before Home. */
async function fetchNothingAhead(page) {
  await page.addInitScript(() => {
    const later = setTimeout;
    window.setTimeout = (run, ms = 0, ...args) => (ms < 1000 ? later(run, ms, ...args) : 0);
  });
}

test('the JavaScript before Home stays within its budget', async ({ person }) => {
  // Russian has the largest texts.
  const ada = await person('Ada', { language: 'ru', locale: 'ru' });
  const { id } = await makeWorkspace(ada);
  await fetchNothingAhead(ada.page);

  await ada.page.goto(`/app/w/${id}`);
  await expect(ada.page.locator(HOME_IS_USABLE)).toBeVisible();

  // A build for tests is not compressed. This level is quicker than a release's, and comes out a little larger.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  const addresses = (await scriptsOf(ada.page)).map(({ name }) => name);
  let bytes = 0;
  for (const address of addresses) {
    const script = await (await ada.page.request.get(address)).body();
    bytes += brotliCompressSync(script, { params }).length;
  }
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes, addresses.join('\n')).toBeLessThan(BUDGET_BYTES);
});

test('a screen whose shared code failed to arrive opens on a retry', async ({ person, watchdog }) => {
  watchdog.allow('AsyncRequireError');
  const ada = await person('Ada');
  const { general } = await makeWorkspace(ada);
  await ada.page.route('**/__common-*', (route) => route.abort('internetdisconnected'));
  await ada.page.goto(channelPath(general));
  await expect(button(ada.page, 'Retry')).toBeVisible();

  await ada.page.unrouteAll();
  await button(ada.page, 'Retry').click();
  await expect(composer(ada.page)).toBeVisible();
});

test('a sheet that several screens share opens before any of them has loaded', async ({ person }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  await fetchNothingAhead(ada.page);
  await ada.page.goto(`/app/w/${id}`);

  await button(ada.page, /^Invite/).click();
  await expect(ada.page.getByRole('dialog')).toBeVisible();
});
