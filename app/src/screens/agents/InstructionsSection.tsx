import type { Agent } from '@aiteam/contract/agents';
import { useState, type ReactElement } from 'react';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { TemplateInstructions } from './TemplateInstructions';
import { joinInstructions, useInstructions } from './useInstructions';

export function InstructionsSection({ agent }: { agent: Agent }): ReactElement | null {
  const { t } = useTranslation();
  const instructions = useInstructions(agent);
  const [unfolded, setUnfolded] = useState(false);
  if (!instructions) return null;

  const { template, own } = instructions;
  const text = unfolded ? joinInstructions(instructions) : own;
  return (
    <SectionCard padded title={t('agents.instructions')}>
      {template && !unfolded && <TemplateInstructions template={template} onShow={() => setUnfolded(true)} />}
      {(text !== '' || !template) && (
        <Text tone="secondary" numberOfLines={unfolded ? undefined : 4}>
          {text || t('agents.noInstructions')}
        </Text>
      )}
    </SectionCard>
  );
}
