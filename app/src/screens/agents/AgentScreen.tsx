import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { switchTo } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { FilesSection } from '@/screens/agentFiles/FilesSection';
import { AgentComputerSection } from '@/screens/computers/AgentComputerSection';
import { PermissionSections } from '@/screens/permissions/PermissionSections';
import { RecentActions } from '@/screens/runs/RecentActions';
import { SkillsSection } from '@/screens/skills/SkillsSection';
import { AgentProfile } from './AgentProfile';
import { EditAgentSheet } from './EditAgentSheet';
import { useAgentChanges } from './useAgentChanges';

function DeleteSection({ agent: { id, name, workspaceId } }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const remove = useAction(agentApi.delete, {
    onSuccess() {
      switchTo('Agents', { workspaceId });
      toast.success(t('agents.deleted', { name }));
    },
  });

  async function ask(): Promise<void> {
    const question = { title: t('agents.deleteTitle', { name }), message: t('agents.deleteMessage') };
    if (await confirm({ ...question, action: t('common.delete'), destructive: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <SectionCard>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('agents.delete')}
        disabled={remove.isPending}
        onPress={ask}
      />
    </SectionCard>
  );
}

function AgentSections({ saved }: { saved: Agent }): ReactElement {
  const { t } = useTranslation();
  const [agent, change] = useAgentChanges(saved);
  return (
    <>
      <AgentProfile agent={agent} onPause={(paused) => change({ paused })} />
      {agent.can.manage && (
        <SectionCard padded title={t('agents.instructions')}>
          <Text tone="secondary" numberOfLines={4}>
            {agent.systemPrompt || t('agents.noInstructions')}
          </Text>
        </SectionCard>
      )}
      <SkillsSection agent={agent} />
      <FilesSection agent={agent} />
      <PermissionSections agent={agent} onChange={change} />
      <AgentComputerSection agent={agent} onChange={change} />
      <RecentActions agent={agent} />
      {agent.can.manage && <DeleteSection agent={agent} />}
    </>
  );
}

export default function AgentScreen({ agentId }: RouteParams['Agent']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentApi.get, { params: { id: agentId } });
  const agent = query.data;
  return (
    <Screen
      scroll
      title={agent?.name ?? t('nav.agent')}
      actions={
        agent?.can.manage && (
          <Button
            variant="plain"
            label={t('common.edit')}
            onPress={() => openSheet((close) => <EditAgentSheet agent={agent} onClose={close} />)}
          />
        )
      }
    >
      <QueryView query={query}>{(saved) => <AgentSections key={saved.id} saved={saved} />}</QueryView>
    </Screen>
  );
}
