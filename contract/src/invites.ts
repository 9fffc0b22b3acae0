import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, listOf, Timestamp } from './fields';

export const Invite = z
  .object({
    id: Id,
    workspaceId: Id,
    kind: z.enum(['email', 'link']),
    email: z.string().nullable(),
    token: z.string().describe('Also the code that a person can type'),
    url: z.string(),
    expiresAt: Timestamp,
    revoked: z.boolean(),
    createdBy: Id,
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof Invite>;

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
    summary: 'Make an invite that lasts 7 days',
    body: z.object({ kind: z.literal('link') }),
    response: Invite,
    status: 201,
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
