import * as z from 'zod';
import { endpoint } from './endpoint';
import { Nothing } from './fields';
import { Language } from './languages';
import { DisplayName, Provider, User } from './users';

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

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
    }),
  }),
  signInLocally: endpoint({
    method: 'POST',
    path: '/auth/local',
    summary: 'Sign in by name, from the machine that runs a private server',
    access: 'public',
    body: z.object({ displayName: DisplayName, locale: Language.optional() }),
    response: Session,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token and close its sockets',
    response: Nothing,
  }),
};
