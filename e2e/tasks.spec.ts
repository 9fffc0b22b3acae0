import { taskApi } from '@aiteam/contract/tasks';
import { admit, button, cardsIn, expect, makeTeam, makeWorkspace, say, test, wheelTo, WIDE } from './support';

test('acceptance 8: board filter', async ({ person, account }) => {
  const [ada, ben, cy] = [await person('Ada'), await account('Ben'), await account('Cy')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben, cy);
  for (const { name, id: assigneeId } of [ada, ben, cy])
    await ada.api(taskApi.create, { params: { id }, body: { title: `Job of ${name}`, assigneeId } });

  const { page } = ada;
  await page.goto(`/app/w/${id}/tasks`);
  await expect(page.getByTestId('task-card')).toHaveCount(3);
  await button(page, 'Assignee').click();
  await page.getByRole('radio', { name: ben.name }).click();
  await expect(page.getByTestId('task-card')).toHaveText([new RegExp(`Job of ${ben.name}`)]);
  await expect(page.getByRole('tab', { name: 'To Do, 1 task' })).toBeVisible();

  await button(page, 'Clear').click();
  await expect(page.getByTestId('task-card')).toHaveCount(3);
  await page.getByRole('tab', { name: 'Done, 0 tasks' }).click();
  await expect(page.getByTestId('column-done')).toBeInViewport({ ratio: 0.9 });
});

test('a second person sees a task dragged, moved and deleted', async ({ person, watchdog }) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await person('Ben', { viewport: WIDE })];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  const task = await ada.api(taskApi.create, { params: { id }, body: { title: 'Ship it' } });
  for (const { page } of [ada, ben]) await page.goto(`/app/w/${id}/tasks`);
  await expect(cardsIn(ben.page, 'todo')).toHaveCount(1);

  await cardsIn(ada.page, 'todo').dragTo(ada.page.getByTestId('column-in_progress'));
  await expect(cardsIn(ben.page, 'in_progress')).toHaveCount(1);
  await expect(ben.page.getByTestId('count-todo')).toHaveText('0');

  await cardsIn(ada.page, 'in_progress').click();
  await button(ada.page, 'Move to Done').click();
  await expect(cardsIn(ben.page, 'done')).toHaveCount(1);
  await expect(ada.page.getByText(`${ada.name} moved it from In Progress to Done`)).toBeVisible();

  watchdog.allow(new RegExp(`404.*/tasks/${task.id}`));
  await button(ada.page, 'Delete task').click();
  await button(ada.page, 'Delete').click();
  for (const { page } of [ada, ben]) await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('a due day is the same day in every time zone', async ({ person }) => {
  const ada = await person('Ada', { timezoneId: 'Asia/Shanghai' });
  const ben = await person('Ben', { timezoneId: 'America/Los_Angeles' });
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  for (const { page } of [ada, ben]) await page.goto(`/app/w/${id}/tasks`);

  await button(ada.page, 'New task').first().click();
  await ada.page.getByRole('textbox', { name: 'Title' }).fill('File the report');
  await ada.page.clock.setFixedTime('2020-04-15');
  await button(ada.page, 'Due day: No due day').click();
  await button(ada.page, 'Previous month').click();
  await ada.page.getByRole('radio', { name: 'Sunday, March 1, 2020' }).click();
  await button(ada.page, 'Done').click();
  await expect(button(ada.page, 'Due day: Mar 1')).toBeVisible();
  await button(ada.page, 'Create').click();
  for (const { page } of [ada, ben]) await expect(cardsIn(page, 'todo')).toContainText('Overdue · Mar 1');
});

test('edits to different fields both stay, and a comment joins the history', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { id } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  const task = await ada.api(taskApi.create, { params: { id }, body: { title: 'Draft' } });
  const { page } = ada;
  await page.goto(`/app/w/${id}/tasks/${task.id}`);

  await button(page, 'Edit task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Final');
  await ben.api(taskApi.update, { params: { id: task.id }, body: { description: 'Two pages' } });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Final' })).toBeVisible();
  await expect(page.getByText('Two pages')).toBeVisible();

  await page.getByRole('textbox', { name: 'Comment' }).fill('Looks good');
  await button(page, 'Add comment').click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');
  await expect(page.getByText('Looks good')).toBeVisible();
});

test('Activity has one row per task, and opening it reads all its updates', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { id, general } = await makeWorkspace(ada);
  await admit(ada, { id }, ben);
  const { page } = ada;
  await page.goto(`/app/w/${id}/activity`);
  await expect(page.getByText('No activity yet')).toBeVisible();

  await say(ben, general, `@${ada.name} have a look`);
  const task = await ben.api(taskApi.create, {
    params: { id },
    body: { title: 'Review', assigneeId: ada.id },
  });
  await ben.api(taskApi.comment, { params: { id: task.id }, body: { text: 'Today please' } });
  const rows = page.getByTestId('activity-row');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: `${ben.name} mentioned you` })).toBeVisible();
  await expect(page.getByTestId('nav-Activity')).toContainText('2');

  await rows.filter({ hasText: 'commented: Today please' }).click();
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('activity-unread')).toHaveCount(1);
  await button(page, 'Mark all as read').click();
  await expect(page.getByTestId('nav-Activity')).not.toContainText(/\d/);
});

test('a task made from a message shows its live status there', async ({ person }) => {
  const ada = await person('Ada');
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'Fix the login');
  const { page } = ada;
  await page.goto(`/app/w/${id}/channels/${general.id}`);
  await page.getByTestId('message').getByText('Fix the login').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Create task' }).click();
  await button(page, 'Create').click();
  await expect(button(page, 'Task: Fix the login, To Do')).toBeVisible();

  const { items } = await ada.api(taskApi.list, { params: { id }, query: {} });
  for (const task of items)
    await ada.api(taskApi.update, { params: { id: task.id }, body: { status: 'done' } });
  await expect(button(page, 'Task: Fix the login, Done')).toBeVisible();

  await ada.api(taskApi.create, { params: { id }, body: { title: 'In no channel' } });
  await page.goto(`/app/w/${id}/channels/${general.id}/tasks`);
  await expect(page.getByRole('tab', { name: 'To Do, 0 tasks' })).toBeVisible();
  await expect(page.getByTestId('task-card')).toHaveText([/Fix the login/]);
});

test('the Status and Mine chips narrow the board, and follow a change', async ({ person, account }) => {
  const [ada, ben] = [await person('Ada', { viewport: WIDE }), await account('Ben')];
  const { page } = ada;
  const { id } = await makeTeam(ada, ben);
  const add = (title: string, assigneeId: string, status: 'todo' | 'done') =>
    ben.api(taskApi.create, { params: { id }, body: { title, assigneeId, status } });
  await add('Mine to do', ada.id, 'todo');
  await add('Mine done', ada.id, 'done');
  const his = await add('His done', ben.id, 'done');
  await page.goto(`/app/w/${id}/tasks`);

  await page.getByText('Mine', { exact: true }).click();
  await expect(page.getByTestId('task-card')).toHaveText([/Mine to do/, /Mine done/]);
  await button(page, 'Status').click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByTestId('task-card')).toHaveText([/Mine done/]);
  await ben.api(taskApi.update, { params: { id: his.id }, body: { assigneeId: ada.id } });
  await expect(page.getByTestId('task-card')).toHaveText([/His done/, /Mine done/]);
  await expect(page.getByTestId('count-done')).toHaveText('2');
});

test('a long column pages, and a change to one task fetches no list again', async ({ person }) => {
  const ada = await person('Ada', { viewport: WIDE });
  const { page } = ada;
  const { id } = await makeTeam(ada);
  const add = (title: string) => ada.api(taskApi.create, { params: { id }, body: { title } });
  const oldest = await add('Oldest');
  await Promise.all(Array.from({ length: 60 }, (_, count) => add(`Job ${count}`)));
  await page.goto(`/app/w/${id}/tasks`);
  await expect(page.getByTestId('count-todo')).toHaveText('61');
  await wheelTo(page.getByTestId('column-todo'), cardsIn(page, 'todo').getByText('Oldest'), 2000);

  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).pathname));
  await ada.api(taskApi.update, { params: { id: oldest.id }, body: { status: 'done' } });
  await expect(cardsIn(page, 'done')).toHaveText([/Oldest/]);
  await expect(page.getByTestId('count-todo')).toHaveText('60');
  expect(fetched.filter((path) => /\/(tasks|board)$/.test(path))).toEqual([]);
});

test("a task's description and comments are Markdown", async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id } = await makeTeam(ada);
  const body = { title: 'Draft', description: 'Follow [the brief](https://example.com) **closely**' };
  const task = await ada.api(taskApi.create, { params: { id }, body });
  await ada.api(taskApi.comment, { params: { id: task.id }, body: { text: 'Run `npm test`' } });
  await page.goto(`/app/w/${id}/tasks`);
  await page.getByTestId('task-card').getByText('Follow the brief closely').click();
  await expect(page.getByRole('link', { name: 'the brief' })).toHaveAttribute('href', 'https://example.com');
  await expect(page.getByText('npm test', { exact: true })).toBeVisible();
});
