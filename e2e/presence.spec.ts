import { agentApi } from '@aiteam/contract/agents';
import { authApi } from '@aiteam/contract/auth';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { presenceApi } from '@aiteam/contract/presence';
import { taskApi } from '@aiteam/contract/tasks';
import type { Locator, Page } from '@playwright/test';
import { ScriptedModel } from '../scripts/support/scripted-model';
import { admit, button, expect, heading, makeWorkspace, message, say, test, WIDE } from './support';

const model = new ScriptedModel();
test.afterAll(() => model.close());

const mark = (place: Locator, state: string) => place.getByRole('img', { name: state, exact: true });

test('Members shows each change of a person and an agent live', async ({ person }) => {
  const [ada, bo] = [await person('Ada'), await person('Bo')];
  const design = await makeWorkspace(ada);
  await admit(ada, design, bo);
  const scout = await ada.api(agentApi.create, {
    params: { id: design.id },
    body: { templateId: 'researcher', name: 'Scout' },
  });
  await ada.page.goto(`/app/w/${design.id}/members`);
  const row = (name: string) =>
    ada.page.getByTestId('member-list').getByRole('button').filter({ hasText: name });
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

test('an agent goes busy, offline, obstructed and active in every place that shows it', async ({
  person,
  server,
  watchdog,
}) => {
  await server.restart(await model.settings());
  const [ada, bo] = [await person('Ada', { viewport: WIDE }), await person('Bo')];
  const design = await makeWorkspace(ada);
  const workspace = { params: { id: design.id } };
  await admit(ada, design, bo);
  const scout = await ada.api(agentApi.create, {
    ...workspace,
    body: { templateId: 'researcher', name: 'Scout' },
  });
  const board = await ada.api(channelApi.create, { ...workspace, body: { name: 'board', isPrivate: true } });
  await ada.api(agentApi.update, {
    params: { id: scout.id },
    body: { canPostChannelIds: [design.general.id, board.id], onlyWhenAddressed: true },
  });
  const dm = await ada.api(channelApi.openDm, { ...workspace, body: { memberId: scout.id } });
  model.play({ text: 'Hello Ada' });
  await say(ada, dm, 'Hello');

  await ada.page.goto(`/app/w/${design.id}/channels/${dm.id}`);
  await bo.page.goto(`/app/w/${design.id}/agents`);
  const greeting = message(ada.page, 'Hello Ada');
  const sidebarRow = ada.page.getByRole('button', { name: /Scout/ }).first();
  const listed = bo.page.getByTestId('member-list');
  const card = (page: Page) => page.getByRole('dialog');
  async function expectEverywhere(state: string, line = state) {
    for (const place of [greeting, sidebarRow, listed]) await expect(mark(place, state)).toBeVisible();
    await expect(ada.page.getByText(line, { exact: true }).first()).toBeVisible();
    await expect(listed).toContainText(`Agents · ${state}`);
    await expect(bo.page.getByRole('checkbox', { name: `${state} (1)` })).toBeVisible();
  }
  await expectEverywhere('Active');

  const task = await ada.api(taskApi.create, {
    ...workspace,
    body: { title: 'Price the merger', channelId: board.id, assigneeId: scout.id },
  });
  await expectEverywhere('Busy');
  await ada.api(taskApi.comment, { params: { id: task.id }, body: { text: 'In euros' } });

  await listed.getByTestId('avatar').click();
  await expect(card(bo.page)).toContainText('Busy');
  await button(greeting, 'View profile').click();
  const work = card(ada.page).getByRole('button', { name: /Price the merger/ });
  await expect(work).toContainText(/0 min \d+ s/);
  await expect(card(ada.page)).toContainText('1 more waiting');
  await expect(card(bo.page)).not.toContainText(/merger|Working|waiting/);
  await button(card(bo.page), 'Close').click();
  await work.click();
  await expect(ada.page).toHaveURL(new RegExp(task.id));
  await ada.page.goBack();

  await ada.api(agentApi.update, { params: { id: scout.id }, body: { paused: true } });
  await expectEverywhere('Offline', `Offline · Paused by ${ada.name}`);
  await expect(listed).toContainText(`Paused by ${ada.name}`);

  let fail = () => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  model.answerWith(() => failing.then(() => ({ status: 401 })));
  await ada.api(agentApi.update, { params: { id: scout.id }, body: { paused: false } });
  await expectEverywhere('Busy');
  fail();
  await expectEverywhere('Active', 'Active · Its model is failing');
  await ada.api(creditApi.setFloor, { ...workspace, body: { floor: 1000 } });
  await expectEverywhere('Active', 'Active · Out of credits');

  watchdog.allow(/ERR_CONNECTION|WebSocket|ERR_INTERNET_DISCONNECTED/);
  await bo.page.context().setOffline(true);
  await expect(mark(listed, 'Active')).toBeHidden();
  await expect(listed).not.toContainText(/Active|Out of credits/);
  await ada.api(agentApi.update, { params: { id: scout.id }, body: { paused: true } });
  await bo.page.context().setOffline(false);
  await expect(mark(listed, 'Offline')).toBeVisible();
});

test('the pickers, the board and a channel’s members show presence, live', async ({ person }) => {
  const [ada, bo] = [await person('Ada'), await person('Bo')];
  const design = await makeWorkspace(ada);
  await admit(ada, design, bo);
  await ada.api(taskApi.create, { params: { id: design.id }, body: { title: 'Brief', assigneeId: bo.id } });
  await bo.page.goto(`/app/w/${design.id}/settings`);
  const { page } = ada;
  async function expectLive(place: Locator) {
    for (const appearAway of [true, false]) {
      await bo.api(presenceApi.choose, { body: { appearAway } });
      await expect(mark(place, appearAway ? 'Away' : 'Active')).toBeVisible();
    }
  }

  await page.goto(`/app/w/${design.id}/channels/${design.general.id}`);
  await page.getByRole('textbox').fill('@');
  await expectLive(page.getByRole('button', { name: bo.name }));
  await page.getByRole('textbox').fill('');

  await page.goto(`/app/w/${design.id}/channels/${design.general.id}/members`);
  await expectLive(page.getByTestId('member-list').getByRole('button', { name: bo.name }));

  await page.goto(`/app/w/${design.id}/tasks`);
  const taskCard = page.getByTestId('task-card');
  await expectLive(taskCard);
  await taskCard.getByTestId('avatar').click();
  await expect(heading(page.getByRole('dialog'), bo.name)).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();
  await taskCard.click();
  await page.getByRole('button', { name: /^Assignee/ }).click();
  await expectLive(page.getByRole('radio', { name: bo.name }));
});

test('a hidden tab tells the server, and neither that nor a reload shows as a change', async ({ person }) => {
  const [ada, bo] = [await person('Ada'), await person('Bo')];
  const design = await makeWorkspace(ada);
  await admit(ada, design, bo);
  const [reports, heard]: [string[], string[]] = [[], []];
  bo.page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) =>
      reports.push(...(/"foreground":(\w+)/.exec(String(payload))?.slice(1) ?? [])),
    ),
  );
  ada.page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => heard.push(String(payload))),
  );
  await ada.page.goto(`/app/w/${design.id}/members`);
  await bo.page.goto(`/app/w/${design.id}/members`);
  const row = ada.page.getByTestId('member-list').getByRole('button').filter({ hasText: bo.name });
  await expect(mark(row, 'Active')).toBeVisible();

  await bo.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => reports).toEqual(['true', 'false']);
  await bo.page.reload();
  await expect.poll(() => reports).toEqual(['true', 'false', 'true']);
  await bo.api(presenceApi.choose, { body: { status: { emoji: '🥪', text: 'Lunch', expiresAt: null } } });
  await expect(row).toContainText('Lunch');
  expect(heard.join()).not.toContain('"presence":"away"');
});
