import type { Skill, SkillContent } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useShortList } from '../useShortList';
import { EditFileSheet } from './EditFileSheet';
import { FileSheet } from './FileSheet';

interface ListProps {
  files: SkillContent['files'];
  onOpen?: (path: string) => void;
  onAdd?: () => void;
}

export function FileList({ files, onOpen, onAdd }: ListProps): ReactElement | null {
  const { t } = useTranslation();
  const { fileSize } = useFormat();
  const [shown, showAll] = useShortList(files);
  if (files.length === 0 && !onAdd) return null;
  return (
    <SectionCard
      title={t('skills.files.title')}
      action={onAdd && <Button variant="plain" label={t('skills.files.add')} onPress={onAdd} />}
    >
      {files.length === 0 && <ListRow tone="secondary" title={t('skills.files.none')} />}
      {shown.map(({ path, sizeBytes }) => (
        <ListRow
          key={path}
          icon="document-outline"
          title={path}
          detail={fileSize(sizeBytes)}
          chevron={Boolean(onOpen)}
          onPress={onOpen && (() => onOpen(path))}
        />
      ))}
      {showAll}
    </SectionCard>
  );
}

export function FilesSection({
  skill,
  editable = false,
}: {
  skill: Skill;
  editable?: boolean;
}): ReactElement {
  const add = (): void => openSheet((close) => <EditFileSheet skill={skill} onClose={close} />);
  const open = (path: string): void =>
    openSheet((close) => <FileSheet skill={skill} path={path} editable={editable} onClose={close} />);
  return <FileList files={skill.files} onOpen={open} onAdd={editable ? add : undefined} />;
}
