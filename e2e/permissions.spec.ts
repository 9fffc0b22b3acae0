import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { messageApi } from '@aiteam/contract/messages';
import { runApi } from '@aiteam/contract/runs';
import { ScriptedModel } from '../scripts/support/scripted-model';
import { admit, button, expect, field, makeWorkspace, say, test, type Account } from './support';

const model = new ScriptedModel();
test.afterAll(() => model.close());

async function setUp(owner: Account) {
  const workspace = await makeWorkspace(owner);
  const params = { id: workspace.id };
  const scout = await owner.api(agentApi.create, {
    params,
    body: { templateId: 'researcher', name: 'Scout' },
  });
  const plans = await owner.api(channelApi.create, { params, body: { name: 'plans', isPrivate: true } });
  const news = await owner.api(channelApi.create, { params, body: { name: 'news' } });
  return { workspace, scout, plans, news, path: `/app/w/${workspace.id}/agents/${scout.id}` };
}

test('the owner sets permissions, which others see in plain words, and each change is listed', async ({
  person,
}) => {
  const [ada, bo] = [await person('Ada'), await person('Bo')];
  const { workspace, plans, path } = await setUp(ada);
  await admit(ada, workspace, bo);
  const { page } = ada;
  for (const { page } of [ada, bo]) await page.goto(path);

  await page.getByTestId('access-plans').click();
  await page.getByRole('radio', { name: /^Read It/ }).click();
  await expect(page.getByText('Reads #plans, but can’t post there.')).toBeVisible();
  await page.getByRole('switch', { name: 'Claim tasks' }).click();
  await page.getByRole('switch', { name: 'Only when addressed' }).click();

  await page.getByRole('button', { name: 'Daily credit cap' }).click();
  const cap = field(page, 'Credits in 24 hours');
  await cap.fill('1.000');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await cap.fill('５０');
  await button(page, 'Save').click();

  for (const sentence of [
    'Can’t claim tasks.',
    'Acts only when someone addresses it.',
    'Stops when its credits for a day reach 50.',
  ])
    await expect(bo.page.getByText(sentence)).toBeVisible();
  await expect(bo.page.getByText('plans')).toHaveCount(0);
  await expect(bo.page.getByRole('switch', { name: 'Claim tasks' })).toHaveCount(0);

  await button(page, 'Permission history').click();
  const changes = page.getByTestId('permission-change');
  await expect(changes).toContainText([
    'Daily credit cap set to 50',
    'Set to act only when addressed',
    'Claiming tasks turned off',
    '#plans set to read only',
  ]);
  await expect(changes.first()).toContainText(ada.name);

  await page.goto(`/app/w/${workspace.id}/channels/${plans.id}`);
  await expect(page.getByText(/Scout.*read/)).toBeVisible();
  await page.goto(`/app/w/${workspace.id}/channels/${plans.id}/members`);
  await expect(page.getByTestId('member-list')).toContainText('Scout');
});

test('among many channels, one is found by search and granted', async ({ person }) => {
  const ada = await person('Ada');
  const { workspace, path } = await setUp(ada);
  for (let n = 1; n <= 12; n++)
    await ada.api(channelApi.create, { params: { id: workspace.id }, body: { name: `team-${n}` } });
  const { page } = ada;
  await page.goto(path);
  await button(page, 'Add a channel').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('team-11');
  await page.getByRole('radio', { name: 'team-11' }).click();
  await page.getByRole('radio', { name: 'Read and post' }).click();
  await expect(page.getByTestId('access-team-11')).toContainText('Read and post');
  await expect(page.getByTestId('access-team-10')).toHaveCount(0);
});

test('a refusal is granted from the run’s log', async ({ person, server }) => {
  await server.restart(await model.settings());
  const ada = await person('Ada');
  const { workspace, scout, plans, news } = await setUp(ada);
  model.play({ calls: [['post_message', { channelId: news.id, text: 'Launched' }]] }, { text: 'I may not' });
  await say(ada, workspace.general, '@Scout announce it');
  const params = { id: scout.id };
  const [run] = (await ada.api(runApi.list, { params })).items;

  const { page } = ada;
  await page.goto(`/app/w/${workspace.id}/runs/${run!.id}`);
  await expect(page.getByText('It may not post in #news.')).toBeVisible();
  await button(page, 'Grant').click();
  await expect(page.getByText('It may now post in #news.')).toBeVisible();
  await expect
    .poll(async () => (await ada.api(agentApi.get, { params })).canPostChannelIds)
    .toContain(news.id);

  await say(ada, plans, '@Scout and here?');
  const [shutOut] = (await ada.api(runApi.list, { params })).items;
  await page.goto(`/app/w/${workspace.id}/runs/${shutOut!.id}`);
  await button(page, 'Grant').click();
  await expect(page.getByText('It may now post in #plans.')).toBeVisible();
});

test('Try it shows what the agent would read, use and do, and posts nothing', async ({ person, server }) => {
  await server.restart(await model.settings());
  const ada = await person('Ada');
  const { workspace, scout, news, path } = await setUp(ada);
  model.play(
    {
      calls: [
        ['load_skill', { name: scout.skills[0] }],
        ['search_messages', { query: 'launch' }],
        ['create_task', { title: 'Check the launch date' }],
        ['post_message', { channelId: news.id, text: 'We launch soon' }],
      ],
      tokens: 1500,
    },
    { text: 'I made a task for it.', tokens: 1000 },
  );

  const { page } = ada;
  await page.goto(path);
  await page.getByRole('button', { name: 'Try it' }).click();
  await field(page, 'Message').fill('When do we launch?');
  await page.getByRole('button', { name: /^Where/ }).click();
  await page.getByRole('radio', { name: 'general' }).click();
  await button(page, 'Run the trial').click();

  await expect(page.getByText('The trial is over. Nothing was posted or changed.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Credits: 3' })).toBeVisible();
  await expect(page.getByTestId('trial-step')).toContainText([
    'launch',
    scout.skills[0]!,
    'Check the launch date',
    'It may not post in #news.',
    'I made a task for it.',
  ]);
  const { items } = await ada.api(messageApi.list, { params: { id: workspace.general.id } });
  expect(items.filter(({ notice }) => !notice)).toEqual([]);
  expect((await ada.api(creditApi.get, { params: { id: workspace.id } })).balance).toBe(997);
});

test('Try it works without a model, and offers the channel that the agent lacks', async ({ person }) => {
  const ada = await person('Ada');
  const { path } = await setUp(ada);
  const { page } = ada;
  await page.goto(`${path}/try`);
  await field(page, 'Message').fill('Write a research brief');
  await page.getByRole('button', { name: /^Where/ }).click();
  await page.getByRole('radio', { name: 'news' }).click();
  await button(page, 'Run the trial').click();
  await button(page, 'Grant').click();
  await expect(page.getByText('It may now post in #news.')).toBeVisible();

  await button(page, 'Run the trial').click();
  await expect(page.getByText('The trial is over. Nothing was posted or changed.')).toBeVisible();
  await expect(page.getByTestId('trial-step').last()).toContainText('Reply');
});
