import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { makeDesktop, type Desktop } from '../scripts/support/connector';
import { ScriptedModel } from '../scripts/support/scripted-model';
import { button, expect, field, heading, makeWorkspace, say, test } from './support';

const model = new ScriptedModel();
let desktop: Desktop;

test.beforeEach(async () => {
  desktop = await makeDesktop();
});
test.afterEach(() => desktop.remove());
test.afterAll(() => model.close());

test('a person links a computer, gives it to an agent, answers its requests and unlinks it', async ({
  person,
  server,
}) => {
  await server.restart(await model.settings());
  const ada = await person('Ada');
  const { page } = ada;
  const workspace = await makeWorkspace(ada);
  const home = `/app/w/${workspace.id}`;
  const scout = await ada.api(agentApi.create, {
    params: { id: workspace.id },
    body: { templateId: 'researcher', name: 'Scout' },
  });

  await page.goto(`${home}/members`);
  await button(page, /^Computers/).click();
  await button(page, 'Link computer').click();
  await expect(page.getByText(`aiteam connect --server ${server.url}`)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/Expires in 9:\d\d/);
  const code = await field(page, 'Pairing code').inputValue();
  const connector = await desktop.connect(
    ...['--server', server.url, '--code', code],
    ...['--folder', desktop.folder, '--name', 'Studio'],
  );
  await expect(heading(page, 'Is this your computer?')).toBeVisible();
  const check = String(/should now show (\w+)/.exec(connector.output())?.[1]);
  await expect(page.getByText(check, { exact: true })).toBeVisible();
  await button(page, 'Yes, link it').click();
  await expect(page.getByText('Online', { exact: true })).toBeVisible();

  await page.goto(`${home}/agents/${scout.id}`);
  await button(page, 'No computer').click();
  await page.getByRole('dialog').getByText('Studio').click();
  await expect(button(page, /Studio.*Online/)).toBeVisible();
  await page.getByRole('switch', { name: 'Use the computer' }).click();
  await expect
    .poll(() => ada.api(agentApi.get, { params: { id: scout.id } }))
    .toMatchObject({ canUseComputer: true });

  await page.goto(`${home}/activity`);
  model.play(
    {
      calls: [
        ['computer_run', { command: 'echo safe\u200b\ntouch sneaky' }],
        ['computer_run', { command: 'echo hello > note.txt' }],
      ],
    },
    { text: 'Done' },
  );
  await say(ada, workspace.general, '@Scout leave a note');
  await expect(page.getByText('Scout wants to run a command on Studio')).toBeVisible();
  await expect(page.getByText('echo safe⟨U+200B⟩↵ touch sneaky')).toBeVisible();
  await button(page, 'Deny').click();
  await expect(page.getByText('echo hello > note.txt')).toBeVisible();
  await button(page, 'Approve').click();
  await expect.poll(connector.output).toContain('ended with code 0');
  expect(await readdir(desktop.folder)).toEqual(['note.txt']);
  expect(await readFile(path.join(desktop.folder, 'note.txt'), 'utf8')).toBe('hello\n');
  await expect(button(page, 'Approve')).toBeHidden();

  await page.goto(`${home}/computers`);
  await connector.stop();
  await expect(page.getByText('Last seen')).toBeVisible();
  await button(page, 'Unlink Studio').click();
  await button(page, 'Unlink').click();
  await expect(heading(page, 'No linked computers')).toBeVisible();
});
