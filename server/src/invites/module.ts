import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { serverOrigin } from '../platform/http/origin';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { accessInvite, createInvite } from './invites';
import { acceptInvite, decideRequest, listOwnRequests, listQueue } from './join-requests';

export const invitesModule: Module = {
  routes: [
    route(inviteApi.create, ({ ctx, actor, params, request }) =>
      createInvite(ctx, actor, params.id, serverOrigin(ctx.config, request)),
    ),
    route(inviteApi.preview, ({ ctx, params }) => accessInvite(ctx, params.token)),
    route(inviteApi.accept, ({ ctx, actor, params }) => acceptInvite(ctx, actor, params.token)),
    route(joinRequestApi.queue, ({ ctx, actor, params }) => listQueue(ctx, actor, params.id).then(wholeList)),
    route(joinRequestApi.mine, ({ ctx, actor }) => listOwnRequests(ctx, actor).then(wholeList)),
    route(joinRequestApi.decide, ({ ctx, actor, params, body }) =>
      decideRequest(ctx, actor, params.id, body.state),
    ),
  ],
};
