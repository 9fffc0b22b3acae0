import { memberOptions, pickOption } from '@/components/pickers';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { useMembers } from '@/state/members';
import { useWorkspaceId } from '@/state/workspace';
import { openDm } from './actions';

/** Returns what asks for a person or an agent, and opens the DM with them. */
export function useNewDm(): () => void {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const directory = useMembers();

  async function start(): Promise<void> {
    const { data, error } = directory.data ? directory : await directory.refetch();
    if (!data) return toast.failure(error);
    const memberId = await pickOption({ title: t('channels.newDm'), options: memberOptions(data) });
    if (memberId) await openDm(workspaceId, memberId);
  }
  return () => void start();
}
