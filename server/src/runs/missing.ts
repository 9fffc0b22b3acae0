import { MissingPermission } from '@aiteam/contract/runs';
import { and, eq, not } from 'drizzle-orm';
import * as z from 'zod';
import { findChannelAccess } from '../channels/policy';
import { channels } from '../channels/tables';
import { audienceRefusal } from '../platform/actor';
import type { Context } from '../platform/context';
import type { AppError } from '../platform/errors';
import type { RunScope, Tool } from './tools/tool';

const InChannel = z.object({ channelId: z.uuid() });

/** A channel that the run's audience can see and its agent cannot. Any other stays "not found". */
async function isShutOut(ctx: Context, { actor, run }: RunScope, id: string): Promise<boolean> {
  const inAudience = and(
    eq(channels.id, id),
    eq(channels.workspaceId, run.workspaceId),
    eq(channels.kind, 'channel'),
    id === run.channelId ? undefined : not(channels.isPrivate),
  );
  return (await ctx.db.$count(channels, inAudience)) > 0 && !(await findChannelAccess(ctx, actor, id));
}

/** The permission that would have let a refused step through, if one would have. */
export async function missingPermission(
  ctx: Context,
  scope: RunScope,
  { effect, input }: { effect: Tool['effect'] | undefined; input: unknown },
  { code, details }: AppError,
): Promise<MissingPermission | null> {
  const named = MissingPermission.safeParse(details.missing).data;
  if (named) return named;
  if (code === 'cannot_claim') return { permission: 'claim' };
  // No grant lets a private run write outside its home.
  const mayWriteIn = (channelId: string): boolean => !audienceRefusal(scope.actor, channelId);
  const barred = code === 'cannot_post' ? InChannel.safeParse(details).data : undefined;
  if (barred) return mayWriteIn(barred.channelId) ? { permission: 'post', ...barred } : null;
  const channelId = InChannel.safeParse(input).data?.channelId;
  if (code !== 'not_found' || !effect || !channelId || !(await isShutOut(ctx, scope, channelId))) return null;
  if (effect === 'read') return { permission: 'read', channelId };
  return mayWriteIn(channelId) ? { permission: 'post', channelId } : null;
}
