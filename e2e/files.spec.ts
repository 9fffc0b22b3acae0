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
