import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { limits } from '@aiteam/contract/limits';
import { taskApi } from '@aiteam/contract/tasks';
import { gate, ScriptedModel } from '../scripts/support/scripted-model';
import {
  admit,
  button,
  expect,
  field,
  heading,
  makeWorkspace,
  message,
  say,
  test as base,
  type Person,
} from './support';

const test = base.extend<object, { model: ScriptedModel }>({
  model: [
    async ({}, use) => {
      const model = new ScriptedModel();
      await use(model);
      model.close();
    },
    { scope: 'worker' },
  ],
  settings: [async ({ model }, use) => use(await model.settings()), { scope: 'worker' }],
});

async function openGeneral(ada: Person, { onlyWhenAddressed = true } = {}) {
  const workspace = await makeWorkspace(ada);
  const params = { id: workspace.id };
  async function addAgent(name: string) {
    const { id } = await ada.api(agentApi.create, { params, body: { name, templateId: 'researcher' } });
    return ada.api(agentApi.update, { params: { id }, body: { onlyWhenAddressed } });
  }
  const scout = await addAgent('Scout');
  const url = `/app/w/${workspace.id}/channels/${workspace.general.id}`;
  await ada.page.goto(url);
  async function send(text: string) {
    await field(ada.page, 'Message').fill(text);
    await button(ada.page, 'Send').click();
  }
  return { workspace, params, scout, url, send, addAgent, page: ada.page };
}

test('a reply streams in, and its message takes its place', async ({ person, model }) => {
  const { page, send } = await openGeneral(await person('Ada'));
  const [more, end] = [gate(), gate()];
  model.play({ text: ['The **first** part', more.opened, end.opened] });
  await send('@Scout explain');

  const streamed = page.getByTestId('streamed-reply');
  await expect(streamed).toContainText('The first part');
  await expect(page.getByTestId('receipt')).toContainText('Scout is working…');
  more.open(`${'\n\nAnother paragraph.'.repeat(40)}\n\nThe last part`);
  await expect(streamed.getByText('The last part')).toBeInViewport();
  end.open('.');
  await expect(message(page, 'The last part.')).toBeVisible();
  await expect(streamed).toHaveCount(0);
  await expect(page.getByText('The first part')).toHaveCount(1);
});

test('Stop takes a half-written reply away, and Retry gets past a failure', async ({ person, model }) => {
  const { page, send } = await openGeneral(await person('Ada'));
  model.play({ text: ['Half a thought', gate().opened] }, { status: 401 }, { text: 'A whole thought' });
  const receipt = page.getByTestId('receipt');
  await send('@Scout think');
  await expect(page.getByText('Half a thought')).toBeVisible();
  await button(page.getByTestId('streamed-reply'), 'Stop').click();
  await expect(receipt).toContainText('Scout was stopped');
  await expect(page.getByText('Half a thought')).toHaveCount(0);

  await button(page, 'Retry').click();
  await expect(receipt).toContainText('The model’s server refused the request');
  await button(page, 'Retry').click();
  await expect(message(page, 'A whole thought')).toBeVisible();
  await expect(receipt).toHaveText(/Scout answered$/);
});

test('two agents that keep mentioning each other wait for Continue', async ({ person, model }) => {
  const { page, send, addAgent } = await openGeneral(await person('Ada'));
  await addAgent('Echo');
  const requests = model.answerWith(() => ({ text: '@Scout @Echo your turn' }));
  await send('@Scout begin');
  await expect(page.getByText('is waiting for a person to continue')).toBeVisible();
  expect(requests).toHaveLength(1 + limits.runsPerChain);

  model.play({ text: 'That settles it' });
  await button(page, 'Continue').click();
  await expect(message(page, 'That settles it')).toBeVisible();
});

test('a task streams its result, and the log tells each step in words', async ({ person, model }) => {
  const ada = await person('Ada');
  const { page, params, workspace, scout } = await openGeneral(ada);
  const body = { title: 'Write a slogan', channelId: workspace.general.id };
  const { id: taskId } = await ada.api(taskApi.create, { params, body });
  await page.goto(`/app/w/${workspace.id}/tasks/${taskId}`);
  await expect(page.getByText('Write a slogan').first()).toBeVisible();
  const end = gate();
  model.play(
    {
      calls: [
        ['claim_task', { taskId }],
        ['search_messages', { query: 'brand voice' }],
        ['move_task', { taskId, status: 'done' }],
        ['move_task', { taskId, status: 'in_review' }],
      ],
    },
    { text: ['Go further', end.opened] },
  );
  await ada.api(taskApi.update, { params: { id: taskId }, body: { assigneeId: scout.id } });
  await expect(page.getByTestId('streamed-reply')).toContainText('Go further');
  end.open();

  await page.getByRole('link', { name: 'Scout answered' }).click();
  await expect(page.getByTestId('step')).toContainText([
    /Claimed a task.*Write a slogan/,
    /Searched messagesbrand voice/,
    /Moved a taskRefused/,
    /Moved a taskIn Review/,
    /RepliedGo further/,
  ]);
  await button(page.getByTestId('step'), '#general').click();
  await expect(message(page, 'Go further')).toBeVisible();
});

test('the composer says when a mentioned agent is paused or has no access', async ({ person }) => {
  const ada = await person('Ada');
  const { page, params, scout } = await openGeneral(ada);
  const change = (body: object) => ada.api(agentApi.update, { params: { id: scout.id }, body });
  await change({ paused: true });
  await field(page, 'Message').fill('@Scout are you there?');
  await expect(page.getByText('Scout is paused and won’t answer')).toBeVisible();
  await change({ paused: false });
  await expect(page.getByText('Scout is paused')).toBeHidden();

  const plans = await ada.api(channelApi.create, { params, body: { name: 'plans' } });
  await page.goto(`/app/w/${params.id}/channels/${plans.id}`);
  await field(page, 'Message').fill('@Scout look');
  await expect(page.getByText('Scout has no access here and won’t see this message.')).toBeVisible();
  await change({ canReadChannelIds: [plans.id], canPostChannelIds: [] });
  await expect(page.getByText('Scout can read this channel but can’t answer in it.')).toBeVisible();
  await field(page, 'Message').fill('`@Scout` is how you ask');
  await expect(page.getByText('Scout can read this channel')).toBeHidden();
});

test('the wall opens once and leaves a banner, and a top-up lifts it for everyone', async ({ person }) => {
  const [ada, ben] = [await person('Ada'), await person('Ben')];
  const { page, params, workspace, url, addAgent } = await openGeneral(ada, { onlyWhenAddressed: false });
  await addAgent('Echo');
  await admit(ada, workspace, ben);
  await ada.api(creditApi.setFloor, { params, body: { floor: 1000 } });
  await ben.page.goto(url);
  const banner = 'Out of credits. Agents can’t answer.';
  const wall = heading(ben.page, 'Out of credits');

  await field(ben.page, 'Message').fill('Lunch?');
  await button(ben.page, 'Send').click();
  await expect(ben.page.getByText('Ask an admin of this workspace to add credits.')).toBeVisible();
  await button(ben.page, 'Close').last().click();
  await say(ben, workspace.general, 'Anyone?');
  await expect(message(ben.page, 'Anyone?')).toBeVisible();
  await expect(wall).toBeHidden();

  await button(ben.page, banner).click();
  await expect(wall).toBeVisible();
  await button(page, banner).click();
  await button(page, 'Add 1,000 credits').click();
  await expect(wall).toBeHidden();
  for (const viewer of [ada, ben]) await expect(button(viewer.page, banner)).toBeHidden();
});
