import { permissionApi } from '@aiteam/contract/permissions';
import { agentChanged, channelGranted } from '../agents/hooks';
import { accessAsManager } from '../agents/policy';
import { seatRemoved } from '../channels/seats';
import { only } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { spentToday } from '../runs/daily-cap';
import { grantChannel } from './grant';
import { changedSettings, listChanges, recordChanges } from './history';

export const permissionsModule: Module = {
  routes: [
    route(permissionApi.grant, ({ ctx, actor, params, body }) =>
      grantChannel(ctx, actor, params.id, params.channelId, body.access),
    ),
    route(permissionApi.history, ({ ctx, actor, params, query }) =>
      listChanges(ctx, actor, params.id, query),
    ),
    route(permissionApi.spending, async ({ ctx, actor, params }) => {
      await accessAsManager(ctx, actor, params.id);
      return only(await spentToday(ctx, params.id));
    }),
  ],
  listeners: [
    agentChanged.on((ctx, { actor, agent, before }) =>
      recordChanges(ctx, actor, agent, changedSettings(before, agent)),
    ),
    channelGranted.on((ctx, { actor, agent, channelId, access }) =>
      recordChanges(ctx, actor, agent, [{ name: 'channel', channelId, value: access }]),
    ),
    // Whoever manages a channel can also take an agent out of it.
    seatRemoved.on(async (ctx, { removedBy, memberId, memberType, channel }) => {
      if (memberType !== 'agent' || channel.kind === 'dm') return;
      const agent = { id: memberId, workspaceId: channel.workspaceId };
      await recordChanges(ctx, removedBy, agent, [{ name: 'channel', channelId: channel.id, value: 'none' }]);
    }),
  ],
};
