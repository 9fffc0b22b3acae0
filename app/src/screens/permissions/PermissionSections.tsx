import type { Agent, AgentPermissions } from '@aiteam/contract/agents';
import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { pickOption } from '@/components/pickers';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormat } from '@/i18n/format';
import { grantOf, GRANTS, withGrant } from './grants';
import { PermissionSummary } from './PermissionSummary';

interface Props {
  agent: Agent;
  onChange: (changes: Partial<AgentPermissions>) => void;
}

function Controls({ agent, channels, onChange }: Props & { channels: Channel[] }): ReactElement {
  const { t } = useTranslation();

  async function chooseGrant({ id, name }: Channel): Promise<void> {
    const grant = await pickOption({
      title: t('permissions.accessTo', { channel: `#${name}` }),
      options: GRANTS.map((value) => ({ value, label: t(`permissions.${value}`) })),
      selected: grantOf(agent, id),
    });
    if (grant) onChange(withGrant(agent, id, grant));
  }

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
      </SectionCard>
      <SectionCard title={t('permissions.channels')} footer={t('permissions.channelsHint')}>
        {channels
          .filter(({ id, archived }) => !archived || grantOf(agent, id) !== 'none')
          .map((channel) => (
            <ListRow
              key={channel.id}
              chevron
              testID={`access-${channel.name}`}
              icon={channel.isPrivate ? 'lock-closed-outline' : 'chatbubbles-outline'}
              title={channel.name}
              detail={t(`permissions.${grantOf(agent, channel.id)}`)}
              onPress={() => chooseGrant(channel)}
            />
          ))}
      </SectionCard>
    </>
  );
}

/** Everyone sees the summary. The agent's owner and admins also get the controls. */
export function PermissionSections({ agent, onChange }: Props): ReactElement {
  const { compareNames } = useFormat();
  const query = useApi(channelApi.list, {
    params: { id: agent.workspaceId },
    select: ({ items }) =>
      items.filter(({ kind }) => kind === 'channel').sort((a, b) => compareNames(a.name, b.name)),
  });
  return (
    <QueryView query={query}>
      {(channels) => (
        <>
          <PermissionSummary agent={agent} channels={channels} />
          {agent.can.manage && <Controls agent={agent} channels={channels} onChange={onChange} />}
        </>
      )}
    </QueryView>
  );
}
