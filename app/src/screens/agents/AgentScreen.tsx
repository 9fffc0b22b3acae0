import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { FilesSection } from '@/screens/agentFiles/FilesSection';
import { AgentComputerSection } from '@/screens/computers/AgentComputerSection';
import { PermissionSections } from '@/screens/permissions/PermissionSections';
import { RecentActions } from '@/screens/runs/RecentActions';
import { SkillsSection } from '@/screens/skills/SkillsSection';
import { AgentProfile } from './AgentProfile';
import { AgentStats } from './AgentStats';
import { EditAgentSheet } from './EditAgentSheet';
import { InstructionsSection } from './InstructionsSection';
import { ManageSection } from './ManageSection';
import { useAgentChanges } from './useAgentChanges';
import { useInstructions } from './useInstructions';

function AgentSections({ saved }: { saved: Agent }): ReactElement {
  const [agent, change] = useAgentChanges(saved);
  return (
    <>
      <AgentProfile agent={agent} onPause={(paused) => change({ paused })} />
      <AgentStats agentId={agent.id} />
      <InstructionsSection agent={agent} />
      <SkillsSection agent={agent} />
      <FilesSection agent={agent} />
      <PermissionSections agent={agent} onChange={change} />
      <AgentComputerSection agent={agent} onChange={change} />
      <RecentActions agent={agent} />
      {agent.can.manage && <ManageSection agent={agent} />}
    </>
  );
}

export default function AgentScreen({ agentId }: RouteParams['Agent']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentApi.get, { params: { id: agentId } });
  const agent = query.data;
  const instructions = useInstructions(agent);
  return (
    <Screen
      scroll
      title={agent?.name ?? t('nav.agent')}
      actions={
        agent &&
        instructions && (
          <Button
            variant="plain"
            label={t('common.edit')}
            onPress={() =>
              openSheet((close) => (
                <EditAgentSheet agent={agent} instructions={instructions} onClose={close} />
              ))
            }
          />
        )
      }
    >
      <QueryView query={query}>{(saved) => <AgentSections key={saved.id} saved={saved} />}</QueryView>
    </Screen>
  );
}
