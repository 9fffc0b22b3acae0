import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import type { Page } from '@playwright/test';
import { button, channelPath, expect, makeTeam, message, say, send, test, type Account } from './support';

async function textsIn({ api }: Account, { id }: { id: string }) {
  const { items } = await api(messageApi.list, { params: { id } });
  return items
    .filter(({ notice }) => !notice)
    .map(({ text }) => text)
    .reverse();
}

const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a message fails after three refusals, and holds the next until Retry or Discard', async ({
  person,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { general } = await makeTeam(ada);
  let refusals = 0;
  let isRefusing = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      const ackId = /^42(\d+)\["message\.send".*"Bad/.exec(String(frame))?.[1];
      if (!ackId || !isRefusing) return server.send(frame);
      refusals++;
      socket.send(
        `43${ackId}${JSON.stringify([{ error: { code: 'internal', message: 'Failed', details: {} } }])}`,
      );
    });
  });
  await page.goto(channelPath(general));
  const failed = page.getByRole('button', { name: 'Not sent. Tap to retry.' });

  await send(page, 'Bad one');
  await send(page, 'Held');
  await expect(failed).toBeVisible();
  expect(refusals).toBe(3);
  await expect(page.getByText('Waiting to send…')).toHaveCount(1);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect.poll(() => textsIn(ada, general)).toEqual(['Held']);

  await send(page, 'Bad two');
  await send(page, 'Last');
  await expect(failed).toBeVisible();
  await page.reload();
  await expect(failed).toBeVisible();
  isRefusing = false;
  await failed.click();
  await expect.poll(() => textsIn(ada, general)).toEqual(['Held', 'Bad two', 'Last']);
  await expect(page.getByTestId('message')).toHaveText([/Held/, /Bad two/, /Last/]);
});

test('the app opens offline on Home, messages and the board, keeps its outbox, and catches up', async ({
  person,
  account,
  server,
}) => {
  const [ada, ben] = [await person('Ada'), await account('Ben')];
  const { page } = ada;
  const { id, general } = await makeTeam(ada, ben);
  await say(ben, general, 'Read before');
  await ben.api(taskApi.create, { params: { id }, body: { title: 'Cached task' } });
  const openGeneral = () => page.getByTestId(`conversation-${general.id}`).click();
  await page.goto(`/app/w/${id}/tasks`);
  await expect(page.getByTestId('task-card')).toBeVisible();
  await page.getByTestId('nav-Home').click();
  await openGeneral();
  await expect(message(page, 'Read before')).toBeVisible();
  for (const text of ['Read before', 'Cached task'])
    await expect.poll(() => storedText(page)).toContain(text);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await server.stop();
  await page.goto(`/app/w/${id}`);
  await page.getByTestId('nav-Tasks').click();
  await expect(page.getByTestId('task-card')).toContainText('Cached task');
  await page.getByTestId('nav-Home').click();
  await openGeneral();
  await expect(message(page, 'Read before')).toBeVisible();
  await send(page, 'One');
  await send(page, 'Two');
  await page.reload();
  await expect(page.getByText('Waiting to send…')).toHaveCount(2);

  await server.restart();
  await expect.poll(() => textsIn(ben, general)).toEqual(['Read before', 'One', 'Two']);
  await expect(page.getByText('Waiting to send…')).toHaveCount(0);
});

test('signing out asks about unsent messages, and leaves nothing on the device', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeTeam(ada);
  await say(ada, general, 'Confidential');
  await page.goto(`/app/w/${id}/settings`);
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.getByTestId('nav-Home').click();
  await page.getByTestId(`conversation-${general.id}`).click();
  await expect.poll(() => storedText(page)).toContain('Confidential');

  await page.context().setOffline(true);
  await send(page, 'Unsent');
  await button(page, 'Back').click();
  await page.getByTestId('nav-Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 message has not been sent, and will be lost.')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => storedText(page)).not.toMatch(/Confidential|Unsent|general/);
});
