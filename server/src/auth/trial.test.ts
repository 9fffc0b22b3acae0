import { authApi } from '@aiteam/contract/auth';
import { inviteApi } from '@aiteam/contract/invites';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { DAY, MINUTE } from '../platform/clock';
import { at, expectRefusal } from '../testing/factories';
import { useServer, type TestUser } from '../testing/server';

const TRIAL_URL = 'http://192.0.2.1:3000';
const server = useServer({ TRIAL_URL });

async function inviteFrom(user: TestUser) {
  const workspace = await user.api(workspaceApi.create, { body: { name: 'Trial' } });
  return user.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
}
const signUp = (displayName: string, invite: string) =>
  server.anonymous(authApi.signUpInvited, { body: { displayName, invite } });
const follow = ({ url }: { url: string }) =>
  server.anonymous(authApi.signInDevice, { body: { code: url.replace(`${TRIAL_URL}/app/link/`, '') } });

it('signs a device in once by a link that names the address on the network', async () => {
  const ada = await server.signIn();
  const link = await ada.api(authApi.createDeviceLink);
  const { user, token } = await follow(link);
  expect(user.id).toBe(ada.id);
  expect(token).not.toBe(ada.token);
  await expectRefusal(follow(link), 'link_expired');
});

it('ends a device link with the next one, after five minutes, and at sign-out', async () => {
  const ada = await server.signIn();
  const [replaced, late] = [await ada.api(authApi.createDeviceLink), await ada.api(authApi.createDeviceLink)];
  await expectRefusal(follow(replaced), 'link_expired');
  server.clock.advance(5 * MINUTE);
  await expectRefusal(follow(late), 'link_expired');
  const last = await ada.api(authApi.createDeviceLink);
  await ada.api(authApi.signOut);
  await expectRefusal(follow(last), 'link_expired');
});

it('lets an invite make a new account, and never open one that exists', async () => {
  const ada = await server.signIn();
  const { token, url } = await inviteFrom(ada);
  expect(url).toContain(TRIAL_URL);
  await expectRefusal(signUp('Ben', 'UNKNOWN'), 'not_found');
  await expectRefusal(signUp(ada.name.toUpperCase(), token), 'name_taken');

  const outcomes = await Promise.allSettled([signUp('Ben', token), signUp('Ben', token)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  server.clock.advance(8 * DAY);
  await expectRefusal(signUp('Cy', token), 'invite_expired');
});

it('makes no account from an invite outside a trial', async () => {
  await server.restart({ TRIAL_URL: '' });
  const { token } = await inviteFrom(await server.signIn());
  await expectRefusal(signUp('Dee', token), 'local_sign_in_refused');
});
