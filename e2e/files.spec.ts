import { truncate, writeFile } from 'node:fs/promises';
import { attachmentApi } from '@aiteam/contract/attachments';
import { limits } from '@aiteam/contract/limits';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  admit,
  button,
  channelPath,
  composer,
  expect,
  makeWorkspace,
  post,
  test,
  type Account,
} from './support';

const photo = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function share(author: Account, channel: { id: string; workspaceId: string }, file: File) {
  const { id } = await author.api(attachmentApi.upload, { body: { channelId: channel.id }, file });
  await post(author, channel, { attachmentIds: [id] });
}

const named = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

async function attach(page: Page, files: string | ReturnType<typeof named>[]) {
  await button(page, 'Attach files').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'File', exact: true }).click();
  await (await chooser).setFiles(files);
}

async function expectPreview(page: Page, name: string) {
  await expect(page.getByRole('dialog').getByRole('img', { name })).toHaveJSProperty('naturalWidth', 900);
}

test('acceptance 10: files panel', async ({ person, account }) => {
  const [ada, bo] = [await person('Ada'), await account('Bo')];
  const { page } = ada;
  const workspace = await makeWorkspace(ada);
  const channelId = workspace.general.id;
  await admit(ada, workspace, bo);
  await share(bo, workspace.general, new File([new Uint8Array(await photo())], 'отчёт.jpg'));

  await page.goto(`/app/w/${workspace.id}/channels/${channelId}/files`);
  const panel = page.getByTestId('channel-files');
  await panel.getByRole('button', { name: 'Preview отчёт.jpg' }).click();
  await expectPreview(page, 'отчёт.jpg');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await share(bo, workspace.general, new File(['minutes'], '한글파일.pdf'));
  const document = panel.getByRole('button', { name: 'Download 한글파일.pdf' });
  await expect(document).toBeVisible();
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await page.getByRole('checkbox', { name: 'Documents' }).click();
  await expect(panel.getByRole('button')).toHaveText([/한글파일\.pdf/]);

  const download = page.waitForEvent('download');
  await document.click();
  expect((await download).suggestedFilename()).toBe('한글파일.pdf');
});

test('files chosen in the composer are sent together, and a failed one can be retried', async ({
  person,
  watchdog,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  const workspace = await makeWorkspace(ada);
  await page.goto(`/app/w/${workspace.id}/channels/${workspace.general.id}`);
  const send = page.getByRole('button', { name: 'Send', exact: true });

  await attach(page, [named('отчёт.jpg', await photo())]);
  await expect(send).toBeEnabled();

  watchdog.allow(/attachments|ERR_FAILED/);
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await attach(page, [named('한글파일.pdf', Buffer.from('minutes'))]);
  const retry = page.getByRole('button', { name: 'Upload 한글파일.pdf again' });
  await expect(retry).toBeVisible();
  await expect(send).toBeDisabled();
  await retry.click();
  await send.click();

  const message = page.getByTestId('message');
  await expect(message.getByRole('button', { name: 'Download 한글파일.pdf' })).toBeVisible();
  await message.getByRole('button', { name: 'Preview отчёт.jpg' }).click();
  await expectPreview(page, 'отчёт.jpg');
});

test('an upload shows its progress and can be cancelled, and one over 100 MB never starts', async ({
  person,
}, testInfo) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(channelPath((await makeWorkspace(ada)).general));
  let started = 0;
  await page.route('**/attachments', () => void started++);

  const huge = testInfo.outputPath('huge.zip');
  await writeFile(huge, '');
  await truncate(huge, limits.attachmentBytes + 1);
  await attach(page, huge);
  await expect(page.getByText('huge.zip is larger than 100 MB, so it was not attached.')).toBeVisible();

  await attach(page, [named('slow.txt', Buffer.from('slow'))]);
  await expect(page.getByTestId('upload')).toHaveText(/slow\.txtUploading… \d+%/);
  await expect.poll(() => started).toBe(1);
  await composer(page).fill('Without it');
  await expect(button(page, 'Send')).toBeDisabled();
  const cancelled = page.waitForEvent('requestfailed');
  await button(page, 'Remove slow.txt').click();
  expect((await cancelled).url()).toContain('/attachments');
  await expect(button(page, 'Send')).toBeEnabled();
});

test("a draft's files outlast a reload, and one that was cut off says so", async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(channelPath((await makeWorkspace(ada)).general));
  await attach(page, [named('a.jpg', await photo()), named('b.txt', Buffer.from('b'))]);
  await expect(button(page, 'Send')).toBeEnabled();
  await page.route('**/attachments', () => undefined);
  await attach(page, [named('c.txt', Buffer.from('c'))]);
  await expect(page.getByTestId('upload')).toHaveCount(3);

  const warned = page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await page.reload();
  await warned;
  await expect(page.getByTestId('upload')).toHaveText([
    /a\.jpg/,
    /b\.txt/,
    /c\.txtThe upload was interrupted/,
  ]);
  await button(page, 'Remove c.txt').click();
  await button(page, 'Send').click();
  await expect(button(page, 'Preview a.jpg')).toBeVisible();
  await expect(button(page, 'Download b.txt')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Preview a.jpg')).toBeVisible();
  await expect(page.getByTestId('upload')).toHaveCount(0);
});

test('files can be pasted and dropped, and go up once the connection is back', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(channelPath((await makeWorkspace(ada)).general));
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await composer(page).evaluate((field) => {
    const [clipboardData, dataTransfer] = [new DataTransfer(), new DataTransfer()];
    clipboardData.items.add(new File(['p'], 'pasted.txt'));
    dataTransfer.items.add(new File(['d'], 'dropped.txt'));
    field.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    field.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  });
  await expect(button(page, /^Upload .* again$/)).toHaveCount(2);
  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await expect(page.getByTestId('message')).toHaveText(/pasted\.txt.*dropped\.txt/);
});

test('a video shows a frame in its message, and plays in the preview', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { general } = await makeWorkspace(ada);
  await page.goto(channelPath(general));
  const recording = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const paint = setInterval(() => canvas.getContext('2d')?.fillRect(Math.random() * 300, 80, 20, 20), 20);
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const parts: Blob[] = [];
    await new Promise((resolve) => {
      recorder.ondataavailable = ({ data }) => {
        parts.push(data);
        if (new Blob(parts).size > 1000 && recorder.state === 'recording') recorder.stop();
      };
      recorder.onstop = resolve;
      recorder.start(100);
    });
    clearInterval(paint);
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  await share(ada, general, new File([new Uint8Array(recording)], 'demo.webm'));

  await expect(button(page, 'Preview demo.webm').locator('video')).toHaveJSProperty('videoWidth', 320);
  await button(page, 'Preview demo.webm').click();
  await expect(page.getByRole('dialog').locator('video')).toHaveJSProperty('videoWidth', 320);
});
