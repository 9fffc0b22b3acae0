import type { ResponseOf } from '@aiteam/contract/endpoint';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { refresh, request } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { switchTo } from '@/navigation/navigate';

type Outcome = ResponseOf<typeof inviteApi.accept>;

export async function acceptInvite(token: string): Promise<Outcome> {
  const outcome = await request(inviteApi.accept, { params: { token } });
  await Promise.all([refresh(workspaceApi.list), refresh(joinRequestApi.mine)]);
  return outcome;
}

/** Opens the workspace, or the list in which the request can be watched. */
export function showOutcome({ state, workspaceId }: Outcome): void {
  if (state === 'approved') return switchTo('Home', { workspaceId });
  switchTo('Workspaces', {});
  if (state === 'pending') toast.success(i18n.t('invites.requested'));
}
