import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inviteApi } from '@aiteam/contract/invites';
import sharp from 'sharp';
import config from '../playwright.config';
import { button, expect, field, heading, makeWorkspace, test } from './support';

// Chromium reads this file each time that its fake camera starts.
const FOOTAGE = path.join(tmpdir(), `aiteam-camera-${process.pid}.mjpeg`);
const { launchOptions } = config.use!;

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions!.args!,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FOOTAGE}`,
    ],
  },
});
test.afterAll(() => rm(FOOTAGE, { force: true }));

const showToCamera = (picture: Buffer) =>
  sharp(picture).resize(640, 480, { fit: 'contain', background: 'grey' }).jpeg().toFile(FOOTAGE);

test('acceptance 9: QR join with approval', async ({ person }) => {
  const [ada, ben] = await Promise.all([
    person('Ada', { colorScheme: 'dark' }),
    person('Ben', { permissions: ['camera'] }),
  ]);
  const { id } = await makeWorkspace(ada);
  await ada.page.goto(`/app/w/${id}/members`);
  await ada.page.getByRole('button', { name: 'Invite people' }).click();
  await expect(
    ada.page.getByText('This invite opens only on the computer that runs the server.'),
  ).toBeVisible();
  await button(ada.page, 'Show QR code').click();
  await showToCamera(await ada.page.getByRole('img', { name: 'Invite QR code' }).screenshot());
  await button(ada.page, 'Close').click();

  await ben.page.goto('/app');
  await button(ben.page, 'Join a workspace').click();
  await button(ben.page, 'Scan a QR code').click();
  await expect(ben.page.getByText('Waiting for an admin to approve')).toBeVisible();

  await button(ada.page, `Approve ${ben.name}`).click();
  await expect(button(ada.page, `Manage ${ben.name}`)).toBeVisible();
  await button(ben.page, 'Design').click();
  await expect(ben.page.getByTestId('workspace-switcher')).toContainText('Design');
});

test('an invite scanned under Members asks to join at once', async ({ person }) => {
  const [ada, ben] = await Promise.all([person('Ada'), person('Ben', { permissions: ['camera'] })]);
  const [theirs, own] = await Promise.all([makeWorkspace(ada), makeWorkspace(ben, 'Sales')]);
  await ada.page.goto(`/app/w/${theirs.id}/members`);
  await button(ada.page, /^Invite people/).click();
  await button(ada.page, 'Show QR code').click();
  await showToCamera(await ada.page.getByRole('img', { name: 'Invite QR code' }).screenshot());

  await ben.page.goto(`/app/w/${own.id}/members`);
  await button(ben.page, /^Invite people/).click();
  await button(ben.page, 'Scan a QR code').click();
  await expect(ben.page.getByText('Waiting for an admin to approve')).toBeVisible();
  await expect(ben.page.getByRole('dialog')).toBeHidden();
});

test('a denied camera is explained, and a pasted link joins instead', async ({ person, account }) => {
  const [ada, { page }] = await Promise.all([account('Ada'), person('Ben', { permissions: [] })]);
  const { id } = await makeWorkspace(ada);
  const { url } = await ada.api(inviteApi.create, { params: { id }, body: { kind: 'link' } });
  await showToCamera(await page.screenshot());
  await page.goto('/app');
  await button(page, 'Join a workspace').click();
  await button(page, 'Scan a QR code').click();
  await expect(page.getByText('allow the camera in this site’s settings')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await button(page, 'Retry').click();
  await expect(page.locator('video')).toBeVisible();
  await button(page.getByRole('dialog', { name: 'Scan a QR code' }), 'Close').click();

  await field(page, 'Invite link or code').fill(`Join us at <${url}>!`);
  await button(page, 'Join').click();
  await expect(page.getByText('Waiting for an admin to approve')).toBeVisible();
});

test('with no mail server the mail app opens, and a revoked invite stops working', async ({
  page,
  person,
}) => {
  const ada = await person('Ada');
  const { id } = await makeWorkspace(ada);
  const opened: string[] = [];
  await ada.page.exposeFunction('open', (address: string) => opened.push(address));
  await ada.page.goto(`/app/w/${id}/members`);
  await ada.page.getByRole('button', { name: 'Invite people' }).click();
  await button(ada.page, 'Invite by email').click();
  await field(ada.page, 'Email address').fill('oz');
  await button(ada.page, 'Send invite').click();
  await expect(ada.page.getByText('Enter an email address, like name@example.com.')).toBeVisible();
  await field(ada.page, 'Email address').fill('oz@example.com ');
  await button(ada.page, 'Send invite').click();
  await expect(heading(ada.page, 'This server can’t send email')).toBeVisible();

  await expect.poll(() => opened).toEqual([expect.stringMatching(/^mailto:oz@example\.com\?subject=/)]);
  const [link] = /^http\S+/m.exec(new URL(opened[0]!).searchParams.get('body')!)!;
  await page.goto(link);
  await expect(heading(page, 'Join Design')).toBeVisible();

  await button(ada.page, 'Close').click();
  await button(ada.page, 'Active invites').click();
  await button(ada.page, 'Revoke oz@example.com').click();
  await button(ada.page, 'Revoke').click();
  await expect(ada.page.getByText('oz@example.com')).toHaveCount(0);
  await page.reload();
  await expect(heading(page, 'This invite can’t be used')).toBeVisible();
});
