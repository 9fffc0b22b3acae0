import type { Page } from '@playwright/test';
import { gate } from '../scripts/support/scripted-model';
import {
  button,
  channelPath,
  composer,
  expect,
  makeTeam,
  menuItem,
  message,
  PHONE,
  say,
  test,
  wheelTo,
} from './support';
import type { Account } from './support/people';
import { stillness } from './support/stillness';

/** Rows of uneven height, so that no estimate of it is right. */
async function channelOf(count: number, reader: Account, writer: Account) {
  const { general } = await makeTeam(reader, writer);
  const notes = [];
  for (let n = 0; n < count; n++)
    notes.push(await say(writer, general, `Note ${n}. ${'Some more words. '.repeat(n % 7)}`));
  return { general, notes };
}

async function topOf(page: Page, text: string) {
  await page.evaluate(stillness);
  return Math.round((await message(page, text).boundingBox())!.y);
}

const scrollTo = (page: Page, text: string, by: number) =>
  wheelTo(page.getByTestId('channel-messages'), message(page, text), by);

/** Waits for rows that `cause` adds out of sight. */
async function growBy(page: Page, cause: () => Promise<unknown>) {
  const scroller = page.getByTestId('channel-messages').locator('> div').first();
  const height = () => scroller.evaluate(({ scrollHeight }) => scrollHeight);
  const before = await height();
  await cause();
  await expect.poll(height).toBeGreaterThan(before);
}

/** Holds back the pages that match, until the function that it returns lets them through. */
async function holdPages(page: Page, url: RegExp) {
  const { opened, open } = gate();
  await page.route(url, (route) => opened.then(() => route.continue()));
  return () => Promise.all([page.waitForResponse(url), open()]);
}

test('the end stays in view as messages come and room is taken', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { general } = await channelOf(30, ada, ben);
  await page.goto(channelPath(general));
  await expect(message(page, 'Note 29.')).toBeInViewport({ ratio: 0.95 });

  await say(ben, general, `${'A long one.\n\n'.repeat(12)}Its end`);
  await expect(page.getByText('Its end')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ ...PHONE, height: 420 });
  await expect(page.getByText('Its end')).toBeInViewport({ ratio: 1 });
  await composer(page).fill('One\nTwo\nThree\nFour');
  await page.evaluate(stillness);
  await expect(page.getByText('Its end')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Jump to latest')).toBeHidden();
});

test('a reader keeps their place through an older page, a new message and another screen', async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { general } = await channelOf(80, ada, ben);
  const releaseOlder = await holdPages(page, /messages\?cursor=/);
  await page.goto(channelPath(general));
  await scrollTo(page, 'Note 33.', -300);
  const top = await topOf(page, 'Note 33.');

  await growBy(page, releaseOlder);
  expect(await topOf(page, 'Note 33.')).toBe(top);
  await growBy(page, () => say(ben, general, 'Newest'));
  expect(await topOf(page, 'Note 33.')).toBe(top);
  await button(page, 'More').click();
  await menuItem(page, 'Pinned').click();
  await expect(message(page, 'Note 33.')).toBeHidden();
  await button(page, 'Back').click();
  expect(await topOf(page, 'Note 33.')).toBe(top);

  await button(page, 'Jump to latest').click();
  await expect(message(page, 'Newest')).toBeInViewport();
});

test('the last newer page is read from its top', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { general, notes } = await channelOf(80, ada, ben);
  const releaseNewer = await holdPages(page, /messages\?after=/);
  await page.goto(`${channelPath(general)}?messageId=${notes[25]!.id}`);
  await expect(page.getByTestId('message-highlighted')).toBeInViewport();
  await scrollTo(page, 'Note 49.', 2000);
  const top = await topOf(page, 'Note 49.');

  await growBy(page, releaseNewer);
  expect(await topOf(page, 'Note 49.')).toBe(top);
  await scrollTo(page, 'Note 79.', 2000);
});
