import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { Language, languageNames } from '@aiteam/contract/languages';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { request } from '@/api';
import { FormSheet, SelectField, useForm } from '@/components/form';
import { pickOption } from '@/components/pickers';
import { useTranslation } from '@/i18n/translation';
import { ProfileFields } from './ProfileFields';
import { saveAgent } from './saveAgent';
import { TemplateInstructions } from './TemplateInstructions';
import { joinInstructions, type Instructions } from './useInstructions';

interface Props {
  agent: Agent;
  instructions: Instructions;
  onClose: () => void;
}

export function EditAgentSheet({ agent, instructions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, roleTitle, replyLanguage } = agent;
  const form = useForm(agentApi.update.body, {
    name,
    roleTitle,
    replyLanguage,
    systemPrompt: instructions.own,
  });
  const language = useWatch({ control: form.control, name: 'replyLanguage' }) ?? null;
  const [folded, setFolded] = useState(instructions.template);
  const labelOf = (value: Language | null): string =>
    value ? languageNames[value] : t('agents.anyLanguage');
  const wholeText = (): string =>
    joinInstructions({ template: folded, own: form.getValues('systemPrompt') ?? '' });

  function unfold(): void {
    form.setValue('systemPrompt', wholeText());
    setFolded(undefined);
  }

  async function chooseLanguage(): Promise<void> {
    const options = [null, ...Language.options].map((value) => ({ value, label: labelOf(value) }));
    const chosen = await pickOption({ title: t('agents.replyLanguage'), options, selected: language });
    if (chosen !== undefined) form.setValue('replyLanguage', chosen, { shouldDirty: true });
  }

  const save = (written: BodyOf<typeof agentApi.update>): Promise<Agent> =>
    saveAgent(request(agentApi.update, { params: { id }, body: { ...written, systemPrompt: wholeText() } }));

  return (
    <FormSheet
      title={t('agents.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
    >
      <ProfileFields form={form} />
      {folded && <TemplateInstructions template={folded} onShow={unfold} />}
      <SelectField label={t('agents.replyLanguage')} value={labelOf(language)} onPress={chooseLanguage} />
    </FormSheet>
  );
}
