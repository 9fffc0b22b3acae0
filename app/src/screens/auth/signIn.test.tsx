import { authApi, PHONE_RETURN_URL } from '@aiteam/contract/auth';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { request } from '@/api';
import { http } from '@/api/request';
import { useChosenServer } from '@/api/server';
import { App } from '@/App';
import { scanQr } from '@/components/qr/scanQr';
import { openJoinWorkspace } from '@/screens/invites/JoinSheet';
import { useSession } from '@/state/session';
import { fakeApi, listOf, me } from '@/testing';
import { clearProviderFlow } from './providerFlow';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@/components/qr/scanQr', () => ({ scanQr: jest.fn() }));

const [HOME, OTHER] = ['https://team.example.com', 'https://other.example.com'];
const options = { providers: ['microsoft', 'google', 'apple'], local: null, trial: false, address: HOME };
const session = { token: 'home-token', user: me };

let attempts = 0;
let sent = [];
http.interceptors.request.use((call) => {
  sent.push({ server: call.baseURL, url: call.url, token: call.headers.Authorization });
  return call;
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const answer = (outcome = 'id_token=id') => `${PHONE_RETURN_URL}#${outcome}&state=state-${attempts}`;
const providerAnswers = (outcome?) =>
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: answer(outcome) }));
const deliverLink = (url) => act(async () => ExpoLinking.addEventListener.mock.lastCall[1]({ url }));
const seeWorkspaces = () => screen.findByRole('heading', { name: 'Workspaces' });

async function startApp(link = null) {
  ExpoLinking.getInitialURL.mockResolvedValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
  await act(async () => {});
}

beforeEach(() => {
  sent = [];
  clearProviderFlow();
  useChosenServer.setState({ address: HOME });
  ExpoLinking.addEventListener.mockReturnValue({ remove() {} });
  fakeApi.on(workspaceApi.list, listOf([]));
  fakeApi.on(joinRequestApi.mine, listOf([]));
  fakeApi.on(authApi.options, options);
  fakeApi.on(authApi.signOut, {});
  fakeApi.on(authApi.signInWithProvider, session);
  fakeApi.on(authApi.start, () => ({
    url: 'https://provider.test',
    state: `state-${++attempts}`,
    secret: 's',
  }));
  fakeApi.on(inviteApi.preview, { workspaceName: 'Design', invitedBy: 'Bo' });
});

test.each(['Microsoft', 'Google', 'Apple'])(
  '%s leads to the workspaces, with the token kept secure',
  async (name) => {
    providerAnswers();
    await startApp();
    await press(`Continue with ${name}`);
    await seeWorkspaces();
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith('https://provider.test', PHONE_RETURN_URL);
    await deliverLink(answer());
    expect(fakeApi.callsTo(authApi.signInWithProvider)).toMatchObject([
      { params: { provider: name.toLowerCase() }, body: { idToken: 'id', secret: 's', locale: 'en' } },
    ]);
    expect(await getItemAsync('session')).toContain('home-token');
  },
);

test.each([
  ['closing the page', () => ({ type: 'cancel' })],
  ['saying no', () => ({ type: 'success', url: answer('error=cancelled') })],
])('%s is silent', async (_, result) => {
  openAuthSessionAsync.mockReset().mockImplementation(async () => result());
  await startApp();
  await press('Continue with Google');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an error shows a notice, and Retry signs in', async () => {
  providerAnswers('error=provider_failed');
  await startApp();
  await press('Continue with Google');
  await screen.findByText(/provider reported a problem/);
  providerAnswers();
  await press('Retry');
  await seeWorkspaces();
});

describe("when the provider's page gave no answer", () => {
  beforeEach(async () => {
    openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'dismiss' });
    await startApp();
    await press('Continue with Google');
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  });

  test('its link finishes the sign-in from a cold start', async () => {
    screen.unmount();
    await startApp(answer());
    await seeWorkspaces();
  });

  test("another sign-in's link is ignored, and its own is not", async () => {
    await deliverLink(`${PHONE_RETURN_URL}#id_token=other&state=other`);
    await deliverLink(answer());
    await seeWorkspaces();
    expect(fakeApi.callsTo(authApi.signInWithProvider)).toMatchObject([{ body: { idToken: 'id' } }]);
  });

  test('its token does not go to a server that was chosen meanwhile', async () => {
    act(() => void useChosenServer.setState({ address: OTHER }));
    await deliverLink(answer());
    await waitFor(async () => expect(await getItemAsync('sign-in-attempt')).toBeNull());
    expect(fakeApi.callsTo(authApi.signInWithProvider)).toEqual([]);
  });
});

test('an invite that starts the app makes an account in a trial', async () => {
  fakeApi.on(authApi.options, { ...options, trial: true });
  fakeApi.on(authApi.signUpInvited, session);
  await startApp('aiteam://app/invite/AB23');
  await screen.findByRole('heading', { name: /Design/ });
  await press('Continue with Google');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ben');
  await press('Continue');
  await screen.findByRole('button', { name: 'Join' });
  expect(fakeApi.callsTo(authApi.signUpInvited)).toMatchObject([
    { body: { displayName: 'Ben', invite: 'AB23' } },
  ]);
});

test('a typed address is taken only when a server answers there', async () => {
  useChosenServer.setState({ address: null });
  fakeApi.on(authApi.options, 'Some other site');
  await startApp();
  await press('Choose a server');
  fireEvent.changeText(await screen.findByLabelText('Address or link'), 'other.example.com');
  await press('Continue');
  await screen.findByText(/No AI Team server answered at other.example.com/);
  fakeApi.on(authApi.options, options);
  await press('Continue');
  await screen.findByRole('button', { name: 'Server: other.example.com' });
});

test("a scanned code signs in on its server, which alone gets the session's token", async () => {
  scanQr.mockImplementation(async ({ read }) => read(`${OTHER}/app/link/once`));
  fakeApi.on(authApi.signInDevice, { ...session, token: 'other-token' });
  await startApp();
  await press(/^Scan/);
  await press('Sign in');
  await seeWorkspaces();
  expect(fakeApi.callsTo(authApi.signInDevice)).toMatchObject([{ body: { code: 'once' } }]);

  // A reinstall on iOS keeps the secure store, and loses the rest.
  useChosenServer.setState({ address: HOME });
  await request(userApi.me);
  expect(sent.at(-1)).toEqual({ server: OTHER, url: '/me', token: 'Bearer other-token' });
});

test("another server's invite offers that server, and neither sees the other's token", async () => {
  const errors = jest.spyOn(console, 'error');
  useSession.setState({ session: { ...session, server: HOME } });
  await startApp();
  await seeWorkspaces();
  act(openJoinWorkspace);
  fireEvent.changeText(await screen.findByLabelText(/link or code/i), `${OTHER}/app/invite/AB23`);
  await press('Join');
  await press('Go to that server');
  await screen.findByRole('heading', { name: /Design/ });
  expect(useSession.getState().session).toBeNull();
  expect(sent.filter(({ token }) => token).every(({ server }) => server === HOME)).toBe(true);
  expect(sent.filter(({ url }) => url.includes('AB23'))).toEqual([{ server: OTHER, url: '/invites/AB23' }]);
  // The screen under the invite needs an account, and must wait for one.
  expect(String(errors.mock.calls)).not.toContain('signed-in user');
});
