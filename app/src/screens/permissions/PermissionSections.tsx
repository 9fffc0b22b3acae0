import type { Agent, AgentPermissions } from '@aiteam/contract/agents';
import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { ChannelGrants } from './ChannelGrants';
import { DailyCapRow } from './DailyCapRow';
import { PermissionSummary } from './PermissionSummary';
import { useNamedChannels } from './useNamedChannels';

interface Props {
  agent: Agent;
  onChange: (changes: Partial<AgentPermissions>) => void;
}

function Controls({ agent, channels, onChange }: Props & { channels: Channel[] }): ReactElement {
  const { t } = useTranslation();
  const params = { workspaceId: agent.workspaceId, agentId: agent.id };
  return (
    <>
      <SectionCard>
        <SwitchRow
          title={t('permissions.claimTasks')}
          subtitle={t('permissions.claimTasksHint')}
          value={agent.canClaimTasks}
          onChange={(canClaimTasks) => onChange({ canClaimTasks })}
        />
        <SwitchRow
          title={t('permissions.onlyWhenAddressed')}
          subtitle={t('permissions.onlyWhenAddressedHint')}
          value={agent.onlyWhenAddressed}
          onChange={(onlyWhenAddressed) => onChange({ onlyWhenAddressed })}
        />
        <DailyCapRow agent={agent} />
      </SectionCard>
      <ChannelGrants agent={agent} channels={channels} />
      <SectionCard>
        <ListRow
          chevron
          icon="flask-outline"
          title={t('trials.title')}
          subtitle={t('trials.rowHint')}
          onPress={() => navigate('Trial', params)}
        />
        <ListRow
          chevron
          icon="time-outline"
          title={t('permissions.history.title')}
          onPress={() => navigate('PermissionHistory', params)}
        />
      </SectionCard>
    </>
  );
}

/** Everyone sees the summary. The agent's owner and admins also get the controls. */
export function PermissionSections({ agent, onChange }: Props): ReactElement {
  return (
    <QueryView query={useNamedChannels(agent.workspaceId)}>
      {(channels) => (
        <>
          <PermissionSummary agent={agent} channels={channels} />
          {agent.can.manage && <Controls agent={agent} channels={channels} onChange={onChange} />}
        </>
      )}
    </QueryView>
  );
}
