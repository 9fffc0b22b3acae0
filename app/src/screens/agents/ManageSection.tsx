import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useAction } from '@/api';
import { confirm } from '@/components/confirm';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import { DuplicateAgentSheet } from './DuplicateAgentSheet';

export function ManageSection({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const { id, name, workspaceId } = agent;
  const remove = useAction(agentApi.delete, {
    onSuccess() {
      switchTo('Agents', { workspaceId });
      toast.success(t('agents.deleted', { name }));
    },
  });

  async function askToDelete(): Promise<void> {
    const question = { title: t('agents.deleteTitle', { name }), message: t('agents.deleteMessage') };
    if (await confirm({ ...question, action: t('common.delete'), destructive: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <SectionCard>
      <ListRow
        icon="copy-outline"
        title={t('agents.duplicate')}
        onPress={() => openSheet((close) => <DuplicateAgentSheet agent={agent} onClose={close} />)}
      />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('agents.delete')}
        disabled={remove.isPending}
        onPress={askToDelete}
      />
    </SectionCard>
  );
}
