import { agentApi, type Agent } from '@aiteam/contract/agents';
import { grantOf, permissionApi, withGrant, type ChannelGrant } from '@aiteam/contract/permissions';
import { patchCache, request } from '@/api';
import { toast } from '@/components/toast';

/** Shows at once, and goes back with the reason if it is not saved. */
export async function grantChannel(agent: Agent, channelId: string, access: ChannelGrant): Promise<void> {
  const { id } = agent;
  const show = (grant: ChannelGrant): void =>
    patchCache(agentApi.get, { id }, (shown) => ({ ...shown, ...withGrant(shown, channelId, grant) }));
  show(access);
  try {
    await request(permissionApi.grant, { params: { id, channelId }, body: { access } });
  } catch (error) {
    show(grantOf(agent, channelId));
    toast.failure(error);
  }
}
