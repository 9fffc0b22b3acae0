import { workspaceApi } from '@aiteam/contract/workspaces';
import sharp from 'sharp';
import { admit, button, expect, field, heading, makeWorkspace, test } from './support';

const GONE = 'You aren’t in this workspace';

test('the last admin hands over, and is then removed while watching', async ({ person }) => {
  const [ada, ben] = await Promise.all([person('Ada'), person('Ben')]);
  const workspace = await makeWorkspace(ada);
  await admit(ada, workspace, ben);
  await ben.page.goto(`/app/w/${workspace.id}/members`);
  await expect(ben.page.getByText(`${ben.name} (you)`)).toBeVisible();
  await expect(button(ben.page, `Manage ${ada.name}`)).toHaveCount(0);

  await ada.page.goto(`/app/w/${workspace.id}/settings`);
  await button(ada.page, 'Leave the workspace').click();
  await button(ada.page.getByRole('dialog'), 'Leave the workspace').click();
  await expect(ada.page.getByText('A workspace needs an admin.')).toBeVisible();

  await ada.page.goto(`/app/w/${workspace.id}/members`);
  await button(ada.page, `Manage ${ben.name}`).click();
  await ada.page.getByRole('menuitem', { name: 'Make admin' }).click();
  await button(ben.page, `Manage ${ada.name}`).click();
  await ben.page.getByRole('menuitem', { name: 'Remove admin role' }).click();
  await expect(button(ada.page, `Manage ${ben.name}`)).toHaveCount(0);
  await button(ben.page, `Manage ${ada.name}`).click();
  await ben.page.getByRole('menuitem', { name: 'Remove from workspace' }).click();
  await button(ben.page, 'Remove').click();
  await expect(heading(ada.page, GONE)).toBeVisible();
  await expect(button(ben.page, `Manage ${ada.name}`)).toHaveCount(0);
});

test('an admin renames a workspace, gives it an icon, opens it up and deletes it', async ({ person }) => {
  const [ada, ben, cy] = await Promise.all([person('Ada'), person('Ben'), person('Cy')]);
  const { page } = ada;
  const workspace = await makeWorkspace(ada);
  const params = { id: workspace.id };
  await admit(ada, workspace, ben, cy);

  await cy.page.goto(`/app/w/${workspace.id}/settings`);
  await button(cy.page, 'Leave the workspace').click();
  await expect(cy.page.getByText('Delete the workspace')).toHaveCount(0);
  await button(cy.page.getByRole('dialog'), 'Leave the workspace').click();
  await expect(heading(cy.page, 'Create or join a workspace')).toBeVisible();

  await ben.page.goto('/app');
  await button(ben.page, 'Design').click();
  await page.goto(`/app/w/${workspace.id}/settings`);
  await button(page, 'Rename the workspace').click();
  await field(page, 'Workspace name').fill('Café');
  await button(page, 'Save').click();
  const switcher = ben.page.getByTestId('workspace-switcher');
  await expect(switcher).toContainText('Café');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Change the icon').click();
  const buffer = await sharp({ create: { width: 90, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(switcher.locator('img')).toHaveJSProperty('naturalWidth', 256);

  await button(page, 'Change the icon').click();
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await expect(switcher.locator('img')).toHaveCount(0);

  await page.getByRole('switch', { name: 'Approve new members' }).click();
  await expect.poll(() => ada.api(workspaceApi.get, { params })).toMatchObject({ requiresApproval: false });

  await button(page, 'Delete the workspace').click();
  await field(page, 'Type “Café” to confirm').fill('Design');
  await button(page, 'Delete').click();
  await expect(page.getByText('That isn’t the workspace’s name.')).toBeVisible();
  await field(page, 'Type “Café” to confirm').fill('Café '.normalize('NFD'));
  await button(page, 'Delete').click();
  await expect(heading(page, 'Create or join a workspace')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(ben.page, GONE)).toBeVisible();
});

test('a new workspace offers three next steps, and each goes once it is done', async ({
  person,
  account,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  const workspace = await makeWorkspace(ada);
  await page.goto('/app');
  await button(page, 'Design').click();

  await button(page, 'Create a task').click();
  await field(page, 'Title').fill('Write the brief');
  await button(page, 'Create').click();
  await expect(button(page, 'Create a task')).toHaveCount(0);

  await button(page, 'Invite someone').click();
  await expect(field(page, 'Invite link')).toBeVisible();
  await button(page, 'Close').click();
  await admit(ada, workspace, await account('Ben'));
  await expect(button(page, 'Invite someone')).toHaveCount(0);

  await button(page, 'Add an agent').click();
  await expect(page).toHaveURL(/\/templates$/);
});
