import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { memberLeft } from '../members/service';
import { serverOrigin } from '../platform/http/origin';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { workspaceDeleting } from '../workspaces/hooks';
import { inviteByEmail, inviteByLink } from './create';
import { accessInvite, listInvites, revokeInvite, revokeInvitesOf } from './invites';
import { acceptInvite, decideRequest, dropRequests, listOwnRequests, listQueue } from './join-requests';

export const invitesModule: Module = {
  routes: [
    route(inviteApi.create, ({ ctx, actor, params, body, request }) => {
      const issue = { actor, workspaceId: params.id, origin: serverOrigin(ctx.config, request) };
      return body.kind === 'email'
        ? inviteByEmail(ctx, issue, body.email)
        : inviteByLink(ctx, issue, body.reuse);
    }),
    route(inviteApi.list, ({ ctx, actor, params, request }) =>
      listInvites(ctx, actor, params.id, serverOrigin(ctx.config, request)).then(wholeList),
    ),
    command(inviteApi.revoke, ({ ctx, actor, params }) =>
      revokeInvite(ctx, actor, params.id, params.inviteId),
    ),
    route(inviteApi.preview, ({ ctx, params }) => accessInvite(ctx, params.token)),
    route(inviteApi.accept, ({ ctx, actor, params }) => acceptInvite(ctx, actor, params.token)),
    route(joinRequestApi.queue, ({ ctx, actor, params }) => listQueue(ctx, actor, params.id).then(wholeList)),
    route(joinRequestApi.mine, ({ ctx, actor }) => listOwnRequests(ctx, actor).then(wholeList)),
    route(joinRequestApi.decide, ({ ctx, actor, params, body }) =>
      decideRequest(ctx, actor, params.id, body.state),
    ),
  ],
  listeners: [memberLeft.on(revokeInvitesOf), workspaceDeleting.on(dropRequests)],
};
