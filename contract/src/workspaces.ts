import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf } from './fields';
import { limits } from './limits';
import { Role } from './members';

export const Workspace = z
  .object({
    id: Id,
    name: z.string(),
    iconUrl: z.string().nullable(),
    creditBalance: z.int(),
    creditFloor: z.int(),
    createdBy: Id,
    requiresApproval: z.boolean(),
    role: Role.describe("The caller's role"),
    unreadCount: Count.describe("The sum over the caller's channels that are not muted"),
    can: z.object({ manage: z.boolean() }),
  })
  .meta({ id: 'Workspace' });
export type Workspace = z.infer<typeof Workspace>;

const WorkspaceName = line(limits.workspaceName);

export const workspaceApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces',
    summary: 'Your workspaces',
    response: listOf(Workspace),
  }),
  create: endpoint({
    method: 'POST',
    path: '/workspaces',
    summary: 'Create a workspace, with you as its admin and a "general" channel',
    body: z.object({ name: WorkspaceName }),
    response: Workspace,
    status: 201,
  }),
  get: endpoint({ method: 'GET', path: '/workspaces/{id}', summary: 'One workspace', response: Workspace }),
  update: endpoint({
    method: 'PATCH',
    path: '/workspaces/{id}',
    summary: 'Rename a workspace, or turn approval of join requests on or off',
    access: 'admin',
    body: z.object({ name: WorkspaceName, requiresApproval: z.boolean() }).partial(),
    response: Workspace,
  }),
};
