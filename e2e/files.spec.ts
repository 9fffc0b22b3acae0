import { randomUUID } from 'node:crypto';
import { attachmentApi } from '@aiteam/contract/attachments';
import { messageApi } from '@aiteam/contract/messages';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { admit, expect, makeWorkspace, test, type Account } from './support';

const photo = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function share(author: Account, channelId: string, file: File) {
  const { id } = await author.api(attachmentApi.upload, { body: { channelId }, file });
  const body = { clientId: randomUUID(), text: '', attachmentIds: [id] };
  await author.api(messageApi.send, { params: { id: channelId }, body });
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
  await share(bo, channelId, new File([new Uint8Array(await photo())], 'отчёт.jpg'));

  await page.goto(`/app/w/${workspace.id}/channels/${channelId}/files`);
  const panel = page.getByTestId('channel-files');
  await panel.getByRole('button', { name: 'Preview отчёт.jpg' }).click();
  await expectPreview(page, 'отчёт.jpg');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await share(bo, channelId, new File(['minutes'], '한글파일.pdf'));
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

  async function attach(name: string, buffer: Buffer) {
    await page.getByRole('button', { name: 'Attach files' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('menuitem', { name: 'File', exact: true }).click();
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  await attach('отчёт.jpg', await photo());
  await expect(send).toBeEnabled();

  watchdog.allow(/attachments|ERR_FAILED/);
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await attach('한글파일.pdf', Buffer.from('minutes'));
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
