import { authApi, PHONE_RETURN_URL } from '@aiteam/contract/auth';
import type { Provider } from '@aiteam/contract/users';
import { afterAll, beforeEach } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import type { Environment } from '../platform/config';
import { startMockProviders, type MockProviders } from './providers';
import { useServer } from './server';

const redirectOf = async (url: URL | string, init?: RequestInit) =>
  (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location') ?? '';

/** A server with all three providers set up, and a browser's part in signing in to it. */
export function useProviderServer(settings: Environment = {}) {
  let mock: MockProviders;
  const server = useServer(async () => {
    mock = await startMockProviders();
    return { ...mock.settings, ...settings };
  });
  beforeEach(() => void mock.next());
  afterAll(() => mock.stop());

  const start = (provider: Provider, returnUrl = PHONE_RETURN_URL) =>
    server.anonymous(authApi.start, { params: { provider }, body: { returnUrl } });

  /** Goes to the provider and back, up to where the app hands the token in. */
  async function visit(provider: Provider, appleFields: Record<string, string> = {}) {
    const { url, state, secret } = await start(provider);
    const { pathname, search } = new URL(await redirectOf(url));
    const form = new URLSearchParams({ ...Object.fromEntries(new URLSearchParams(search)), ...appleFields });
    const returned = await (provider === 'apple'
      ? redirectOf(server.url + pathname, { method: 'POST', body: form })
      : redirectOf(server.url + pathname + search));
    const outcome = new URLSearchParams(returned.split('#')[1]);
    const body = { idToken: outcome.get('id_token') ?? '', state, secret };
    return { params: { provider }, body, returned, error: outcome.get('error') };
  }

  async function signIn(provider: Provider = 'google', appleFields?: Record<string, string>) {
    const session = await server.anonymous(authApi.signInWithProvider, await visit(provider, appleFields));
    const api: ReturnType<typeof apiClient> = (endpoint, input) =>
      apiClient(server.url, session.token)(endpoint, input);
    return { ...session, api };
  }

  return { server, start, visit, signIn, mock: () => mock };
}
