import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import type { Page } from '@playwright/test';
import { admit, button, expect, heading, makeWorkspace, say, test, WIDE } from './support';

const row = (page: Page, { id }: { id: string }) => page.getByTestId(`conversation-${id}`);

test('acceptance 12: unread badge', async ({ person, account }) => {
  const [ada, grace] = await Promise.all([person('Ada'), account('Grace')]);
  const { page } = ada;
  const [design, sales] = [await makeWorkspace(ada), await makeWorkspace(ada, 'Sales')];
  await admit(ada, sales, grace);
  await page.goto(`/app/w/${design.id}`);
  await expect(row(page, design.general)).toBeVisible();
  const badge = page.getByTestId('workspace-switcher-badge');
  await expect(badge).toBeHidden();

  await say(grace, sales.general, 'One');
  await expect(badge).toHaveText('1');
  await say(ada, sales.general, 'My own does not count');
  const second = await say(grace, sales.general, 'Two');
  await expect(badge).toHaveText('2');
  await expect(page).toHaveTitle('(2) Home · AI Team');

  await grace.api(messageApi.delete, { params: { id: second.id } });
  await expect(badge).toHaveText('1');
  await ada.api(channelApi.markRead, { params: { id: sales.general.id }, body: { seq: second.seq } });
  await expect(badge).toBeHidden();
  await expect(page).toHaveTitle('Home · AI Team');
});

test('an open channel is created, found and joined, and a private one stays hidden', async ({ person }) => {
  const [ada, grace] = await Promise.all([person('Ada', { viewport: WIDE }), person('Grace')]);
  const design = await makeWorkspace(ada);
  await admit(ada, design, grace);
  const { page } = ada;
  await Promise.all([page, grace.page].map((device) => device.goto(`/app/w/${design.id}`)));

  await button(page, 'Create a channel').click();
  await page.getByLabel('Channel name').fill('general');
  await button(page, 'Create').click();
  await expect(page.getByText('That name is already taken.')).toBeVisible();
  await page.getByLabel('Channel name').fill('salaries');
  await page.getByRole('switch', { name: 'Private channel' }).click();
  await button(page, 'Create').click();
  await expect(button(page, 'salaries')).toHaveAttribute('aria-current', 'page');
  await button(page, 'Create a channel').click();
  await page.getByLabel('Channel name').fill('launch');
  await button(page, 'Create').click();

  await button(grace.page, 'Browse channels').click();
  await expect(button(grace.page, 'Join launch')).toBeVisible();
  await expect(grace.page.getByText('salaries')).toHaveCount(0);
  await button(grace.page, 'Join launch').click();
  await expect(grace.page).toHaveURL(/channels\//);
  await button(grace.page, 'Back').click();
  await expect(button(grace.page, 'launch')).toBeVisible();
});

test('an unread row is bold until it is read, and a muted one is not', async ({ person, account }) => {
  const [ada, grace] = await Promise.all([person('Ada'), account('Grace')]);
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  await page.goto(`/app/w/${id}`);
  const name = row(page, general).getByText('general');
  await expect(name).toHaveCSS('font-weight', '400');

  await say(grace, general, 'Morning');
  await expect(name).toHaveCSS('font-weight', '700');
  await ada.api(channelApi.mute, { params: { id: general.id }, body: { muted: true } });
  await expect(name).toHaveCSS('font-weight', '400');
  await ada.api(channelApi.mute, { params: { id: general.id }, body: { muted: false } });

  await button(page, 'Unread, 1 new').click();
  await button(page, 'Mark all read').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await button(page, 'Back').click();
  await expect(name).toHaveCSS('font-weight', '400');
});

test('a new DM and a mention each raise a toast that leads there', async ({ person }) => {
  const [ada, grace] = await Promise.all([person('Ada'), person('Grace')]);
  const { id, general } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  await Promise.all([ada, grace].map(({ page }) => page.goto(`/app/w/${id}`)));
  // Only an open socket hears of messages. Presence marks show once there is one.
  await button(grace.page, 'New direct message').click();
  await expect(grace.page.getByRole('radio', { name: grace.name })).toContainText(/Active|Away/);
  await grace.page.keyboard.press('Escape');

  await button(ada.page, 'New direct message').click();
  await ada.page.getByRole('radio', { name: grace.name }).click();
  await expect(ada.page).toHaveURL(/channels\//);
  const dm = await ada.api(channelApi.openDm, { params: { id }, body: { memberId: grace.id } });
  await say(ada, dm, 'Lunch?');
  await expect(grace.page.getByText(`${ada.name} sent you a message`)).toBeVisible();
  await grace.page.getByText('Open', { exact: true }).click();
  await expect(grace.page).toHaveURL(new RegExp(dm.id));

  await say(ada, general, `@${grace.name} have a look`);
  await expect(grace.page.getByText(`${ada.name} mentioned you`)).toBeVisible();
  // A trial click fails if anything covers its target.
  for (const name of ['Back', 'More']) await button(grace.page, name).click({ trial: true, timeout: 2000 });
  await expect(button(grace.page, 'Open')).toBeVisible();
});

test('a channel is renamed, staffed, archived, restored and left', async ({ person, account }) => {
  const [ada, grace] = await Promise.all([person('Ada', { viewport: WIDE }), account('Grace')]);
  const { page } = ada;
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  const channel = await ada.api(channelApi.create, { params: { id }, body: { name: 'launch' } });
  const graceIsIn = async () => (await grace.api(channelApi.get, { params: { id: channel.id } })).joined;

  await page.goto(`/app/w/${id}/channels/${channel.id}/members`);
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByRole('checkbox', { name: grace.name }).click();
  await button(page, 'Add').click();
  await expect.poll(graceIsIn).toBe(true);
  await page.getByRole('button', { name: grace.name }).click();
  await page.getByRole('menuitem', { name: 'Remove from channel' }).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('button', { name: grace.name })).toHaveCount(0);
  await expect.poll(graceIsIn).toBe(false);

  await page.goto(`/app/w/${id}/channels/${channel.id}/settings`);
  await page.getByRole('button', { name: 'Channel name' }).click();
  await page.getByRole('textbox', { name: 'Channel name' }).fill('liftoff');
  await button(page, 'Save').click();
  await expect(row(page, channel)).toHaveAccessibleName('liftoff');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await expect
    .poll(async () => (await ada.api(channelApi.get, { params: { id: channel.id } })).muted)
    .toBe(true);

  await page.getByRole('button', { name: 'Archive channel' }).click();
  await button(page, 'Archive').click();
  await expect(row(page, channel)).toHaveCount(0);
  await page.getByRole('button', { name: 'Restore channel' }).click();
  await expect(row(page, channel)).toBeVisible();

  await page.getByRole('button', { name: 'Leave channel' }).click();
  await button(page, 'Leave').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(row(page, channel)).toHaveCount(0);
});

test('Ctrl+K finds a channel with the keyboard alone', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { page } = ada;
  const { id } = await makeWorkspace(ada);
  await ada.api(channelApi.create, { params: { id }, body: { name: 'launch-ads' } });
  const press = await ada.api(channelApi.create, { params: { id }, body: { name: 'launch-press' } });
  await page.goto(`/app/w/${id}`);
  await expect(row(page, press)).toBeVisible();

  await page.keyboard.press('Control+k');
  await expect(page.getByRole('searchbox', { name: 'Find a channel or a teammate' })).toBeFocused();
  await page.keyboard.type('launch');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(press.id));
});
