import { request } from 'node:http';
import { authApi } from '@aiteam/contract/auth';
import { userApi } from '@aiteam/contract/users';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { DAY, HOUR, timestamp } from '../platform/clock';
import { expectRefusal } from '../testing/factories';
import { useServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { sessions } from './tables';

const server = useServer({ TRIAL_URL: 'http://192.0.2.1:3000' });

const signInAs = (displayName: string) => server.anonymous(authApi.signInLocally, { body: { displayName } });

// `fetch` does not let a caller set `Host`.
const statusWithHeaders = (headers: Record<string, string>) =>
  new Promise((resolve, reject) => {
    const options = { method: 'POST', headers: { 'content-type': 'application/json', ...headers } };
    request(`${server.url}/auth/local`, options, (response) => resolve(response.resume().statusCode))
      .on('error', reject)
      .end(JSON.stringify({ displayName: 'Eve' }));
  });

it.each([
  [{}, 200],
  [{ host: 'rebound.example.com' }, 403],
  [{ host: '192.0.2.1:3000' }, 403],
  [{ origin: 'https://other.example.com' }, 403],
  [{ 'x-forwarded-for': '127.0.0.1' }, 403],
])('answers a local sign-in with headers %o by %i', async (headers, status) => {
  expect(await statusWithHeaders(headers)).toBe(status);
});

it('refuses a socket without a valid token', async () => {
  await expect(openSocket(server.url, undefined)).rejects.toThrow('unauthenticated');
  await expect(openSocket(server.url, 'made-up')).rejects.toThrow('unauthenticated');
});

it('opens the same account for the same name, also when two ask at once', async () => {
  const [first, second] = await Promise.all([signInAs('Grace'), signInAs(' grace ')]);
  expect(second.user.id).toBe(first.user.id);
});

it('signs in by the new name after a rename, and refuses a taken one', async () => {
  const [ada, bo] = [await server.signIn('Ada'), await server.signIn('Bo')];
  await expectRefusal(ada.api(userApi.update, { body: { displayName: bo.name } }), 'name_taken');
  await ada.api(userApi.update, { body: { displayName: 'Lovelace' } });
  expect((await signInAs('Lovelace')).user.id).toBe(ada.id);
});

it('revokes the token and closes its sockets on sign-out', async () => {
  const ada = await server.signIn();
  const socket = await ada.connect();
  await ada.api(authApi.signOut);
  await expectRefusal(ada.api(userApi.me), 'unauthenticated');
  await expect.poll(() => socket.raw.connected).toBe(false);
});

it('ends a session after 90 days without use, and not one in use', async () => {
  const [busy, idle] = [await server.signIn(), await server.signIn()];
  server.clock.advance(60 * DAY);
  await busy.api(userApi.me);
  server.clock.advance(31 * DAY);
  await expectRefusal(idle.api(userApi.me), 'unauthenticated');
  expect((await busy.api(userApi.me)).id).toBe(busy.id);
});

it('closes the sockets of an expired session, and no others', async () => {
  const [ada, bo] = [await server.signIn(), await server.signIn()];
  const [expiring, other] = [await ada.connect(), await bo.connect()];
  const expiresAt = timestamp(server.clock);
  await server.ctx.db.update(sessions).set({ expiresAt }).where(eq(sessions.userId, ada.id));
  const isOpenLater = () => {
    server.clock.advance(HOUR);
    return expiring.raw.connected;
  };
  await expect.poll(isOpenLater).toBe(false);
  expect(other.raw.connected).toBe(true);
});
