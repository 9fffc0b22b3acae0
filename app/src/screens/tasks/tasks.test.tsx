import { randomUUID } from 'node:crypto';
import { taskApi } from '@aiteam/contract/tasks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { fakeApi, fakeSocket, listOf, renderScreen, workspace } from '@/testing';
import { withTask } from './columns';
import { NewTaskSheet } from './NewTaskSheet';
import { TaskChip } from './TaskChip';
import TaskScreen from './TaskScreen';
import { taskSync } from './taskSync';

const task = {
  id: randomUUID(),
  workspaceId: workspace.id,
  channelId: null,
  title: 'Ship it',
  description: null,
  status: 'todo',
  assigneeId: null,
  dueAt: null,
  position: randomUUID(),
  version: 1,
  commentCount: 0,
  sourceMessage: null,
  can: { delete: false, moveTo: ['done'] },
};

test('loaded pages and events give the start of the list that the server would', () => {
  const status = fc.constantFrom('todo', 'done');
  const changes = fc.array(fc.record({ index: fc.nat(7), moveTo: fc.option(status) }));
  const position = (place) => String(place).padStart(4, '0');
  const column = (tasks) =>
    tasks.filter((task) => task.status === 'todo').sort((a, b) => b.position.localeCompare(a.position));
  fc.assert(
    fc.property(changes, (changes) => {
      const tasks = Array.from({ length: 8 }, (_, id) => ({ id, status: 'todo', position: position(id) }));
      let pages = [
        listOf(column(tasks).slice(0, 2), position(6)),
        listOf(column(tasks).slice(2, 4), position(4)),
      ];
      changes.forEach(({ index, moveTo }, step) => {
        tasks[index] = {
          ...tasks[index],
          step,
          ...(moveTo && { status: moveTo, position: position(8 + step) }),
        };
        pages = withTask(pages, tasks[index], { status: 'todo' });
      });
      expect(pages.flatMap(({ items }) => items)).toEqual(
        column(tasks).filter((task) => task.position >= position(4)),
      );
    }),
    { seed: 1 },
  );
});

test('a chip follows its task, ignores a late event, and goes when the task does', async () => {
  fakeApi.on(taskApi.get, task);
  await renderScreen(<TaskChip taskId={task.id} />, { services: [taskSync] });
  await screen.findByText('To Do');

  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  fakeApi.on(taskApi.get, () => slow);
  act(() =>
    fakeSocket.receive('task.updated', [
      { ...task, status: 'done', version: 3 },
      { ...task, status: 'in_review', version: 2 },
    ]),
  );
  await screen.findByText('Done');

  fakeApi.fail(taskApi.get, 'not_found');
  answer(task);
  act(() => fakeSocket.receive('task.removed', [task]));
  await waitFor(() => expect(screen.queryByText('Ship it')).toBeNull());
});

test('a move that fails is taken back, and says why', async () => {
  fakeApi.on(taskApi.get, task);
  fakeApi.on(taskApi.events, listOf([]));
  await renderScreen(<TaskScreen workspaceId={workspace.id} taskId={task.id} />, { services: [taskSync] });
  const move = await screen.findByRole('button', { name: 'Move to Done' });
  expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();

  fakeApi.fail(taskApi.get, 'offline');
  fakeApi.fail(taskApi.update, 'offline');
  fireEvent.press(move);
  await screen.findByText('The server can’t be reached. Check your connection.');
  await screen.findByText('To Do');
});

test('a task from a message takes its text and channel, and a due day can be picked', async () => {
  const message = { id: randomUUID(), channelId: randomUUID(), text: 'Fix the\nlogin' };
  fakeApi.on(taskApi.create, task);
  await renderScreen(<NewTaskSheet message={message} onClose={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due day: No due day' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
  await screen.findByText('Today');
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  await waitFor(() => expect(fakeApi.callsTo(taskApi.create)).toHaveLength(1));
  expect(fakeApi.callsTo(taskApi.create)[0].body).toMatchObject({
    title: 'Fix the login',
    channelId: message.channelId,
    sourceMessageId: message.id,
    dueAt: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  });
});
