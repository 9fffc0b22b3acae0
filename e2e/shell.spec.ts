import { inviteApi } from '@aiteam/contract/invites';
import { button, expect, heading, makeWorkspace, signInLocally, test, uniqueName, WIDE } from './support';

test('acceptance 2: create workspace', async ({ page }) => {
  const name = uniqueName('Ada');
  await page.goto('/app');
  await signInLocally(page, name);
  await expect(heading(page, 'Create or join a workspace')).toBeVisible();

  await button(page, 'Create a workspace').click();
  await page.getByLabel('Workspace name').fill('Design');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /general/ }).first()).toBeVisible();
  await page.getByTestId('nav-Members').click();
  await expect(page.getByRole('button', { name: `${name} (you)` })).toContainText('Admin');
});

test('an invite link works signed out, and the approval arrives live', async ({ page, person }) => {
  const ada = await person('Ada');
  const design = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${design.id}/members`);
  await ada.page.getByRole('button', { name: 'Invite people' }).click();
  const link = await ada.page.getByRole('textbox', { name: 'Invite link' }).inputValue();
  await ada.page.keyboard.press('Escape');

  const grace = uniqueName('Grace');
  await page.goto(link);
  await expect(heading(page, 'Join Design')).toBeVisible();
  await signInLocally(page, grace);
  await button(page, 'Join').click();
  await expect(page.getByText('Waiting for an admin to approve')).toBeVisible();

  await button(ada.page, `Approve ${grace}`).click();
  await expect(ada.page.getByRole('button', { name: new RegExp(`${grace} Member`) })).toBeVisible();
  await button(page, 'Design').click();
  await expect(page.getByTestId('workspace-switcher')).toContainText('Design');
});

test('a wrong code is named, typed text is kept, and a rejection arrives live', async ({ person }) => {
  const [ada, { page, name }] = await Promise.all([person('Ada'), person('Grace')]);
  const { id } = await makeWorkspace(ada);
  const { token } = await ada.api(inviteApi.create, { params: { id }, body: { kind: 'link' } });
  await page.goto('/app');
  await button(page, 'Join a workspace').click();
  const field = page.getByLabel('Invite link or code');
  await field.fill('nonsense');
  await button(page, 'Join').click();
  await expect(page.getByText('That invite wasn’t found.')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field).toHaveValue('nonsense');
  await field.fill(` ${token} `);
  await button(page, 'Join').click();
  await expect(page.getByText('Waiting for an admin to approve')).toBeVisible();

  await ada.page.goto(`/app/w/${id}/members`);
  await button(ada.page, `Reject ${name}`).click();
  await expect(page.getByText('Your request was declined')).toBeVisible();
});

test('a link survives signing in, and signing out leaves nothing of the account', async ({
  page,
  account,
}) => {
  const ada = await account('Ada');
  const { id } = await makeWorkspace(ada);
  await page.goto(`/app/w/${id}/settings`);
  await signInLocally(page, ada.name);
  await expect(page).toHaveTitle(/Settings/);
  const storage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(storage).toContain('Design');

  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await expect.poll(storage).not.toContain(ada.id);

  await page.goto(`/app/w/${id}`);
  await signInLocally(page, uniqueName('Stranger'));
  await expect(heading(page, 'You aren’t in this workspace')).toBeVisible();
});

test('the switcher changes workspace, and the app reopens there with the API down', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const [design] = [await makeWorkspace(ada), await makeWorkspace(ada, 'Sales')];
  await page.goto(`/app/w/${design.id}`);
  await page.getByTestId('workspace-switcher').click();
  await button(page, 'Sales').click();
  await expect(page.getByTestId('workspace-switcher')).toHaveText(/Sales/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Sales');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/app');
  await expect(page.getByTestId('workspace-switcher')).toHaveText(/Sales/);
});

test('the switcher says when the server is gone, until it is back', async ({ person, server }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${id}`);
  const switcher = ada.page.getByTestId('workspace-switcher');
  await expect(switcher).toContainText('Design');

  await server.stop();
  await expect(switcher).toContainText('Offline');
  await server.restart();
  await expect(switcher).not.toContainText('Offline');
});

test('theme and name follow the account to another device', async ({ page, person }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  await Promise.all([page, ada.page].map((device) => device.goto(`/app/w/${id}/settings`)));
  await signInLocally(page, ada.name);

  await ada.page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  const newName = uniqueName('Augusta');
  await button(ada.page, 'Change your name').click();
  await ada.page.getByLabel('Your name', { exact: true }).fill(newName);
  await button(ada.page, 'Save').click();
  await expect(page.getByText(newName)).toBeVisible();
});

test('the sidebar marks the destination that a screen belongs to', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { id } = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${id}/templates`);
  await expect(ada.page.locator('[aria-current=page]')).toHaveText(/Agents/);
});

test("the browser's Back and Forward retrace the sidebar, across workspaces", async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { page } = ada;
  const [design, sales] = [await makeWorkspace(ada), await makeWorkspace(ada, 'Sales')];
  const places = ['Members', 'Saved', 'Tasks', 'Agents', 'Members', 'Tasks', 'Settings'];
  async function expectAt(place: string) {
    await expect(page).toHaveURL(`/app/w/${design.id}/${place.toLowerCase()}`);
    await expect(page.getByTestId(`nav-${place}`)).toHaveAttribute('aria-current', 'page');
  }

  await page.goto(`/app/w/${design.id}/activity`);
  for (const place of places) {
    await page.getByTestId(`nav-${place}`).click();
    await expectAt(place);
  }
  await page.getByTestId('workspace-switcher').click();
  await button(page, 'Sales').click();
  await expect(page).toHaveURL(new RegExp(sales.id));

  for (const place of ['Activity', ...places].reverse()) {
    await page.goBack();
    await expectAt(place);
  }
  await page.goForward();
  await expectAt('Members');
});

test('a form opens ready to type in, and Space chooses a theme', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(`/app/w/${(await makeWorkspace(ada)).id}/settings`);
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await button(page, 'Change your name').click();
  await expect(page.getByLabel('Your name', { exact: true })).toBeFocused();
});
