import { memberApi } from '@aiteam/contract/members';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { rooms } from '../platform/realtime';
import { listMembers } from './directory';
import { isCurrentMember } from './policy';
import { memberships } from './tables';

export const membersModule: Module = {
  routes: [
    route(memberApi.list, ({ ctx, actor, params, query }) =>
      listMembers(ctx, actor, params.id, query.includeFormer).then(wholeList),
    ),
  ],
  async rooms(ctx, userId) {
    const joined = await ctx.db
      .select({ id: memberships.workspaceId })
      .from(memberships)
      .where(isCurrentMember(userId));
    return joined.map(({ id }) => rooms.workspace(id));
  },
};
