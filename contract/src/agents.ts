import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, Nothing, text, Timestamp } from './fields';
import { Language } from './languages';
import { limits } from './limits';
import { Presence } from './presence';
import { DisplayName } from './users';

export const Agent = z
  .object({
    id: Id,
    workspaceId: Id,
    ownerId: Id,
    name: z.string(),
    roleTitle: z.string(),
    icon: z.string(),
    templateId: z.string().nullable(),
    skills: z.array(z.string()).describe('The names of its enabled skills'),
    systemPrompt: z.string().nullable().describe('Null for those who may not manage it'),
    replyLanguage: Language.nullable().describe('Null to answer in the language it is addressed in'),
    presence: Presence,
    paused: z.boolean(),
    canReadChannelIds: z.array(Id).describe('Of the channels that the caller can see, without DMs'),
    canPostChannelIds: z.array(Id),
    canClaimTasks: z.boolean(),
    canUseComputer: z.boolean(),
    computerId: Id.nullable(),
    onlyWhenAddressed: z.boolean(),
    dailyCreditCap: Count.nullable(),
    createdAt: Timestamp,
    can: z.object({ manage: z.boolean() }),
  })
  .meta({ id: 'Agent' });
export type Agent = z.infer<typeof Agent>;

const AgentProfile = z.object({
  name: DisplayName,
  roleTitle: line(limits.agentRole, 0),
  systemPrompt: text(limits.agentInstructions),
});

export const AgentPermissions = z.object({
  canReadChannelIds: z.array(Id).max(5000).describe('Channels that the caller cannot see keep their access'),
  canPostChannelIds: z.array(Id).max(5000).describe('Posting includes reading'),
  canClaimTasks: z.boolean(),
  canUseComputer: z.boolean(),
  onlyWhenAddressed: z.boolean(),
  dailyCreditCap: Count.min(1).nullable(),
});
export type AgentPermissions = z.infer<typeof AgentPermissions>;

export const AgentStats = z.object({
  days: Count.describe('How far back the figures go'),
  runs: Count,
  credits: Count,
  tasks: Count.describe('Its tasks that are in review or done'),
});
export type AgentStats = z.infer<typeof AgentStats>;

export const agentApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/agents',
    summary: "A workspace's agents",
    response: listOf(Agent),
  }),
  create: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/agents',
    summary: 'Add an agent from a template, or a blank one',
    body: AgentProfile.partial({ roleTitle: true, systemPrompt: true }).extend({
      templateId: text(64).optional(),
    }),
    response: Agent,
    status: 201,
  }),
  duplicate: endpoint({
    method: 'POST',
    path: '/agents/{id}/duplicate',
    summary: 'Copy an agent that you manage, with the channels that you can see and no computer',
    body: AgentProfile.pick({ name: true }),
    response: Agent,
    status: 201,
  }),
  stats: endpoint({
    method: 'GET',
    path: '/agents/{id}/stats',
    summary: "An agent's recent work, in the places that you can see",
    response: AgentStats,
  }),
  get: endpoint({ method: 'GET', path: '/agents/{id}', summary: 'One agent', response: Agent }),
  update: endpoint({
    method: 'PATCH',
    path: '/agents/{id}',
    summary: "Change an agent's profile or permissions, or pause it, as its owner or an admin",
    body: z
      .object({
        ...AgentProfile.shape,
        ...AgentPermissions.shape,
        computerId: Id.nullable().describe('One of your computers, for an agent that you own'),
        paused: z.boolean(),
        replyLanguage: Language.nullable(),
      })
      .partial(),
    response: Agent,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/agents/{id}',
    summary: 'Delete an agent. Its tasks become unassigned and its messages stay',
    response: Nothing,
  }),
};
