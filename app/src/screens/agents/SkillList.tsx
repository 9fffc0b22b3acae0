import type { SkillSummary } from '@aiteam/contract/skills';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';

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
