import { randomUUID } from 'node:crypto';
import { channelApi } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { useServer } from '../../testing/server';

const server = useServer();
const strictServer = useServer({ RATE_LIMIT_PER_MINUTE: '2' });
const guessedServer = useServer({ RATE_LIMIT_PER_MINUTE: '2' });

it.each([
  ['broken JSON', '/workspaces', '{"name":', 400, 'invalid_input'],
  ['a name of 51 characters', '/workspaces', JSON.stringify({ name: 'x'.repeat(51) }), 400, 'invalid_input'],
  ['no body', '/workspaces', '', 400, 'invalid_input'],
  [
    'a body past the limit',
    '/workspaces',
    JSON.stringify({ name: 'x'.repeat(limits.jsonBodyBytes) }),
    413,
    'too_large',
  ],
  ['a malformed id', '/workspaces/1/channels', '{"name":"a"}', 404, 'not_found'],
  ['an unknown route', '/nowhere', '{}', 404, 'not_found'],
])('answers %s with the error envelope, and changes nothing', async (_, path, body, status, code) => {
  const ada = await server.signIn();
  const headers = { authorization: `Bearer ${ada.token}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { error: { code, message: expect.any(String), details: {} } },
  ]);
  expect((await ada.api(workspaceApi.list)).items).toEqual([]);
});

it('refuses a signed-out caller on every documented route but the public ones', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const open: string[] = [];
  for (const [path, operations] of Object.entries<object>(paths)) {
    for (const method of Object.keys(operations).map((name) => name.toUpperCase())) {
      const { status } = await fetch(server.url + path.replace(/\{\w+\}/g, randomUUID()), { method });
      if (status !== 401) open.push(`${method} ${path}`);
    }
  }
  expect(open.sort()).toEqual([
    'GET /auth/options',
    'GET /auth/{provider}/callback',
    'GET /files/{id}',
    'GET /health',
    'GET /health/live',
    'GET /invites/{token}',
    'GET /workspaces/{id}/skills/{name}/bundle',
    'POST /auth/device',
    'POST /auth/invited',
    'POST /auth/local',
    'POST /auth/{provider}',
    'POST /auth/{provider}/callback',
    'POST /auth/{provider}/start',
    'POST /computers/pair',
  ]);
  expect(
    paths['/channels/{id}/messages'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['clientId']);
});

it('slows one caller down over HTTP and the socket alike, and names the limit', async () => {
  const ada = await strictServer.signIn();
  const socket = await ada.connect();
  await Promise.all([ada.api(userApi.me), ada.api(userApi.me)]);
  await expect(ada.api(userApi.me)).rejects.toMatchObject({ status: 429, details: { limit: 2 } });
  expect(await socket.emit('read', { channelId: ada.id, seq: 1 })).toMatchObject({
    error: { code: 'rate_limited' },
  });
});

it('slows down an address that keeps sending a wrong token, but nobody who is signed in there', async () => {
  const ada = await guessedServer.signIn();
  const guess = () => fetch(guessedServer.url + userApi.me.path, { headers: { authorization: 'Bearer x' } });
  expect([(await guess()).status, (await guess()).status]).toEqual([401, 429]);
  expect(await ada.api(userApi.me)).toMatchObject({ id: ada.id });
});

it('compresses a large answer, and only for a client that can read it', async () => {
  const ada = await server.signIn();
  const { id } = await ada.api(workspaceApi.create, { body: { name: 'Design' } });
  for (let count = 0; count < 40; count++)
    await ada.api(channelApi.create, { params: { id }, body: { name: `area-${count}` } });

  for (const [accepted, used] of [
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const headers = { authorization: `Bearer ${ada.token}`, 'accept-encoding': accepted };
    const response = await fetch(`${server.url}/workspaces/${id}/channels`, { headers });
    expect(response.headers.get('content-encoding')).toBe(used);
    expect((await response.json()).items).toHaveLength(41);
  }
});
