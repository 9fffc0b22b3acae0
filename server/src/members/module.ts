import { memberApi } from '@aiteam/contract/members';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { rooms } from '../platform/realtime';
import { leaveWorkspace, removeMember } from './departure';
import { listMembers } from './directory';
import { isCurrentMember } from './policy';
import { setRole } from './roles';
import { memberships } from './tables';

export const membersModule: Module = {
  routes: [
    route(memberApi.list, ({ ctx, actor, params, query }) =>
      listMembers(ctx, actor, params.id, query.includeFormer).then(wholeList),
    ),
    route(memberApi.setRole, ({ ctx, actor, params, body }) =>
      setRole(ctx, actor, params.id, params.memberId, body.role),
    ),
    command(memberApi.remove, ({ ctx, actor, params }) =>
      removeMember(ctx, actor, params.id, params.memberId),
    ),
    command(memberApi.leave, ({ ctx, actor, params }) => leaveWorkspace(ctx, actor, params.id)),
  ],
  async rooms(ctx, userId) {
    const joined = await ctx.db
      .select({ id: memberships.workspaceId })
      .from(memberships)
      .where(isCurrentMember(userId));
    return joined.map(({ id }) => rooms.workspace(id));
  },
};
