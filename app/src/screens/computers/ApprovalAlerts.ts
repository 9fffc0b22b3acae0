import { useEffect, useRef } from 'react';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { navigate, navigationRef } from '@/navigation/navigate';
import { systemNotices } from '@/platform/notifications';
import { useMember } from '@/state/members';
import { useWorkspaceId } from '@/state/workspace';
import { useApprovals } from './useApprovals';

/** Tells of each new request, since its agent waits and a conversation on a phone hides Activity's badge. */
export function ApprovalAlerts(): null {
  const workspaceId = useWorkspaceId();
  const newest = useApprovals().data?.items.at(-1);
  const agent = useMember(newest?.agentId)?.displayName;
  const told = useRef(new Set<string>());

  useEffect(() => {
    if (!newest || !agent || told.current.has(newest.id)) return;
    told.current.add(newest.id);
    const title = i18n.t('approvals.title');
    const body = i18n.t(`approvals.${newest.action.kind}`, { agent, computer: newest.computerName });
    const onPress = () => navigate('Activity', { workspaceId });
    systemNotices.show({ tag: newest.agentId, title, body, onPress });
    if (navigationRef.getCurrentRoute()?.name !== 'Activity')
      toast.info(body, { action: { label: i18n.t('home.open'), onPress } });
  }, [newest, agent, workspaceId]);

  return null;
}
