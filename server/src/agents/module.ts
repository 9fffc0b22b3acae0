import { agentApi } from '@aiteam/contract/agents';
import { seatRemoved } from '../channels/seats';
import { memberLeft } from '../members/service';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { agentActivityChanged } from '../runs/hooks';
import { workspaceDeleting } from '../workspaces/hooks';
import { duplicateAgent } from './duplicate';
import { dismissAllAgents, handOverAgents } from './handover';
import { announceAgent, getAgent, listAgents } from './queries';
import { createAgent, deleteAgent, updateAgent } from './service';
import { agentStats, announceStats } from './stats';

export const agentsModule: Module = {
  routes: [
    route(agentApi.list, ({ ctx, actor, params }) => listAgents(ctx, actor, params.id).then(wholeList)),
    route(agentApi.create, ({ ctx, actor, params, body }) => createAgent(ctx, actor, params.id, body)),
    route(agentApi.duplicate, ({ ctx, actor, params, body }) =>
      duplicateAgent(ctx, actor, params.id, body.name),
    ),
    route(agentApi.stats, ({ ctx, actor, params }) => agentStats(ctx, actor, params.id)),
    route(agentApi.get, ({ ctx, actor, params }) => getAgent(ctx, actor, params.id)),
    route(agentApi.update, ({ ctx, actor, params, body }) => updateAgent(ctx, actor, params.id, body)),
    command(agentApi.delete, ({ ctx, actor, params }) => deleteAgent(ctx, actor, params.id)),
  ],
  listeners: [
    agentActivityChanged.on(announceStats),
    memberLeft.on(handOverAgents),
    workspaceDeleting.on(dismissAllAgents),
    seatRemoved.on((ctx, { memberId, memberType, channel }) => {
      if (memberType === 'agent') announceAgent(ctx, { id: memberId, workspaceId: channel.workspaceId });
    }),
  ],
};
