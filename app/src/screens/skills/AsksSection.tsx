import type { SkillAsks } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';

const KINDS = [
  ['tools', 'construct-outline'],
  ['scripts', 'terminal-outline'],
  ['hosts', 'globe-outline'],
  ['compatibility', 'information-circle-outline'],
] as const;

const MOST_LINES = 12;

export function AsksSection({ asks }: { asks: SkillAsks }): ReactElement {
  const { t } = useTranslation();
  const rows = KINDS.map(([kind, icon]) => ({ kind, icon, text: [asks[kind]].flat().join(', ') })).filter(
    ({ text }) => text,
  );
  return (
    <SectionCard title={t('skills.asks.title')} footer={t('skills.asks.footer')}>
      {rows.length === 0 && <ListRow icon="shield-checkmark-outline" title={t('skills.asks.nothing')} />}
      {rows.map(({ kind, icon, text }) => (
        <ListRow key={kind} icon={icon} lines={MOST_LINES} title={t(`skills.asks.${kind}`)} subtitle={text} />
      ))}
    </SectionCard>
  );
}
