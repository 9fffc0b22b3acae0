import type { Page } from '@playwright/test';
import {
  button,
  cardsIn,
  expect,
  field,
  message,
  send,
  signInLocally,
  test,
  uniqueName,
  WIDE,
} from './support';

async function createTask(page: Page, title: string, assignee: string) {
  await page.getByTestId('nav-Tasks').click();
  await button(page, 'New task').first().click();
  await field(page, 'Title').fill(title);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Assignee/ })
    .click();
  await page.getByRole('radio', { name: assignee }).click();
  await button(page, 'Create').click();
}

test('two people and an agent do the main job, and it outlasts a restart', async ({
  page: ada,
  person,
  server,
}) => {
  test.slow();
  const adaName = uniqueName('Ada');
  const { page: ben, name: benName } = await person('Ben');
  await ada.setViewportSize(WIDE);

  await test.step('sign in and create a workspace', async () => {
    await ada.goto('/app');
    await signInLocally(ada, adaName);
    await button(ada, 'Create a workspace').click();
    await ada.getByLabel('Workspace name').fill('Design');
    await ada.keyboard.press('Enter');
    await expect(button(ada, 'general').first()).toBeVisible();
  });

  await test.step('invite a second person by link, and approve them', async () => {
    await ada.getByTestId('nav-Members').first().click();
    await ada.getByRole('button', { name: 'Invite people' }).click();
    await ben.goto(await field(ada, 'Invite link').inputValue());
    await ada.keyboard.press('Escape');
    await button(ben, 'Join').click();
    await button(ada, `Approve ${benName}`).click();
    await button(ben, 'Design').click();
  });

  await test.step('create, browse and join a channel, and talk in it', async () => {
    await button(ada, 'Create a channel').click();
    await ada.getByLabel('Channel name').fill('launch');
    await button(ada, 'Create').click();
    await button(ben, 'Browse channels').click();
    await button(ben, 'Join launch').click();
    await send(ben, 'When do we ship?');
    await expect(message(ada, 'When do we ship?')).toBeVisible();
    await send(ada, 'On Friday');
    await expect(message(ben, 'On Friday')).toBeVisible();
    await button(ben, 'Back').click();
  });

  await test.step('open a DM, whose row is bold until it is read', async () => {
    await button(ada, 'New direct message').click();
    await ada.getByRole('radio', { name: benName }).click();
    await expect(message(ada, 'On Friday')).toBeHidden();
    await send(ada, 'Can you write the notes?');
    const row = button(ben, `${adaName}, 1 new`);
    await expect(row.getByText(adaName)).toHaveCSS('font-weight', '700');
    await row.click();
    await expect(message(ben, 'Can you write the notes?')).toBeVisible();
    await button(ben, 'Back').click();
    await expect(row).toBeHidden();
  });

  await test.step('create, assign and move a task on a live board', async () => {
    await ben.getByTestId('nav-Tasks').click();
    await createTask(ada, 'Write the notes', benName);
    await cardsIn(ben, 'todo').click();
    await button(ben, 'Move to In Review').click();
    await expect(cardsIn(ada, 'in_review')).toContainText('Write the notes');
  });

  await test.step('add Scout, and assign it a task', async () => {
    await ada.getByTestId('nav-Agents').click();
    await button(ada, 'Add agent').click();
    await ada.getByRole('button', { name: 'Research Analyst' }).click();
    await field(ada, 'Name').fill('Scout');
    await button(ada, 'Create agent').click();
    await expect(ada.getByRole('heading', { name: 'Scout', exact: true })).toBeVisible();
    await ada.getByTestId('nav-Members').click();
    await expect(ada.getByRole('button', { name: /Scout.*Research Analyst/ })).toContainText('Active');

    await createTask(ada, 'Compare three fonts', 'Scout');
    await expect(cardsIn(ada, 'in_progress')).toContainText('Compare three fonts');
    await button(ada, 'Scout, 1 new').click();
    await expect(message(ada, 'Compare three fonts')).toContainText('No model connected');
  });

  await test.step('restart the server, sign out, and find everything again', async () => {
    await server.restart();
    await ada.getByTestId('nav-Settings').click();
    await button(ada, 'Sign out').click();
    await expect(button(ada, 'Continue with Google')).toBeVisible();
    await ada.goto('/app');
    await signInLocally(ada, adaName);
    await button(ada, 'Design').click();
    await button(ada, 'launch').first().click();
    for (const text of ['When do we ship?', 'On Friday']) await expect(message(ada, text)).toBeVisible();
    await ada.getByTestId('nav-Tasks').click();
    await expect(cardsIn(ada, 'in_review')).toContainText('Write the notes');
    await expect(cardsIn(ada, 'in_progress')).toContainText('Compare three fonts');
  });
});
