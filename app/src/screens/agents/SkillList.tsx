import type { SkillSummary } from '@aiteam/contract/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';

/** The skills that a template comes with. */
export function SkillList({ skills }: { skills: SkillSummary[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('skills.title')}>
      {skills.map(({ name, title, description }) => (
        <ListRow
          key={name}
          bold
          lines={3}
          icon="extension-puzzle-outline"
          title={title}
          subtitle={description}
        />
      ))}
    </SectionCard>
  );
}
