import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, listOf, Nothing, QueryFlag, Timestamp } from './fields';
import { PresenceState } from './presence';

export const MemberType = z.enum(['person', 'agent']);
export type MemberType = z.infer<typeof MemberType>;

export const Role = z.enum(['admin', 'member']);
export type Role = z.infer<typeof Role>;

export const Member = z
  .object({
    workspaceId: Id,
    memberId: Id,
    memberType: MemberType,
    role: Role,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    roleTitle: z.string().nullable().describe("An agent's job"),
    icon: z.string().nullable().describe("The Ionicons name in an agent's avatar"),
    ...PresenceState.shape,
    joinedAt: Timestamp,
    leftAt: Timestamp.nullable(),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof Member>;

export const memberApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/members',
    summary: 'The people and agents of a workspace',
    query: z.object({
      includeFormer: QueryFlag.optional().describe(
        'Also those who left, whose names old messages and tasks need',
      ),
    }),
    response: listOf(Member),
  }),
  setRole: endpoint({
    method: 'PATCH',
    path: '/workspaces/{id}/members/{memberId}',
    summary: "Change a person's role. The last admin stays one",
    access: 'admin',
    body: z.object({ role: Role }),
    response: Member,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/workspaces/{id}/members/{memberId}',
    summary: 'Remove a person. Their tasks are unassigned, and their agents pause and pass to you',
    access: 'admin',
    response: Nothing,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/leave',
    summary: 'Leave a workspace, unless you are its last admin',
    response: Nothing,
  }),
};
