import { skillLibraryApi, type Skill, type SkillVersion } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { request, usePagedApi } from '@/api';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import { toast } from '@/components/toast';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';
import { rememberSkill } from '../useSkill';
import { VersionSheet } from './VersionSheet';

const PAGE_SIZE = 10;

interface Props {
  workspaceId: string;
  skill: Skill;
}

function VersionRow({
  workspaceId,
  skill: { name, latestVersion, can },
  entry,
}: Props & { entry: SkillVersion }): ReactElement {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const { version, origin, restoredFrom, authorId, createdAt } = entry;
  const author = useMember(authorId)?.displayName ?? '';
  const isLatest = version === latestVersion;

  async function restore(): Promise<void> {
    const saved = await request(skillLibraryApi.restore, {
      params: { id: workspaceId, name },
      body: { version },
    });
    rememberSkill(workspaceId, saved);
    toast.success(t('skills.versions.saved', { version: saved.version }));
  }
  const action = can.edit && !isLatest ? { label: t('skills.versions.restore'), run: restore } : undefined;

  return (
    <ListRow
      bold
      chevron
      title={t('skills.versions.number', { version })}
      tag={isLatest && <Tag tone="accent" label={t('skills.versions.latest')} />}
      subtitle={t(`skills.versions.${origin}`, { name: author, version: restoredFrom })}
      detail={relative(createdAt)}
      onPress={() =>
        openSheet((close) => (
          <VersionSheet name={name} version={version} since={version - 1} action={action} onClose={close} />
        ))
      }
    />
  );
}

export function VersionsSection({ workspaceId, skill }: Props): ReactElement {
  const { t } = useTranslation();
  const versions = usePagedApi(skillLibraryApi.versions, {
    params: { id: workspaceId, name: skill.name },
    query: { limit: PAGE_SIZE },
    persist: false,
  });
  return (
    <QueryView query={versions}>
      {(entries) => (
        <SectionCard title={t('skills.versions.title')} footer={t('skills.versions.footer')}>
          {entries.map((entry) => (
            <VersionRow key={entry.version} workspaceId={workspaceId} skill={skill} entry={entry} />
          ))}
          {versions.hasNextPage && (
            <ListRow
              tone="accent"
              title={t('skills.versions.older')}
              onPress={() => void versions.fetchNextPage()}
            />
          )}
        </SectionCard>
      )}
    </QueryView>
  );
}
