import { Provider } from '@aiteam/contract/users';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import * as openid from 'openid-client';
import * as z from 'zod';
import { SECOND } from '../../platform/clock';
import type { Config } from '../../platform/config';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { Attempt } from '../tables';
import { apple } from './apple';
import { google } from './google';
import { microsoft } from './microsoft';
import type { ProviderRules } from './provider';

const RULES: Record<Provider, ProviderRules> = { microsoft, google, apple };
const TIMEOUT_SECONDS = 10;
const CLOCK_TOLERANCE_SECONDS = 60;

export const providersSetUp = (config: Config): Provider[] =>
  Provider.options.filter((provider) => RULES[provider].clientId(config));

interface Connection {
  metadata: openid.ServerMetadata;
  keys: ReturnType<typeof createRemoteJWKSet>;
}

/** By base URL. Endpoints are read once, and jose renews the keys. */
const connections = new Map<string, Connection>();

const clientIdOf = (ctx: Context, provider: Provider): string => RULES[provider].clientId(ctx.config) ?? '';

async function connect(ctx: Context, provider: Provider): Promise<Connection> {
  const mock = ctx.config.MOCK_PROVIDERS_URL;
  const baseUrl = mock ? `${mock}/${provider}` : RULES[provider].baseUrl;
  const known = connections.get(baseUrl);
  if (known) return known;

  const metadata = RULES[provider].endpoints?.(baseUrl) ?? (await discover(ctx, provider, baseUrl));
  const connection = { metadata, keys: createRemoteJWKSet(new URL(metadata.jwks_uri ?? '')) };
  connections.set(baseUrl, connection);
  return connection;
}

async function discover(ctx: Context, provider: Provider, baseUrl: string): Promise<openid.ServerMetadata> {
  const document = new URL(`${baseUrl}/.well-known/openid-configuration`);
  const client = await openid.discovery(document, clientIdOf(ctx, provider), undefined, undefined, {
    timeout: TIMEOUT_SECONDS,
    execute: ctx.config.MOCK_PROVIDERS_URL ? [openid.allowInsecureRequests] : [],
  });
  return client.serverMetadata();
}

async function clientOf(ctx: Context, provider: Provider): Promise<openid.Configuration> {
  const { metadata } = await connect(ctx, provider);
  const secret = await RULES[provider].clientSecret(ctx);
  const client = new openid.Configuration(metadata, clientIdOf(ctx, provider), secret);
  client.timeout = TIMEOUT_SECONDS;
  if (ctx.config.MOCK_PROVIDERS_URL) openid.allowInsecureRequests(client);
  return client;
}

function unreachable(ctx: Context, provider: Provider, err: unknown): AppError {
  ctx.log.error({ err, provider }, 'a sign-in provider could not be reached');
  return new AppError('provider_failed', `The server could not reach ${provider}. Try again`);
}

export async function authorizationUrl(ctx: Context, attempt: Attempt): Promise<string> {
  const { provider, state, nonce, codeVerifier, callbackUrl } = attempt;
  const { parameters, usesPkce } = RULES[provider];
  const client = await clientOf(ctx, provider).catch((error: unknown) => {
    throw unreachable(ctx, provider, error);
  });
  const url = openid.buildAuthorizationUrl(client, {
    ...parameters,
    redirect_uri: callbackUrl,
    state,
    nonce,
    ...(usesPkce && {
      code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    }),
  });
  // Safari's own sheet for Apple does not read "+" as a space, and would drop the scopes.
  return url.href.replaceAll('+', '%20');
}

const Tokens = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const Refusal = z.object({ error: z.string(), error_description: z.string().optional() });

/**
 * Trades the code for tokens, which `verifyIdToken` checks when the app hands them in.
 * openid-client's own grant would refuse one of Google's two issuers.
 */
export async function exchangeCode(
  ctx: Context,
  { provider, callbackUrl, codeVerifier }: Attempt,
  code: string,
): Promise<z.infer<typeof Tokens>> {
  const { metadata } = await connect(ctx, provider);
  const response = await fetch(metadata.token_endpoint ?? '', {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_SECONDS * SECOND),
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      redirect_uri: callbackUrl,
      client_id: clientIdOf(ctx, provider),
      client_secret: (await RULES[provider].clientSecret(ctx)) ?? '',
      ...(RULES[provider].usesPkce && { code_verifier: codeVerifier }),
    }),
  });
  const answer: unknown = await response.json();
  if (response.ok) return Tokens.parse(answer);
  throw new Error(`The code was refused: ${JSON.stringify(Refusal.parse(answer))}`);
}

export const tokenRefused = (reason: string): AppError =>
  new AppError('sign_in_refused', `The sign-in was refused: ${reason}. Start again`);

const isFaultOfToken = (error: unknown): error is errors.JOSEError =>
  error instanceof errors.JOSEError &&
  !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);

/** Checks a token's signature, audience, expiry, nonce and issuer. */
export async function verifyIdToken(
  ctx: Context,
  { provider, nonce }: Attempt,
  idToken: string,
): Promise<{ subject: string; claims: JWTPayload }> {
  const clientId = clientIdOf(ctx, provider);
  async function checkSignature() {
    const { keys } = await connect(ctx, provider);
    const { payload, protectedHeader } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      audience: clientId,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(ctx.clock.now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return { claims: payload, signingKey: keys.jwks()?.keys.find(({ kid }) => kid === protectedHeader.kid) };
  }

  const { claims, signingKey } = await checkSignature().catch((error: unknown) => {
    throw isFaultOfToken(error) ? tokenRefused(error.message) : unreachable(ctx, provider, error);
  });
  if ([claims.aud].flat().length > 1) throw tokenRefused('the token is also for another audience');
  if (claims.nonce !== nonce) throw tokenRefused('the nonce is of another sign-in');
  const subject = signingKey && RULES[provider].subjectOf(claims, signingKey);
  if (!subject) throw tokenRefused('the issuer is not the provider');
  return { subject, claims };
}

export async function revokeRefreshToken(ctx: Context, provider: Provider, token: string): Promise<void> {
  await openid.tokenRevocation(await clientOf(ctx, provider), token, { token_type_hint: 'refresh_token' });
}
