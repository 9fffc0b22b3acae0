import { SignJWT } from 'jose';
import * as z from 'zod';
import { MINUTE } from '../../platform/clock';
import type { ProviderRules } from './provider';

const BASE_URL = 'https://appleid.apple.com';

export const apple: ProviderRules = {
  baseUrl: BASE_URL,
  // Apple's discovery document has been known to name an issuer that its tokens do not.
  endpoints: (baseUrl) => ({
    issuer: BASE_URL,
    authorization_endpoint: `${baseUrl}/auth/authorize`,
    token_endpoint: `${baseUrl}/auth/token`,
    jwks_uri: `${baseUrl}/auth/keys`,
    revocation_endpoint: `${baseUrl}/auth/revoke`,
  }),
  clientId: (config) => config.APPLE_CLIENT_ID,
  clientSecret: ({ config, clock }) =>
    config.APPLE_PRIVATE_KEY &&
    new SignJWT({ iss: config.APPLE_TEAM_ID, sub: config.APPLE_CLIENT_ID, aud: BASE_URL })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(clock.now() + 5 * MINUTE))
      .sign(config.APPLE_PRIVATE_KEY),
  parameters: { scope: 'name email', response_mode: 'form_post' },
  usesPkce: false,
  subjectOf: ({ iss, sub }) => (iss === BASE_URL ? sub : undefined),
};

const AppleUser = z.object({ name: z.object({ firstName: z.string(), lastName: z.string() }).partial() });

/** Apple gives a name only at the first sign-in, and beside the token instead of in it. */
export function appleName(userJson: string | undefined): string | undefined {
  try {
    const { firstName, lastName } = AppleUser.parse(JSON.parse(userJson ?? '')).name;
    return [firstName, lastName].join(' ');
  } catch {
    return undefined;
  }
}
