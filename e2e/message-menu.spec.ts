import { agentApi } from '@aiteam/contract/agents';
import { messageApi } from '@aiteam/contract/messages';
import {
  button,
  channelPath,
  choose,
  expect,
  field,
  makeTeam,
  message,
  post,
  say,
  send,
  test,
  WIDE,
} from './support';

test('a quote reads as plain text, jumps to its source each time, and goes with it', async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { general } = await makeTeam(ada, ben);
  const source = await say(ben, general, '**Ship** on [Friday](https://example.com)');
  await page.goto(channelPath(general));
  await choose(page, 'Ship on Friday', 'Quote');
  await expect(page.getByText(`Quoting ${ben.name}`).locator('..')).toContainText('Ship on Friday');
  for (let count = 0; count < 40; count++) await say(ben, general, `Note ${count}`);
  await send(page, 'Agreed');

  const quote = message(page, 'Agreed').getByRole('link');
  await expect(quote).toHaveText(`${ben.name}Ship on Friday`);
  for (let jumps = 0; jumps < 2; jumps++) {
    await quote.click();
    await expect(page.getByTestId('message-highlighted')).toContainText('Ship on Friday');
    await expect(page.getByTestId('message-highlighted')).toBeInViewport();
    await button(page, 'Jump to latest').click();
    await expect(quote).toBeInViewport();
  }

  await ben.api(messageApi.delete, { params: { id: source.id } });
  await expect(message(page, 'Agreed')).toContainText('Message deleted');
});

test('Copy takes the text as it was written', async ({ person }) => {
  const ada = await person('Ada', { permissions: ['clipboard-read', 'clipboard-write'] });
  const { general } = await makeTeam(ada);
  await say(ada, general, 'Run `npm start`');
  await ada.page.goto(channelPath(general));
  await choose(ada.page, 'npm start', 'Copy text');
  await expect.poll(() => ada.page.evaluate(() => navigator.clipboard.readText())).toBe('Run `npm start`');
});

test('the picker searches every emoji, and the menu says who reacted', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await account('Ben')];
  const { page } = ada;
  const { general } = await makeTeam(ada, ben);
  const { id } = await say(ben, general, 'We shipped');
  await ben.api(messageApi.react, { params: { id }, body: { emoji: '❤️', reacted: true } });
  await page.goto(channelPath(general));
  async function openPicker() {
    await expect(page.getByRole('dialog')).toBeHidden();
    await message(page, 'We shipped').getByText('We shipped').hover();
    await button(page, 'Add a reaction').click();
  }

  await openPicker();
  await page.getByRole('tab', { name: 'Food and drink' }).click();
  await button(page, 'watermelon').click();
  await openPicker();
  await page.getByRole('searchbox').fill('no such thing');
  await expect(button(page, 'grinning face')).toBeHidden();
  await page.getByRole('searchbox').fill('red heart');
  await expect(button(page, 'red heart')).toBeVisible();
  await page.keyboard.press('Enter');
  await openPicker();
  await page.getByRole('searchbox').fill('thumbs');
  await button(page, 'thumbs up').click({ delay: 1500 });
  await button(page, 'thumbs up: dark skin tone').click();
  await expect(message(page, 'We shipped').getByRole('checkbox')).toHaveText(['❤️2', '🍉1', '👍🏿1']);

  await choose(page, 'We shipped', 'Who reacted');
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`${ben.name}.*❤️.*${ada.name}.*❤️ 🍉 👍🏿`));
});

test("emoji are found in the reader's language", async ({ person }) => {
  const ada = await person('Ada', { language: 'ja', viewport: WIDE });
  const { page } = ada;
  const { general } = await makeTeam(ada);
  await say(ada, general, 'Launch');
  await page.goto(channelPath(general));
  await message(page, 'Launch').click({ button: 'right' });
  await page.getByRole('dialog').getByRole('button').nth(5).click();
  await page.getByRole('searchbox', { name: '絵文字を検索' }).fill('ロケット');
  await button(page, 'ロケット').click();
  await expect(message(page, 'Launch').getByRole('checkbox')).toHaveText('🚀1');
});

test('an edit can mention someone, picked from the list', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { general } = await makeTeam(ada, ben);
  const { id } = await say(ada, general, 'Please review');
  await page.goto(channelPath(general));
  await choose(page, 'Please review', 'Edit');
  await expect(field(page, 'Message text')).toBeFocused();
  await page.keyboard.type(' @be');
  await page.getByRole('group', { name: 'People and agents to mention' }).getByText(ben.name).click();
  await expect(field(page, 'Message text')).toHaveValue(`Please review @${ben.name} `);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await ada.api(messageApi.get, { params: { id } })).mentions)
    .toEqual([ben.id]);
});

test("an admin removes an agent's message, which a member cannot", async ({ person }) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const { id, general } = await makeTeam(ada, ben);
  await ada.api(agentApi.create, { params: { id }, body: { name: 'Scout', templateId: 'researcher' } });
  await post(ben, general, { text: '@Scout hello' });
  for (const { page } of [ada, ben]) await page.goto(channelPath(general));
  const label = 'No model connected';

  await message(ben.page, label).click({ button: 'right' });
  await expect(ben.page.getByRole('menuitem', { name: 'Copy text' })).toBeVisible();
  await expect(ben.page.getByRole('menuitem', { name: 'Delete' })).toHaveCount(0);
  await choose(ada.page, label, 'Delete');
  await button(ada.page, 'Delete').click();
  for (const { page } of [ada, ben]) await expect(message(page, label)).toHaveCount(0);
});
