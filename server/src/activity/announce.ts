import { activityApi } from '@aiteam/contract/activity';
import { pathTo } from '@aiteam/contract/endpoint';
import type { Context } from '../platform/context';
import { markPathsStale, publish, rooms } from '../platform/realtime';

export function announceActivity(ctx: Context, workspaceId: string, readers: { userId: string }[]): void {
  const audience = readers.map(({ userId }) => rooms.user(userId));
  publish(ctx, audience, 'activity', [{ workspaceId }]);
  const params = { id: workspaceId };
  markPathsStale(ctx, audience, [pathTo(activityApi.list, params), pathTo(activityApi.unread, params)]);
}
