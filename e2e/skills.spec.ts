import { readFile } from 'node:fs/promises';
import { agentApi } from '@aiteam/contract/agents';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import type { Page } from '@playwright/test';
import { skillText, zipOf } from '../scripts/support/skill-bundles';
import {
  addScout,
  admit,
  button,
  expect,
  field,
  heading,
  makeWorkspace,
  menuItem,
  test,
  WIDE,
  type Account,
} from './support';

const writeWeekly = (author: Account, id: string) =>
  author.api(skillLibraryApi.create, {
    params: { id },
    body: { name: 'weekly', description: 'On Fridays.', body: 'Count the bugs.' },
  });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test("an owner turns off, removes and adds an agent's skills, and a member sees those that are on", async ({
  person,
}) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  const scout = await addScout(ada, id);
  const { page } = ada;
  for (const viewer of [ada, ben]) await viewer.page.goto(`/app/w/${id}/agents/${scout.id}`);
  await expect(ben.page.getByText('Fact check', { exact: true })).toBeVisible();
  await expect(button(ben.page, 'Add skills')).toHaveCount(0);

  await toggle(page, 'Fact check').click();
  await expect(ben.page.getByText('Fact check', { exact: true })).toHaveCount(0);
  await button(page, 'Actions for Research brief').click();
  await menuItem(page, 'Remove from this agent').click();
  await expect(ben.page.getByText('Research brief', { exact: true })).toHaveCount(0);

  await button(page, 'Add skills').click();
  await page.getByRole('searchbox', { name: 'Search skills' }).fill('meeting notes');
  await button(page, 'Add Meeting notes').click();
  await expect(page.getByText('Used by Scout')).toBeVisible();
  await button(page, 'Back').click();
  await expect(toggle(page, 'Meeting notes')).toBeChecked();
  await expect(toggle(page, 'Fact check')).not.toBeChecked();

  await ben.page.getByRole('button', { name: /^Meeting notes/ }).click();
  await expect(heading(ben.page, 'What it asks for')).toBeVisible();
  await expect(button(ben.page, 'Edit')).toHaveCount(0);
});

test('a skill is written with a preview, given a file, restored, renamed and deleted', async ({
  person,
  watchdog,
}) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { id } = await makeWorkspace(ada);
  const { page } = ada;
  await page.goto(`/app/w/${id}/agents`);
  await button(page, 'Skill library').click();
  await button(page, 'Write a skill').click();
  await field(page, 'Name').fill('Weekly Report');
  await field(page, 'When to use it').fill('Use for: Fridays');
  await field(page, 'Instructions').fill('1. Count the **bugs**');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByText('bugs', { exact: true })).toHaveCSS('font-weight', '700');
  await button(page, 'Save').click();
  await expect(heading(page, 'weekly-report')).toBeVisible();
  await expect(page).toHaveURL(/skills\/weekly-report$/);

  await button(page, 'Add a file').click();
  await field(page, 'File name').fill('scripts/count.py');
  await field(page, 'Text').fill('print(3)');
  await button(page, 'Save').click();
  await expect(page.getByText('Scripts, which need a linked computer')).toBeVisible();
  await page.getByRole('button', { name: /^scripts\/count.py/ }).click();
  await expect(page.getByRole('dialog').getByText('print(3)')).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Version 1/ }).click();
  await button(page, 'Restore this version').click();
  await expect(page.getByText(`Restored from version 1 by ${ada.name}`)).toBeVisible();
  await expect(page.getByText('scripts/count.py')).toHaveCount(0);

  watchdog.allow(/404.*weekly-report|404.*friday-report/);
  await button(page, 'More').click();
  await menuItem(page, 'Rename').click();
  await field(page, 'Name').fill('catch-up');
  await button(page, 'Save').click();
  await expect(page.getByText('That name is already taken.')).toBeVisible();
  await field(page, 'Name').fill('Friday Report');
  await button(page, 'Save').click();
  await expect(heading(page, 'friday-report')).toBeVisible();
  await expect(page).toHaveURL(/skills\/friday-report$/);

  await button(page, 'More').click();
  await menuItem(page, 'Delete skill').click();
  await button(page, 'Delete').click();
  await page.getByRole('checkbox', { name: 'Our own' }).click();
  await expect(page.getByText('No skills of your own yet')).toBeVisible();
});

test("two people edit at once without loss, and another's agent takes the result only after a review", async ({
  person,
  watchdog,
}) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  const scout = await addScout(ada, id);
  await writeWeekly(ben, id);
  await ada.api(skillApi.add, { params: { id: scout.id }, body: { name: 'weekly' } });

  await ben.page.goto(`/app/w/${id}/skills/weekly`);
  await button(ben.page, 'Edit').click();
  await field(ben.page, 'Instructions').fill('Count the wins.');
  await ada.api(skillLibraryApi.update, {
    params: { id, name: 'weekly' },
    body: { baseVersion: 1, description: 'On Mondays.', body: 'Count the tasks.' },
  });
  watchdog.allow(/409.*weekly/);
  await button(ben.page, 'Save').click();
  await expect(ben.page.getByText('Someone changed the same lines')).toBeVisible();
  await expect(shown(ben.page, 'Count the tasks.').last()).toBeVisible();
  await expect(field(ben.page, 'Instructions')).toHaveValue('Count the wins.');
  await field(ben.page, 'Instructions').fill('Count the tasks and the wins.');
  await button(ben.page, 'Save').click();
  await expect(ben.page.getByRole('button', { name: /^Version 3/ })).toBeVisible();
  await expect(shown(ben.page, 'On Mondays.')).toBeVisible();

  const { page } = ada;
  await page.goto(`/app/w/${id}/agents/${scout.id}`);
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog').getByText('Count the tasks and the wins.')).toBeVisible();
  await button(page, 'Update to version 3').click();
  await expect(page.getByText('weekly has a newer version.')).toHaveCount(0);
});

test('a bundle is looked over before it is imported, and its export imports unchanged', async ({
  person,
  watchdog,
}) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  await writeWeekly(ada, id);
  const { page } = ada;
  await page.goto(`/app/w/${id}/skills`);

  watchdog.allow(/400.*skill-previews/);
  await chooseFile(page, 'bad.zip', await zipOf({ 'SKILL.md': skillText('bad'), '../escape.sh': '' }));
  await expect(page.getByText('“../escape.sh” isn’t a safe path')).toBeVisible();

  const deploy = '---\nname: Deploy Site\ndescription: Ships it.\nallowed-tools: Bash(git:*)\n---\nRun it.';
  await chooseFile(
    page,
    'all.skill',
    await zipOf({
      'deploy/SKILL.md': deploy,
      'deploy/scripts/ship.sh': 'echo',
      'weekly/SKILL.md': skillText('weekly'),
    }),
  );
  await expect(page.getByRole('group', { name: 'deploy-site' })).toContainText(
    /Bash\(git:\*\).*scripts\/ship\.sh/,
  );
  await page.getByRole('radio', { name: 'Keep both' }).click();
  await button(page, 'Import 2 skills').click();
  await expect(page.getByRole('button', { name: /^weekly-2/ })).toBeVisible();

  await page.getByRole('button', { name: /^deploy-site/ }).click();
  await button(page, 'More').click();
  const download = page.waitForEvent('download');
  await menuItem(page, 'Export as a zip').click();
  const exported = await readFile(await (await download).path());
  await button(page, 'Back').click();
  await chooseFile(page, 'deploy-site.zip', exported);
  await expect(page.getByText('The library already has this very skill.')).toBeVisible();
});

test('a built-in skill is customised for an agent, which is then duplicated', async ({ person }) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  const scout = await addScout(ada, id);
  const { page } = ada;
  await page.goto(`/app/w/${id}/agents/${scout.id}`);
  await expect(page.getByRole('group', { name: 'Runs: 0' })).toBeVisible();
  await button(page, 'Actions for Research brief').click();
  await menuItem(page, 'Customise a copy').click();
  await field(page, 'Name').fill('our-brief');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^references\/evidence.md/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(toggle(page, 'Research brief')).toHaveCount(0);

  await button(page, 'Duplicate agent').click();
  await button(page, 'Create agent').click();
  await expect(heading(page, 'Scout 2')).toBeVisible();
  await expect(toggle(page, 'our-brief')).toBeChecked();
});

test('a Japanese reader meets English only on request, and fixes the reply language', async ({ person }) => {
  const ada = await person('Ada', { language: 'ja' });
  const { id } = await makeWorkspace(ada);
  const scout = await addScout(ada, id);
  const { page } = ada;
  const english = scout.systemPrompt!;
  await page.goto(`/app/w/${id}/agents/${scout.id}`);
  await expect(button(page, '英語で表示')).toBeVisible();
  await expect(page.getByText(english)).toHaveCount(0);

  await button(page, '編集').click();
  await expect(field(page, '指示')).toHaveValue('');
  await field(page, '指示').fill('結論から書くこと。');
  await page.getByRole('button', { name: /^返信の言語/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await button(page, '保存').click();
  await expect(page.getByText('返信の言語：日本語')).toBeVisible();
  expect(await ada.api(agentApi.get, { params: { id: scout.id } })).toMatchObject({
    replyLanguage: 'ja',
    systemPrompt: `${english}\n\n結論から書くこと。`,
  });

  await page.goto(`/app/w/${id}/skills/fact-check`);
  await expect(button(page, '英語で表示')).toBeVisible();
  await expect(page.getByText('Before delivering')).toHaveCount(0);
  await button(page, '英語で表示').click();
  await expect(page.getByText('Before delivering')).toBeVisible();
});
