import { channelApi } from '@aiteam/contract/channels';
import {
  admit,
  button,
  channelPath,
  choose,
  expect,
  heading,
  makeWorkspace,
  message,
  post,
  say,
  test,
  WIDE,
} from './support';

test('acceptance 7: search jump', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'Here is the Q3 budget');
  for (let count = 1; count <= 80; count++) await say(ada, general, `Later note ${count}`);

  await page.goto(`/app/w/${id}/search`);
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByTestId('search-match')).toHaveText('budget');
  await page.getByTestId('message-preview').click();

  await expect(page.getByTestId('message-highlighted')).toContainText('Here is the Q3 budget');
  await expect(page.getByTestId('message-highlighted')).toBeInViewport();
});

test('search says that it needs a connection, and recovers', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, '明天讨论预算问题');
  await page.goto(`/app/w/${id}/search`);
  await expect(page.getByText('Type at least 2 characters.')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('预算');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('search-match')).toHaveText('预算');
});

test("the menu reacts to, saves and pins another's message, and cannot change it", async ({
  person,
  account,
}) => {
  const [ada, grace] = [await person('Ada'), await account('Grace')];
  const { page } = ada;
  const design = await makeWorkspace(ada);
  await admit(ada, design, grace);
  await say(grace, design.general, 'Ship on Friday');
  const channel = `/app/w/${design.id}/channels/${design.general.id}`;
  await page.goto(channel);

  await message(page, 'Ship on Friday').getByText('Ship on Friday').hover();
  await message(page, 'Ship on Friday').getByRole('button', { name: 'Message actions' }).click();
  await expect(page.getByRole('menuitem', { name: 'Copy text' })).toBeVisible();
  await expect(page.getByRole('menuitem', { name: /^(Edit|Delete)$/ })).toHaveCount(0);
  await button(page, 'React with 🎉').click();
  await page.getByRole('checkbox', { name: '🎉, 1 reaction' }).click();
  await expect(page.getByRole('checkbox', { name: /🎉/ })).toBeHidden();

  await choose(page, 'Ship on Friday', 'Save for later');
  await expect(page.getByText('Added to Saved')).toBeVisible();
  await choose(page, 'Ship on Friday', 'Pin to channel');
  await expect(message(page, 'Ship on Friday')).toContainText('Pinned');

  await page.goto(`${channel}/pinned`);
  await button(page, 'Unpin').click();
  await expect(page.getByText('Nothing is pinned')).toBeVisible();
  await page.goto(`/app/w/${design.id}/saved`);
  await expect(page.getByTestId('message-preview')).toContainText('Ship on Friday');
  await button(page, 'Remove from Saved').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('an author edits a message, and deleting it leaves a placeholder for its thread', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  const root = await say(ada, general, 'Lunch at noon');
  await post(ada, general, { text: 'Count me in', parentId: root.id });
  await page.setViewportSize(WIDE);
  await page.goto(`/app/w/${id}/channels/${general.id}`);

  await choose(page, 'Lunch at noon', 'Edit');
  await page.getByLabel('Message text').fill('Lunch at one');
  await button(page, 'Save').click();
  await expect(message(page, 'Lunch at one')).toContainText('Edited');

  await choose(page, 'Lunch at one', 'Delete');
  await button(page, 'Delete').click();
  await message(page, 'Message deleted')
    .getByRole('button', { name: /1 reply/ })
    .click();
  await expect(page.getByText('Count me in')).toBeVisible();
  await expect(page.getByText('Lunch at one')).toHaveCount(0);
});

test('Markdown makes only safe links, and loads no image', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'See ![chart](https://example.com/chart.png) and [this](tel:123) <b>now</b>');
  await page.goto(`/app/w/${id}/channels/${general.id}`);

  const row = message(page, '<b>now</b>');
  await expect(row.getByRole('link')).toHaveAttribute('href', 'https://example.com/chart.png');
  await expect(row.getByRole('link')).toHaveAttribute('rel', 'noopener noreferrer');
  await expect(row.locator('img')).toHaveCount(0);
});

test('a long touch opens the menu, which makes a task of the message', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'Renew the domain');
  await page.goto(`/app/w/${id}/channels/${general.id}`);

  const text = message(page, 'Renew the domain').getByText('Renew the domain');
  await text.hover();
  const box = await text.boundingBox();
  const finger = await page.context().newCDPSession(page);
  const touchPoints = box ? [{ x: box.x + 10, y: box.y + 10 }] : [];
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByRole('menu')).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await page.getByRole('menuitem', { name: 'Create task' }).click();
  await page.getByRole('button', { name: /^Create/ }).click();
  await expect(page.getByTestId('message').getByRole('button', { name: /Renew the domain/ })).toBeVisible();
});

test("a channel's header leads to its threads and its search, and More to each panel", async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  const launch = await ada.api(channelApi.create, { params: { id }, body: { name: 'launch' } });
  await say(ada, general, 'The budget for lunch');
  const root = await say(ada, launch, 'The **budget** for launch');
  await post(ada, launch, { text: 'Approved', parentId: root.id });
  await page.goto(channelPath(launch));
  async function more(item: string) {
    await button(page, 'More').click();
    await page.getByRole('menuitem', { name: item, exact: true }).click();
  }

  for (const panel of ['Files', 'Pinned', 'Channel tasks', 'Members', 'Settings']) {
    await more(panel);
    await expect(heading(page, panel)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Threads').click();
  await page
    .getByTestId('message-preview')
    .filter({ hasText: /1 reply.*Following/ })
    .click();
  await expect(message(page, 'Approved')).toBeVisible();

  await page.goto(channelPath(launch));
  await more('Search');
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByTestId('message-preview')).toHaveText([/The budget for launch/]);
  await page.getByRole('checkbox', { checked: false }).click();
  await expect(page.getByTestId('message-preview')).toHaveText([/for launch/, /for lunch/]);
});

test('a wide table scrolls sideways on a small phone', async ({ person }) => {
  const ada = await person('Ada', { viewport: { width: 320, height: 640 } });
  const { general } = await makeWorkspace(ada);
  await say(
    ada,
    general,
    '| Vendor | Price | Delivery | Verdict |\n|-|-|-|-|\n| Acme | 12 | Monday | Recommended |',
  );
  await ada.page.goto(channelPath(general));
  const verdict = ada.page.getByText('Recommended');
  await expect(ada.page.getByText('Acme')).toBeInViewport();
  await expect(verdict).not.toBeInViewport();
  await verdict.scrollIntoViewIfNeeded();
  await expect(verdict).toBeInViewport();
});

test('a table of short cells fits a phone', async ({ person }) => {
  const ada = await person('Ada');
  const { general } = await makeWorkspace(ada);
  await say(ada, general, '| Plan | Seats | Price | Term |\n|-|-|-|-|\n| Team | 10 | $120 | Yearly |');
  await ada.page.goto(channelPath(general));
  await expect(ada.page.getByText('Yearly')).toBeInViewport({ ratio: 1 });
});

test("the workspace's search narrows to a channel, and widens again", async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'Budget for lunch');
  await say(
    ada,
    await ada.api(channelApi.create, { params: { id }, body: { name: 'launch' } }),
    'Budget for ads',
  );
  await page.goto(`/app/w/${id}/search`);
  await page.getByRole('searchbox').fill('budget');
  const results = page.getByTestId('message-preview');
  await expect(results).toHaveCount(2);

  await button(page, 'Channel').click();
  await page.getByRole('radio', { name: 'launch' }).click();
  await expect(results).toHaveText([/for ads/]);
  await page.getByRole('checkbox', { name: 'Whole workspace' }).click();
  await expect(results).toHaveCount(2);
});
