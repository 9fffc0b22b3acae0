import * as z from 'zod';
import { endpoint } from './endpoint';
import { Nothing, text, Timestamp } from './fields';
import { Language } from './languages';
import { DisplayName, Provider, User } from './users';

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

/** Where a provider's sign-in ends: a page of the web app, or the phone app. */
export const WEB_RETURN_PATH = '/app/auth/return';
export const PHONE_RETURN_URL = 'aiteam://app/auth/return';

/** The screens of the web app that one-time links open. */
export const deviceLinkPath = (code: string): string => `/app/link/${code}`;
export const setupLinkPath = (code: string): string => `/app/setup/${code}`;

const Code = text(200, 1);
const NewAccount = z.object({ displayName: DisplayName, locale: Language.optional() });

const ProviderAnswer = z.object({
  state: Code.optional(),
  code: text(10_000).optional(),
  error: text(200).optional(),
  user: text(10_000).optional().describe('From Apple, once: the name, as JSON'),
});
export type ProviderAnswer = z.infer<typeof ProviderAnswer>;

const ProviderProof = z.object({ idToken: text(20_000, 1), state: Code, secret: Code });
export type ProviderProof = z.infer<typeof ProviderProof>;

export const authApi = {
  options: endpoint({
    method: 'GET',
    path: '/auth/options',
    summary: 'The ways in which this caller can sign in',
    access: 'public',
    response: z.object({
      providers: z.array(Provider).describe('The providers that the operator has set up'),
      local: z
        .object({ accounts: z.array(z.string()) })
        .nullable()
        .describe('Null when this caller may not use a local account'),
      trial: z.boolean().describe('Whether an invite is enough to make an account'),
      address: z.string().describe('The address of this server in the links that it makes'),
    }),
  }),
  signInLocally: endpoint({
    method: 'POST',
    path: '/auth/local',
    summary: 'Sign in by name, from the machine that runs a private server',
    access: 'public',
    body: NewAccount,
    response: Session,
  }),
  signUpInvited: endpoint({
    method: 'POST',
    path: '/auth/invited',
    summary: 'Make a new local account with an invite, in a trial on the local network',
    access: 'public',
    body: NewAccount.extend({ invite: Code }),
    response: Session,
  }),
  start: endpoint({
    method: 'POST',
    path: '/auth/{provider}/start',
    summary: 'Begin a sign-in with microsoft, google or apple. Open `url`, and keep `secret` for ten minutes',
    access: 'public',
    body: z.object({
      returnUrl: text(500).describe(`${PHONE_RETURN_URL}, or ${WEB_RETURN_PATH} on this server`),
    }),
    response: z.object({ url: z.string(), state: z.string(), secret: z.string() }),
  }),
  callback: endpoint({
    method: 'GET',
    path: '/auth/{provider}/callback',
    summary: 'For the provider. Redirects to the return URL, with `state` and `id_token` or `error` after #',
    access: 'public',
    query: ProviderAnswer,
  }),
  formCallback: endpoint({
    method: 'POST',
    path: '/auth/{provider}/callback',
    summary: 'The same for Apple, which posts a form',
    access: 'public',
    body: ProviderAnswer,
    form: true,
  }),
  signInWithProvider: endpoint({
    method: 'POST',
    path: '/auth/{provider}',
    summary: "Trade a provider's identity token for a session, once",
    access: 'public',
    body: ProviderProof.extend({ locale: Language.optional() }),
    response: Session,
  }),
  attachProvider: endpoint({
    method: 'POST',
    path: '/me/providers/{provider}',
    summary: "Let a provider's account sign in to your local account",
    body: ProviderProof,
    response: User,
  }),
  createDeviceLink: endpoint({
    method: 'POST',
    path: '/me/device-link',
    summary: 'Make a link that signs one more device in as you, once, within five minutes',
    response: z.object({
      url: z.string(),
      localOnly: z.boolean().describe('True when `url` opens only on the machine that runs the server'),
      expiresAt: Timestamp,
    }),
    status: 201,
  }),
  signInDevice: endpoint({
    method: 'POST',
    path: '/auth/device',
    summary: 'Sign in with the code that ends a device link',
    access: 'public',
    body: z.object({ code: Code }),
    response: Session,
  }),
  becomeOwner: endpoint({
    method: 'POST',
    path: '/auth/owner',
    summary: 'Become the owner of a public server, with the code that ends its set-up link',
    body: z.object({ code: Code }),
    response: Nothing,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token and close its sockets',
    response: Nothing,
  }),
};
