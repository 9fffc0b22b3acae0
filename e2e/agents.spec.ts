import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import type { Page } from '@playwright/test';
import { addScout, admit, button, expect, field, makeWorkspace, test, WIDE } from './support';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('acceptance 3: create agent from template', async ({ person }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  const { page } = ada;
  await page.goto(`/app/w/${id}/agents`);
  await button(page, 'Add agent').click();
  await page.getByRole('checkbox', { name: 'Research' }).click();
  await page.getByRole('searchbox', { name: 'Search templates' }).fill('research brief confidence');
  await expect(page.getByText('1 template', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Research Analyst' }).click();
  await field(page, 'Name').fill('Scout');
  await button(page, 'Create agent').click();
  await expect(page.getByRole('heading', { name: 'Scout', exact: true })).toBeVisible();

  await page.goto(`/app/w/${id}/members`);
  const scout = page.getByRole('button', { name: /Scout.*Research Analyst/ });
  await expect(scout).toContainText('Active');
  await scout.click();
  for (const skill of ['Research brief', 'Fact check'])
    await expect(page.getByRole('switch', { name: skill, exact: true })).toBeChecked();
});

test('acceptance 4: agent claims a task', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { id, general } = await makeWorkspace(ada);
  const scout = await addScout(ada, id);
  const { page } = ada;
  await page.goto(`/app/w/${id}/tasks`);
  await button(page, 'New task').first().click();
  await field(page, 'Title').fill('Compare vendors');
  await button(page, 'Assignee: Unassigned').click();
  await page.getByRole('radio', { name: 'Scout' }).click();
  await button(page, 'Channel: No channel').click();
  await page.getByRole('radio', { name: 'general' }).click();
  await expect(button(page, 'Channel: general')).toBeVisible();
  await button(page, 'Create').click();

  await page.getByTestId('column-in_progress').getByText('Compare vendors').click();
  await expect(page.getByTestId('receipt')).toContainText('Scout answered');
  await page.goto(`/app/w/${id}/channels/${general.id}`);
  await expect(page.getByTestId('message').filter({ hasText: 'Scout' })).toContainText(
    'I’ve picked up “Compare vendors”',
  );

  await page.goto(`/app/w/${id}/agents/${scout.id}`);
  await page.getByRole('button', { name: `Task assigned by ${ada.name}` }).click();
  await expect(page.getByText('Claimed a task', { exact: true })).toBeVisible();
});

test('acceptance 5: credit wall', async ({ person }) => {
  const ada = await person('Ada');
  const { id, general } = await makeWorkspace(ada);
  await addScout(ada, id);
  await ada.api(creditApi.setFloor, { params: { id }, body: { floor: 1000 } });
  const { page } = ada;
  await page.goto(`/app/w/${id}/channels/${general.id}`);
  await field(page, 'Message').fill('@Scout are you there?');
  await button(page, 'Send').click();

  await expect(page.getByRole('heading', { name: 'Out of credits' })).toBeVisible();
  await expect(figure(page, 'Balance: 1,000')).toBeVisible();
  await expect(figure(page, 'Floor: 1,000')).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('Scout didn’t run: out of credits');
  await expect(page.getByTestId('message')).toHaveCount(1);

  await button(page, 'Add 1,000 credits').click();
  await expect(page.getByRole('heading', { name: 'Out of credits' })).toBeHidden();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('receipt')).toContainText('Scout answered');
  await expect(page.getByTestId('message')).toHaveCount(2);
});

test('an owner edits, limits, pauses and deletes an agent, while a member only watches', async ({
  person,
  watchdog,
}) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  await ada.api(channelApi.create, { params: { id }, body: { name: 'plans' } });
  const scout = await addScout(ada, id);
  const { page } = ada;
  for (const viewer of [ada, ben]) await viewer.page.goto(`/app/w/${id}/agents/${scout.id}`);
  await expect(ben.page.getByText('Reads and posts in #general.')).toBeVisible();
  await expect(ben.page.getByRole('switch', { name: 'Claim tasks' })).toHaveCount(0);
  await expect(button(ben.page, 'Edit')).toHaveCount(0);

  for (const [channel, grant] of [
    ['plans', 'Read'],
    ['general', 'None'],
  ]) {
    await page.getByTestId(`access-${channel}`).click();
    await page.getByRole('radio').getByText(grant, { exact: true }).click();
    await expect(page.getByTestId(`access-${channel}`)).toContainText(`${channel}${grant}`);
  }
  await page.getByRole('switch', { name: 'Claim tasks' }).click();
  await button(page, 'Pause').click();
  await expect(ben.page.getByText('Scout is paused')).toBeVisible();
  await expect(ben.page.getByText('Can’t claim tasks.')).toBeVisible();
  await expect(ben.page.getByText('Reads #plans, but can’t post there.')).toBeVisible();
  await expect(ben.page.getByText('Reads and posts in')).toHaveCount(0);

  watchdog.allow(new RegExp(`40[49].*/agents/${scout.id}`));
  await button(page, 'Edit').click();
  await field(page, 'Name').fill(ben.name);
  await button(page, 'Save').click();
  await expect(page.getByText('That name is already taken.')).toBeVisible();
  await field(page, 'Name').fill('Pathfinder');
  await button(page, 'Save').click();
  await expect(ben.page.getByRole('heading', { name: 'Pathfinder' })).toBeVisible();

  await button(page, 'Delete agent').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No agents yet')).toBeVisible();
});

test('an admin sets the floor and adds credits, which the history shows', async ({ person }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  const { page } = ada;
  await page.goto(`/app/w/${id}/settings`);
  await button(page, 'Change the floor').click();
  await field(page, 'Floor').fill('1.000');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, 'Floor').fill('250');
  await button(page, 'Save').click();
  await expect(figure(page, 'Floor: 250')).toBeVisible();

  await button(page, 'Buy credits').click();
  await button(page, 'Add 5,000 credits').click();
  await expect(figure(page, 'Balance: 6,000')).toBeVisible();
  await button(page, 'Credit history').click();
  await expect(page.getByText(`Added by ${ada.name}`)).toBeVisible();
  await expect(page.getByText('+5,000')).toBeVisible();
});
