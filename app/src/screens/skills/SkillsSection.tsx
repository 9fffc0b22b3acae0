import type { Agent } from '@aiteam/contract/agents';
import { skillApi, type AgentSkill } from '@aiteam/contract/skills';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { AgentSkillRow } from './AgentSkillRow';
import { useShortList } from './useShortList';
import { useLocale } from './useSkill';

const isBehind = ({ version, latestVersion }: AgentSkill): number => Number(version !== latestVersion);

export function SkillsSection({ agent: { id: agentId, workspaceId, can } }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormat();
  const skills = useApi(skillApi.list, {
    params: { id: agentId },
    query: { locale: useLocale() },
    keepPrevious: true,
  });
  const held = (skills.data?.items ?? []).filter(({ enabled }) => enabled || can.manage);
  const [shown, showAll] = useShortList(
    held.sort((a, b) => isBehind(b) - isBehind(a) || compareNames(a.title, b.title)),
  );

  return (
    <QueryView query={skills}>
      {() => (
        <SectionCard
          title={t('skills.title')}
          action={
            can.manage && (
              <Button
                variant="plain"
                label={t('skills.add')}
                onPress={() => navigate('Skills', { workspaceId, agentId })}
              />
            )
          }
        >
          {shown.length === 0 && <ListRow tone="secondary" title={t('skills.none')} />}
          {shown.map((skill) =>
            can.manage ? (
              <AgentSkillRow key={skill.name} workspaceId={workspaceId} agentId={agentId} skill={skill} />
            ) : (
              <ListRow
                key={skill.name}
                bold
                chevron
                lines={3}
                title={skill.title}
                subtitle={skill.description}
                onPress={() => navigate('Skill', { workspaceId, name: skill.name })}
              />
            ),
          )}
          {showAll}
        </SectionCard>
      )}
    </QueryView>
  );
}
