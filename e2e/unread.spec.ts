import { channelApi } from '@aiteam/contract/channels';
import {
  button,
  channelPath,
  choose,
  composer,
  expect,
  makeTeam,
  message,
  post,
  say,
  test,
  wheelTo,
  WIDE,
} from './support';

test("reading a thread on a phone takes its replies off the channel's count, on every device", async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { id, general } = await makeTeam(ada, ben);
  const root = await say(ada, general, 'Plan');
  await say(ben, general, 'Elsewhere');
  await post(ben, general, { text: '**Looks** good', parentId: root.id });
  const other = await page.context().newPage();
  await other.goto(`/app/w/${id}`);
  await expect(other.getByTestId(`conversation-${general.id}`)).toHaveText(/general2$/);

  await page.goto(`/app/w/${id}/activity`);
  await page.getByTestId('activity-row').filter({ hasText: 'Looks good' }).click();
  await expect(other.getByTestId(`conversation-${general.id}`)).toHaveText(/general1$/);
  await post(ben, general, { text: 'One more', parentId: root.id });
  await expect(message(page, 'One more')).toBeVisible();
  await expect
    .poll(async () => (await ada.api(channelApi.get, { params: { id: general.id } })).unreadCount)
    .toBe(1);
  await expect(other.getByTestId(`conversation-${general.id}`)).toHaveText(/general1$/);
  await expect(other.getByTestId('nav-Activity')).not.toContainText(/\d/);
});

test('a thread opens beside its channel, and each keeps its own draft', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { page } = ada;
  const { general } = await makeTeam(ada);
  await say(ada, general, 'Plan');
  await page.goto(channelPath(general));
  await composer(page).fill('Half a thought');
  await choose(page, 'Plan', 'Reply in thread');
  await page.getByPlaceholder('Reply in thread').fill('Agreed');
  await page.getByPlaceholder('Reply in thread').press('Enter');

  await expect(message(page.getByTestId('thread-messages'), 'Agreed')).toBeInViewport();
  await expect(button(page.getByTestId('channel-messages'), /1 reply/)).toBeInViewport();
  await expect(page.getByPlaceholder('Message #general')).toHaveValue('Half a thought');
});

test('a count stops at 99+, also in the title, and Mark all read clears it', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { id, general } = await makeTeam(ada, ben);
  await Promise.all(Array.from({ length: 99 }, (_, count) => say(ben, general, `Note ${count}`)));
  await page.goto(`/app/w/${id}`);
  await expect(page).toHaveTitle(/^\(99\) /);

  await say(ben, general, 'One too many');
  await expect(page.getByTestId(`conversation-${general.id}`)).toContainText('99+');
  await expect(page).toHaveTitle(/^\(99\+\) /);
  await page.getByTestId('nav-Unread').click();
  await button(page, /^Mark all/).click();
  await expect(page).toHaveTitle(/^Unread/);
});

test('once allowed, a mention raises a browser notification that leads to it', async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await account('Ben')];
  const { page } = ada;
  const { id, general } = await makeTeam(ada, ben);
  // A browser without a screen shows no notifications, so this one draws them in the page.
  await page.addInitScript(() => {
    document.hasFocus = () => false;
    function Shown(title: string, { body }: NotificationOptions) {
      const note = Object.assign(document.createElement('output'), { textContent: `${title}: ${body}` });
      document.body.append(note);
      return Object.assign(note, { close: () => note.remove() });
    }
    Shown.permission = 'default';
    Shown.requestPermission = () => Promise.resolve((Shown.permission = 'granted'));
    Object.assign(window, { Notification: Shown });
  });
  await page.goto(`/app/w/${id}`);
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn on')).toBeHidden();
  await say(ben, general, 'Not for you');
  await expect(page).toHaveTitle(/^\(1\) /);

  await say(ben, general, `@${ada.name} **look** here`);
  await expect(page.locator('output')).toHaveText(`${ben.name} mentioned you: @${ada.name} look here`);
  await page.locator('output').dispatchEvent('click');
  await expect(page.getByTestId('message-highlighted')).toContainText('look here');
});

test('the "New" line marks the first unread message, and rows keep their order in the page', async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await account('Ben')];
  const { page } = ada;
  const { general } = await makeTeam(ada, ben);
  for (let count = 0; count < 120; count++) await say(count < 118 ? ada : ben, general, `Note ${count}.`);
  await page.goto(channelPath(general));
  const list = page.getByTestId('channel-messages');
  await expect(list).toContainText(new RegExp(`Note 117\\..?New.*Note 118`));

  await wheelTo(list, message(page, 'Note 30.'), -400);
  const numbers = (await page.getByTestId('message').allTextContents()).map((text) =>
    Number(/Note (\d+)/.exec(text)?.[1]),
  );
  expect(numbers.length).toBeGreaterThan(10);
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
});

test('a backlog leads up to its first unread message, and only a mention in sight is read', async ({
  person,
  account,
}) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await account('Ben')];
  const { page } = ada;
  const { general } = await makeTeam(ada, ben);
  const { seq } = await say(ben, general, 'Read already');
  await ada.api(channelApi.markRead, { params: { id: general.id }, body: { seq } });
  await say(ben, general, `@${ada.name} first`);
  await Promise.all(Array.from({ length: 70 }, (_, count) => say(ben, general, `Note ${count}`)));
  await say(ben, general, `@${ada.name} last`);
  await page.goto(channelPath(general));

  await expect(message(page, 'last')).toBeInViewport();
  await expect(page.getByTestId('nav-Activity')).toHaveText(/Activity1$/);
  await button(page, 'First unread message').click();
  await expect(page.getByTestId('message-highlighted')).toContainText('first');
  await expect(page.getByText('New', { exact: true })).toBeInViewport();
  await expect(button(page, 'First unread message')).toBeHidden();
});
