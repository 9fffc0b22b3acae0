import { agentApi } from '@aiteam/contract/agents';
import { templateApi } from '@aiteam/contract/templates';
import { duplicateAgent } from '../agents/duplicate';
import { agentStats } from '../agents/stats';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { listTemplates } from './templates';

export const catalogModule: Module = {
  routes: [    route(agentApi.duplicate, ({ ctx, actor, params, body }) => duplicateAgent(ctx, actor, params.id, body.name)),
    route(agentApi.stats, ({ ctx, actor, params }) => agentStats(ctx, actor, params.id)),
    route(templateApi.list, ({ query }) => wholeList(listTemplates(query.locale)))],
};
