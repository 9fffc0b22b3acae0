import type { Agent } from '@aiteam/contract/agents';
import { computerApi } from '@aiteam/contract/computers';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { pickOption } from '@/components/pickers';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { useMe } from '@/state/session';
import { ComputerRow } from './ComputerRow';
import { openLinkSheet } from './LinkSheet';

const NONE = 'none';

interface Props {
  agent: Agent;
  onChange: (changes: Partial<Pick<Agent, 'computerId' | 'canUseComputer'>>) => void;
}

export function AgentComputerSection({ agent, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMe().id === agent.ownerId;
  const attached = useApi(computerApi.ofAgent, { params: { id: agent.id } });
  const own = useApi(computerApi.list, { enabled: isOwner }).data?.items;

  async function choose(): Promise<void> {
    const choice = await pickOption({
      title: t('computers.section'),
      options: [
        ...(own ?? []).map(({ id, name }) => ({ value: id, label: name })),
        { value: NONE, label: t('computers.none') },
      ],
      selected: agent.computerId ?? NONE,
    });
    if (choice)
      onChange(choice === NONE ? { computerId: null, canUseComputer: false } : { computerId: choice });
  }

  const choosing = own?.length ? { chevron: true, onPress: choose } : {};
  return (
    <SectionCard title={t('computers.section')} footer={isOwner ? undefined : t('computers.ownerOnly')}>
      <QueryView query={attached} skeleton={null}>
        {({ computer }) =>
          computer ? (
            <ComputerRow computer={computer} {...choosing} />
          ) : (
            <ListRow icon="desktop-outline" title={t('computers.none')} {...choosing} />
          )
        }
      </QueryView>
      {own?.length === 0 && (
        <ListRow
          icon="add"
          tone="accent"
          title={t('computers.link')}
          onPress={() => openLinkSheet((computerId) => onChange({ computerId }))}
        />
      )}
      {agent.can.manage && (
        <SwitchRow
          title={t('computers.use')}
          subtitle={t('computers.useHint')}
          value={agent.canUseComputer}
          disabled={!agent.canUseComputer && (!isOwner || agent.computerId === null)}
          onChange={(canUseComputer) => onChange({ canUseComputer })}
        />
      )}
    </SectionCard>
  );
}
