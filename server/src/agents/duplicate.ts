import type { Agent } from '@aiteam/contract/agents';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { agentDuplicated } from './hooks';
import { accessAsManager } from './policy';
import { getAgent } from './queries';
import { createAgent, updateAgent } from './service';

/**
 * The copy belongs to the actor, and is set up through the same checks as any agent of theirs. So it gets
 * only the channels that they can see, and no computer, since that is lent to one agent by its owner.
 */
export function duplicateAgent(ctx: Context, actor: Person, id: string, name: string): Promise<Agent> {
  return transact(ctx, async (ctx) => {
    const original = await accessAsManager(ctx, actor, id);
    const { workspaceId, templateId, roleTitle, systemPrompt } = original;
    const { replyLanguage, canClaimTasks, onlyWhenAddressed, dailyCreditCap } = original;
    const { canReadChannelIds, canPostChannelIds } = await getAgent(ctx, actor, id);

    const copy = await createAgent(ctx, actor, workspaceId, {
      name,
      roleTitle,
      systemPrompt,
      templateId: templateId ?? undefined,
    });
    await updateAgent(ctx, actor, copy.id, {
      replyLanguage,
      canClaimTasks,
      onlyWhenAddressed,
      dailyCreditCap,
      canReadChannelIds,
      canPostChannelIds,
    });
    await agentDuplicated.run(ctx, { actor, original, agent: await accessAsManager(ctx, actor, copy.id) });
    return getAgent(ctx, actor, copy.id);
  });
}
