import {
  authApi,
  PHONE_RETURN_URL,
  WEB_RETURN_PATH,
  type ProviderAnswer,
  type ProviderProof,
} from '@aiteam/contract/auth';
import { pathTo, type ResponseOf } from '@aiteam/contract/endpoint';
import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import { DisplayName, type Provider } from '@aiteam/contract/users';
import { and, eq, gt } from 'drizzle-orm';
import { MINUTE, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, invalidField } from '../platform/errors';
import { hashSecret, newSecret } from '../platform/ids';
import { only } from '../platform/lists';
import type { Identity } from './identities';
import { appleName } from './providers/apple';
import {
  authorizationUrl,
  exchangeCode,
  providersSetUp,
  tokenRefused,
  verifyIdToken,
} from './providers/client';
import { signInAttempts, type Attempt } from './tables';

const LIFETIME = 10 * MINUTE;
const CANCELLED: unknown[] = ['access_denied', 'user_cancelled_authorize'];

const accessProvider = (ctx: Context, name: string): Provider =>
  found(
    providersSetUp(ctx.config).find((provider) => provider === name),
    'Provider',
  );

const isAttempt = (provider: Provider, state: string) =>
  and(eq(signInAttempts.provider, provider), eq(signInAttempts.state, state));

/** A provider's name for someone, if it can be made to fit. */
const asDisplayName = (name: unknown): string | undefined =>
  typeof name === 'string' ? DisplayName.safeParse(cutText(name.trim(), limits.displayName)).data : undefined;

/** Whoever gets the token at the return URL and began the attempt is signed in, so only our apps may be named. */
export async function beginAttempt(
  ctx: Context,
  origin: string,
  providerName: string,
  returnUrl: string,
): Promise<ResponseOf<typeof authApi.start>> {
  const provider = accessProvider(ctx, providerName);
  const webReturnUrl = (ctx.config.DEV_ORIGIN ?? origin) + WEB_RETURN_PATH;
  if (![PHONE_RETURN_URL, origin + WEB_RETURN_PATH, webReturnUrl].includes(returnUrl)) {
    throw invalidField('returnUrl', `must be ${webReturnUrl} or ${PHONE_RETURN_URL}`);
  }
  const secret = newSecret();
  const attempt = only(
    await ctx.db
      .insert(signInAttempts)
      .values({
        provider,
        state: newSecret(),
        nonce: newSecret(),
        codeVerifier: newSecret(),
        secretHash: hashSecret(secret),
        callbackUrl: origin + pathTo(authApi.callback, { provider }),
        returnUrl,
        expiresAt: timestamp(ctx.clock, LIFETIME),
      })
      .returning(),
  );
  return { url: await authorizationUrl(ctx, attempt), state: attempt.state, secret };
}

type Outcome = { id_token: string } | { error: 'cancelled' | 'provider_failed' | 'sign_in_refused' };

async function outcomeOf(
  ctx: Context,
  attempt: Attempt | undefined,
  answer: ProviderAnswer,
): Promise<Outcome> {
  if (CANCELLED.includes(answer.error)) return { error: 'cancelled' };
  if (!attempt || attempt.expiresAt <= timestamp(ctx.clock)) return { error: 'sign_in_refused' };
  const { provider, state } = attempt;
  try {
    if (!answer.code) throw new Error(`The provider answered ${JSON.stringify(answer.error)}`);
    const tokens = await exchangeCode(ctx, attempt, answer.code);
    if (provider === 'apple') {
      const displayName = asDisplayName(appleName(answer.user)) ?? null;
      await ctx.db
        .update(signInAttempts)
        .set({ displayName, refreshToken: tokens.refresh_token })
        .where(isAttempt(provider, state));
    }
    return { id_token: tokens.id_token };
  } catch (err) {
    ctx.log.warn({ err, provider }, 'a sign-in failed at its provider');
    return { error: 'provider_failed' };
  }
}

/** Takes the provider's answer, and returns where to send the browser. No server sees or logs a fragment. */
export async function relayAnswer(
  ctx: Context,
  providerName: string,
  answer: ProviderAnswer,
): Promise<string> {
  const { state = '' } = answer;
  const [attempt] = await ctx.db
    .select()
    .from(signInAttempts)
    .where(isAttempt(accessProvider(ctx, providerName), state));
  const fragment = new URLSearchParams({ ...(await outcomeOf(ctx, attempt, answer)), state });
  return `${attempt?.returnUrl ?? WEB_RETURN_PATH}#${fragment.toString()}`;
}

/** Uses an attempt up, and says whose token came of it. It waits for the provider, so keep it out of transactions. */
export async function finishAttempt(
  ctx: Context,
  providerName: string,
  { idToken, state, secret }: ProviderProof,
): Promise<{ identity: Identity & { provider: Provider }; displayName: string }> {
  const provider = accessProvider(ctx, providerName);
  const [attempt] = await ctx.db
    .delete(signInAttempts)
    .where(
      and(
        isAttempt(provider, state),
        eq(signInAttempts.secretHash, hashSecret(secret)),
        gt(signInAttempts.expiresAt, timestamp(ctx.clock)),
      ),
    )
    .returning();
  if (!attempt) throw tokenRefused('it has expired, was already used, or began elsewhere');

  const { subject, claims } = await verifyIdToken(ctx, attempt, idToken);
  const mailbox = typeof claims.email === 'string' ? claims.email.split('@')[0] : undefined;
  return {
    identity: { provider, subject, refreshToken: attempt.refreshToken ?? undefined },
    displayName: attempt.displayName ?? asDisplayName(claims.name) ?? asDisplayName(mailbox) ?? '?',
  };
}
