import { agentApi, type Agent } from '@aiteam/contract/agents';
import { trialApi, TrialRequest } from '@aiteam/contract/trials';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { request, useApi } from '@/api';
import { Button } from '@/components/Button';
import { SelectField, submitForm, TextField, useForm } from '@/components/form';
import { pickOption } from '@/components/pickers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { TrialResult } from './TrialResult';
import { channelIcon, useNamedChannels } from './useNamedChannels';

const TrialText = TrialRequest.pick({ text: true });

function TrialForm({ agent, onStarted }: { agent: Agent; onStarted: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(TrialText, { text: '' });
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const channels = useNamedChannels(agent.workspaceId).data ?? [];
  const [channelId, setChannelId] = useState<string | null>(null);
  const place = useChannelLabel(channelId ?? undefined) ?? t('trials.dm');

  async function choosePlace(): Promise<void> {
    const chosen = await pickOption<string | null>({
      title: t('trials.where'),
      options: [
        { value: null, label: t('trials.dm'), icon: 'mail-outline' },
        ...channels
          .filter(({ archived }) => !archived)
          .map((channel) => ({ value: channel.id, label: channel.name, icon: channelIcon(channel) })),
      ],
      selected: channelId,
    });
    if (chosen !== undefined) setChannelId(chosen);
  }

  const start = () =>
    submitForm(form, async ({ text }) => {
      const { id } = await request(trialApi.start, { params: { id: agent.id }, body: { text, channelId } });
      Keyboard.dismiss();
      onStarted(id);
    });

  return (
    <SectionCard padded footer={t('trials.hint')}>
      <TextField form={form} name="text" label={t('trials.message')} error={errors.root?.message} multiline />
      <SelectField label={t('trials.where')} value={place} onPress={choosePlace} />
      <Button
        icon="play-outline"
        label={t('trials.start')}
        busy={isSubmitting}
        onPress={() => void start()}
      />
    </SectionCard>
  );
}

export default function TrialScreen({ agentId }: RouteParams['Trial']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentApi.get, { params: { id: agentId } });
  const [trialId, setTrialId] = useState<string>();
  return (
    <Screen scroll title={t('trials.title')} subtitle={query.data?.name}>
      <QueryView query={query}>{(agent) => <TrialForm agent={agent} onStarted={setTrialId} />}</QueryView>
      {trialId && <TrialResult id={trialId} />}
    </Screen>
  );
}
