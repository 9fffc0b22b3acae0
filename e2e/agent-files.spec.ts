import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { taskApi } from '@aiteam/contract/tasks';
import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { docx, pdf, pdfLine, xlsx } from '../server/src/testing/documents';
import {
  admit,
  button,
  expect,
  field,
  heading,
  makeWorkspace,
  menuItem,
  say,
  test,
  WIDE,
  type Account,
} from './support';

async function makeScout(owner: Account) {
  const workspace = await makeWorkspace(owner);
  const { id } = await owner.api(agentApi.create, { params: { id: workspace.id }, body: { name: 'Scout' } });
  const give = (name: string, text: string) =>
    owner.api(agentFileApi.upload, { params: { id }, file: new File([text], name) });
  const base = `/app/w/${workspace.id}`;
  return {
    id,
    workspace,
    give,
    url: `${base}/agents/${id}`,
    urlOf: (file: { id: string }) => `${base}/agent-files/${file.id}`,
  };
}

async function choose(page: Page, open: () => Promise<void>, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await open();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })),
  );
}

const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('several files are uploaded, read, searched and previewed', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto((await makeScout(ada)).url);

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/agents/*/files', (route) => held.then(() => route.continue()));
  await choose(page, () => button(page, 'Upload files').click(), {
    'policy.pdf': pdf([pdfLine('Refunds take 14 days')]),
    '计划.docx': await docx('明天讨论预算问题'),
    'sales.xlsx': await xlsx({
      Q1: [
        ['Region', 'Total'],
        ['North', 1200],
      ],
    }),
    'prices.csv': iconv.encode('name;price\r\nMüller;3,50 €\r\nCafé crème;4,00 €\r\n', 'win1252'),
    'logo.png': await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  });
  await expect(page.getByRole('progressbar', { name: 'policy.pdf' })).toBeAttached();
  await expect(page.getByText('Waiting…')).toHaveCount(3);
  release();
  await expect(row(page, 'Browse and search files')).toContainText('5');
  await expect(row(page, 'logo.png')).toContainText('No readable text');
  await expect(row(page, 'policy.pdf')).toContainText(new RegExp(`\\d+ B · ${ada.name}`));

  await row(page, 'Browse and search files').click();
  const search = page.getByRole('searchbox', { name: 'Search names and contents' });
  for (const [query, name, marked] of [
    ['预算', '计划.docx', '预算'],
    ['refund', 'policy.pdf', 'Refund'],
    ['north', 'sales.xlsx', 'North'],
    ['cafe', 'prices.csv', 'Café'],
  ] as const) {
    await search.fill(query);
    await expect(row(page, name).getByTestId('search-match')).toHaveText(marked);
  }
  await row(page, 'prices.csv').click();
  await expect(page.getByRole('row').nth(1).getByRole('cell')).toHaveText(['Müller', '3,50 €']);

  await button(page, 'Back').click();
  await search.fill('logo');
  await row(page, 'logo.png').click();
  await expect(page.getByRole('img', { name: 'logo.png' })).toHaveJSProperty('naturalWidth', 300);
  await expect(page.getByText('This file has no readable text')).toBeVisible();
});

test('a file that is dropped on the list is uploaded', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { page } = ada;
  await page.goto(`${(await makeScout(ada)).url}/files`);
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['Hello'], 'dropped.txt'));
    return dragged;
  });
  await heading(page, 'No files yet').dispatchEvent('drop', { dataTransfer });
  await expect(row(page, 'dropped.txt')).toContainText('5 B');
});

test('a file is renamed, replaced, restored, downloaded and deleted', async ({ person, watchdog }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const scout = await makeScout(ada);
  await scout.give('taken.md', 'Other');
  await scout.give('draft.md', '# Prices\n\nSeat: 10');
  await page.goto(scout.url);

  watchdog.allow(/409/);
  await button(page, 'Actions for draft.md').click();
  await menuItem(page, 'Rename').click();
  await field(page, 'File name').fill('taken.md');
  await button(page, 'Save').click();
  await expect(page.getByText('There is already a file with that name.')).toBeVisible();
  await field(page, 'File name').fill('цены.md');
  await button(page, 'Save').click();

  await row(page, 'цены.md').click();
  await button(page, 'More').click();
  await choose(page, () => menuItem(page, 'Replace with a new version').click(), {
    'new.md': Buffer.from('# Prices\n\nSeat: 12'),
  });
  await expect(page.getByText('Seat: 12')).toBeVisible();
  await row(page, 'Version 2').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Seat: 10.*Seat: 12/);
  await button(sheet, 'Close').click();
  await row(page, 'Version 1').click();
  await button(sheet, 'Restore').click();
  await expect(row(page, 'Version 3, restored from 1')).toBeVisible();
  await expect(sheet).toBeHidden();
  await expect(page.getByText('Seat: 10')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toBe('цены.md');

  watchdog.allow(/404/);
  await button(page, 'More').click();
  await menuItem(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(row(page, 'taken.md')).toBeVisible();
  await expect(row(page, 'цены.md')).toBeHidden();
});

test('an edit merges with one made meanwhile, and asks when both touch a line', async ({
  person,
  watchdog,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  const scout = await makeScout(ada);
  const file = await scout.give('list.txt', 'a\nb\nc\nd');
  const params = { id: file.id };
  const saved = async () => (await ada.api(agentFileApi.source, { params })).text;
  await page.goto(scout.urlOf(file));

  await button(page, 'Edit').click();
  await field(page, 'Text').fill('mine\nb\nc\nd');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await ada.api(agentFileApi.edit, { params, body: { text: 'a\nb\nc\ntheirs', baseVersion: 1 } });
  await expect(page.getByText('has just changed this file')).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, 'Version 3')).toBeVisible();
  expect(await saved()).toBe('mine\nb\nc\ntheirs');

  watchdog.allow(/409/);
  await button(page, 'Edit').click();
  await expect(field(page, 'Text')).toHaveValue('mine\nb\nc\ntheirs');
  await field(page, 'Text').fill('mine\nb\nc\nours');
  await ada.api(agentFileApi.edit, { params, body: { text: 'mine\nb\nc\nlater', baseVersion: 3 } });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/later.*ours/);
  await button(page, 'Save mine').click();
  await expect(row(page, 'Version 5')).toBeVisible();
  expect(await saved()).toBe('mine\nb\nc\nours');
});

test('an owner writes a text file, and reads, corrects and clears the memory', async ({
  person,
  watchdog,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto((await makeScout(ada)).url);
  await button(page, 'Add files').click();
  await menuItem(page, 'New text file').click();
  await field(page, 'File name').fill('tone.md');
  await field(page, 'Text').fill('Be brief');
  await button(page, 'Create').click();
  await expect(row(page, 'tone.md')).toContainText('8 B');

  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Launch is in March');
  await button(page, 'Save').click();
  await row(page, 'Shared memory').click();
  await button(page, 'Edit').click();
  await field(page, 'Text').fill('Launch is in April');
  await button(page, 'Save').click();
  await expect(row(page, 'Version 2')).toBeVisible();
  await expect(page.getByText('Launch is in April')).toBeVisible();

  watchdog.allow(/404/);
  await button(page, 'More').click();
  await menuItem(page, 'Clear memory').click();
  await button(page, 'Clear').click();
  await expect(page.getByText('Nothing remembered yet.')).toBeVisible();
});

test("a member opens an answer's source at its place, and sees no other file", async ({
  person,
  account,
}) => {
  const [ada, bo] = [await account('Ada'), await person('Bo', { viewport: WIDE })];
  const { page } = bo;
  const scout = await makeScout(ada);
  const { id, general } = scout.workspace;
  await admit(ada, scout.workspace, bo);
  await scout.give('handbook.md', `${'We keep things simple.\n\n'.repeat(300)}Refunds take 14 days.`);
  await scout.give('salaries.md', 'Plenty');

  await page.goto(`/app/w/${id}/channels/${general.id}`);
  await say(bo, general, '@Scout how do refunds work?');
  await page.getByRole('link', { name: 'Source: handbook.md' }).click();
  await expect(heading(page, 'handbook.md')).toBeVisible();
  await expect(page.getByText('Part 2 of 2')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  const task = await bo.api(taskApi.create, {
    params: { id },
    body: { title: 'Explain refunds', assigneeId: scout.id },
  });
  await page.goto(`/app/w/${id}/tasks/${task.id}`);
  await expect(page.getByRole('link', { name: 'Source: handbook.md' })).toBeVisible();

  await page.goto(scout.url);
  await expect(row(page, 'handbook.md')).toBeVisible();
  await expect(row(page, 'salaries.md')).toBeHidden();
  await expect(button(page, 'Add files')).toBeHidden();
});
