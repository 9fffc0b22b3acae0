import { authApi } from '@aiteam/contract/auth';
import { inviteApi } from '@aiteam/contract/invites';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { readConfig } from '../platform/config';
import { at, expectRefusal } from '../testing/factories';
import { useProviderServer } from '../testing/provider-sign-in';
import { signInGreeting } from './greeting';

const PUBLIC_URL = 'https://team.example.com';
const { server, start, signIn, mock } = useProviderServer({ PUBLIC_URL });

function newcomer() {
  mock().next();
  return signIn();
}
type Caller = Awaited<ReturnType<typeof newcomer>>;
const create = ({ api }: Caller) => api(workspaceApi.create, { body: { name: 'Design' } });
const claim = ({ api }: Caller, code = '') => api(authApi.becomeOwner, { body: { code } });
const printedCode = async () =>
  /https:\/\/team\.example\.com\/app\/setup\/(\S+)/.exec((await signInGreeting(server.ctx)).join('\n'))?.[1];

it('offers its providers, and no local account', async () => {
  expect(await server.anonymous(authApi.options)).toEqual({
    providers: ['microsoft', 'google', 'apple'],
    local: null,
    trial: false,
    address: PUBLIC_URL,
  });
  await expectRefusal(server.signIn(), 'local_sign_in_refused');
});

it('names only its public address to providers, whichever one was called', async () => {
  const { url } = await start('google', `${PUBLIC_URL}/app/auth/return`);
  expect(new URL(url).searchParams.get('redirect_uri')).toBe(`${PUBLIC_URL}/auth/google/callback`);
  await expectRefusal(start('google', `${server.url}/app/auth/return`), 'invalid_input');
});

it('lets the owner and admitted people create a workspace, and no stranger', async () => {
  const [owner, guest] = [await newcomer(), await newcomer()];
  const [code, laterCode] = [await printedCode(), await printedCode()];
  await expectRefusal(create(owner), 'invite_needed');
  expect((await owner.api(workspaceApi.list)).items).toEqual([]);

  await expectRefusal(claim(guest, 'guess'), 'link_expired');
  await claim(owner, code);
  await expectRefusal(claim(guest, code), 'link_expired');
  await expectRefusal(claim(guest, laterCode), 'link_expired');
  expect(await printedCode()).toBeUndefined();

  const workspace = await create(owner);
  const { token } = await owner.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
  await guest.api(inviteApi.accept, { params: { token } });
  await expectRefusal(create(guest), 'invite_needed');

  await owner.api(workspaceApi.update, { ...at(workspace), body: { requiresApproval: false } });
  const member = await newcomer();
  await member.api(inviteApi.accept, { params: { token } });
  expect((await create(member)).role).toBe('admin');
});

it('lets anyone create one when the operator says so', async () => {
  await server.restart({ WORKSPACE_CREATION: 'anyone' });
  expect((await create(await newcomer())).role).toBe('admin');
});

it.each([
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: must be set together with GOOGLE_CLIENT_ID'],
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY: must be the text of the .p8 file'],
  [{ APPLE_CLIENT_ID: 'id' }, 'APPLE_CLIENT_ID: needs a PUBLIC_URL that starts with https'],
  [{ WORKSPACE_CREATION: 'yes' }, 'WORKSPACE_CREATION: must be members or anyone'],
  [{ MOCK_PROVIDERS_URL: 'https://other.example.com' }, 'MOCK_PROVIDERS_URL: must be on 127.0.0.1'],
  [{ PUBLIC_URL, TRIAL_URL: 'http://192.0.2.1:3000' }, 'TRIAL_URL: cannot be set together with PUBLIC_URL'],
])('names the fault in %o', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});

it.each(['\\n', '\r\n'])("reads Apple's key with %j between its lines", (lineBreak) => {
  const { settings } = mock();
  const APPLE_PRIVATE_KEY = settings.APPLE_PRIVATE_KEY.replaceAll('\n', lineBreak);
  expect(readConfig({ ...settings, APPLE_PRIVATE_KEY }).APPLE_PRIVATE_KEY?.type).toBe('private');
});
