import { agentApi } from '@aiteam/contract/agents';
import type { AgentTemplate } from '@aiteam/contract/templates';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, useForm } from '@/components/form';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { ProfileFields } from './ProfileFields';
import { saveAgent, showNewAgent } from './saveAgent';
import { SkillList } from './SkillList';

interface Props {
  workspaceId: string;
  /** Without one, the agent starts blank. */
  template?: AgentTemplate;
  onClose: () => void;
}

export function NewAgentSheet({ workspaceId, template, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(
    agentApi.create.body,
    template
      ? { name: template.name, templateId: template.id }
      : { name: '', roleTitle: '', systemPrompt: '' },
  );

  return (
    <FormSheet
      title={template?.role ?? t('templates.newAgent')}
      form={form}
      submitLabel={t('templates.create')}
      onSubmit={(body) => saveAgent(request(agentApi.create, { params: { id: workspaceId }, body }))}
      onDone={showNewAgent}
      onClose={onClose}
    >
      {template && <Text tone="secondary">{template.description}</Text>}
      <ProfileFields form={form} nameOnly={Boolean(template)} />
      {template && <SkillList skills={template.skillSummaries} />}
      <Text variant="small" tone="secondary">
        {t('templates.defaults')}
      </Text>
    </FormSheet>
  );
}
