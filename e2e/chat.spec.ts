import { channelApi } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import type { Page } from '@playwright/test';
import {
  admit,
  button,
  channelPath,
  composer,
  expect,
  makeWorkspace,
  say,
  send,
  test,
  wheelTo,
  WIDE,
} from './support';

test.use({ viewport: WIDE });

const shown = (page: Page, text: string) =>
  page.getByTestId('channel-messages').getByText(text, { exact: true });

test('two people see each other type, send and mention, and the channel is marked read', async ({
  person,
}) => {
  const [ada, grace] = [await person('Ada'), await person('Grace')];
  const { general, id } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  const params = { id: general.id };
  await Promise.all([ada, grace].map(({ page }) => page.goto(channelPath(general))));

  await send(grace.page, 'Morning');
  await expect(shown(ada.page, 'Morning')).toBeVisible();
  await composer(ada.page).pressSequentially('Hello @gra');
  await expect(grace.page.getByText(`${ada.name} is typing…`)).toBeVisible();
  await expect(ada.page.getByRole('group', { name: 'People and agents to mention' })).toContainText(
    grace.name,
  );
  await ada.page.keyboard.press('Enter');
  await expect(composer(ada.page)).toHaveValue(`Hello @${grace.name} `);
  await ada.page.keyboard.press('Enter');

  await expect(shown(grace.page, `@${grace.name}`)).toBeVisible();
  await expect(composer(ada.page)).toHaveValue('');
  expect((await ada.api(messageApi.list, { params })).items[0]?.mentions).toEqual([grace.id]);
  await expect.poll(async () => (await grace.api(channelApi.get, { params })).unreadCount).toBe(0);
});

test('acceptance 6: offline send', async ({ person, account }) => {
  const [ada, grace] = [await person('Ada'), await account('Grace')];
  const { page } = ada;
  const { general, id } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  const edited = await say(grace, general, 'Before');
  const deleted = await say(grace, general, 'Mistake');
  await page.goto(channelPath(general));
  await expect(shown(page, 'Mistake')).toBeVisible();

  await page.context().setOffline(true);
  await send(page, 'One');
  await send(page, 'Two');
  await expect(page.getByText('Waiting to send…')).toHaveCount(2);
  await expect(page.getByRole('main').getByText('Offline. Reconnecting…')).toBeVisible();
  await grace.api(messageApi.edit, { params: { id: edited.id }, body: { text: 'After' } });
  await grace.api(messageApi.delete, { params: { id: deleted.id } });
  await grace.api(messageApi.react, { params: { id: edited.id }, body: { emoji: '👍', reacted: true } });
  await say(grace, general, 'Missed');

  await page.context().setOffline(false);
  const texts = async () =>
    (await grace.api(messageApi.list, { params: { id: general.id } })).items
      .filter(({ notice }) => !notice)
      .map(({ text }) => text);
  await expect.poll(texts).toEqual(['Two', 'One', 'Missed', 'After']);
  for (const text of ['Two', 'One', 'Missed']) await expect(shown(page, text)).toBeVisible();
  await expect(page.getByTestId('channel-messages').getByText('After')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '👍, 1 reaction' })).toBeVisible();
  await expect(shown(page, 'Mistake')).toBeHidden();
  await expect(page.getByText('Waiting to send…')).toHaveCount(0);
});

test('Enter does not send while a syllable is being composed, and a draft outlasts a reload', async ({
  person,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(channelPath((await makeWorkspace(ada)).general));
  await composer(page).fill('안녕');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await page.keyboard.press('Shift+Enter');
  await page.reload();
  await expect(composer(page)).toHaveValue('안녕\n');
  await composer(page).press('Enter');
  await expect(shown(page, '안녕')).toBeVisible();
});

test('a search result opens at an old message, and the list pages both ways', async ({ person, account }) => {
  const [ada, grace] = [await person('Ada'), await account('Grace')];
  const { page } = ada;
  const { general, id } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  for (let count = 0; count < 110; count++) await say(count % 2 ? ada : grace, general, `Note ${count}`);
  const scrollTo = (text: string, by: number) =>
    wheelTo(page.getByTestId('channel-messages'), shown(page, text), by);

  await page.goto(`/app/w/${id}/search`);
  await page.getByRole('searchbox').fill('note 40');
  await page.getByTestId('message-preview').click();
  await expect(page.getByTestId('message-highlighted')).toContainText('Note 40');
  await expect(shown(page, 'Note 40')).toBeInViewport();
  await scrollTo('Note 0', -2000);
  await button(page, 'Jump to latest').click();
  await expect(shown(page, 'Note 109')).toBeInViewport();
  await say(grace, general, 'Newest');
  await expect(shown(page, 'Newest')).toBeInViewport();

  await page.reload();
  await expect(shown(page, 'Note 40')).toBeInViewport();
  await scrollTo('Newest', 2000);
});

test('a reply stays in its thread, which can be unfollowed', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { general, id } = await makeWorkspace(ada);
  const root = await say(ada, general, 'Plan');
  await page.goto(`/app/w/${id}/threads/${root.id}`);
  await send(page, 'Agreed');
  await expect(page.getByTestId('thread-messages').getByText('Agreed')).toBeVisible();
  await expect
    .poll(async () => (await ada.api(messageApi.get, { params: { id: root.id } })).replyCount)
    .toBe(1);
  await button(page, 'Unfollow').click();
  await expect(button(page, 'Follow')).toBeVisible();
});

test('an open channel is joined before posting, and an archived one says so', async ({ person, account }) => {
  const [ada, grace] = [await account('Ada'), await person('Grace')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, grace);
  const launch = await ada.api(channelApi.create, { params: { id }, body: { name: 'launch' } });
  await grace.page.goto(channelPath(launch));
  await button(grace.page, 'Join channel').click();
  await send(grace.page, 'Joined');
  await expect(grace.page.getByTestId('message').getByText('Joined')).toBeVisible();

  await ada.api(channelApi.update, { params: { id: launch.id }, body: { archived: true } });
  await expect(grace.page.getByText('This channel is archived.')).toBeVisible();
  await expect(composer(grace.page)).toBeHidden();
});

test('a syllable that is composed at the length cap is never cut or rewritten', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(channelPath((await makeWorkspace(ada)).general));
  const keyboard = await page.context().newCDPSession(page);
  async function compose(...steps: string[]) {
    for (const text of steps)
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    await keyboard.send('Input.insertText', { text: steps.at(-1) ?? '' });
  }

  const nearlyFull = 'a'.repeat(limits.messageText - 2);
  await composer(page).fill(nearlyFull);
  await compose('n', 'ni', 'ni hao', '你好');
  await expect(button(page, 'Send')).toBeEnabled();
  await compose('ㅎ', '하', '한');
  await expect(composer(page)).toHaveValue(`${nearlyFull}你好한`);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});
