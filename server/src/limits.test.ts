// Limits that bound a run, a file's text or a connector's job are tried beside the code that keeps them.
import { randomUUID } from 'node:crypto';
import { attachmentApi } from '@aiteam/contract/attachments';
import { computerApi } from '@aiteam/contract/computers';
import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import { searchApi } from '@aiteam/contract/search';
import { userApi } from '@aiteam/contract/users';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { newId } from './platform/ids';
import { skills } from './skills/tables';
import { sampleEvents } from './testing/events';
import { makePicture, newWorld } from './testing/everything';
import { at, expectRefusal, makeTeam, say } from './testing/factories';
import { listOperations, sampleRequest, sendRequest, type Operation } from './testing/operations';
import { useServer } from './testing/server';
import { importSkills, writeSkill } from './testing/skills';

const server = useServer();
let operations: Operation[];
beforeAll(async () => void (operations = await listOperations(server.url)));

const freshWorld = async () =>
  newWorld(server, { admin: await server.signIn('Ada'), member: await server.signIn('Bo') });

// Each is one code point in two UTF-16 units.
const wide = (length: number) => '𝒜'.repeat(length);
const plain = (length: number) => 'a'.repeat(length);

it.each<[keyof typeof limits, string, string, (size: number) => unknown]>([
  ['displayName', 'PATCH /me', 'displayName', wide],
  ['displayName', 'POST /workspaces/{id}/agents', 'name', wide],
  [
    'statusText',
    'PATCH /me/presence',
    'status',
    (size) => ({ emoji: '👍', text: wide(size), expiresAt: null }),
  ],
  ['workspaceName', 'POST /workspaces', 'name', wide],
  ['channelName', 'POST /workspaces/{id}/channels', 'name', wide],
  ['channelTopic', 'PATCH /channels/{id}', 'topic', wide],
  ['messageText', 'PATCH /messages/{id}', 'text', wide],
  ['messageText', 'POST /agents/{id}/trials', 'text', wide],
  [
    'mentionsPerMessage',
    'POST /channels/{id}/messages',
    'mentionHints',
    (length) => Array.from({ length }, () => randomUUID()),
  ],
  ['fileName', 'PATCH /agent-files/{id}', 'fileName', wide],
  ['taskTitle', 'POST /workspaces/{id}/tasks', 'title', wide],
  ['taskDescription', 'PATCH /tasks/{id}', 'description', wide],
  ['taskComment', 'POST /tasks/{id}/comments', 'text', wide],
  ['searchQuery', 'GET /workspaces/{id}/search', 'q', wide],
  ['pageSizeMax', 'GET /channels/{id}/messages', 'limit', Number],
  ['agentRole', 'PATCH /agents/{id}', 'roleTitle', wide],
  ['agentInstructions', 'PATCH /agents/{id}', 'systemPrompt', wide],
  ['editableText', 'POST /agents/{id}/files/text', 'text', wide],
  ['skillName', 'POST /workspaces/{id}/skills', 'name', plain],
  ['skillDescription', 'POST /workspaces/{id}/skills', 'description', wide],
])('takes %s at its limit in %s, and refuses one more', async (limit, name, field, valueOf) => {
  const world = await freshWorld();
  const sample = await sampleRequest(
    world,
    operations.find((each) => each.name === name)!,
  );
  const part = sample.body ? 'body' : 'query';
  const send = (size: number) =>
    sendRequest(
      server.url,
      { ...sample, [part]: { ...sample[part], [field]: valueOf(size) } },
      world.admin.token,
    );

  expect(await (await send(limits[limit] + 1)).json()).toMatchObject({
    error: { code: 'invalid_input', message: expect.stringContaining(field) as unknown },
  });
  const atLimit = await send(limits[limit]);
  expect(atLimit.ok, await atLimit.text()).toBe(true);
});

it('searches from the shortest query on', async () => {
  const { admin, workspace } = await makeTeam(server);
  const search = (size: number) =>
    admin.api(searchApi.messages, { ...at(workspace), query: { q: plain(size) } });
  await expectRefusal(search(limits.searchQueryMin - 1), 'invalid_input');
  expect((await search(limits.searchQueryMin)).items).toEqual([]);
});

it('limits the files and the different reactions of a message', async () => {
  const { admin, member, general } = await makeTeam(server);
  const upload = () =>
    admin.api(attachmentApi.upload, { body: { channelId: general.id }, file: new File(['a'], 'a.txt') });
  const ids = (await Promise.all(Array.from({ length: limits.attachmentsPerMessage + 1 }, upload))).map(
    ({ id }) => id,
  );
  await expectRefusal(say(admin, general, '', { attachmentIds: ids }), 'invalid_input');
  const message = await say(admin, general, '', { attachmentIds: ids.slice(1) });

  const react = (index: number, user = admin) =>
    user.api(messageApi.react, {
      ...at(message),
      body: { emoji: String.fromCodePoint(0x1f600 + index), reacted: true },
    });
  for (let index = 0; index < limits.reactionsPerMessage; index++) await react(index);
  await expectRefusal(react(limits.reactionsPerMessage), 'limit_reached');
  await react(0, member);
});

it("limits a picture's bytes", async () => {
  const ada = await server.signIn('Ada');
  const picture = await makePicture();
  const setPhoto = (bytes: number) =>
    ada.api(userApi.setPhoto, { file: new File([picture, new Uint8Array(bytes - picture.size)], 'a.png') });
  await expectRefusal(setPhoto(limits.pictureBytes + 1), 'too_large');
  await setPhoto(limits.pictureBytes);
});

it('keeps an image with too many pixels, without a thumbnail', async () => {
  const { admin, general } = await makeTeam(server);
  async function thumbnailOf(width: number, height: number) {
    const image = sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg({
      optimiseCoding: false,
    });
    const file = new File([await image.toBuffer()], 'a.jpg');
    return (await admin.api(attachmentApi.upload, { body: { channelId: general.id }, file })).thumbUrl;
  }
  expect(await thumbnailOf(10_000, limits.imagePixels / 10_000 + 1)).toBeNull();
  expect(await thumbnailOf(10_000, limits.imagePixels / 10_000)).not.toBeNull();
});

it("limits a skill's header, and the skills of a workspace", async () => {
  const { admin, workspace } = await makeTeam(server);
  const withHeader = (size: number) =>
    `---\n${'name: long\ndescription: Long\nnote: '.padEnd(size, 'a')}\n---\nDo it.`;
  await expect(importSkills(admin, workspace, withHeader(limits.skillHeader + 2))).rejects.toThrow(
    /its header/,
  );
  await importSkills(admin, workspace, withHeader(limits.skillHeader - 2));

  const filler = { workspaceId: workspace.id, ownerId: admin.id, latestVersion: 1 };
  const fillers = Array.from({ length: limits.skillsPerWorkspace - 2 }, (_, index) => ({
    ...filler,
    id: newId(),
    name: `skill-${index}`,
  }));
  await server.ctx.db.insert(skills).values(fillers);
  await writeSkill(admin, workspace, 'last');
  await expectRefusal(writeSkill(admin, workspace, 'one-more'), 'limit_reached');
});

it("limits a person's computers, and a computer's name and folder", async () => {
  const ada = await server.signIn('Ada');
  const machine = {
    name: wide(limits.computerName),
    system: 'Linux',
    folder: wide(limits.computerPath),
  } as const;
  for (let count = 0; count < limits.computersPerPerson; count++) {
    const { id, code } = await ada.api(computerApi.pairingCode);
    const pair = (more = {}) => server.anonymous(computerApi.pair, { body: { ...machine, code, ...more } });
    await expectRefusal(
      pair(count % 2 ? { name: `${machine.name}a` } : { folder: `${machine.folder}a` }),
      'invalid_input',
    );
    await pair();
    await ada.api(computerApi.confirm, at({ id }));
  }
  await expectRefusal(ada.api(computerApi.pairingCode), 'limit_reached');
});

it("limits a call's signal", async () => {
  const { socket, payloads } = await sampleEvents(await freshWorld());
  const signal = (size: number) =>
    socket.raw.emitWithAck('call.signal', {
      ...payloads['call.signal'],
      signal: { type: 'offer', sdp: plain(size) },
    });
  expect(await signal(limits.callSignal + 1)).toMatchObject({ error: { code: 'invalid_input' } });
  expect(await signal(limits.callSignal)).not.toHaveProperty('error');
});
