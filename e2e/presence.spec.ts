import { agentApi } from '@aiteam/contract/agents';
import { authApi } from '@aiteam/contract/auth';
import { admit, expect, makeWorkspace, test } from './support';

test('Members shows each change of a person and an agent live', async ({ person }) => {
  const [ada, bo] = [await person('Ada'), await person('Bo')];
  const design = await makeWorkspace(ada);
  await admit(ada, design, bo);
  const scout = await ada.api(agentApi.create, {
    params: { id: design.id },
    body: { templateId: 'researcher', name: 'Scout' },
  });
  await ada.page.goto(`/app/w/${design.id}/members`);
  const row = (name: string) => ada.page.getByTestId('member-list').getByRole('button', { name });
  await expect(row(bo.name)).toContainText('Away');

  await bo.page.goto(`/app/w/${design.id}/settings`);
  await expect(row(bo.name)).toContainText('Active');

  await bo.page.getByRole('button', { name: 'Set a status' }).click();
  await bo.page.getByLabel('What’s your status?').fill('Lunch');
  await bo.page.getByRole('checkbox', { name: '🥪' }).click();
  await bo.page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(row(bo.name)).toContainText('🥪 Lunch');

  await bo.page.getByRole('switch', { name: 'Appear away' }).click();
  await expect(row(bo.name)).toContainText('Last active');
  await bo.page.getByRole('switch', { name: 'Appear away', checked: true }).click();
  await expect(row(bo.name).getByRole('img', { name: 'Active' })).toBeVisible();

  await expect(row('Scout')).toContainText('Active');
  await ada.api(agentApi.update, { params: { id: scout.id }, body: { paused: true } });
  await expect(row('Scout')).toContainText('Offline');
  await ada.page.getByRole('checkbox', { name: 'Offline (1)' }).click();
  await expect(row(bo.name)).toBeHidden();
  await ada.page.getByRole('checkbox', { name: 'Offline (1)' }).click();

  await bo.page.goto('about:blank');
  await bo.api(authApi.signOut);
  await expect(row(bo.name).getByRole('img', { name: 'Away' })).toBeVisible();
});
