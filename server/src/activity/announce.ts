import { activityApi } from '@aiteam/contract/activity';
import type { Context } from '../platform/context';
import { markStale, publish, rooms } from '../platform/realtime';

export function announceActivity(ctx: Context, workspaceId: string, readers: { userId: string }[]): void {
  const audience = readers.map(({ userId }) => rooms.user(userId));
  publish(ctx, audience, 'activity', [{ workspaceId }]);
  markStale(ctx, audience, activityApi.list, { id: workspaceId });
  markStale(ctx, audience, activityApi.unread, { id: workspaceId });
}
