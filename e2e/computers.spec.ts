import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { makeDesktop, type Desktop } from '../scripts/support/connector';
import { ScriptedModel } from '../scripts/support/scripted-model';
import {
  addScout,
  button,
  channelPath,
  expect,
  field,
  heading,
  makeTeam,
  makeWorkspace,
  say,
  test,
} from './support';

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

test("a computer linked from an agent's page is attached, and its owner is led to a request to write", async ({
  person,
  account,
  server,
}) => {
  await server.restart(await model.settings());
  const [ada, ben] = await Promise.all([person('Ada'), account('Ben')]);
  const { page } = ada;
  const { id, general } = await makeTeam(ada, ben);
  const scout = await addScout(ada, id);
  const permission = page.getByRole('switch', { name: 'Use the computer' });

  await page.goto(`/app/w/${id}/agents/${scout.id}`);
  await expect(permission).toBeDisabled();
  await button(page, 'Link computer').click();
  const code = await field(page, 'Pairing code').inputValue();
  await desktop.connect(
    '--server',
    server.url,
    '--code',
    code,
    '--folder',
    desktop.folder,
    '--name',
    'Studio',
  );
  await button(page, 'Yes, link it').click();
  await expect(button(page, /Studio.*Online/)).toBeVisible();
  await permission.click();
  await expect
    .poll(async () => (await ada.api(agentApi.get, { params: { id: scout.id } })).canUseComputer)
    .toBe(true);

  await page.goto(channelPath(general));
  const content = `${'A step\n'.repeat(30)}The end`;
  const write = (file: object): [string, object] => ['computer_write', file];
  model.play(
    { calls: [write({ path: 'plan.md', content }), write({ path: 'plan.md', content: '' })] },
    { text: 'Done' },
  );
  await say(ben, general, '@Scout write the plan');
  await expect(page.getByText('Scout wants to write a file on Studio')).toBeVisible();
  await button(page, 'Waiting for your approval').click();

  await expect(page.getByText(`Asked by ${ben.name}`)).toBeVisible();
  await expect(page.getByText('The end')).toBeHidden();
  await button(page, 'Show the whole file').click();
  await expect(page.getByText('The end')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByText('with an empty one')).toBeVisible();
  await button(page, 'Deny').click();
  await expect(button(page, 'Approve')).toBeHidden();
  expect(await readFile(path.join(desktop.folder, 'plan.md'), 'utf8')).toBe(content);
});
