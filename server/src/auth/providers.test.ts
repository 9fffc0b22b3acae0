import { randomUUID } from 'node:crypto';
import { authApi, PHONE_RETURN_URL } from '@aiteam/contract/auth';
import { Provider, userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../platform/clock';
import { expectRefusal } from '../testing/factories';
import { useProviderServer } from '../testing/provider-sign-in';
import { microsoftIssuer } from '../testing/providers';
import { sessions } from './tables';

const { server, start, visit, signIn, mock } = useProviderServer({ LOG_LEVEL: 'silent' });

type Visited = Awaited<ReturnType<typeof visit>>;
const handIn = ({ params, body }: Visited, changes = {}) =>
  server.anonymous(authApi.signInWithProvider, { params, body: { ...body, ...changes } });
const expectRefused = (call: Promise<unknown>, reason: string) =>
  expect(call).rejects.toMatchObject({ code: 'sign_in_refused', message: expect.stringContaining(reason) });
const parametersOf = async (provider: Provider) =>
  Object.fromEntries(new URL((await start(provider)).url).searchParams);

describe.each(Provider.options)('%s', (provider) => {
  it.each([
    ['has expired', { exp: Math.floor(Date.now() / 1000) - 120 }, '"exp"'],
    ['never expires', { exp: undefined }, '"exp"'],
    ['is for another app', { aud: 'other-client' }, '"aud"'],
    ['is also for another app', { aud: [`${provider}-client`, 'other-client'] }, 'audience'],
    ['is from another issuer', { iss: 'https://other.example.com' }, 'issuer'],
    ['has another nonce', { nonce: 'other' }, 'nonce'],
    ['has no nonce', { nonce: undefined }, 'nonce'],
  ])('refuses a token that %s', async (_, claims, reason) => {
    mock().next({ claims });
    await expectRefused(signIn(provider), reason);
  });

  it('refuses a token signed with another key, with none, or with a shared secret', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const sign = (token: string, alg: string, key: typeof privateKey | Uint8Array) =>
      new SignJWT(decodeJwt(token)).setProtectedHeader({ ...decodeProtectedHeader(token), alg }).sign(key);
    const forgeries: [string, (token: string) => Promise<string> | string][] = [
      ['signature', (token) => sign(token, 'RS256', privateKey)],
      ['"alg"', (token) => sign(token, 'HS256', Buffer.from(`${provider}-secret`))],
      ['"alg"', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
      ['Invalid', () => 'not a token'],
    ];
    for (const [reason, forge] of forgeries) {
      const visited = await visit(provider);
      await expectRefused(handIn(visited, { idToken: await forge(visited.body.idToken) }), reason);
    }
  });

  it('takes a token once, and only from the app that began the sign-in', async () => {
    const visited = await visit(provider);
    await expectRefused(handIn(visited, { secret: 'guess' }), 'began elsewhere');
    const outcomes = await Promise.allSettled([handIn(visited), handIn(visited)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

    const { state, secret } = await start(provider);
    await expectRefused(handIn(visited, { state, secret }), 'nonce');
  });

  it('makes an account at the first sign-in, and opens it at the next', async () => {
    const first = await signIn(provider);
    expect(await first.api(userApi.me)).toMatchObject({ id: first.user.id, authProvider: provider });
    expect((await signIn(provider)).user.id).toBe(first.user.id);
    mock().next();
    expect((await signIn(provider)).user.id).not.toBe(first.user.id);
  });

  it.each([
    [{ error: provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied' }, 'cancelled'],
    [{ error: 'server_error' }, 'provider_failed'],
    [{ refuseCode: true }, 'provider_failed'],
  ])('tells the app of %o as %s', async (outcome, error) => {
    mock().next(outcome);
    const { returned, body } = await visit(provider);
    expect(returned).toBe(`${PHONE_RETURN_URL}#error=${error}&state=${body.state}`);
  });
});

it.each(['https://other.example.com/app/auth/return', 'other://app/auth/return', `${PHONE_RETURN_URL}/..`])(
  'sends no token to %s',
  (returnUrl) => expectRefusal(start('google', returnUrl), 'invalid_input'),
);

it("refuses one provider's sign-in at another's route, and an unknown provider", async () => {
  const visited = await visit('google');
  await expectRefused(handIn({ ...visited, params: { provider: 'apple' } }), 'began elsewhere');
  await expectRefusal(start('constructor' as Provider), 'not_found');
});

it('sends an answer that nobody asked for to our own page', async () => {
  const response = await fetch(`${server.url}/auth/google/callback?state=x&code=y`, { redirect: 'manual' });
  expect(response.status).toBe(303);
  expect(response.headers.get('location')).toBe('/app/auth/return#error=sign_in_refused&state=x');
});

it('reads a form at the callback only', async () => {
  const body = new URLSearchParams({ displayName: 'Eve' });
  expect((await fetch(`${server.url}/auth/local`, { method: 'POST', body })).status).toBe(400);
});

it('stores no token as it was given', async () => {
  const { token } = await signIn();
  expect(JSON.stringify(await server.ctx.db.select().from(sessions))).not.toContain(token);
});

it.each([
  [{ name: `  ${'x'.repeat(500)}` }, /^x{20,100}$/],
  [{ name: ' ', email: 'grace@example.com' }, /^grace$/],
  [{ name: 'Nul\0', email: undefined }, /^\?$/],
])('makes a name of the claims %#', async (claims, name) => {
  mock().next({ claims });
  expect((await signIn()).user.displayName).toMatch(name);
});

it.each(['google', 'microsoft'] as const)(
  'proves itself to %s with its secret and PKCE',
  async (provider) => {
    expect(await parametersOf(provider)).toMatchObject({
      response_type: 'code',
      scope: 'openid email profile',
      code_challenge_method: 'S256',
      redirect_uri: `${server.url}/auth/${provider}/callback`,
    });
    await signIn(provider);
    expect(mock().exchanges.at(-1)?.request).toMatchObject({
      client_secret: `${provider}-secret`,
      code_verifier: expect.any(String),
    });
  },
);

it("takes Google's issuer without its scheme", async () => {
  mock().next({ claims: { iss: 'accounts.google.com' } });
  expect((await signIn('google')).user.displayName).toBe('Ada Lovelace');
});

const otherTenant = randomUUID();
it.each([
  ['another tenant than its issuer', { tid: otherTenant }],
  ['a tenant that is no GUID', { tid: '{tenantid}', iss: microsoftIssuer('{tenantid}') }],
  ['a tenant that its key may not sign for', { tid: otherTenant, iss: microsoftIssuer(otherTenant) }],
  ['no object id', { oid: undefined }],
])("refuses Microsoft's token with %s", async (_, claims) => {
  mock().next({ claims });
  await expectRefused(signIn('microsoft'), 'issuer');
});

describe('Apple', () => {
  it('is asked for a form, without PKCE', async () => {
    expect((await start('apple')).url).toContain('scope=name%20email');
    expect(await parametersOf('apple')).toMatchObject({ response_mode: 'form_post', response_type: 'code' });
    expect(await parametersOf('apple')).not.toHaveProperty('code_challenge');
  });

  it('gives the name once, beside the token', async () => {
    const user = JSON.stringify({ name: { firstName: 'Grace', lastName: 'Hopper' } });
    await signIn('apple', { user });
    expect((await signIn('apple')).user.displayName).toBe('Grace Hopper');
    mock().next();
    expect((await signIn('apple', { user: '{broken' })).user.displayName).toBe('x7k2');
  });

  it("gets a client secret signed with the operator's key", async () => {
    await signIn('apple');
    const secret = mock().exchanges.at(-1)?.request.client_secret ?? '';
    const expected = { issuer: 'TEAM', subject: 'apple-client', audience: 'https://appleid.apple.com' };
    const { protectedHeader } = await jwtVerify(secret, mock().applePublicKey, expected);
    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  });
});

describe('attaching a provider', () => {
  it('keeps what a local account has', async () => {
    const ada = await server.signIn();
    await ada.api(workspaceApi.create, { body: { name: 'Trial' } });
    expect((await ada.api(authApi.attachProvider, await visit('google'))).authProvider).toBe('google');
    const { user, api } = await signIn('google');
    expect(user).toMatchObject({ id: ada.id, displayName: ada.name });
    expect((await api(workspaceApi.list)).items).toMatchObject([{ name: 'Trial' }]);
  });

  it('refuses a sign-in that opens another account, and an account that has a provider', async () => {
    const [ada, other] = [await server.signIn(), await signIn('google')];
    await expectRefusal(ada.api(authApi.attachProvider, await visit('google')), 'identity_taken');
    expect((await ada.api(userApi.me)).authProvider).toBe('local');
    await expectRefusal(other.api(authApi.attachProvider, await visit('microsoft')), 'forbidden');
  });
});

it('gives a sign-in ten minutes', async () => {
  const visited = await visit('google');
  server.clock.advance(10 * MINUTE);
  await expectRefused(handIn(visited), 'expired');
});
