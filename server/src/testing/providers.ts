import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Provider } from '@aiteam/contract/users';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export const TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';
export const microsoftIssuer = (tenant: string) => `https://login.microsoftonline.com/${tenant}/v2.0`;

const APPLE_PATHS = { authorize: '/auth/authorize', token: '/auth/token', jwks: '/auth/keys' };

/** Whoever is at the provider's page, and what becomes of their sign-in. */
interface Visit {
  id: string;
  name: string;
  /** Replace those of the token. */
  claims?: Record<string, unknown>;
  /** Sent back in place of a code. */
  error?: string;
  refuseCode?: boolean;
}

const claimsOf = (provider: Provider, { id, name }: Visit) =>
  ({
    google: { iss: 'https://accounts.google.com', sub: id, name, email: 'same@example.com' },
    microsoft: { iss: microsoftIssuer(TENANT), sub: randomUUID(), tid: TENANT, oid: id, name },
    apple: { iss: 'https://appleid.apple.com', sub: id, email: 'x7k2@privaterelay.appleid.com' },
  })[provider];

/** Three OpenID servers on loopback, with the issuers and claims that the real ones document. */
export async function startMockProviders() {
  const services = new Map<string, OAuth2Service>();
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const http = createServer((request, response) => {
    const [, provider = '', path] = /^\/(\w+)(.*)/.exec(request.url ?? '') ?? [];
    if (path === '/auth/revoke') {
      void text(request).then((form) => {
        mock.revocations.push(Object.fromEntries(new URLSearchParams(form)));
        response.end();
      });
      return;
    }
    const service = services.get(provider);
    if (service) service.requestHandler(Object.assign(request, { url: path }), response);
    else response.writeHead(204).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  const mock = {
    url,
    visit: { id: randomUUID(), name: 'Ada Lovelace' } as Visit,
    /** Someone new comes to the provider's page. */
    next: (visit: Partial<Visit> = {}) => (mock.visit = { id: randomUUID(), name: 'Ada Lovelace', ...visit }),
    exchanges: [] as { request: Record<string, string>; answer: Record<string, string> }[],
    revocations: [] as Record<string, string>[],
    applePublicKey: appleKey.publicKey,
    stop: () => once(http.close(), 'close'),
    settings: {
      MOCK_PROVIDERS_URL: url,
      MICROSOFT_CLIENT_ID: 'microsoft-client',
      MICROSOFT_CLIENT_SECRET: 'microsoft-secret',
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: String(appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    },
  };

  for (const provider of Provider.options) {
    const issuer = new OAuth2Issuer();
    issuer.url = `${url}/${provider}`;
    const key = await issuer.keys.generate('RS256');
    // Like Microsoft's key for personal accounts, this one may sign for one tenant only.
    if (provider === 'microsoft') await issuer.keys.add({ ...key, issuer: microsoftIssuer(TENANT) });

    const service = new OAuth2Service(issuer, provider === 'apple' ? APPLE_PATHS : {});
    service.on('beforeAuthorizeRedirect', ({ url: { searchParams } }: { url: URL }) => {
      if (!mock.visit.error) return;
      searchParams.delete('code');
      searchParams.set('error', mock.visit.error);
    });
    service.on('beforeTokenSigning', ({ payload }: { payload: object }) => {
      Object.assign(payload, claimsOf(provider, mock.visit), mock.visit.claims);
    });
    service.on(
      'beforeResponse',
      (
        response: { body: Record<string, string> },
        request: IncomingMessage & { body: Record<string, string> },
      ) => {
        mock.exchanges.push({ request: request.body, answer: response.body });
        if (mock.visit.refuseCode)
          Object.assign(response, { statusCode: 401, body: { error: 'invalid_client' } });
      },
    );
    services.set(provider, service);
  }
  return mock;
}

export type MockProviders = Awaited<ReturnType<typeof startMockProviders>>;
