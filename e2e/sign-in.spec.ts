import { authApi } from '@aiteam/contract/auth';
import { inviteApi } from '@aiteam/contract/invites';
import { startMockProviders, type MockProviders } from '@aiteam/server/testing/providers';
import type { Page } from '@playwright/test';
import { admit, button, expect, field, heading, makeWorkspace, test as base } from './support';

const test = base.extend<object, { providers: MockProviders }>({
  providers: [
    async ({}, use) => {
      const providers = await startMockProviders();
      await use(providers);
      await providers.stop();
    },
    { scope: 'worker' },
  ],
  settings: [({ providers }, use) => use(providers.settings), { scope: 'worker' }],
});

test.beforeEach(({ providers, watchdog }) => {
  providers.next();
  watchdog.allow(providers.url);
});

const seeNoWorkspaces = async (page: Page) => {
  await expect(heading(page, 'Workspaces')).toBeVisible();
  await expect(page.getByText('Create or join a workspace')).toBeVisible();
};

/** Presses what opens the provider's window, and waits until that has closed. */
async function visitProvider(page: Page, label: string) {
  const closed = page.waitForEvent('popup').then((popup) => expect.poll(() => popup.isClosed()).toBe(true));
  await button(page, label).click();
  await closed;
}

test('acceptance 1: sign-in', async ({ page }) => {
  await page.goto('/app');
  await visitProvider(page, 'Continue with Google');
  await seeNoWorkspaces(page);
  await page.reload();
  await expect(page.getByText('Signed in as Ada Lovelace')).toBeVisible();
});

test('a cancelled sign-in is silent, and a failed one offers Retry', async ({ page, providers }) => {
  await page.goto('/app');
  providers.next({ error: 'access_denied' });
  await visitProvider(page, 'Continue with Microsoft');
  await expect(button(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  providers.next({ error: 'server_error' });
  await visitProvider(page, 'Continue with Microsoft');
  await expect(page.getByRole('alert')).toContainText('The sign-in provider reported a problem');
  providers.next({ claims: { aud: 'another-app' } });
  await visitProvider(page, 'Retry');
  await expect(page.getByRole('alert')).toContainText('couldn’t be verified');
  providers.next();
  await visitProvider(page, 'Retry');
  await seeNoWorkspaces(page);
});

test("closing the provider's window is silent", async ({ page, context, providers }) => {
  await context.route(`${providers.url}/**`, (route) => route.fulfill({ body: 'Choose an account' }));
  await page.goto('/app');
  const opened = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  await expect((await opened).getByText('Choose an account')).toBeVisible();
  await (await opened).close();
  await expect(button(page, 'Continue with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("Apple's form signs in, also from a page that cuts off its opener", async ({
  page,
  context,
  providers,
}) => {
  // The mock redirects, where Apple shows a page that posts a form.
  await context.route(`${providers.url}/apple/**`, async (route) => {
    const callback = new URL((await route.fetch({ maxRedirects: 0 })).headers().location ?? '');
    callback.searchParams.set('user', '{"name":{"firstName":"Grace","lastName":"Hopper"}}');
    const inputs = [...callback.searchParams].map(([name, value]) => `<input name=${name} value='${value}'>`);
    await route.fulfill({
      headers: { 'content-type': 'text/html', 'cross-origin-opener-policy': 'same-origin' },
      body: `<form method=post action=${callback.origin}${callback.pathname}>${inputs.join('')}<button>Allow`,
    });
  });
  await page.goto('/app');
  const opened = context.waitForEvent('page');
  await button(page, 'Continue with Apple').click();
  await button(await opened, 'Allow').click();
  await expect(page.getByText('Signed in as Grace Hopper')).toBeVisible();
});

test('a trial goes public with its data, and only its people create workspaces', async ({
  page,
  person,
  providers,
  server,
}) => {
  const ada = await person('Ada');
  const workspace = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${workspace.id}/settings`);
  await visitProvider(ada.page, 'Connect Google');
  await expect(ada.page.getByText('Signed in with Google')).toBeVisible();
  await button(ada.page, 'Sign out').click();
  await expect(button(ada.page, 'Continue with Google')).toBeVisible();

  await server.restart({ PUBLIC_URL: server.url });
  await visitProvider(ada.page, 'Continue with Google');
  await expect(ada.page.getByRole('button', { name: 'Design' })).toBeVisible();

  async function createWorkspace() {
    await button(page, 'Create a workspace').click();
    await field(page, 'Workspace name').fill('Sales');
    await button(page, 'Create').click();
  }
  providers.next();
  await page.goto('/app');
  await visitProvider(page, 'Continue with Google');
  await createWorkspace();
  await expect(page.getByRole('alert')).toContainText('Ask someone for an invite');

  await page.goto(/owner, open (\S+)/.exec(server.output())?.[1] ?? '');
  await button(page, 'Continue as Ada Lovelace').click();
  await createWorkspace();
  await expect(page.getByRole('button', { name: 'general' })).toBeVisible();
});

test('in a trial, a QR code signs a phone in and an invite makes a new account', async ({
  page,
  context,
  person,
  server,
}) => {
  const ada = await person('Ada');
  const workspace = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${workspace.id}/settings`);
  await button(ada.page, 'Sign in on your phone').click();
  await expect(ada.page.getByText('A phone can’t reach this server')).toBeVisible();

  // The trial's address is never opened. This header is what makes `page` a stranger to the server.
  await server.restart({ TRIAL_URL: 'http://192.0.2.1:3000' });
  await context.setExtraHTTPHeaders({ 'x-forwarded-for': '192.0.2.2' });
  await page.goto('/app');
  await button(page, 'Continue with Google').click();
  await expect(page.getByText('This server is a trial')).toBeVisible();

  await ada.page.reload();
  const answered = ada.page.waitForResponse(`**${authApi.createDeviceLink.path}`);
  await button(ada.page, 'Sign in on your phone').click();
  await expect(ada.page.getByRole('img', { name: 'QR code that signs you in' })).toBeVisible();
  const { url } = authApi.createDeviceLink.response.parse(await (await answered).json());
  await page.goto(new URL(url).pathname);
  await button(page, 'Sign in').click();
  await expect(page.getByText(`Signed in as ${ada.name}`)).toBeVisible();
  await button(page, 'More').click();
  await page.getByText('Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();

  const invite = await ada.api(inviteApi.create, { params: { id: workspace.id }, body: { kind: 'link' } });
  await page.goto(new URL(invite.url).pathname);
  await button(page, 'Continue with Google').click();
  await field(page, 'Your name').fill(ada.name);
  await button(page, 'Continue').click();
  await expect(page.getByText('That name is already taken.')).toBeVisible();
  await field(page, 'Your name').fill('Newcomer');
  await button(page, 'Continue').click();
  await expect(page.getByText('Signed in as Newcomer')).toBeVisible();
});

test('a member changes their name and photo and deletes their account; the last admin cannot', async ({
  person,
}) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const workspace = await makeWorkspace(ada);
  await admit(ada, workspace, ben);
  for (const { page } of [ada, ben]) await page.goto(`/app/w/${workspace.id}/settings`);

  await button(ben.page, 'Change your name').click();
  await field(ben.page, 'Your name').fill('Benedikt');
  await button(ben.page, 'Save').click();
  await expect(ben.page.getByText('Benedikt').first()).toBeVisible();
  const chooser = ben.page.waitForEvent('filechooser');
  await button(ben.page, 'Change your photo').click();
  await (await chooser).setFiles('app/assets/icon.png');
  await expect(ben.page.locator('img[src*="/files/"]').first()).toBeVisible();

  for (const { page } of [ada, ben]) {
    await button(page, 'Delete my account').click();
    await button(page.getByRole('dialog'), 'Delete my account').click();
    const outcome = page === ada.page ? 'You’re the only admin of Design' : 'Your account has been deleted';
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expect(button(ben.page, 'Continue with Google')).toBeVisible();
});

test("another server's invite offers that server", async ({ person, providers }) => {
  const { page } = await person('Ada');
  const link = `${providers.url}/app/invite/AB23`;
  await page.route(link, (route) => route.fulfill({ body: 'The other server' }));
  await page.goto('/app');
  await button(page, 'Join a workspace').click();
  await field(page, 'Invite link or code').fill(link);
  await button(page, 'Join').click();
  await button(page, 'Go to that server').click();
  await expect(page.getByText('The other server')).toBeVisible();
});
