import type { Agent } from '@aiteam/contract/agents';
import { withGrant, type ChannelGrant } from '@aiteam/contract/permissions';
import { lockAgent } from '../agents/policy';
import { getAgent } from '../agents/queries';
import { updateAgent } from '../agents/service';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';

/** Changes one channel under the agent's lock, so that two managers never undo each other's other grants. */
export function grantChannel(
  ctx: Context,
  actor: Person,
  agentId: string,
  channelId: string,
  access: ChannelGrant,
): Promise<Agent> {
  return transact(ctx, async (ctx) => {
    await lockAgent(ctx, agentId);
    return updateAgent(
      ctx,
      actor,
      agentId,
      withGrant(await getAgent(ctx, actor, agentId), channelId, access),
    );
  });
}
