import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, useForm } from '@/components/form';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { ProfileFields } from './ProfileFields';
import { saveAgent, showNewAgent } from './saveAgent';

export function DuplicateAgentSheet({
  agent: { id, name },
  onClose,
}: {
  agent: Agent;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(agentApi.duplicate.body, { name: `${name} 2` });
  return (
    <FormSheet
      title={t('agents.duplicate')}
      form={form}
      submitLabel={t('templates.create')}
      onSubmit={(body) => saveAgent(request(agentApi.duplicate, { params: { id }, body }))}
      onDone={showNewAgent}
      onClose={onClose}
    >
      <ProfileFields form={form} nameOnly />
      <Text variant="small" tone="secondary">
        {t('agents.duplicateHint')}
      </Text>
    </FormSheet>
  );
}
