import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, Nothing } from './fields';
import { limits } from './limits';
import { Role } from './members';
import { pictureUpload } from './pictures';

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

/** Whether what someone typed to confirm a deletion is the workspace's name. */
export const confirmsName = (typed: string, name: string): boolean =>
  typed.normalize('NFKC') === name.normalize('NFKC');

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
  setIcon: endpoint({
    method: 'PUT',
    path: '/workspaces/{id}/icon',
    summary: "Set a workspace's icon",
    access: 'admin',
    upload: pictureUpload,
    response: Workspace,
  }),
  removeIcon: endpoint({
    method: 'DELETE',
    path: '/workspaces/{id}/icon',
    summary: "Remove a workspace's icon",
    access: 'admin',
    response: Workspace,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/workspaces/{id}',
    summary: 'Delete a workspace and everything in it, for good',
    access: 'admin',
    query: z.object({ name: WorkspaceName.describe('Its name, as a confirmation') }),
    response: Nothing,
  }),
};
