import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTemplates } from './useTemplates';

/** Skills by their translated titles, which the template library carries. */
export function SkillList({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  const summaries = useTemplates().data?.items.flatMap(({ skillSummaries }) => skillSummaries);
  return (
    <SectionCard title={t('skills.title')}>
      {names.length === 0 && <ListRow tone="secondary" lines={4} title={t('skills.none')} />}
      {names.map((name) => {
        const skill = summaries?.find((summary) => summary.name === name);
        return (
          <ListRow
            key={name}
            bold
            lines={3}
            icon="extension-puzzle-outline"
            title={skill?.title ?? name}
            subtitle={skill?.description}
          />
        );
      })}
    </SectionCard>
  );
}
