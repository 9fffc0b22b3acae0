import { randomUUID } from 'node:crypto';
import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import type { BodyInput } from '@aiteam/contract/endpoint';
import type { ErrorCode } from '@aiteam/contract/errors';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect } from 'vitest';
import type { AgentActor } from '../platform/actor';
import type { TestHost, TestUser } from './host';

interface HasId {
  id: string;
}

/** The path parameters of most routes. */
export const at = ({ id }: HasId) => ({ params: { id } });

export const expectRefusal = (call: Promise<unknown>, code: ErrorCode) =>
  expect(call).rejects.toMatchObject({ code });

export async function admit(admin: TestUser, workspace: HasId, newcomer: TestUser) {
  const { token } = await admin.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
  await newcomer.api(inviteApi.accept, { params: { token } });
  const { items } = await admin.api(joinRequestApi.queue, at(workspace));
  await admin.api(joinRequestApi.decide, {
    ...at(items.find(({ userId }) => userId === newcomer.id)!),
    body: { state: 'approved' },
  });
  return newcomer;
}

/** A workspace with an admin and a member, and someone who is not in it. */
export async function makeTeam(server: TestHost) {
  const [admin, member, outsider] = [
    await server.signIn('Ada'),
    await server.signIn('Bo'),
    await server.signIn('Oz'),
  ];
  const workspace = await admin.api(workspaceApi.create, { body: { name: 'Design' } });
  await admit(admin, workspace, member);
  const general = (await admin.api(channelApi.list, at(workspace))).items[0]!;
  return { admin, member, outsider, workspace, general };
}

export const makeChannel = (
  user: TestUser,
  workspace: HasId,
  body: Partial<BodyInput<typeof channelApi.create>> = {},
) => user.api(channelApi.create, { ...at(workspace), body: { name: randomUUID(), ...body } });

export const say = (
  user: TestUser,
  channel: HasId,
  text: string,
  more: Partial<BodyInput<typeof messageApi.send>> = {},
) => user.api(messageApi.send, { ...at(channel), body: { clientId: randomUUID(), text, ...more } });

export const makeTask = (user: TestUser, workspace: HasId, body: BodyInput<typeof taskApi.create> = {}) =>
  user.api(taskApi.create, { ...at(workspace), body: { title: 'Write the brief', ...body } });

export const makeAgent = (user: TestUser, workspace: HasId, name = 'Scout') =>
  user.api(agentApi.create, { ...at(workspace), body: { templateId: 'researcher', name } });

/** An agent as a run would present it to a service. */
export const agentActor = ({ id }: HasId, privateHomeId: string | null = null): AgentActor => ({
  type: 'agent',
  id,
  runId: randomUUID(),
  privateHomeId,
  withoutModel: false,
});
