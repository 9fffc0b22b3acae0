import { agentApi } from '@aiteam/contract/agents';
import type { Skill } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { MemberRow } from '@/components/MemberRow';
import { pickOption } from '@/components/pickers';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { isUsedBy, useGiveSkill } from './useGiveSkill';

export function UsersSection({ workspaceId, skill }: { workspaceId: string; skill: Skill }): ReactElement {
  const { t } = useTranslation();
  const give = useGiveSkill();
  const agents = useApi(agentApi.list, { params: { id: workspaceId } }).data?.items ?? [];
  const options = agents
    .filter(({ id, can }) => can.manage && !isUsedBy(skill, id))
    .map(({ id, name }) => ({ value: id, memberId: id, label: name }));

  async function chooseAgent(): Promise<void> {
    const agentId = await pickOption({ title: t('skills.give'), options });
    if (agentId) give(skill, agentId);
  }

  return (
    <SectionCard
      title={t('skills.usedBy')}
      action={options.length > 0 && <Button variant="plain" label={t('skills.give')} onPress={chooseAgent} />}
    >
      {skill.usedBy.length === 0 && <ListRow tone="secondary" title={t('skills.unused')} />}
      {skill.usedBy.map(({ agentId, enabled, version }) => (
        <MemberRow
          key={agentId}
          chevron
          memberId={agentId}
          detail={
            enabled ? (version ? t('skills.versions.number', { version }) : undefined) : t('skills.off')
          }
          onPress={() => navigate('Agent', { workspaceId, agentId })}
        />
      ))}
    </SectionCard>
  );
}
