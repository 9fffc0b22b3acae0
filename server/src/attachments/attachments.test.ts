import { once } from 'node:events';
import { connect } from 'node:net';
import { attachmentApi } from '@aiteam/contract/attachments';
import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { expect, it, onTestFinished } from 'vitest';
import { multipart } from '../../../scripts/support/api-client';
import { DAY, HOUR } from '../platform/clock';
import { filesDir } from '../platform/storage';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

const upload = (user, channel, name = 'notes.txt', content: string | Buffer = '0123456789', fields = {}) =>
  user.api(attachmentApi.upload, {
    body: { channelId: channel.id, ...fields },
    file: new File([new Uint8Array(Buffer.from(content))], name),
  });
const download = (path, headers = {}) => fetch(new URL(path, server.url), { headers });
const storedFiles = async () => (await glob('*/*', { cwd: filesDir(server.ctx) })).length;
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });

it('refuses those who may not post or read, and hides an upload until it is sent', async () => {
  const { admin, member, outsider, workspace, general } = await makeTeam(server);
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await expectRefusal(upload(outsider, general), 'not_found');
  await expectRefusal(upload(member, secret), 'not_found');
  await expectRefusal(upload(admin, { id: 'general' }), 'invalid_input');
  await expectRefusal(admin.api(attachmentApi.upload, { body: { channelId: general.id } }), 'invalid_input');
  await expectRefusal(member.api(attachmentApi.inChannel, at(secret)), 'not_found');

  const file = await upload(admin, general);
  await expectRefusal(member.api(attachmentApi.get, at(file)), 'not_found');
  await expectRefusal(say(member, general, '', { attachmentIds: [file.id] }), 'not_found');
  expect((await admin.api(attachmentApi.inChannel, at(general))).items).toEqual([]);

  await say(admin, general, '', { attachmentIds: [file.id] });
  expect(await member.api(attachmentApi.get, at(file))).toMatchObject({ fileName: 'notes.txt' });
  await expectRefusal(outsider.api(attachmentApi.get, at(file)), 'not_found');
});

it('refuses one byte over the limit, and keeps none of it', async () => {
  const { admin, general } = await makeTeam(server);
  const before = await storedFiles();
  await expectRefusal(upload(admin, general, 'big', Buffer.alloc(limits.attachmentBytes + 1)), 'too_large');
  expect(await storedFiles()).toBe(before);
});

it('lets a client that reads nothing until it has sent the whole file hear the refusal', async () => {
  const { outsider, general } = await makeTeam(server);
  const form = new Response(multipart({ channelId: general.id }, new File([Buffer.alloc(40e6)], 'big')));
  const body = Buffer.from(await form.arrayBuffer());
  const head = [
    `POST ${attachmentApi.upload.path} HTTP/1.1`,
    'host: localhost',
    `authorization: Bearer ${outsider.token}`,
    `content-type: ${form.headers.get('content-type')}`,
    `content-length: ${body.length}`,
  ];
  const client = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void client.destroy());
  client.write(`${head.join('\r\n')}\r\n\r\n`);
  client.write(body);

  await expect.poll(() => client.writableLength).toBe(0);
  expect(String(await once(client, 'data'))).toContain('not_found');
});

it.each(['한글파일.pdf', 'отчёт.jpg'])('keeps the name %s, from a browser and from a phone', async (name) => {
  const { admin, general } = await makeTeam(server);
  const encoded = encodeURIComponent(name);
  for (const file of [
    await upload(admin, general, name),
    await upload(admin, general, encoded, 'text', { fileName: name }),
  ]) {
    expect(file.fileName).toBe(name);
    expect((await download(file.url)).headers.get('content-disposition')).toContain(`UTF-8''${encoded}`);
  }
});

it.each([
  ['page.html', '<script>alert(1)</script>'],
  ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['empty.png', ''],
])('serves %s only as a download', async (name, content) => {
  const { admin, general } = await makeTeam(server);
  const file = await upload(admin, general, name, content);
  expect(file).toMatchObject({ kind: 'file', thumbUrl: null });
  const response = await download(file.url);
  expect(response.headers.get('content-type')).toBe('application/octet-stream');
  expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
  expect(await response.text()).toBe(content);
});

it('turns a photo upright, and leaves its location out of the copies', async () => {
  const { admin, general } = await makeTeam(server);
  const jpeg = await canvas(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const photo = await upload(admin, general, 'photo', jpeg);
  expect(photo).toMatchObject({ kind: 'image', mimeType: 'image/jpeg', width: 40, height: 80 });
  for (const link of [photo.thumbUrl, photo.previewUrl]) {
    const copy = await sharp(await (await download(link)).arrayBuffer()).metadata();
    expect(copy).toMatchObject({ format: 'webp', width: 40, height: 80 });
    expect(copy.exif).toBeUndefined();
  }
});

it('keeps a broken image, and one past the pixel limit, as plain files', async () => {
  const { admin, general } = await makeTeam(server);
  const huge = await canvas(8, 8).jpeg().toBuffer();
  const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(20_000, frameHeader + 5);
  huge.writeUInt16BE(20_000, frameHeader + 7);
  const brokenHeic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  for (const content of [huge, huge.subarray(0, 40), brokenHeic])
    expect(await upload(admin, general, 'photo', content)).toMatchObject({ kind: 'file', previewUrl: null });
});

it("pages and filters a channel's files, which go with their message", async () => {
  const { admin, member, general } = await makeTeam(server);
  const before = await storedFiles();
  const photo = await upload(admin, general, 'a.png', await canvas(8, 8).png().toBuffer());
  const notes = await upload(admin, general);
  const message = await say(admin, general, '', { attachmentIds: [photo.id, notes.id] });
  const list = (query = {}) => member.api(attachmentApi.inChannel, { ...at(general), query });

  const first = await list({ limit: 1 });
  expect(first.items).toMatchObject([{ id: notes.id }]);
  expect(await list({ cursor: first.nextCursor })).toMatchObject({ items: [{ id: photo.id }] });
  expect((await list({ kind: 'image' })).items).toMatchObject([{ id: photo.id }]);

  await admin.api(messageApi.delete, at(message));
  expect((await list()).items).toEqual([]);
  await expect.poll(storedFiles).toBe(before);
  expect((await download(photo.url)).status).toBe(404);
});

it('serves ranges, and refuses a link that was altered or has expired', async () => {
  const { admin, general } = await makeTeam(server);
  const file = await upload(admin, general);
  const part = await download(file.url, { range: 'bytes=2-4' });
  expect([part.status, await part.text()]).toEqual([206, '234']);
  expect((await download(file.url.replace('notes', 'other'))).status).toBe(404);

  server.clock.advance(3 * HOUR);
  expect((await download(file.url)).status).toBe(404);
  expect((await download((await admin.api(attachmentApi.get, at(file))).url)).status).toBe(200);
});

it('removes an upload that was never sent after a week', async () => {
  const { admin, general } = await makeTeam(server);
  const [sent, abandoned] = [await upload(admin, general), await upload(admin, general)];
  await say(admin, general, '', { attachmentIds: [sent.id] });
  server.clock.advance(8 * DAY);
  const exists = (file) => admin.api(attachmentApi.get, at(file)).then(Boolean, () => false);
  await expect.poll(() => exists(abandoned)).toBe(false);
  expect(await exists(sent)).toBe(true);
});
