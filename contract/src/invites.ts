import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, listOf, Nothing, Timestamp } from './fields';

export const Invite = z
  .object({
    id: Id,
    workspaceId: Id,
    kind: z.enum(['email', 'link']),
    email: z.string().nullable(),
    token: z.string().describe('Also the code that a person can type'),
    url: z.string(),
    localOnly: z.boolean().describe('True when `url` opens only on the machine that runs the server'),
    expiresAt: Timestamp,
    revoked: z.boolean(),
    createdBy: Id,
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof Invite>;

export const Letter = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type Letter = z.infer<typeof Letter>;

export const NewEmailInvite = z.object({
  kind: z.literal('email'),
  email: z.string().normalize('NFKC').trim().max(254).check(z.email()),
});

const NewLinkInvite = z.object({
  kind: z.literal('link'),
  reuse: z.boolean().optional().describe('Answer with your link from the last 24 hours, if you have one'),
});

export const JoinState = z.enum(['pending', 'approved', 'rejected']);
export type JoinState = z.infer<typeof JoinState>;

export const JoinRequest = z
  .object({
    id: Id,
    workspaceId: Id,
    workspaceName: z.string(),
    userId: Id,
    displayName: z.string(),
    state: JoinState,
    createdAt: Timestamp,
  })
  .meta({ id: 'JoinRequest' });
export type JoinRequest = z.infer<typeof JoinRequest>;

/** The screen of the web app that an invite link opens. */
export const invitePath = (token: string): string => `/app/invite/${token}`;

export const inviteApi = {
  create: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/invites',
    summary: 'Make an invite that lasts 7 days: a link for anyone, or an email that works once',
    body: z.discriminatedUnion('kind', [NewLinkInvite, NewEmailInvite]),
    response: Invite.extend({
      unsent: Letter.nullable().describe('The email for you to send, when the server has no mail server'),
    }),
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/invites',
    summary: 'The invites that still work, newest first',
    access: 'admin',
    response: listOf(Invite),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/workspaces/{id}/invites/{inviteId}',
    summary: 'Stop an invite from working',
    access: 'admin',
    response: Nothing,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/invites/{token}',
    summary: 'Where an invite leads',
    access: 'public',
    response: z.object({ workspaceName: z.string(), invitedBy: z.string() }),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invites/{token}/accept',
    summary: 'Join a workspace, or ask to',
    response: z.object({ state: JoinState, workspaceId: Id }),
  }),
};

export const joinRequestApi = {
  queue: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/join-requests',
    summary: 'The requests that wait for an admin',
    access: 'admin',
    response: listOf(JoinRequest),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/join-requests',
    summary: 'Your requests that are pending or were rejected',
    response: listOf(JoinRequest),
  }),
  decide: endpoint({
    method: 'PATCH',
    path: '/join-requests/{id}',
    summary: 'Approve or reject a request',
    access: 'admin',
    body: z.object({ state: JoinState.exclude(['pending']) }),
    response: JoinRequest,
  }),
};
