import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api';
import { FormSheet, useForm } from '@/components/form';
import { ProfileFields } from './ProfileFields';
import { saveAgent } from './saveAgent';

export function EditAgentSheet({ agent, onClose }: { agent: Agent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, roleTitle, systemPrompt } = agent;
  const form = useForm(agentApi.update.body, { name, roleTitle, systemPrompt: systemPrompt ?? '' });
  return (
    <FormSheet
      title={t('agents.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => saveAgent(request(agentApi.update, { params: { id }, body }))}
      onClose={onClose}
    >
      <ProfileFields form={form} />
    </FormSheet>
  );
}
